import { ApiError, editJob, hasErrorStatus, resubmitJob } from '@sootline/api-client';
import type { JobDetail } from '@sootline/api-client';
import { useEffect, useEffectEvent, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { useJobAction } from '@/hooks/job-queries';
import { getErrorMessage } from '@/localization';
import type { LocalFileService } from '@/services/local-files';
import { uploadLocalPhoto } from '@/services/local-photos';
import { useServices } from '@/services/services-context';

import { createEditValues, listPhotoIds } from './form-values';
import { useJobForm } from './job-form';
import type { JobForm, JobPayload } from './job-form';
import { showFieldErrors } from './refusal-errors';

export interface JobEditor {
  form: JobForm;
  hasChanges: boolean;
  /** Whether somebody else has changed the job's fields since the form was filled. */
  hasOtherEdit: boolean;
  isSaving: boolean;
  isDone: boolean;
  /** Replace the form's values with the job's current ones. */
  loadLatestValues: () => void;
  /** Save over the job as it is now shown, and resubmit it if it is Rejected. */
  saveJob: (payload: JobPayload) => Promise<void>;
}

function deletePhotoFiles(form: JobForm, localFiles: LocalFileService): void {
  for (const { path } of form.getValues('photos')) void localFiles.deleteFile(path);
}

/** An edit is sent at once and never queued: by the time a queue sent it, it could be too late. */
export function useJobEditor(job: JobDetail): JobEditor {
  const { t } = useTranslation('new-job');
  const { localFiles } = useServices();
  const latestValues = createEditValues(job);
  const form = useJobForm(latestValues);
  const { isDirty, defaultValues } = useFormState({ control: form.control });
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

  useEffect(() => () => deletePhotoFiles(form, localFiles), [form, localFiles]);

  function resetForm(sourceJob: JobDetail): void {
    deletePhotoFiles(form, localFiles);
    form.reset(createEditValues(sourceJob));
  }

  const hasOtherEdit =
    progress === 'editing' && JSON.stringify(latestValues) !== JSON.stringify(defaultValues);

  const followOtherEdit = useEffectEvent(() => {
    if (!isDirty) return resetForm(job);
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
      resetForm(await edit.mutateAsync({ payload }));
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
    hasChanges: isDirty,
    hasOtherEdit,
    isSaving: progress === 'saving',
    isDone: progress === 'done',
    loadLatestValues: () => resetForm(job),
    saveJob,
  };
}
