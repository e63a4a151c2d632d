import type { JobFilter } from '@sootline/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckboxRow, FieldError } from '@/components/ui';
import { joinDetails } from '@/lib/format';
import { getVerdictLabel } from '@/lib/qc-result-text';

interface FilterCheckboxesProps {
  filters: JobFilter[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

export function FilterCheckboxes({
  filters,
  selectedIds,
  onChange,
}: FilterCheckboxesProps): ReactNode {
  const { t } = useTranslation(['job-detail', 'common']);

  return (
    <>
      {filters.map((filter) => (
        <CheckboxRow
          key={filter.id}
          label={filter.serial}
          description={joinDetails(
            t(`common:filterType.${filter.type}`),
            filter.qc_pass === null ? undefined : getVerdictLabel(filter),
          )}
          isChecked={selectedIds.includes(filter.id)}
          onChange={(isChecked) =>
            onChange(
              isChecked
                ? [...selectedIds, filter.id]
                : selectedIds.filter((id) => id !== filter.id),
            )
          }
        />
      ))}
      <FieldError message={selectedIds.length === 0 ? t('filterRequired') : undefined} />
    </>
  );
}
