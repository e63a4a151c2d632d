import { onlineManager, useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, showToast } from '@/components/ui';
import { getErrorCodeMessage } from '@/localization';
import type { JobDraft } from '@/stores/drafts/job-drafts';
import { useSubmissionStores } from '@/stores/submission-queue-context';

import { CurrentVehicleProvider } from './current-vehicle-context';
import { DiscardDraftButton } from './discard-draft-button';
import { useJobForm } from './job-form';
import type { JobPayload } from './job-form';
import { JobFormScreen } from './job-form-screen';
import { showFieldErrors } from './refusal-errors';
import { useDraftAutosave } from './use-draft-autosave';

export type InitialDraft = Omit<JobDraft, 'updatedAt'>;

export function DraftEditor({ draft }: { draft: InitialDraft }): ReactElement {
  const { localId, returned } = draft;
  const { t } = useTranslation('new-job');
  const router = useRouter();
  const { submitDraft } = useSubmissionStores();
  const form = useJobForm(draft.payload);
  const draftStatus = useDraftAutosave(form, localId);
  const refusalCode = returned?.errors[0]?.code;

  useEffect(() => showFieldErrors(form, returned?.errors ?? []), [form, returned]);

  const enqueueJob = useMutation({
    mutationFn: (payload: JobPayload) => submitDraft(localId, form.getValues(), payload),
    onSuccess: () => {
      showToast(t(onlineManager.isOnline() ? 'submitted.online' : 'submitted.offline'));
      // The Jobs list shows the progress, also when the form was opened from a closed job.
      router.dismissTo('/');
    },
    onError: () => showToast(t('submitFailed'), 'error'),
  });

  return (
    <CurrentVehicleProvider form={form}>
      <JobFormScreen
        form={form}
        title={t('title')}
        subtitle={t(`draft.${draftStatus}`)}
        headerAccessory={draftStatus === 'saved' && <DiscardDraftButton localId={localId} />}
        notice={
          refusalCode && (
            <Notice
              tone="danger"
              title={t('queue.refusedTitle')}
              message={getErrorCodeMessage(refusalCode)}
            />
          )
        }
        // A blank form has no saved draft, so its id does not survive a restart.
        photoTargetKey={draftStatus === 'saved' ? `job:${localId}` : 'new-job'}
        failedPhotoIds={returned?.failedPhotoIds}
        submitLabel={t('submit')}
        isBusy={enqueueJob.isPending || enqueueJob.isSuccess}
        onSubmit={enqueueJob.mutate}
      />
    </CurrentVehicleProvider>
  );
}
