import { Button, Group, Progress, Skeleton, Stack, Text } from '@mantine/core';
import { downloadHistory, getHistoryExportSize } from '@sootline/api-client';
import type { HistoryCriteria, HistoryFormat } from '@sootline/api-client';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactNode } from 'react';

import { Dialog } from '@/components/ui/dialog';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { QueryContent } from '@/components/ui/query-content';
import { showSuccessToast } from '@/components/ui/toast';
import { getErrorMessage } from '@/lib/error-messages';
import { formatCount } from '@/lib/format';
import { ignoreDoubleClick } from '@/lib/ignore-double-click';
import { saveFile } from '@/lib/save-file';
import { useApiClient } from '@/stores/api-context';

export function ExportButton({ criteria }: { criteria: HistoryCriteria }): ReactNode {
  const client = useApiClient();
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  const size = useQuery({
    queryKey: ['export-size', criteria],
    queryFn: () => getHistoryExportSize(client, criteria),
    enabled: isOpen,
  });

  return (
    <>
      <Button
        variant="default"
        leftSection={<Icon name="download" />}
        onClick={() => setIsOpen(true)}
      >
        Export
      </Button>
      {isOpen && (
        <Dialog title="Export history" closeOnClickOutside={false} onClose={close}>
          <Stack>
            <QueryContent
              isInline
              query={size}
              subject="the export"
              skeleton={<Skeleton h={140} radius="md" />}
            >
              {({ row_count: rowCount }) =>
                rowCount === 0 ? (
                  <Notice tone="neutral" title="There is nothing to export">
                    No job matches what you have chosen on this page.
                  </Notice>
                ) : (
                  <ExportOptions criteria={criteria} rowCount={rowCount} onClose={close} />
                )
              }
            </QueryContent>
          </Stack>
        </Dialog>
      )}
    </>
  );
}

interface ExportOptionsProps {
  criteria: HistoryCriteria;
  rowCount: number;
  onClose: () => void;
}

function ExportOptions({ criteria, rowCount, onClose }: ExportOptionsProps) {
  const client = useApiClient();
  const [percent, setPercent] = useState(0);
  const abortController = useRef<AbortController>(null);
  const download = useMutation({
    meta: { isReadOnly: true },
    mutationFn: (format: HistoryFormat) => {
      abortController.current = new AbortController();
      setPercent(0);
      return downloadHistory(client, format, criteria, {
        signal: abortController.current.signal,
        onProgress: ({ fraction }) => setPercent(Math.floor(fraction * 100)),
      });
    },
    onSuccess: (file) => {
      saveFile(file.content, file.fileName, file.mimeType);
      showSuccessToast(`${formatCount(file.rowCount, 'row')} exported`);
      onClose();
    },
  });

  useEffect(() => () => abortController.current?.abort(), []);

  return (
    <Stack>
      <Text>
        <b>{formatCount(rowCount, 'row')}</b>: one for each filter on the jobs that match what you
        have chosen on this page.
      </Text>
      {download.error && <Notice tone="danger" title={getErrorMessage(download.error)} />}
      {download.isPending ? (
        <>
          {percent === 0 ? (
            <Skeleton h={12} radius="xl" />
          ) : (
            <Progress aria-label="Export progress" value={percent} size="lg" radius="xl" />
          )}
          <Group justify="space-between">
            <Text size="sm" fw={600}>
              {percent === 0 ? 'Preparing the file…' : `${percent}% done`}
            </Text>
            <Button variant="default" autoFocus onClick={ignoreDoubleClick(onClose)}>
              Cancel export
            </Button>
          </Group>
        </>
      ) : (
        <>
          <Text size="sm" c="dimmed">
            The Excel file keeps serials such as 00012345 exactly as typed. CSV is quicker for a
            long history.
          </Text>
          <Group grow gap="xs">
            <Button variant="default" onClick={() => download.mutate('csv')}>
              Download CSV
            </Button>
            <Button onClick={() => download.mutate('xlsx')}>Download Excel</Button>
          </Group>
        </>
      )}
    </Stack>
  );
}
