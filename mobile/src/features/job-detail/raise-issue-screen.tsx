import { zodResolver } from '@hookform/resolvers/zod';
import { disputeJob, type JobDetail } from '@sootline/api-client';
import { useState, type ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DiscardChangesDialog } from '@/components/discard-changes-dialog';
import { JobLoader } from '@/components/job-loader';
import { Button, Card, FormTextField, Notice, Screen, Text, useGoBack } from '@/components/ui';
import { useGoBackWhen } from '@/hooks/use-go-back-when';
import { joinDetails } from '@/lib/format';
import { createNoteSchema } from '@/lib/note-schema';

import { FilterCheckboxes } from './filter-checkboxes';
import { useStageAction } from './use-stage-action';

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
  const { sendAction, isBusy, errorMessage } = useStageAction(job, disputeJob);
  const isAllowed = job.allowed_actions.includes('dispute');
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
      footerHint={isAllowed ? undefined : t('issue.unavailable')}
      footer={
        <>
          {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
          <Button
            label={t('issue.submit')}
            isBusy={isBusy}
            isDisabled={!isAllowed}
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
      <DiscardChangesDialog hasChanges={isDirty && !isSent} />
    </Screen>
  );
}
