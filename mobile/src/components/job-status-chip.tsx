import type { JobStatus } from '@sootline/api-client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui';
import type { Tone } from '@/theme';

const STATUS_TONES: Record<JobStatus, Tone> = {
  Submitted: 'info',
  Approved: 'warning',
  Rejected: 'danger',
  CentreSelected: 'info',
  Accepted: 'info',
  Logistics: 'info',
  Processing: 'info',
  QualityCheck: 'warning',
  Delivery: 'info',
  Delivered: 'success',
  Disputed: 'danger',
  Closed: 'neutral',
  Cancelled: 'neutral',
};

export function JobStatusChip({ status }: { status: JobStatus }): ReactElement {
  const { t } = useTranslation();
  return <Chip label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}
