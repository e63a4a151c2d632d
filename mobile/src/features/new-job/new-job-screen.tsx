import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, SkeletonCards, useGoBack } from '@/components/ui';
import { useServices } from '@/services/services-context';
import { useEditableDraftIds, useSubmissionStores } from '@/stores/submission-queue-context';

import { JobEditor } from './job-editor';
import type { InitialDraft } from './job-editor';
import { createJobFormValues } from './job-form';

function DraftEditor({ editableDraftIds }: { editableDraftIds: string[] }): ReactElement {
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
        payload: createJobFormValues(createId()),
      }
    );
  });

  return <JobEditor draft={draft} />;
}

/** Open the draft named by the `draftId` parameter, or else the one not yet submitted, or a blank. */
export function NewJobScreen(): ReactElement {
  const { t } = useTranslation('new-job');
  const goBack = useGoBack();
  const editableDraftIds = useEditableDraftIds();

  if (editableDraftIds) return <DraftEditor editableDraftIds={editableDraftIds} />;
  return (
    <Screen title={t('title')} onBack={goBack}>
      <SkeletonCards />
    </Screen>
  );
}
