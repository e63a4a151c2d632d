import type { ErrorItem } from '@sootline/api-client';

import type { LocalFileService } from '@/services/local-files';
import { deleteLocalPhotos } from '@/services/local-photos';
import type { KeyValueStorage } from '@/services/storage';

import { createPersistedStore } from '../persisted-store';
import type { PersistedStore } from '../persisted-store';
import { areJobFormValuesEqual } from './job-form-values';
import type { JobFormValues } from './job-form-values';

// Change the version with the shape of JobDraft, and migrate the earlier key.
const DRAFTS_KEY = 'job-drafts/v1';

/** Why a job came back from the queue. Both lists are empty when the user took it back. */
export interface DraftReturn {
  errors: ErrorItem[];
  failedPhotoIds: string[];
}

/** Marks a draft as the unsaved changes to a job that the server has. It is never queued. */
export interface DraftEdit {
  jobId: string;
  /** The job's values when the editing began. */
  baseValues: JobFormValues;
}

/**
 * A draft owns its photo files and stays until the server confirms its job, so that a queued job
 * returns to the form as it was typed. The user does not see a draft while its job is queued.
 */
export interface JobDraft {
  /** Also a new job's id, which is why submitting a draft twice cannot make two jobs. */
  localId: string;
  payload: JobFormValues;
  updatedAt: string;
  returned?: DraftReturn;
  edit?: DraftEdit;
}

export interface JobDrafts extends Pick<PersistedStore<JobDraft[]>, 'state' | 'load'> {
  /** Save the draft. One in which nothing is entered or changed is removed instead. */
  saveDraft(localId: string, payload: JobFormValues, edit?: DraftEdit): Promise<void>;
  markReturned(localId: string, returned: DraftReturn): Promise<void>;
  /** Delete the draft and its photo files. */
  deleteDraft(localId: string): Promise<void>;
}

function isBlank(values: JobFormValues): boolean {
  const fields = [...Object.values(values), ...values.filters.map((filter) => filter.serial)];
  const hasText = fields.some((field) => typeof field === 'string' && field.trim() !== '');
  return !hasText && values.photos.length === 0;
}

export function createJobDrafts(storage: KeyValueStorage, localFiles: LocalFileService): JobDrafts {
  const store = createPersistedStore<JobDraft[]>(storage, DRAFTS_KEY, []);

  return {
    state: store.state,
    load: store.load,

    saveDraft: (localId, payload, edit) =>
      store.update((drafts) => {
        const otherDrafts = drafts.filter((draft) => draft.localId !== localId);
        const isEmpty = edit ? areJobFormValuesEqual(payload, edit.baseValues) : isBlank(payload);
        if (isEmpty) return otherDrafts;
        const returned = drafts.find((draft) => draft.localId === localId)?.returned;
        return [
          { localId, payload, returned, edit, updatedAt: new Date().toISOString() },
          ...otherDrafts,
        ];
      }),

    markReturned: (localId, returned) =>
      store.update((drafts) =>
        drafts.map((draft) => (draft.localId === localId ? { ...draft, returned } : draft)),
      ),

    async deleteDraft(localId) {
      const deletedDraft = (await store.load()).find((draft) => draft.localId === localId);
      if (!deletedDraft) return;
      // Files first: after an interruption the draft still lists them, and a repeat deletes the rest.
      await deleteLocalPhotos(localFiles, deletedDraft.payload.photos);
      await store.update((drafts) => drafts.filter((draft) => draft.localId !== localId));
    },
  };
}
