import type { JobFilter } from '@sootline/api-client';

import type { QcInput } from '@/lib/qc-values';
import type { LocalFileService } from '@/services/local-files';
import { deleteLocalPhotos } from '@/services/local-photos';
import type { LocalPhoto } from '@/services/local-photos';
import type { KeyValueStorage } from '@/services/storage';

import { createPersistedStore } from '../persisted-store';
import type { PersistedStore } from '../persisted-store';

// Change the version with the shape of QcDraft, and migrate the earlier key.
const DRAFTS_KEY = 'qc-drafts/v1';

/**
 * Every change to one filter that the server has not confirmed, saved or not. It owns its photo
 * files, and names its job so that it stays readable after the user loses access to the job.
 */
export interface QcDraft {
  jobId: string;
  ticketNumber: string;
  vehicleRegistration: string;
  /** The server's filter that the changes apply to. Each write sends its version and round. */
  baseFilter: JobFilter;
  input: QcInput;
  /** Includes photos that were removed again, since a queued write may still need their files. */
  addedPhotos: LocalPhoto[];
  removedImageIds: string[];
  /** The queue item that holds the latest change, or null while that change is unsaved. */
  savedItemId: string | null;
}

type DraftChange = (draft: QcDraft) => Partial<QcDraft>;

export interface QcDrafts extends Pick<PersistedStore<QcDraft[]>, 'state' | 'load'> {
  findDraft(filterId: string): Promise<QcDraft | undefined>;
  /** Apply the user's change to the filter's draft, which starts as `initialDraft` if absent. */
  editDraft(initialDraft: QcDraft, change: DraftChange): Promise<void>;
  /** Record that the server has stored the draft's values as `savedFilter`. */
  rebaseDraft(savedFilter: JobFilter): Promise<void>;
  /** Drop the changes that the item has sent, and the draft too if no later change exists. */
  confirmItem(filterId: string, itemId: string, imageIds: SentImageIds): Promise<void>;
  /** Delete the draft and its photo files. */
  deleteDraft(filterId: string): Promise<void>;
}

interface SentImageIds {
  uploadedIds: string[];
  removedIds: string[];
}

/** Return the added photos that the user has not removed again. */
export function listKeptPhotos({ addedPhotos, removedImageIds }: QcDraft): LocalPhoto[] {
  return addedPhotos.filter(({ id }) => !removedImageIds.includes(id));
}

export function createQcDrafts(storage: KeyValueStorage, localFiles: LocalFileService): QcDrafts {
  const store = createPersistedStore<QcDraft[]>(storage, DRAFTS_KEY, []);

  async function findDraft(filterId: string): Promise<QcDraft | undefined> {
    return (await store.load()).find(({ baseFilter }) => baseFilter.id === filterId);
  }

  /** Replace the filter's draft, if it has one, with the result of `change`. Null deletes it. */
  function updateDraft(filterId: string, change: (draft: QcDraft) => QcDraft | null) {
    return store.update((drafts) =>
      drafts.flatMap((draft) => (draft.baseFilter.id === filterId ? (change(draft) ?? []) : draft)),
    );
  }

  // Called before the draft changes: after an interruption it still lists the files for a repeat.
  async function deleteFiles(filterId: string, isUnneeded: (photo: LocalPhoto) => boolean) {
    const photos = (await findDraft(filterId))?.addedPhotos ?? [];
    await deleteLocalPhotos(localFiles, photos.filter(isUnneeded));
  }

  return {
    state: store.state,
    load: store.load,
    findDraft,

    editDraft: (initialDraft, change) =>
      store.update((drafts) => {
        const isTarget = (draft: QcDraft) => draft.baseFilter.id === initialDraft.baseFilter.id;
        return (drafts.some(isTarget) ? drafts : [...drafts, initialDraft]).map((draft) =>
          isTarget(draft) ? { ...draft, savedItemId: null, ...change(draft) } : draft,
        );
      }),

    rebaseDraft: (savedFilter) =>
      updateDraft(savedFilter.id, (draft) => ({ ...draft, baseFilter: savedFilter })),

    async confirmItem(filterId, itemId, { uploadedIds, removedIds }) {
      const isSent = ({ id }: LocalPhoto) => uploadedIds.includes(id) || removedIds.includes(id);
      await deleteFiles(filterId, isSent);
      await updateDraft(filterId, (draft) =>
        draft.savedItemId === itemId
          ? null
          : {
              ...draft,
              addedPhotos: draft.addedPhotos.filter((photo) => !isSent(photo)),
              removedImageIds: draft.removedImageIds.filter((id) => !removedIds.includes(id)),
            },
      );
    },

    async deleteDraft(filterId) {
      await deleteFiles(filterId, () => true);
      await updateDraft(filterId, () => null);
    },
  };
}
