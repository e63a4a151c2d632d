import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { type DocumentService, PDF_MIME_TYPE } from '../documents';

function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, 'downloads');
}

function getDownloadFile(name: string): File {
  const directory = getDownloadDirectory();
  directory.create({ idempotent: true });
  return new File(directory, name);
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
    const file = getDownloadFile(description.name);
    file.write(bytes);
    return { ...description, uri: file.uri };
  },

  async cacheUrl(url, description) {
    const destination = getDownloadFile(description.name);
    const file = await File.downloadFileAsync(url, destination, { idempotent: true });
    return { ...description, uri: file.uri };
  },

  async clearCache() {
    const directory = getDownloadDirectory();
    if (directory.exists) directory.delete();
    await Image.clearDiskCache();
  },
};
