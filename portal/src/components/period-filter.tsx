import { Button, SimpleGrid, Stack, TextInput, type TextInputProps } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useState, type ReactNode } from 'react';

import { Dialog } from '@/components/ui/dialog';
import { FilterSelect } from '@/components/ui/filter-select';
import { formatDate } from '@/lib/format';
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
            <DateField label="First day" data-autofocus {...form.getInputProps('date_from')} />
            <DateField label="Last day" {...form.getInputProps('date_to')} />
          </SimpleGrid>
          <Button type="submit">Apply</Button>
        </Stack>
      </form>
    </Dialog>
  );
}

/** The browser's language sets the order of day and month, so the description names the month. */
function DateField(props: TextInputProps) {
  const date = String(props.value);
  return (
    <TextInput
      type="date"
      description={isSupportedDate(date) ? formatDate(date) : 'No date yet'}
      inputWrapperOrder={['label', 'input', 'description', 'error']}
      {...props}
    />
  );
}
