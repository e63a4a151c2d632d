import { zodResolver } from '@hookform/resolvers/zod';
import { parseWholeNumber, toZodTransform } from '@sootline/api-client';
import type { CleaningInterval } from '@sootline/api-client';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DiscardChangesDialog } from '@/components/discard-changes-dialog';
import { QueryPlaceholder } from '@/components/query-placeholder';
import { SubmitButton } from '@/components/submit-button';
import { Card, FormTextField, Notice, Screen, showToast, Text, useGoBack } from '@/components/ui';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { formatNumber } from '@/lib/format';
import { i18n } from '@/localization';

import { useCleaningInterval, useSaveCleaningInterval } from './filter-queries';

const MAX_INTERVAL_KM = 1_000_000;
const MAX_INTERVAL_HOURS = 50_000;

/** An empty field is null, which clears the interval. */
function createIntervalField(max: number): z.ZodType<number | null, string> {
  const parseInterval = toZodTransform(
    (input) => parseWholeNumber(input, { min: 1, max }),
    () => i18n.t('filters:interval.invalid', { max: formatNumber(max) }),
  );
  return z
    .string()
    .transform((input, context) => (input.trim() ? parseInterval(input, context) : null));
}

const intervalSchema = z.object({
  interval_km: createIntervalField(MAX_INTERVAL_KM),
  interval_hours: createIntervalField(MAX_INTERVAL_HOURS),
});

function CleaningIntervalForm({ interval }: { interval: CleaningInterval }): ReactElement {
  const { t } = useTranslation(['filters', 'common']);
  const goBack = useGoBack();
  const saveInterval = useSaveCleaningInterval();
  const form = useForm({
    resolver: zodResolver(intervalSchema),
    // A refetch replaces cached values, except in a field that has been edited.
    values: {
      interval_km: String(interval.interval_km ?? ''),
      interval_hours: String(interval.interval_hours ?? ''),
    },
    resetOptions: { keepDirtyValues: true },
  });
  const submit = useFormSubmit(form, async (values) => {
    await saveInterval(values);
    showToast(t('interval.saved'));
    goBack();
  });

  return (
    <Screen
      title={t('interval.title')}
      onBack={goBack}
      footer={<SubmitButton label={t('common:actions.save')} submit={submit} />}
    >
      <Card>
        <Text color="textSecondary">{t('interval.message')}</Text>
        <FormTextField
          form={form}
          name="interval_km"
          nextField="interval_hours"
          label={t('interval.km')}
          suffix={t('interval.kmUnit')}
          keyboardType="number-pad"
        />
        <FormTextField
          form={form}
          name="interval_hours"
          label={t('interval.hours')}
          suffix={t('interval.hoursUnit')}
          hint={t('interval.hoursHint')}
          keyboardType="number-pad"
          returnKeyType="done"
          onSubmitEditing={submit.submitForm}
        />
      </Card>
      <Notice message={t('interval.optional')} />
      <DiscardChangesDialog hasChanges={submit.hasUnsavedChanges} />
    </Screen>
  );
}

export function CleaningIntervalScreen(): ReactElement {
  const { t } = useTranslation('filters');
  const goBack = useGoBack();
  const query = useCleaningInterval();

  if (query.data) return <CleaningIntervalForm interval={query.data} />;
  return (
    <Screen title={t('interval.title')} onBack={goBack}>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}
