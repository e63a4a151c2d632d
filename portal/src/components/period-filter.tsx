import { Button, SimpleGrid, Stack, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useState, type ReactNode } from 'react';

import { Dialog } from '@/components/ui/dialog';
import { FilterSelect } from '@/components/ui/filter-select';
import {
  createCustomPeriod,
  formatPeriod,
  getDateRange,
  isSupportedDate,
  PRESET_LABELS,
  type PeriodPreset,
} from '@/lib/periods';

const CUSTOM_OPTION = 'custom';
const DATE_MESSAGE = 'Enter a full date, with a four-digit year.';

interface PeriodFilterProps {
  label: string;
  defaultPreset?: PeriodPreset;
  period: string | undefined;
  /** Receives an empty string for `defaultPreset`. */
  onChange: (period: string) => void;
}

export function PeriodFilter(props: PeriodFilterProps): ReactNode {
  const { label, defaultPreset = 'all', period = defaultPreset, onChange } = props;
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  const toOptionValue = (value: string) => (value === defaultPreset ? '' : value);
  const periodOptions = [...Object.keys(PRESET_LABELS), period].map((value) => [
    toOptionValue(value),
    formatPeriod(value),
  ]);

  return (
    <>
      <FilterSelect
        label={label}
        options={{ ...Object.fromEntries(periodOptions), [CUSTOM_OPTION]: 'Choose dates…' }}
        value={toOptionValue(period)}
        onChange={(value) => (value === CUSTOM_OPTION ? setIsChoosingDates(true) : onChange(value))}
      />
      {isChoosingDates && (
        <DatesDialog period={period} onApply={onChange} onClose={() => setIsChoosingDates(false)} />
      )}
    </>
  );
}

interface DatesDialogProps {
  period: string;
  onApply: (period: string) => void;
  onClose: () => void;
}

function DatesDialog({ period, onApply, onClose }: DatesDialogProps) {
  const form = useForm({
    initialValues: { date_from: '', date_to: '', ...getDateRange(period) },
    validate: {
      date_from: (date) => (isSupportedDate(date) ? null : DATE_MESSAGE),
      date_to: (date, values) => {
        if (!isSupportedDate(date)) return DATE_MESSAGE;
        return date < values.date_from ? 'This is before the first day.' : null;
      },
    },
  });
  const handleSubmit = form.onSubmit((values) => {
    onApply(createCustomPeriod(values.date_from, values.date_to));
    onClose();
  });

  return (
    <Dialog title="Choose dates" onClose={onClose}>
      <form noValidate onSubmit={handleSubmit}>
        <Stack gap="lg">
          <SimpleGrid cols={2} spacing="sm">
            <TextInput
              label="First day"
              type="date"
              data-autofocus
              {...form.getInputProps('date_from')}
            />
            <TextInput label="Last day" type="date" {...form.getInputProps('date_to')} />
          </SimpleGrid>
          <Button type="submit">Apply</Button>
        </Stack>
      </form>
    </Dialog>
  );
}
