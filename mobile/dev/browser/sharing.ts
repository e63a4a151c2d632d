import type { CachedFile } from '@/services/documents';
import type { SharingService } from '@/services/sharing';

async function downloadFile(file: CachedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = file.uri;
  link.download = file.name;
  link.click();
}

/** A desktop browser has no share sheet, so both actions download the file. */
export const browserSharing: SharingService = {
  shareFile: downloadFile,

  async saveToDevice(file) {
    await downloadFile(file);
    return true;
  },
};
