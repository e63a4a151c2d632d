import type { LocalFileService } from '@/services/local-files';

const CACHE_NAME = 'local-files';

const objectUrlsByPath = new Map<string, string>();

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Load the files of earlier page loads. Await it before the app renders. */
export async function restoreBrowserLocalFiles(): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    const path = new URL(request.url).pathname.slice(1);
    if (response) objectUrlsByPath.set(path, URL.createObjectURL(await response.blob()));
  }
}

/** Keeps files in the browser's Cache Storage, so that drafts and the queue survive a reload. */
export const browserLocalFiles: LocalFileService = {
  async saveFile(sourceUri, path) {
    const blob = await readBlob(sourceUri);
    await (await caches.open(CACHE_NAME)).put(`/${path}`, new Response(blob));
    objectUrlsByPath.set(path, URL.createObjectURL(blob));
  },

  hasFile: (path) => objectUrlsByPath.has(path),

  getFileUri: (path) => objectUrlsByPath.get(path) ?? '',

  async deleteFile(path) {
    await (await caches.open(CACHE_NAME)).delete(`/${path}`);
    objectUrlsByPath.delete(path);
  },

  async deleteDirectory(path) {
    const filePaths = [...objectUrlsByPath.keys()].filter((key) => key.startsWith(`${path}/`));
    await Promise.all(filePaths.map(browserLocalFiles.deleteFile));
  },

  createUploadPart: async ({ uri, name, mimeType }) =>
    new File([await readBlob(uri)], name, { type: mimeType }),
};
