import { acceptJob, rejectJob, type JobDetail } from '@sootline/api-client';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Notice, ReasonSheet, Row, useGoBack } from '@/components/ui';

import { useStageAction } from './use-stage-action';

interface IncomingActionsProps {
  job: JobDetail;
  /** An ISO date, or empty for none. */
  promisedDate: string;
  isDisabled: boolean;
}

export function IncomingActions({
  job,
  promisedDate,
  isDisabled,
}: IncomingActionsProps): ReactNode {
  const { t } = useTranslation('job-detail');
  const router = useRouter();
  const goBack = useGoBack();
  const [isRejecting, setIsRejecting] = useState(false);
  const acceptance = useStageAction(job, acceptJob);
  const rejection = useStageAction(job, rejectJob);

  async function sendRejection(reason: string) {
    // The centre loses access to a job that it rejects.
    if (await rejection.sendAction({ reason }, t('reject.done'))) goBack();
  }

  return (
    <>
      {acceptance.errorMessage !== undefined && (
        <Notice tone="danger" message={acceptance.errorMessage} />
      )}
      <Button
        label={t('accept.action')}
        isBusy={acceptance.isBusy}
        isDisabled={isDisabled}
        onPress={() =>
          acceptance.sendAction({ promised_date: promisedDate || null }, t('accept.done'))
        }
      />
      <Row>
        {job.allowed_actions.includes('transfer') && (
          <Button
            label={t('transfer.action')}
            variant="secondary"
            isDisabled={isDisabled || acceptance.isBusy}
            onPress={() => router.push(`/jobs/${job.id}/transfer`)}
            style={styles.button}
          />
        )}
        {job.allowed_actions.includes('reject') && (
          <Button
            label={t('reject.action')}
            variant="secondary"
            isDisabled={isDisabled || acceptance.isBusy}
            onPress={() => setIsRejecting(true)}
            style={styles.button}
          />
        )}
      </Row>
      <ReasonSheet
        isOpen={isRejecting}
        onClose={() => setIsRejecting(false)}
        title={t('reject.title')}
        description={t('reject.description')}
        fieldLabel={t('reason')}
        submitLabel={t('reject.submit')}
        isDestructive
        isBusy={rejection.isBusy}
        error={rejection.errorMessage}
        onSubmit={sendRejection}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignSelf: 'stretch' },
});
