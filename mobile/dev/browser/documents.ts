import { getDocumentAsync } from 'expo-document-picker';

import { PDF_MIME_TYPE } from '@/services/documents';
import type { CachedFile, DocumentService, FileDescription } from '@/services/documents';

// Unlike a phone's cache, this ends with the page.
const filesByPath = new Map<string, CachedFile>();

function getPath({ directory = '', name }: FileDescription): string {
  return `${directory}/${name}`;
}

function cacheBlob(blob: Blob, description: FileDescription): CachedFile {
  const file = { ...description, uri: URL.createObjectURL(blob) };
  filesByPath.set(getPath(description), file);
  return file;
}

export const browserDocuments: DocumentService = {
  async pickPdf() {
    const { assets } = await getDocumentAsync({ type: PDF_MIME_TYPE, base64: false });
    const file = assets?.[0]?.file;
    return file ? { byteCount: file.size, uploadFile: file } : null;
  },

  async cacheBytes(bytes, description) {
    return cacheBlob(new Blob([bytes], { type: description.mimeType }), description);
  },

  async cacheUrl(url, description) {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}.`);
    return cacheBlob(await response.blob(), description);
  },

  findCachedFile: (description) => filesByPath.get(getPath(description)) ?? null,

  clearCache: async () => filesByPath.clear(),
};
