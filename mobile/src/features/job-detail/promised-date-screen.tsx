import { zodResolver } from '@hookform/resolvers/zod';
import { changePromisedDate, type JobDetail } from '@sootline/api-client';
import { useState, type ReactNode } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DiscardChangesDialog } from '@/components/discard-changes-dialog';
import { JobLoader } from '@/components/job-loader';
import { Card, FormTextField } from '@/components/ui';
import { useGoBackWhen } from '@/hooks/use-go-back-when';
import { createNoteSchema } from '@/lib/note-schema';
import { formatDay } from '@/lib/promised-date';

import { JobActionScreen } from './job-action-screen';
import { PromisedDateField } from './promised-date-field';
import { useJobChange } from './use-stage-action';

export function PromisedDateScreen(): ReactNode {
  const { t } = useTranslation('job-detail');
  return (
    <JobLoader title={t('promisedDate.field')}>{(job) => <PromisedDateForm job={job} />}</JobLoader>
  );
}

function PromisedDateForm({ job }: { job: JobDetail }) {
  const { t } = useTranslation(['job-detail', 'common']);
  const write = useJobChange(job.id, changePromisedDate);
  // Fixed on opening, so that the wording does not change while the screen closes.
  const [currentDate] = useState(job.promised_date);
  const schema = z.object({
    promised_date: z
      .string()
      .refine(
        (date) => date !== '' && date !== currentDate,
        t(currentDate ? 'promisedDate.newDateRequired' : 'promisedDate.required'),
      ),
    reason: createNoteSchema().min(currentDate ? 1 : 0, t('common:field.reasonRequired')),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { promised_date: '', reason: '' },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'promised_date' });
  const { dirtyFields } = useFormState({ control: form.control });
  useGoBackWhen(write.isDone);

  function sendDate(values: z.output<typeof schema>) {
    const day = formatDay(values.promised_date);
    return write.sendAction(values, t('promisedDate.done', { day }));
  }

  return (
    <JobActionScreen
      job={job}
      title={t(currentDate ? 'promisedDate.change' : 'promisedDate.set')}
      introduction={t('promisedDate.description')}
      submitLabel={t('promisedDate.submit')}
      write={write}
      refusalReason={job.can_change_promised_date ? undefined : t('promisedDate.unavailable')}
      onSubmit={form.handleSubmit(sendDate)}
    >
      <Card>
        <PromisedDateField
          value={field.value}
          onChange={field.onChange}
          hint={
            currentDate ? t('promisedDate.current', { day: formatDay(currentDate) }) : undefined
          }
          error={fieldState.error?.message}
        />
        <FormTextField
          form={form}
          name="reason"
          label={t(currentDate ? 'reason' : 'advance.note')}
          multiline
        />
      </Card>
      <DiscardChangesDialog hasChanges={Boolean(dirtyFields.reason) && !write.isDone} />
    </JobActionScreen>
  );
}
