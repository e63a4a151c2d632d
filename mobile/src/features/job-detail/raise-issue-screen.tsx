import { zodResolver } from '@hookform/resolvers/zod';
import { disputeJob, type DisputeRequest, type JobDetail } from '@sootline/api-client';
import { useState, type ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DiscardChangesDialog } from '@/components/discard-changes-dialog';
import { JobLoader } from '@/components/job-loader';
import { PhotoPicker } from '@/components/photo-picker';
import { Button, Card, FormTextField, Notice, Screen, Text, useGoBack } from '@/components/ui';
import { useGoBackWhen } from '@/hooks/use-go-back-when';
import { joinDetails } from '@/lib/format';
import { createNoteSchema } from '@/lib/note-schema';
import { useIsImportingPhotos } from '@/stores/submission-queue-context';

import { FilterCheckboxes } from './filter-checkboxes';
import { useAttachedPhotos } from './use-attached-photos';
import { useOfflineReason } from './use-blocked-reason';
import { useStageAction } from './use-stage-action';

const MAX_PHOTO_COUNT = 10;

export function RaiseIssueScreen(): ReactNode {
  const { t } = useTranslation('job-detail');
  return <JobLoader title={t('issue.action')}>{(job) => <RaiseIssueForm job={job} />}</JobLoader>;
}

function RaiseIssueForm({ job }: { job: JobDetail }) {
  const { t } = useTranslation('job-detail');
  const goBack = useGoBack();
  const [filterIds, setFilterIds] = useState(job.filters.map(({ id }) => id));
  const form = useForm({
    resolver: zodResolver(
      z.object({ reason: createNoteSchema().min(1, t('issue.reasonRequired')) }),
    ),
    defaultValues: { reason: '' },
  });
  const { isDirty } = useFormState({ control: form.control });
  const [isSent, setIsSent] = useState(false);
  const { pickerProps, photoCount, uploadPhotos } = useAttachedPhotos(job.id, 'dispute');
  const isImportingPhotos = useIsImportingPhotos();
  const { sendAction, isBusy, errorMessage } = useStageAction<DisputeRequest>(
    job,
    async (client, jobId, body) =>
      disputeJob(client, jobId, { ...body, image_ids: await uploadPhotos() }),
  );
  const offlineReason = useOfflineReason();
  const disabledReason = job.allowed_actions.includes('dispute')
    ? offlineReason
    : t('issue.unavailable');
  useGoBackWhen(isSent);

  async function sendIssue({ reason }: { reason: string }) {
    if (filterIds.length === 0) return;
    setIsSent(await sendAction({ reason, filter_ids: filterIds }, t('issue.done')));
  }

  return (
    <Screen
      title={t('issue.action')}
      subtitle={joinDetails(job.vehicle_registration, job.ticket_number)}
      onBack={goBack}
      footerHint={disabledReason}
      footer={
        <>
          {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
          <Button
            label={t('issue.submit')}
            isBusy={isBusy || isImportingPhotos}
            isDisabled={disabledReason !== undefined}
            onPress={form.handleSubmit(sendIssue)}
          />
        </>
      }
    >
      <Text color="textSecondary">{t('issue.introduction')}</Text>
      <Card>
        <FormTextField
          form={form}
          name="reason"
          label={t('issue.reason')}
          placeholder={t('issue.placeholder')}
          multiline
        />
      </Card>
      {job.filters.length > 1 && (
        <Card title={t('issue.filters')}>
          <FilterCheckboxes filters={job.filters} selectedIds={filterIds} onChange={setFilterIds} />
        </Card>
      )}
      <Card
        title={t('issue.photos')}
        accessory={t('issue.photoCount', { photoCount, maxCount: MAX_PHOTO_COUNT })}
      >
        <PhotoPicker {...pickerProps} maxCount={MAX_PHOTO_COUNT} />
      </Card>
      <DiscardChangesDialog hasChanges={(isDirty || photoCount > 0) && !isSent} />
    </Screen>
  );
}
