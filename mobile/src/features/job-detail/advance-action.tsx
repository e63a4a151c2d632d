import { advanceJob, type JobDetail, type JobStatus } from '@sootline/api-client';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ReasonSheet } from '@/components/ui';

import { useStageAction } from './use-stage-action';

interface AdvanceActionProps {
  job: JobDetail;
  nextStatus: JobStatus;
  blockedReason: string | undefined;
}

export function AdvanceAction({ job, nextStatus, blockedReason }: AdvanceActionProps): ReactNode {
  const { t } = useTranslation(['job-detail', 'common']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { sendAction, isBusy, errorMessage } = useStageAction(job, advanceJob);
  const stage = t(`common:status.${nextStatus}`);
  const label = job.status === 'Disputed' ? t('advance.resume') : t('advance.action', { stage });

  return (
    <>
      <Button
        label={label}
        isDisabled={blockedReason !== undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      <ReasonSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={label}
        description={t(
          nextStatus === 'Delivery' ? 'advance.deliveryDescription' : 'advance.description',
        )}
        fieldLabel={t('advance.note')}
        submitLabel={t('advance.submit')}
        isOptional
        isBusy={isBusy}
        // After a 422, the refetched job names what is missing.
        error={blockedReason ?? errorMessage}
        onSubmit={(note) =>
          sendAction({ to_status: nextStatus, note }, t('advance.done', { stage }))
        }
      />
    </>
  );
}
