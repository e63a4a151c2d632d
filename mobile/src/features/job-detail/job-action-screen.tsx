import type { JobDetail } from '@sootline/api-client';
import type { ReactNode } from 'react';

import { Button, Notice, Screen, Text, useGoBack } from '@/components/ui';
import type { FormDraftControls } from '@/hooks/use-form-draft';
import { getJobSubtitle } from '@/lib/job-text';
import { useIsImportingPhotos } from '@/stores/submission-queue-context';

import { RestoredDraftNotice } from './restored-draft-notice';
import { useOfflineReason } from './use-blocked-reason';
import type { JobWriteState } from './use-stage-action';

interface JobActionScreenProps {
  job: JobDetail;
  title: string;
  introduction: string;
  submitLabel: string;
  write: JobWriteState;
  /** Why the job, as last fetched, would refuse the form. */
  refusalReason?: string;
  draft?: FormDraftControls;
  onSubmit: () => void;
  children: ReactNode;
}

/**
 * A form that changes a job. One with a photo picker or a select field uses this screen instead of
 * a sheet, because each opens a sheet of its own.
 */
export function JobActionScreen(props: JobActionScreenProps): ReactNode {
  const { job, title, introduction, submitLabel, write, draft, onSubmit, children } = props;
  const goBack = useGoBack();
  const offlineReason = useOfflineReason();
  const isImportingPhotos = useIsImportingPhotos();
  // The form's own write changes the job while the screen is still closing.
  const isSending = write.isBusy || write.isDone;
  const refusalReason = isSending ? undefined : props.refusalReason;
  const errorMessage = refusalReason ?? write.errorMessage;

  return (
    <Screen
      title={title}
      subtitle={getJobSubtitle(job)}
      onBack={goBack}
      footerHint={offlineReason}
      footer={
        <>
          {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
          <Button
            label={submitLabel}
            isBusy={isSending || isImportingPhotos}
            isDisabled={(offlineReason ?? refusalReason) !== undefined}
            onPress={onSubmit}
          />
        </>
      }
    >
      <Text color="textSecondary">{introduction}</Text>
      {draft?.isRestored && <RestoredDraftNotice onDiscard={draft.discardDraft} />}
      {children}
    </Screen>
  );
}
