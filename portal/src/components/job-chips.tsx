import {
  countOverdueDays,
  type JobStatus,
  type JobSummary,
  type QcRound,
} from '@sootline/api-client';
import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/chip';
import { formatCount } from '@/lib/format';
import { STATUS_LABELS } from '@/lib/labels';
import type { Tone } from '@/theme/tokens';

const STATUS_TONES: Record<JobStatus, Tone> = {
  Submitted: 'neutral',
  Approved: 'warning',
  Rejected: 'danger',
  CentreSelected: 'progress',
  Accepted: 'progress',
  Logistics: 'progress',
  Processing: 'progress',
  QualityCheck: 'warning',
  Delivery: 'progress',
  Delivered: 'success',
  Disputed: 'danger',
  Closed: 'neutral',
  Cancelled: 'neutral',
};

export function JobStatusChip({ status }: { status: JobStatus }): ReactNode {
  return <Chip tone={STATUS_TONES[status]}>{STATUS_LABELS[status]}</Chip>;
}

export function OffRoadChip({ job }: { job: JobSummary }): ReactNode {
  return job.is_vehicle_off_road && <Chip tone="danger">Vehicle off road</Chip>;
}

export function OverdueChip({ job }: { job: JobSummary }): ReactNode {
  if (!job.is_overdue || !job.promised_date) return null;
  const dayCount = countOverdueDays(job.promised_date);
  // The server decides what is overdue, even if this computer's clock is behind.
  return <Chip tone="danger">{formatCount(Math.max(dayCount, 1), 'day')} overdue</Chip>;
}

type Verdict = Pick<QcRound, 'qc_pass'> & Partial<Pick<QcRound, 'is_not_cleaned'>>;

export function VerdictChip({ verdict }: { verdict: Verdict }): ReactNode {
  if (verdict.is_not_cleaned) return <Chip tone="danger">Not cleaned</Chip>;
  if (verdict.qc_pass === null) return <Chip tone="neutral">Not checked</Chip>;
  return verdict.qc_pass ? <Chip tone="success">Passed</Chip> : <Chip tone="danger">Failed</Chip>;
}
