import { PDF_MIME_TYPE } from '@/services/documents';
import type { DocumentService, FileDescription } from '@/services/documents';

export interface FakeDocuments extends DocumentService {
  /** Content of the PDF that the user picks. Null means that they cancel. */
  pickedBytes: Uint8Array<ArrayBuffer> | null;
  /** The bytes or the source URL of each cached file, by its URI. */
  contentByUri: Map<string, Uint8Array | string>;
}

function getUri({ directory, name }: FileDescription): string {
  return directory ? `file:///cache/${directory}/${name}` : `file:///cache/${name}`;
}

export function createFakeDocuments(): FakeDocuments {
  function storeContent(description: FileDescription, content: Uint8Array | string): string {
    const uri = getUri(description);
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
      return { ...description, uri: storeContent(description, bytes) };
    },

    async cacheUrl(url, description) {
      return { ...description, uri: storeContent(description, url) };
    },

    findCachedFile(description, byteCount) {
      const uri = getUri(description);
      return documents.contentByUri.get(uri)?.length === byteCount ? { ...description, uri } : null;
    },

    async clearCache() {
      documents.contentByUri.clear();
    },
  };
  return documents;
}
