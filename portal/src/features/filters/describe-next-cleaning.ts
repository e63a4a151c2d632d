import type { FilterSummary } from '@sootline/api-client';

import { formatCount, formatDate, formatMeasurement } from '@/lib/format';

const UNIT_LABELS = { km: 'km', hours: 'engine hours' };

interface NextCleaningText {
  title: string;
  /** A short second line. */
  caption: string;
  /** What the estimate rests on, or why there is none. */
  basis: string;
}

export function describeNextCleaning(
  filter: Pick<FilterSummary, 'next_cleaning' | 'qc_pass'>,
): NextCleaningText {
  const estimate = filter.next_cleaning;
  if (!estimate) {
    const basis = filter.qc_pass
      ? 'It needs two cleanings on one vehicle, or an interval that the company sets.'
      : 'The filter failed its last check.';
    return { title: 'No estimate', caption: '', basis };
  }
  const unit = UNIT_LABELS[estimate.unit];
  const source =
    estimate.basis === 'own_intervals'
      ? `from this filter’s own history (${formatCount(estimate.interval_count, 'interval')})`
      : 'the interval that the company set';
  return {
    title: `At ${formatMeasurement(estimate.due_reading, unit)}`,
    caption: estimate.due_date ? `Around ${formatDate(estimate.due_date)}` : '',
    basis: `Every ${formatMeasurement(estimate.interval, unit)}, ${source}.`,
  };
}
