import type { HistoryProgress } from '@sootline/api-client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BarRow } from '@/components/bar-row';
import { Card, ListRow } from '@/components/ui';
import { formatFileSize, formatNumber, joinDetails } from '@/lib/format';

import type { ExportedHistory } from './use-history-export';

export function ExportProgressCard({
  progress,
}: {
  progress: HistoryProgress | null;
}): ReactElement {
  const { t } = useTranslation('filters', { keyPrefix: 'export' });
  const fraction = progress?.fraction ?? 0;
  const percent = Math.floor(fraction * 100);
  const label = progress
    ? t('exporting', { count: progress.rowCount, value: formatNumber(progress.rowCount) })
    : t('preparing');

  return (
    <Card>
      <BarRow
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        label={label}
        value={`${percent}%`}
        fraction={fraction}
      />
    </Card>
  );
}

export function ExportedFileCard({ file, rowCount, byteCount }: ExportedHistory): ReactElement {
  const { t } = useTranslation('filters', { keyPrefix: 'export' });

  return (
    <Card title={t('ready')}>
      <ListRow
        icon="spreadsheet"
        iconColor="primary"
        title={file.name}
        subtitle={joinDetails(
          t('rows', { count: rowCount, value: formatNumber(rowCount) }),
          formatFileSize(byteCount),
        )}
      />
    </Card>
  );
}
