import { useEffect, useEffectEvent, useRef } from 'react';
import { useStore } from 'zustand';

import type { LocalPhoto } from '@/services/local-photos';
import { useSubmissionStores } from '@/stores/submission-queue-context';

/**
 * Call `onImport` once for each photo imported for `targetKey`, also before this mount. When
 * `targetKey` changes, the rest of a selection that began under the earlier key still arrives.
 */
export function useImportedPhotos(targetKey: string, onImport: (photo: LocalPhoto) => void): void {
  const { photoImports } = useSubmissionStores();
  const unclaimedPhotos = useStore(photoImports.unclaimedPhotos, (state) => state.value);
  const deliverPhoto = useEffectEvent(onImport);
  // A photo stays in the store until its claim is written, which can outlast several renders.
  const deliveredIds = useRef(new Set<string>());
  const targetKeys = useRef(new Set<string>());

  useEffect(() => {
    targetKeys.current.add(targetKey);
    for (const { id, path, targetKey: photoTargetKey } of unclaimedPhotos) {
      if (!targetKeys.current.has(photoTargetKey) || deliveredIds.current.has(id)) continue;
      deliveredIds.current.add(id);
      deliverPhoto({ id, path });
      void photoImports.claimPhoto(id);
    }
  }, [unclaimedPhotos, targetKey, photoImports]);
}
