import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useSubmissionStores } from '@/stores/submission-queue-context';

import type { JobForm } from './job-form';

export type DraftStatus = 'new' | 'saved' | 'notSaved';

/** Save the form as the draft `localId` on each change, without rendering the caller each time. */
export function useDraftAutosave(form: JobForm, localId: string): DraftStatus {
  const { drafts } = useSubmissionStores();
  const isSaved = useStore(drafts.state, ({ value }) =>
    value.some((draft) => draft.localId === localId),
  );
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          drafts.saveDraft(localId, values).then(
            () => setHasSaveFailed(false),
            () => setHasSaveFailed(true),
          ),
      }),
    [form, drafts, localId],
  );

  if (hasSaveFailed) return 'notSaved';
  return isSaved ? 'saved' : 'new';
}
