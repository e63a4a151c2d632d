import { ApiError, editJob, hasErrorStatus, resubmitJob } from '@sootline/api-client';
import type { JobDetail } from '@sootline/api-client';
import { useEffect, useEffectEvent, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { useJobAction } from '@/hooks/job-queries';
import { getErrorMessage } from '@/localization';
import { deleteLocalPhotos, uploadLocalPhoto } from '@/services/local-photos';
import { useServices } from '@/services/services-context';
import { areJobFormValuesEqual } from '@/stores/drafts/job-form-values';
import type { JobFormValues } from '@/stores/drafts/job-form-values';
import { useSubmissionStores } from '@/stores/submission-queue-context';

import { createEditValues, listPhotoIds } from './form-values';
import { useJobForm } from './job-form';
import type { JobForm, JobPayload } from './job-form';
import { showFieldErrors } from './refusal-errors';
import { useDraftAutosave } from './use-draft-autosave';

export interface JobEditor {
  form: JobForm;
  hasChanges: boolean;
  /** Whether somebody else has changed the job's fields since the form was filled. */
  hasOtherEdit: boolean;
  isSaving: boolean;
  isDone: boolean;
  /** Replace the form's values with the job's current ones, and delete the draft. */
  discardChanges: () => void;
  /** Save over the job as it is now shown, and resubmit it if it is Rejected. */
  saveJob: (payload: JobPayload) => Promise<void>;
}

/**
 * An edit is kept as a draft, but never queued: by the time a queue sent it, it could be too late.
 * Call this once the drafts are loaded.
 */
export function useJobEditor(job: JobDetail): JobEditor {
  const { t } = useTranslation('new-job');
  const { localFiles } = useServices();
  const latestValues = createEditValues(job);
  const { drafts } = useSubmissionStores();
  // Not the job's id, which still names its queued draft after a lost response.
  const localId = `edit:${job.id}`;
  const [restoredDraft, setRestoredDraft] = useState(() =>
    drafts.state.getState().value.find((draft) => draft.localId === localId),
  );
  const form = useJobForm(restoredDraft?.payload ?? latestValues);
  const { isDirty, defaultValues } = useFormState({ control: form.control });
  const baseValues = restoredDraft?.edit?.baseValues ?? (defaultValues as JobFormValues);
  useDraftAutosave(form, localId, { jobId: job.id, baseValues });
  const hasChanges = isDirty || restoredDraft !== undefined;
  const [progress, setProgress] = useState<'editing' | 'saving' | 'done'>('editing');

  const resubmit = useJobAction(job, resubmitJob);
  const edit = useJobAction<{ payload: JobPayload }>(job, async (client, jobId, { payload }) => {
    const values = form.getValues();
    for (const photo of values.photos) {
      await uploadLocalPhoto(client, localFiles, { jobId, photo, kind: 'intake' });
    }
    const body = { ...payload, image_ids: listPhotoIds(values), version: job.version };
    return editJob(client, jobId, body);
  });

  function resetForm(sourceJob: JobDetail): void {
    void deleteLocalPhotos(localFiles, form.getValues('photos'));
    form.reset(createEditValues(sourceJob));
    void drafts.deleteDraft(localId);
  }

  function clearChanges(sourceJob: JobDetail): void {
    setRestoredDraft(undefined);
    resetForm(sourceJob);
  }

  const hasOtherEdit = progress === 'editing' && !areJobFormValuesEqual(latestValues, baseValues);

  const followOtherEdit = useEffectEvent(() => {
    if (!hasChanges) return resetForm(job);
    // The server has deleted the images that the other edit removed.
    const imageIds = form
      .getValues('uploadedImageIds')
      .filter((id) => latestValues.uploadedImageIds.includes(id));
    form.setValue('uploadedImageIds', imageIds);
  });
  useEffect(() => {
    if (hasOtherEdit) followOtherEdit();
  }, [hasOtherEdit, job.version]);

  function showError(error: unknown): void {
    showToast(hasErrorStatus(error, 409) ? t('edit.conflict') : getErrorMessage(error), 'error');
    if (error instanceof ApiError) showFieldErrors(form, error.errors);
  }

  async function saveJob(payload: JobPayload): Promise<void> {
    const isRejected = job.status === 'Rejected';
    setProgress('saving');
    try {
      clearChanges(await edit.mutateAsync({ payload }));
      if (isRejected) await resubmit.mutateAsync({});
    } catch (error) {
      setProgress('editing');
      showError(error);
      return;
    }
    showToast(t(isRejected ? 'edit.resubmitted' : 'edit.saved'));
    setProgress('done');
  }

  return {
    form,
    hasChanges,
    hasOtherEdit,
    isSaving: progress === 'saving',
    isDone: progress === 'done',
    discardChanges: () => clearChanges(job),
    saveJob,
  };
}
