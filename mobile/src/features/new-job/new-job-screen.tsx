import type { JobDetail } from '@sootline/api-client';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { JobLoader } from '@/components/job-loader';
import { useServices } from '@/services/services-context';
import { useSubmissionStores } from '@/stores/submission-queue-context';

import { DraftEditor } from './draft-editor';
import type { InitialDraft } from './draft-editor';
import { DraftsLoader } from './drafts-loader';
import { createBlankValues, createRepeatValues } from './form-values';

function SavedDraftEditor({ editableDraftIds }: { editableDraftIds: string[] }): ReactElement {
  const { draftId } = useLocalSearchParams<{ draftId?: string }>();
  const { createId } = useServices();
  const { drafts } = useSubmissionStores();

  // Chosen once: the store changes with every keystroke.
  const [draft] = useState((): InitialDraft => {
    const editableDrafts = drafts.state
      .getState()
      .value.filter(({ localId, edit }) => !edit && editableDraftIds.includes(localId));
    return (
      editableDrafts.find(({ localId }) => localId === draftId) ??
      editableDrafts.find(({ returned }) => !returned) ?? {
        localId: createId(),
        payload: createBlankValues(createId),
      }
    );
  });

  return <DraftEditor draft={draft} />;
}

function RepeatDraftEditor({ job }: { job: JobDetail }): ReactElement {
  const { createId } = useServices();
  const [draft] = useState(() => ({
    localId: createId(),
    payload: createRepeatValues(job, createId),
  }));

  return <DraftEditor draft={draft} />;
}

/**
 * With the `jobId` parameter, start another draft from that job. Otherwise open the draft named by
 * `draftId`, or else the one not yet submitted, or a blank.
 */
export function NewJobScreen(): ReactElement {
  const { t } = useTranslation('new-job');
  const { jobId } = useLocalSearchParams<{ jobId?: string }>();

  if (jobId) {
    return <JobLoader title={t('title')}>{(job) => <RepeatDraftEditor job={job} />}</JobLoader>;
  }
  return (
    <DraftsLoader title={t('title')}>
      {(draftIds) => <SavedDraftEditor editableDraftIds={draftIds} />}
    </DraftsLoader>
  );
}
