import type { JobDetail, JobFilter } from '@sootline/api-client';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, Divider, Notice, Row, Screen, useGoBack } from '@/components/ui';
import { joinDetails } from '@/lib/format';
import type { PressureUnit } from '@/lib/pressure-units';
import { useIsImportingPhotos } from '@/stores/submission-queue-context';
import { spacing } from '@/theme';

import { AfterPhotosCard } from './after-photos-card';
import { CleaningMethodCard } from './cleaning-method-card';
import { DiscardQcButton } from './discard-qc-button';
import { EarlierRoundsCard } from './earlier-rounds-card';
import { MeasurementFields } from './measurement-fields';
import { PressureUnitTabs } from './pressure-unit-tabs';
import { MEASUREMENTS } from './qc-form';
import { FilterNotice, QueueNotice } from './qc-notices';
import { ResultCard } from './result-card';
import { SavePrompt } from './save-prompt';
import { useQcDraft } from './use-qc-draft';
import { useSaveQc } from './use-save-qc';

interface QcEntryFormProps {
  job: JobDetail;
  filter: JobFilter;
  pressureUnit: PressureUnit;
  onPressureUnitChange: (unit: PressureUnit) => void;
}

export function QcEntryForm(props: QcEntryFormProps): ReactNode {
  const { job, filter, pressureUnit, onPressureUnitChange } = props;
  const { t } = useTranslation(['qc-entry', 'job', 'common']);
  const router = useRouter();
  const goBack = useGoBack();
  const draftForm = useQcDraft(job, filter, pressureUnit);
  const saving = useSaveQc(filter, draftForm);
  const isImportingPhotos = useIsImportingPhotos();
  const { form, pendingQc } = draftForm;
  const isReadOnly = !filter.is_editable;
  const [backPressure, weight] = MEASUREMENTS;
  const filterIndex = job.filters.findIndex(({ id }) => id === filter.id);
  const nextFilter = job.filters.slice(filterIndex + 1).find(({ is_editable }) => is_editable);

  function renderFooter() {
    return (
      <>
        {(saving.hasFailed || draftForm.hasStorageFailed) && (
          <Notice tone="danger" message={t('notStored')} />
        )}
        <Row wrap style={styles.actions}>
          {nextFilter && (
            <Button
              label={t('saveAndNext')}
              variant="secondary"
              isDisabled={isImportingPhotos || saving.isSaving}
              onPress={() =>
                saving.saveForm(
                  () => router.replace(`/jobs/${job.id}/filters/${nextFilter.id}`),
                  nextFilter.serial,
                )
              }
              style={styles.action}
            />
          )}
          <Button
            label={t('save')}
            isBusy={saving.isSaving}
            isDisabled={isImportingPhotos}
            onPress={() => saving.saveForm(goBack)}
            style={styles.action}
          />
        </Row>
      </>
    );
  }

  return (
    <Screen
      title={filter.serial}
      subtitle={joinDetails(
        t('position', { position: filterIndex + 1, count: job.filters.length }),
        t(`common:filterType.${filter.type}`),
        filter.round_number > 1 && t('job:round', { number: filter.round_number }),
      )}
      onBack={goBack}
      footerHint={isImportingPhotos ? t('photos.preparing') : undefined}
      footer={filter.is_editable && renderFooter()}
    >
      {pendingQc && <QueueNotice pendingQc={pendingQc} onCompare={() => saving.saveForm(goBack)} />}
      <FilterNotice job={job} filter={filter} />
      <Card>
        <MeasurementFields
          form={form}
          filter={filter}
          measurement={backPressure}
          nextField={weight.beforeField}
        >
          <PressureUnitTabs form={form} onChange={onPressureUnitChange} />
        </MeasurementFields>
        <Divider />
        <MeasurementFields form={form} filter={filter} measurement={weight} />
      </Card>
      <ResultCard form={form} isReadOnly={isReadOnly} />
      <AfterPhotosCard job={job} filter={filter} draftForm={draftForm} />
      <CleaningMethodCard form={form} isReadOnly={isReadOnly} />
      <EarlierRoundsCard job={job} filter={filter} pressureUnit={pressureUnit} />
      {pendingQc && <DiscardQcButton filterId={filter.id} />}
      <SavePrompt filter={filter} form={form} saving={saving} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { rowGap: spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: spacing.md },
});
