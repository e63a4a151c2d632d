import { getDocumentAsync } from 'expo-document-picker';

import { type DocumentService, PDF_MIME_TYPE } from '@/services/documents';

export const browserDocuments: DocumentService = {
  async pickPdf() {
    const { assets } = await getDocumentAsync({ type: PDF_MIME_TYPE, base64: false });
    const file = assets?.[0]?.file;
    return file ? { byteCount: file.size, uploadFile: file } : null;
  },

  async cacheBytes(bytes, description) {
    const blob = new Blob([bytes], { type: description.mimeType });
    return { ...description, uri: URL.createObjectURL(blob) };
  },

  async cacheUrl(url, description) {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}.`);
    return { ...description, uri: URL.createObjectURL(await response.blob()) };
  },

  // Object URLs end with the page, so nothing is stored.
  async clearCache() {},
};
