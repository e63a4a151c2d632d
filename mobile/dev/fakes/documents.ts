import { type DocumentService, PDF_MIME_TYPE } from '@/services/documents';

export interface FakeDocuments extends DocumentService {
  /** Content of the PDF that the user picks. Null means that they cancel. */
  pickedBytes: Uint8Array<ArrayBuffer> | null;
  /** The bytes or the source URL of each cached file, by its URI. */
  contentByUri: Map<string, Uint8Array | string>;
}

export function createFakeDocuments(): FakeDocuments {
  function storeContent(name: string, content: Uint8Array | string): string {
    const uri = `file:///cache/${name}`;
    documents.contentByUri.set(uri, content);
    return uri;
  }

  const documents: FakeDocuments = {
    pickedBytes: null,
    contentByUri: new Map(),

    async pickPdf() {
      if (!documents.pickedBytes) return null;
      const file = new File([documents.pickedBytes], 'report.pdf', { type: PDF_MIME_TYPE });
      return { byteCount: file.size, uploadFile: file };
    },

    async cacheBytes(bytes, description) {
      return { ...description, uri: storeContent(description.name, bytes) };
    },

    async cacheUrl(url, description) {
      return { ...description, uri: storeContent(description.name, url) };
    },

    async clearCache() {
      documents.contentByUri.clear();
    },
  };
  return documents;
}
