import { useEffect, useEffectEvent, useRef } from 'react';
import { useStore } from 'zustand';

import type { LocalPhoto } from '@/services/local-photos';
import { useSubmissionStores } from '@/stores/submission-queue-context';

/** Call `onImport` once for each photo imported for `targetKey`, also before this mount. */
export function useImportedPhotos(targetKey: string, onImport: (photo: LocalPhoto) => void): void {
  const { photoImports } = useSubmissionStores();
  const unclaimedPhotos = useStore(photoImports.unclaimedPhotos, (state) => state.value);
  const deliverPhoto = useEffectEvent(onImport);
  // A photo stays in the store until its claim is written, which can outlast several renders.
  const deliveredIds = useRef(new Set<string>());

  useEffect(() => {
    for (const { id, path, targetKey: photoTargetKey } of unclaimedPhotos) {
      if (photoTargetKey !== targetKey || deliveredIds.current.has(id)) continue;
      deliveredIds.current.add(id);
      deliverPhoto({ id, path });
      void photoImports.claimPhoto(id);
    }
  }, [unclaimedPhotos, targetKey, photoImports]);
}
