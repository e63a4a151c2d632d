import type { JobDetail } from '@sootline/api-client';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { JobLoader } from '@/components/job-loader';
import { Screen, SkeletonCards, useGoBack } from '@/components/ui';
import { useServices } from '@/services/services-context';
import { useEditableDraftIds, useSubmissionStores } from '@/stores/submission-queue-context';

import { DraftEditor } from './draft-editor';
import type { InitialDraft } from './draft-editor';
import { createBlankValues, createRepeatValues } from './form-values';

function SavedDraftEditor({ editableDraftIds }: { editableDraftIds: string[] }): ReactElement {
  const { draftId } = useLocalSearchParams<{ draftId?: string }>();
  const { createId } = useServices();
  const { drafts } = useSubmissionStores();

  // Chosen once: the store changes with every keystroke.
  const [draft] = useState((): InitialDraft => {
    const editableDrafts = drafts.state
      .getState()
      .value.filter(({ localId }) => editableDraftIds.includes(localId));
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
  const goBack = useGoBack();
  const { jobId } = useLocalSearchParams<{ jobId?: string }>();
  const editableDraftIds = useEditableDraftIds();

  if (jobId) {
    return <JobLoader title={t('title')}>{(job) => <RepeatDraftEditor job={job} />}</JobLoader>;
  }
  if (editableDraftIds) return <SavedDraftEditor editableDraftIds={editableDraftIds} />;
  return (
    <Screen title={t('title')} onBack={goBack}>
      <SkeletonCards />
    </Screen>
  );
}
