import { useEffectEvent, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { DraftEdit } from '@/stores/drafts/job-drafts';
import type { JobFormValues } from '@/stores/drafts/job-form-values';
import { useSubmissionStores } from '@/stores/submission-queue-context';

import type { JobForm } from './job-form';

type DraftStatus = 'new' | 'saved' | 'notSaved';

/** Save the form as the draft `localId` on each change, without rendering the caller each time. */
export function useDraftAutosave(form: JobForm, localId: string, edit?: DraftEdit): DraftStatus {
  const { drafts } = useSubmissionStores();
  const isSaved = useStore(drafts.state, ({ value }) =>
    value.some((draft) => draft.localId === localId),
  );
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  const saveValues = useEffectEvent((values: JobFormValues) => {
    drafts.saveDraft(localId, values, edit).then(
      () => setHasSaveFailed(false),
      () => setHasSaveFailed(true),
    );
  });

  // A layout effect subscribes before the photo picker's effect adds a recovered photo.
  useLayoutEffect(() => {
    let lastJson = JSON.stringify(form.getValues());
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        // The callback also runs on blur, which would restore a draft that was just sent or discarded.
        const json = JSON.stringify(values);
        if (json === lastJson) return;
        lastJson = json;
        // Parsed to a copy, because the form mutates `values`.
        saveValues(JSON.parse(json));
      },
    });
  }, [form]);

  if (hasSaveFailed) return 'notSaved';
  return isSaved ? 'saved' : 'new';
}
