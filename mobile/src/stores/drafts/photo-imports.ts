import { MAX_PHOTO_BYTES } from '@sootline/api-client';
import { differenceInDays } from 'date-fns/differenceInDays';
import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

import { getAccountDirectory } from '@/services/local-photos';
import type { LocalPhoto } from '@/services/local-photos';
import type { PhotoSource } from '@/services/photos';
import type { Services } from '@/services/services';
import type { KeyValueStorage } from '@/services/storage';

import { createPersistedStore } from '../persisted-store';
import type { PersistedStore } from '../persisted-store';

export type PhotoImportError =
  | `${PhotoSource}_denied`
  | `${PhotoSource}_unavailable`
  | 'over_limit'
  | 'too_large'
  | 'unreadable'
  | 'not_saved';

/** A saved photo that the form identified by `targetKey` has not claimed yet. */
type ImportedPhoto = LocalPhoto & { targetKey: string; importedAt: string };

/**
 * Carries photos from the camera or gallery to a form through storage, because the form may be
 * gone when they arrive: Android can end the app while the camera is open.
 */
export interface PhotoImports {
  unclaimedPhotos: PersistedStore<ImportedPhoto[]>['state'];
  activity: StoreApi<{ pendingCount: number }>;
  /** Import up to `limit` photos. One that fails does not stop the others; its error is returned. */
  importPhotos(
    targetKey: string,
    source: PhotoSource,
    limit: number,
  ): Promise<PhotoImportError | null>;
  /** At launch: import the selection that was open when the app ended, and delete expired photos. */
  recoverPhotos(): Promise<void>;
  claimPhoto(photoId: string): Promise<void>;
  /** Call before opening the camera for another purpose, so that no form recovers that photo. */
  clearTarget(): Promise<void>;
}

interface Dependencies extends Pick<Services, 'createId' | 'localFiles' | 'photos'> {
  accountId: string;
  storage: KeyValueStorage;
}

const UNCLAIMED_PHOTOS_KEY = 'unclaimed-photos/v1';
const LAST_TARGET_KEY = 'last-photo-target/v1';
const MAX_UNCLAIMED_DAYS = 30;

export function createPhotoImports(dependencies: Dependencies): PhotoImports {
  const { accountId, storage, createId, localFiles, photos } = dependencies;
  const unclaimedPhotos = createPersistedStore<ImportedPhoto[]>(storage, UNCLAIMED_PHOTOS_KEY, []);
  const activity = createStore(() => ({ pendingCount: 0 }));

  function addPendingCount(count: number): void {
    activity.setState(({ pendingCount }) => ({ pendingCount: pendingCount + count }));
  }

  async function savePhoto(targetKey: string, uri: string): Promise<PhotoImportError | null> {
    const resizedPhoto = await photos.resizePhoto(uri).catch(() => null);
    if (!resizedPhoto) return 'unreadable';
    if (resizedPhoto.byteCount > MAX_PHOTO_BYTES) return 'too_large';
    const id = createId();
    const path = `${getAccountDirectory(accountId)}/photos/${id}.jpg`;
    try {
      await localFiles.saveFile(resizedPhoto.uri, path);
      const photo = { id, path, targetKey, importedAt: new Date().toISOString() };
      await unclaimedPhotos.update((current) => [...current, photo]);
      return null;
    } catch {
      return 'not_saved';
    }
  }

  // One at a time: several decoded photos at once exhaust the memory of a small phone.
  async function savePhotos(targetKey: string, uris: string[]): Promise<PhotoImportError | null> {
    let lastError: PhotoImportError | null = null;
    addPendingCount(uris.length);
    for (const uri of uris) {
      lastError = (await savePhoto(targetKey, uri)) ?? lastError;
      addPendingCount(-1);
    }
    return lastError;
  }

  function removePhoto(photoId: string): Promise<void> {
    return unclaimedPhotos.update((current) => current.filter((photo) => photo.id !== photoId));
  }

  async function deleteExpiredPhotos(): Promise<void> {
    for (const photo of await unclaimedPhotos.load()) {
      if (differenceInDays(new Date(), photo.importedAt) < MAX_UNCLAIMED_DAYS) continue;
      await localFiles.deleteFile(photo.path);
      await removePhoto(photo.id);
    }
  }

  return {
    unclaimedPhotos: unclaimedPhotos.state,
    activity,

    async importPhotos(targetKey, source, limit) {
      try {
        await storage.setItem(LAST_TARGET_KEY, targetKey);
      } catch {
        return 'not_saved';
      }
      const selection = await photos.selectPhotos(source, limit).catch(() => null);
      if (!selection) return `${source}_unavailable`;
      if (selection.status === 'denied') return `${source}_denied`;
      // Android's document picker, used where the photo picker is absent, ignores the limit.
      const error = await savePhotos(targetKey, selection.uris.slice(0, limit));
      return error ?? (selection.uris.length > limit ? 'over_limit' : null);
    },

    async recoverPhotos() {
      await deleteExpiredPhotos();
      const uris = await photos.takePendingPhotoUris();
      const targetKey = await storage.getItem(LAST_TARGET_KEY);
      if (targetKey) await savePhotos(targetKey, uris);
    },

    claimPhoto: removePhoto,

    clearTarget: () => storage.removeItem(LAST_TARGET_KEY),
  };
}
