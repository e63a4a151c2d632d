import { closeJob, type JobDetail } from '@sootline/api-client';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog } from '@/components/ui';

import { useStageAction } from './use-stage-action';

interface DeliveredActionsProps {
  job: JobDetail;
  isDisabled: boolean;
}

export function DeliveredActions({ job, isDisabled }: DeliveredActionsProps): ReactNode {
  const { t } = useTranslation('job-detail');
  const router = useRouter();
  const [isConfirming, setIsConfirming] = useState(false);
  const { sendAction, isBusy, errorMessage } = useStageAction(job, closeJob);

  return (
    <>
      <Button
        label={t('close.action')}
        isDisabled={isDisabled}
        onPress={() => setIsConfirming(true)}
      />
      {job.allowed_actions.includes('dispute') && (
        <Button
          label={t('issue.action')}
          variant="secondary"
          isDisabled={isDisabled}
          onPress={() => router.push(`/jobs/${job.id}/raise-issue`)}
        />
      )}
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('close.title')}
        message={t('close.message')}
        confirmLabel={t('close.confirm')}
        isBusy={isBusy}
        error={errorMessage}
        onConfirm={() => sendAction({}, t('close.done'))}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
