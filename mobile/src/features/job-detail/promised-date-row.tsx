import { changePromisedDate, type JobDetail } from '@sootline/api-client';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider, ListRow, ReasonSheet } from '@/components/ui';
import { countOverdueDays, formatDay } from '@/lib/promised-date';

import { PromisedDateField } from './promised-date-field';
import { useOfflineReason } from './use-blocked-reason';
import { useJobChange } from './use-stage-action';

/** Shows staff the promised date, and lets them set or change it. */
export function PromisedDateRow({ job }: { job: JobDetail }): ReactNode {
  const { t } = useTranslation('job-detail');
  const isOffline = useOfflineReason() !== undefined;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [newDate, setNewDate] = useState('');
  const [isValidated, setIsValidated] = useState(false);
  const { sendAction, isBusy, errorMessage } = useJobChange(job.id, changePromisedDate);
  const currentDate = job.promised_date;
  const dateError =
    newDate === '' || newDate === currentDate ? t('promisedDate.required') : undefined;

  async function sendDate(reason: string) {
    setIsValidated(true);
    if (dateError) return;
    await sendAction(
      { promised_date: newDate, reason },
      t('promisedDate.done', { day: formatDay(newDate) }),
    );
  }

  function getSubtitle() {
    if (currentDate && job.is_overdue) {
      return t('promisedDate.overdue', { count: Math.max(1, countOverdueDays(currentDate)) });
    }
    return t(currentDate ? 'promisedDate.shownToCustomer' : 'promisedDate.prompt');
  }

  return (
    <>
      <Divider />
      <ListRow
        icon="calendarDue"
        iconColor={job.is_overdue ? 'danger' : 'textSecondary'}
        title={
          currentDate
            ? t('promisedDate.due', { day: formatDay(currentDate) })
            : t('promisedDate.set')
        }
        subtitle={getSubtitle()}
        subtitleColor={job.is_overdue ? 'danger' : 'textSecondary'}
        trailingIcon="edit"
        onPress={isOffline ? undefined : () => setIsSheetOpen(true)}
      />
      <ReasonSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t(currentDate ? 'promisedDate.change' : 'promisedDate.set')}
        description={t('promisedDate.description')}
        fieldLabel={t(currentDate ? 'reason' : 'advance.note')}
        submitLabel={t('promisedDate.submit')}
        isOptional={!currentDate}
        isBusy={isBusy}
        error={errorMessage}
        onSubmit={sendDate}
      >
        <PromisedDateField
          value={newDate}
          onChange={setNewDate}
          error={isValidated ? dateError : undefined}
        />
      </ReasonSheet>
    </>
  );
}
