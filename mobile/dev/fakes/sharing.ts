import type { CachedFile } from '@/services/documents';
import type { SharingService } from '@/services/sharing';

export interface FakeSharing extends SharingService {
  sharedFiles: CachedFile[];
  savedFiles: CachedFile[];
}

export function createFakeSharing(): FakeSharing {
  const sharedFiles: CachedFile[] = [];
  const savedFiles: CachedFile[] = [];
  return {
    sharedFiles,
    savedFiles,

    async shareFile(file) {
      sharedFiles.push(file);
    },

    async saveToDevice(file) {
      savedFiles.push(file);
      return true;
    },
  };
}
