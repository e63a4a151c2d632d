import type { LocalFileService } from '@/services/local-files';

const CACHE_DIRECTORY = 'file:///cache/';
const DOCUMENT_DIRECTORY = 'file:///document/';

type FileContent = Uint8Array<ArrayBuffer>;

export type FakeLocalFiles = LocalFileService & {
  /** Write a file to the cache directory, as a picker does, and return its URI. */
  writeTemporaryFile(content: FileContent): string;
  readFile(uri: string): FileContent;
  clearCacheDirectory(): void;
  listSavedPaths(): string[];
};

export function createFakeLocalFiles(): FakeLocalFiles {
  const contentsByUri = new Map<string, FileContent>();
  let temporaryFileCount = 0;

  const getFileUri = (path: string): string => DOCUMENT_DIRECTORY + path;
  const listUris = (directory: string): string[] =>
    [...contentsByUri.keys()].filter((uri) => uri.startsWith(directory));

  function readFile(uri: string): FileContent {
    const content = contentsByUri.get(uri);
    if (!content) throw new Error(`No file exists at ${uri}`);
    return content;
  }

  return {
    getFileUri,
    readFile,
    async saveFile(sourceUri, path) {
      contentsByUri.set(getFileUri(path), readFile(sourceUri));
      contentsByUri.delete(sourceUri);
    },
    hasFile: (path) => contentsByUri.has(getFileUri(path)),
    async deleteFile(path) {
      contentsByUri.delete(getFileUri(path));
    },
    async deleteDirectory(path) {
      listUris(getFileUri(`${path}/`)).forEach((uri) => contentsByUri.delete(uri));
    },
    createUploadPart: async ({ uri, name, mimeType }) =>
      new File([readFile(uri)], name, { type: mimeType }),
    writeTemporaryFile(content) {
      temporaryFileCount += 1;
      const uri = `${CACHE_DIRECTORY}${temporaryFileCount}`;
      contentsByUri.set(uri, content);
      return uri;
    },
    clearCacheDirectory: () =>
      listUris(CACHE_DIRECTORY).forEach((uri) => contentsByUri.delete(uri)),
    listSavedPaths: () =>
      listUris(DOCUMENT_DIRECTORY).map((uri) => uri.slice(DOCUMENT_DIRECTORY.length)),
  };
}
