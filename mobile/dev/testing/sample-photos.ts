import { randomUUID } from 'node:crypto';

import type { FakeLocalFiles } from '@/dev/fakes/local-files';
import { createJpegBytes } from '@/dev/fakes/photos';
import type { LocalPhoto } from '@/services/local-photos';

/** Put `photoCount` photos in durable storage, as the photo picker does. */
export function saveSamplePhotos(localFiles: FakeLocalFiles, photoCount: number) {
  return Promise.all(
    Array.from({ length: photoCount }, async (): Promise<LocalPhoto> => {
      const id = randomUUID();
      const path = `photos/${id}.jpg`;
      await localFiles.saveFile(localFiles.writeTemporaryFile(createJpegBytes()), path);
      return { id, path };
    }),
  );
}
