import { zodResolver } from '@hookform/resolvers/zod';
import { onlineManager, useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Card, FormTextField, Notice, Screen, showToast, useGoBack } from '@/components/ui';
import type { ScreenScrollView } from '@/components/ui';
import { getErrorCodeMessage } from '@/localization';
import type { JobDraft, JobFormValues } from '@/stores/job-drafts';
import { useIsImportingPhotos, useSubmissionStores } from '@/stores/submission-queue-context';

import { DiscardDraftButton } from './discard-draft-button';
import { FiltersSection } from './filters-section';
import { createJobSchema, findDuplicateSerials } from './job-form';
import type { JobPayload } from './job-form';
import { PhotosSection } from './photos-section';
import { listFieldErrors } from './refusal-errors';
import { useDraftAutosave } from './use-draft-autosave';
import { VehicleSection } from './vehicle-section';

export type InitialDraft = Omit<JobDraft, 'updatedAt'>;

export function JobEditor({ draft }: { draft: InitialDraft }): ReactElement {
  const { localId, returned } = draft;
  const { t } = useTranslation('new-job');
  const goBack = useGoBack();
  const { submitDraft } = useSubmissionStores();
  const scrollRef = useRef<ScreenScrollView>(null);
  const form = useForm<JobFormValues, unknown, JobPayload>({
    defaultValues: draft.payload,
    resolver: (values, context, options) =>
      zodResolver(createJobSchema(values.hasNoOdometer))(values, context, options),
    mode: 'onTouched',
  });
  const draftStatus = useDraftAutosave(form, localId);
  const isImportingPhotos = useIsImportingPhotos();
  // With `compute`, a keystroke renders this component only when the result changes.
  const duplicateOfIndexes = useWatch({
    control: form.control,
    name: 'filters',
    compute: findDuplicateSerials,
  });
  const refusalCode = returned?.errors[0]?.code;

  useEffect(() => {
    for (const { name, message } of listFieldErrors(returned?.errors ?? [])) {
      form.setError(name, { message });
    }
  }, [form, returned]);

  const enqueueJob = useMutation({
    mutationFn: (payload: JobPayload) => submitDraft(localId, form.getValues(), payload),
    onSuccess: () => {
      showToast(t(onlineManager.isOnline() ? 'submitted.online' : 'submitted.offline'));
      goBack();
    },
    onError: () => showToast(t('submitFailed'), 'error'),
  });

  // The form scrolls to an invalid input by focusing it, and the photos have no input.
  function revealPhotoError(errors: FieldErrors<JobFormValues>): void {
    if (errors.photos && Object.keys(errors).length === 1) scrollRef.current?.scrollToEnd();
  }

  function submitForm(): Promise<void> {
    return form.handleSubmit((payload) => enqueueJob.mutate(payload), revealPhotoError)();
  }

  function getBlockedReason(): string | undefined {
    if (duplicateOfIndexes.some((index) => index !== null)) return t('blocked.duplicateSerial');
    return isImportingPhotos ? t('blocked.importingPhotos') : undefined;
  }

  const blockedReason = getBlockedReason();
  return (
    <Screen
      title={t('title')}
      subtitle={t(`draft.${draftStatus}`)}
      onBack={goBack}
      headerAccessory={draftStatus === 'saved' && <DiscardDraftButton localId={localId} />}
      scrollRef={scrollRef}
      footerHint={blockedReason}
      footer={
        <Button
          label={t('submit')}
          isDisabled={blockedReason !== undefined}
          isBusy={enqueueJob.isPending || enqueueJob.isSuccess}
          onPress={submitForm}
        />
      }
    >
      {refusalCode && (
        <Notice
          tone="danger"
          title={t('queue.refusedTitle')}
          message={getErrorCodeMessage(refusalCode)}
        />
      )}
      <VehicleSection
        form={form}
        startsExpanded={listFieldErrors(returned?.errors ?? []).length > 0}
      />
      <FiltersSection form={form} duplicateOfIndexes={duplicateOfIndexes} />
      <PhotosSection form={form} draft={draft} />
      <Card>
        <FormTextField
          form={form}
          name="notes"
          label={t('notes.label')}
          placeholder={t('notes.placeholder')}
          multiline
        />
      </Card>
    </Screen>
  );
}
