import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { PDF_MIME_TYPE } from '../documents';
import type { DocumentService, FileDescription } from '../documents';

function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, 'downloads');
}

function getDownloadFile({ directory, name }: FileDescription): File {
  return new File(getDownloadDirectory(), directory ? `${directory}/${name}` : name);
}

function prepareDownloadFile(description: FileDescription): File {
  const file = getDownloadFile(description);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const deviceDocuments: DocumentService = {
  async pickPdf() {
    const { assets } = await getDocumentAsync({ type: PDF_MIME_TYPE, copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    // The server names reports itself, so the picked file's name is not sent.
    const uploadFile = { uri: asset.uri, name: 'report.pdf', type: PDF_MIME_TYPE };
    return { byteCount: asset.size, uploadFile };
  },

  async cacheBytes(bytes, description) {
    const file = prepareDownloadFile(description);
    file.write(bytes);
    return { ...description, uri: file.uri };
  },

  async cacheUrl(url, description) {
    const destination = prepareDownloadFile(description);
    const file = await File.downloadFileAsync(url, destination, { idempotent: true });
    return { ...description, uri: file.uri };
  },

  findCachedFile(description, byteCount) {
    const file = getDownloadFile(description);
    return file.exists && file.size === byteCount ? { ...description, uri: file.uri } : null;
  },

  async clearCache() {
    const directory = getDownloadDirectory();
    if (directory.exists) directory.delete();
    await Image.clearDiskCache();
  },
};
