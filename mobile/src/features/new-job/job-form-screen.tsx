import type { JobDetail } from '@sootline/api-client';
import { useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog, Screen, useGoBack } from '@/components/ui';
import type { ScreenScrollView } from '@/components/ui';
import { formatNumber } from '@/lib/format';
import { useServices } from '@/services/services-context';
import type { JobFormValues } from '@/stores/drafts/job-form-values';
import { useIsImportingPhotos } from '@/stores/submission-queue-context';

import { useCurrentVehicle } from './current-vehicle-context';
import { FiltersSection } from './filters-section';
import { findDuplicateSerials } from './job-form';
import type { JobForm, JobPayload } from './job-form';
import { findLowReading } from './low-reading';
import type { LowReading } from './low-reading';
import { NotesSection } from './notes-section';
import { PhotosSection } from './photos-section';
import { VehicleSection } from './vehicle-section';

interface JobFormScreenProps {
  form: JobForm;
  /** Absent for a new job. */
  editedJob?: JobDetail;
  title: string;
  subtitle: string;
  headerAccessory?: ReactNode;
  /** Stands above the fields. */
  notice?: ReactNode;
  /** See PhotoPicker's `targetKey`. */
  photoTargetKey: string;
  failedPhotoIds?: string[];
  submitLabel: string;
  /** Disables the submit button. */
  blockedReason?: string;
  isBusy: boolean;
  onSubmit: (payload: JobPayload) => void;
}

/** The form that both creates and edits a job. */
export function JobFormScreen(props: JobFormScreenProps): ReactElement {
  const { form, editedJob, onSubmit } = props;
  const { t } = useTranslation('new-job');
  const goBack = useGoBack();
  const scrollRef = useRef<ScreenScrollView>(null);
  const isImportingPhotos = useIsImportingPhotos();
  const { haptics } = useServices();
  const vehicle = useCurrentVehicle();
  // The reading stays set after its dialog closes, which shows it during the exit animation.
  const [lowReading, setLowReading] = useState<LowReading & { payload: JobPayload }>();
  const [isConfirmingReading, setIsConfirmingReading] = useState(false);
  // With `compute`, a keystroke renders this component only when the result changes.
  const duplicateOfIndexes = useWatch({
    control: form.control,
    name: 'filters',
    compute: findDuplicateSerials,
  });

  function revealErrors(errors: FieldErrors<JobFormValues>): void {
    haptics.notifyError();
    // The form scrolls to an invalid input by focusing it, and the photos have no input.
    if (errors.photos && Object.keys(errors).length === 1) scrollRef.current?.scrollToEnd();
  }

  function submitUnlessReadingIsLow(payload: JobPayload): void {
    const reading = vehicle && findLowReading(payload, form.getValues('hasNoOdometer'), vehicle);
    if (!reading) return onSubmit(payload);
    setLowReading({ ...reading, payload });
    setIsConfirmingReading(true);
  }

  function confirmReading(payload: JobPayload): void {
    setIsConfirmingReading(false);
    onSubmit(payload);
  }

  function correctReading({ field }: LowReading): void {
    setIsConfirmingReading(false);
    form.setError(field, { message: t('lowReading.fieldError') }, { shouldFocus: true });
    scrollRef.current?.scrollTo({ y: 0 });
  }

  function getBlockedReason(): string | undefined {
    if (props.blockedReason) return props.blockedReason;
    if (duplicateOfIndexes.some((index) => index !== null)) return t('blocked.duplicateSerial');
    return isImportingPhotos ? t('blocked.importingPhotos') : undefined;
  }

  const blockedReason = getBlockedReason();
  return (
    <Screen
      title={props.title}
      subtitle={props.subtitle}
      onBack={goBack}
      headerAccessory={props.headerAccessory}
      scrollRef={scrollRef}
      footerHint={blockedReason}
      footer={
        <Button
          label={props.submitLabel}
          isDisabled={blockedReason !== undefined}
          isBusy={props.isBusy}
          onPress={() => form.handleSubmit(submitUnlessReadingIsLow, revealErrors)()}
        />
      }
    >
      {props.notice}
      <VehicleSection form={form} hasSuggestions={!editedJob} />
      <FiltersSection form={form} duplicateOfIndexes={duplicateOfIndexes} jobId={editedJob?.id} />
      <PhotosSection
        form={form}
        targetKey={props.photoTargetKey}
        uploadedImages={editedJob?.images}
        failedPhotoIds={props.failedPhotoIds}
      />
      <NotesSection form={form} />
      {lowReading && (
        <ConfirmDialog
          isOpen={isConfirmingReading}
          title={t('lowReading.title')}
          message={t(`lowReading.${lowReading.field}`, {
            value: formatNumber(lowReading.value),
            lastValue: formatNumber(lowReading.lastValue),
          })}
          confirmLabel={t('lowReading.confirm')}
          cancelLabel={t('lowReading.correct')}
          onConfirm={() => confirmReading(lowReading.payload)}
          onCancel={() => correctReading(lowReading)}
        />
      )}
    </Screen>
  );
}
