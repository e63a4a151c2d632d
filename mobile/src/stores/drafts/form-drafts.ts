import { differenceInDays } from 'date-fns/differenceInDays';

import type { LocalFileService } from '@/services/local-files';
import { deleteLocalPhotos } from '@/services/local-photos';
import type { LocalPhoto } from '@/services/local-photos';
import type { KeyValueStorage } from '@/services/storage';

import { createPersistedStore } from '../persisted-store';
import type { PersistedStore } from '../persisted-store';

// Change the version with the shape of FormDraft or of a form's values.
const DRAFTS_KEY = 'form-drafts/v1';
const MAX_AGE_DAYS = 30;

/** The unsent text and photos of a comment, an issue or a shipment. It owns its photo files. */
export interface FormDraft {
  key: string;
  /** Null while the form has its initial values. */
  values: Record<string, unknown> | null;
  photos: LocalPhoto[];
  updatedAt: string;
}

export interface FormDrafts extends Pick<PersistedStore<FormDraft[]>, 'state'> {
  findDraft(key: string): Promise<FormDraft | undefined>;
  saveValues(key: string, values: FormDraft['values']): Promise<void>;
  addPhoto(key: string, photo: LocalPhoto): Promise<void>;
  deletePhoto(key: string, photo: LocalPhoto): Promise<void>;
  /** Delete the draft and its photo files. */
  deleteDraft(key: string): Promise<void>;
  /** Delete the draft but keep its photo files, which a queue item now owns. */
  releaseDraft(key: string): Promise<void>;
  /** Call at launch: a form whose job has moved on is never opened again. */
  deleteExpiredDrafts(now?: Date): Promise<void>;
}

export function createFormDrafts(
  storage: KeyValueStorage,
  localFiles: LocalFileService,
): FormDrafts {
  const store = createPersistedStore<FormDraft[]>(storage, DRAFTS_KEY, []);

  async function findDraft(key: string): Promise<FormDraft | undefined> {
    return (await store.load()).find((draft) => draft.key === key);
  }

  /** Apply `change` to the draft, which starts empty if absent and is removed when it ends empty. */
  function updateDraft(key: string, change: (draft: FormDraft) => Partial<FormDraft>) {
    return store.update((drafts) => {
      const updatedAt = new Date().toISOString();
      const emptyDraft: FormDraft = { key, values: null, photos: [], updatedAt };
      const oldDraft = drafts.find((draft) => draft.key === key) ?? emptyDraft;
      const newDraft = { ...oldDraft, ...change(oldDraft), updatedAt };
      const otherDrafts = drafts.filter((draft) => draft.key !== key);
      const isEmpty = newDraft.values === null && newDraft.photos.length === 0;
      return isEmpty ? otherDrafts : [...otherDrafts, newDraft];
    });
  }

  function releaseDraft(key: string): Promise<void> {
    return updateDraft(key, () => ({ values: null, photos: [] }));
  }

  async function deleteDraft(key: string): Promise<void> {
    // Files first: after an interruption the draft still lists them, and a repeat deletes the rest.
    await deleteLocalPhotos(localFiles, (await findDraft(key))?.photos ?? []);
    await releaseDraft(key);
  }

  return {
    state: store.state,
    findDraft,
    releaseDraft,
    deleteDraft,

    saveValues: (key, values) => updateDraft(key, () => ({ values })),

    addPhoto: (key, photo) =>
      updateDraft(key, ({ photos }) => ({ photos: [...omitPhoto(photos, photo), photo] })),

    async deletePhoto(key, photo) {
      await localFiles.deleteFile(photo.path);
      await updateDraft(key, ({ photos }) => ({ photos: omitPhoto(photos, photo) }));
    },

    async deleteExpiredDrafts(now = new Date()) {
      for (const { key, updatedAt } of await store.load()) {
        if (differenceInDays(now, updatedAt) >= MAX_AGE_DAYS) await deleteDraft(key);
      }
    },
  };
}

function omitPhoto(photos: LocalPhoto[], photo: LocalPhoto): LocalPhoto[] {
  return photos.filter(({ id }) => id !== photo.id);
}
