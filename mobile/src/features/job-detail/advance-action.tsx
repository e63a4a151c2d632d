import { advanceJob, type JobDetail, type JobStatus } from '@sootline/api-client';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ReasonSheet } from '@/components/ui';

import { getShipmentKind } from './shipment';
import { useStageAction } from './use-stage-action';

interface AdvanceActionProps {
  job: JobDetail;
  nextStatus: JobStatus;
  blockedReason: string | undefined;
}

/** A stage with shipment details opens a screen. The others take only a note, in a sheet. */
export function AdvanceAction({ job, nextStatus, blockedReason }: AdvanceActionProps): ReactNode {
  const { t } = useTranslation(['job-detail', 'common']);
  const router = useRouter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { sendAction, isBusy, errorMessage } = useStageAction(job, advanceJob);
  const stage = t(`common:status.${nextStatus}`);
  const label = job.status === 'Disputed' ? t('advance.resume') : t('advance.action', { stage });

  function openForm() {
    if (getShipmentKind(nextStatus)) router.push(`/jobs/${job.id}/advance`);
    else setIsSheetOpen(true);
  }

  function sendAdvance(note: string) {
    if (blockedReason !== undefined) return;
    void sendAction({ to_status: nextStatus, note }, t('advance.done', { stage }));
  }

  return (
    <>
      <Button label={label} isDisabled={blockedReason !== undefined} onPress={openForm} />
      <ReasonSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={label}
        description={t('advance.description')}
        fieldLabel={t('advance.note')}
        submitLabel={t('advance.submit')}
        isOptional
        isBusy={isBusy}
        error={blockedReason ?? errorMessage}
        onSubmit={sendAdvance}
      />
    </>
  );
}
