import { zodResolver } from '@hookform/resolvers/zod';
import { disputeJob, type DisputeRequest, type JobDetail } from '@sootline/api-client';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { JobLoader } from '@/components/job-loader';
import { PhotoPicker } from '@/components/photo-picker';
import { Card, FormTextField } from '@/components/ui';
import { useFormDraft } from '@/hooks/use-form-draft';
import { useGoBackWhen } from '@/hooks/use-go-back-when';
import { createNoteSchema } from '@/lib/note-schema';

import { FilterCheckboxes } from './filter-checkboxes';
import { JobActionScreen } from './job-action-screen';
import { usePhotoUpload } from './use-photo-upload';
import { useStageAction } from './use-stage-action';

const MAX_PHOTO_COUNT = 10;

export function RaiseIssueScreen(): ReactNode {
  const { t } = useTranslation('job-detail');
  return <JobLoader title={t('issue.action')}>{(job) => <RaiseIssueForm job={job} />}</JobLoader>;
}

function RaiseIssueForm({ job }: { job: JobDetail }) {
  const { t } = useTranslation('job-detail');
  const form = useForm({
    resolver: zodResolver(
      z.object({
        reason: createNoteSchema().min(1, t('issue.reasonRequired')),
        filter_ids: z.string().array().min(1),
      }),
    ),
    defaultValues: { reason: '', filter_ids: job.filters.map(({ id }) => id) },
  });
  const { field: filterIds } = useController({ control: form.control, name: 'filter_ids' });
  const draft = useFormDraft(`dispute:${job.id}`, form);
  const uploadPhotos = usePhotoUpload(job.id, 'dispute');
  const write = useStageAction<DisputeRequest>(job, async (client, jobId, body) =>
    disputeJob(client, jobId, { ...body, image_ids: await uploadPhotos(draft.photos) }),
  );
  useGoBackWhen(write.isDone);

  async function sendIssue(values: DisputeRequest) {
    if (await write.sendAction(values, t('issue.done'))) draft.deleteDraft();
  }

  return (
    <JobActionScreen
      job={job}
      title={t('issue.action')}
      introduction={t('issue.introduction')}
      submitLabel={t('issue.submit')}
      write={write}
      refusalReason={job.allowed_actions.includes('dispute') ? undefined : t('issue.unavailable')}
      draft={draft}
      onSubmit={form.handleSubmit(sendIssue)}
    >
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
          <FilterCheckboxes
            filters={job.filters}
            selectedIds={filterIds.value}
            onChange={filterIds.onChange}
          />
        </Card>
      )}
      <Card
        title={t('issue.photos')}
        accessory={t('issue.photoCount', {
          photoCount: draft.photos.length,
          maxCount: MAX_PHOTO_COUNT,
        })}
      >
        <PhotoPicker {...draft.pickerProps} maxCount={MAX_PHOTO_COUNT} />
      </Card>
    </JobActionScreen>
  );
}
