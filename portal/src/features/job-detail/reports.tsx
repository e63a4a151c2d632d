import { Button, Group } from '@mantine/core';
import { downloadReport, type JobDetail, type JobReport } from '@sootline/api-client';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { CaptionedText } from '@/components/ui/captioned-text';
import { Chip } from '@/components/ui/chip';
import { EmptyText } from '@/components/ui/empty-text';
import { Icon } from '@/components/ui/icon';
import { SectionCard } from '@/components/ui/section-card';
import { showErrorToast } from '@/components/ui/toast';
import { getErrorMessage } from '@/lib/error-messages';
import { formatTimestamp } from '@/lib/format';
import { saveFile } from '@/lib/save-file';
import { useApiClient } from '@/stores/api-context';

const SOURCE_LABELS = { uploaded: 'Uploaded', generated: 'Generated' };

export function Reports({ job }: { job: JobDetail }): ReactNode {
  const reports = [...(job.report ? [job.report] : []), ...job.earlier_reports];
  return (
    <SectionCard title="Report">
      {reports.length === 0 && (
        <EmptyText>There is no report. The centre adds one during the quality check.</EmptyText>
      )}
      {reports.map((report) => (
        <ReportRow key={report.id} jobId={job.id} report={report} />
      ))}
    </SectionCard>
  );
}

function ReportRow({ jobId, report }: { jobId: string; report: JobReport }) {
  const client = useApiClient();
  const { revision } = report;
  const download = useMutation({
    meta: { isReadOnly: true },
    mutationFn: () => downloadReport(client, jobId, { revision }),
    onSuccess: (content) => saveFile(content, report.file_name, 'application/pdf'),
    onError: (error) => showErrorToast('Could not download the report', getErrorMessage(error)),
  });

  return (
    <Group gap="sm" wrap="nowrap">
      <Icon name="description" size={28} />
      <CaptionedText
        caption={`${SOURCE_LABELS[report.source]} ${formatTimestamp(report.created_at)}`}
      >
        Revision {revision}
      </CaptionedText>
      {report.is_outdated && <Chip tone="neutral">Out of date</Chip>}
      <Button
        variant="default"
        ml="auto"
        aria-label={`Download revision ${revision}`}
        leftSection={<Icon name="download" />}
        loading={download.isPending}
        onClick={() => download.mutate()}
      >
        Download
      </Button>
    </Group>
  );
}
