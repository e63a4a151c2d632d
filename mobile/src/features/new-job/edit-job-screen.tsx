import type { JobDetail } from '@sootline/api-client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardChangesDialog } from '@/components/discard-changes-dialog';
import { JobLoader } from '@/components/job-loader';
import { EmptyState, Notice, Screen, useGoBack } from '@/components/ui';
import { useGoBackWhen } from '@/hooks/use-go-back-when';
import { useIsOnline } from '@/hooks/use-is-online';

import { DraftsLoader } from './drafts-loader';
import { JobFormScreen } from './job-form-screen';
import { useJobEditor } from './use-job-editor';
import type { JobEditor } from './use-job-editor';

function EditNotices({ job, editor }: { job: JobDetail; editor: JobEditor }): ReactElement {
  const { t } = useTranslation(['new-job', 'common']);
  const rejection = job.events.findLast(({ to_status }) => to_status === 'Rejected');

  if (!job.can_edit) {
    const status = t(`common:status.${job.status}`);
    return (
      <Notice tone="danger" title={t('edit.notSaved')} message={t('edit.tooLate', { status })} />
    );
  }
  return (
    <>
      {editor.hasOtherEdit && (
        <Notice
          tone="warning"
          title={t('edit.otherEditTitle')}
          message={t('edit.otherEditMessage')}
          action={{ label: t('edit.loadLatest'), onPress: editor.discardChanges }}
        />
      )}
      {job.status === 'Rejected' && rejection && (
        <Notice tone="danger" title={t('edit.rejectionTitle')} message={rejection.note} />
      )}
    </>
  );
}

function LockedJobScreen({ job }: { job: JobDetail }): ReactElement {
  const { t } = useTranslation(['new-job', 'common']);
  const goBack = useGoBack();

  return (
    <Screen title={t('edit.title')} subtitle={job.ticket_number} onBack={goBack}>
      <EmptyState
        icon="lock"
        title={t('edit.lockedTitle')}
        message={t('edit.locked', { status: t(`common:status.${job.status}`) })}
        action={{ label: t('edit.backToJob'), variant: 'secondary', onPress: goBack }}
      />
    </Screen>
  );
}

function EditJobForm({ job }: { job: JobDetail }): ReactElement {
  const { t } = useTranslation('new-job');
  const isOnline = useIsOnline();
  const editor = useJobEditor(job);
  useGoBackWhen(editor.isDone);

  function getBlockedReason(): string | undefined {
    if (!job.can_edit) return t('blocked.notEditable');
    return isOnline ? undefined : t('blocked.offlineEdit');
  }

  function getSubmitLabel(): string {
    if (job.can_edit && editor.hasOtherEdit) return t('edit.overwrite');
    return t(job.status === 'Rejected' ? 'edit.resubmit' : 'edit.save');
  }

  if (!job.can_edit && !editor.hasChanges) return <LockedJobScreen job={job} />;
  return (
    <>
      <JobFormScreen
        form={editor.form}
        editedJob={job}
        title={t('edit.title')}
        subtitle={job.ticket_number}
        notice={<EditNotices job={job} editor={editor} />}
        photoTargetKey={`edit:${job.id}`}
        submitLabel={getSubmitLabel()}
        blockedReason={getBlockedReason()}
        isBusy={editor.isSaving || editor.isDone}
        onSubmit={editor.saveJob}
      />
      <DiscardChangesDialog
        hasChanges={editor.hasChanges && !editor.isDone}
        onDiscard={editor.discardChanges}
      />
    </>
  );
}

export function EditJobScreen(): ReactElement {
  const { t } = useTranslation('new-job');
  const title = t('edit.title');

  return (
    <DraftsLoader title={title}>
      {() => <JobLoader title={title}>{(job) => <EditJobForm job={job} />}</JobLoader>}
    </DraftsLoader>
  );
}
