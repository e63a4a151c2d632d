import { countOverdueDays } from '@sootline/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui';
import { joinDetails } from '@/lib/format';
import { formatDay, listUpcomingDays } from '@/lib/promised-date';

const OFFERED_DAY_COUNT = 60;

interface PromisedDateFieldProps {
  /** An ISO date, or empty for none. */
  value: string;
  onChange: (value: string) => void;
  suggestedDate?: string | null;
  isOptional?: boolean;
  hint?: string;
  error?: string;
}

export function PromisedDateField({
  suggestedDate,
  isOptional = false,
  ...fieldProps
}: PromisedDateFieldProps): ReactNode {
  const { t } = useTranslation('job-detail');
  const days = listUpcomingDays(OFFERED_DAY_COUNT);
  if (suggestedDate && !days.includes(suggestedDate)) days.push(suggestedDate);

  const dayOptions = days.map((day) => {
    const count = Math.abs(countOverdueDays(day));
    return {
      value: day,
      label: formatDay(day),
      description: joinDetails(
        count === 0 ? t('promisedDate.today') : t('promisedDate.inDays', { count }),
        day === suggestedDate && t('promisedDate.suggested'),
      ),
    };
  });

  return (
    <SelectField
      {...fieldProps}
      label={t(isOptional ? 'promisedDate.optionalField' : 'promisedDate.field')}
      options={
        isOptional ? [{ value: '', label: t('promisedDate.none') }, ...dayOptions] : dayOptions
      }
    />
  );
}
