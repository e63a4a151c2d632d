import { Directory, File, Paths } from 'expo-file-system';

import type { LocalFileService } from '../local-files';

// The system may clear the cache directory when storage runs low, but never the document directory.
function getFile(path: string): File {
  return new File(Paths.document, path);
}

export const deviceLocalFiles: LocalFileService = {
  async saveFile(sourceUri, path) {
    const file = getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).move(file);
  },

  hasFile: (path) => getFile(path).exists,

  getFileUri: (path) => getFile(path).uri,

  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },

  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },

  // React Native's networking reads the file from `uri`, so its bytes never enter JavaScript.
  createUploadPart: async ({ uri, name, mimeType }) => ({ uri, name, type: mimeType }),
};
