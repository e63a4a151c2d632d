import type { UploadFile } from '@sootline/api-client';

export type LocalFile = { uri: string; name: string; mimeType: string };

/**
 * Durable storage for files that are not yet on the server.
 *
 * Callers persist the relative `path`, never a URI: iOS moves the app's container on an update.
 */
export type LocalFileService = {
  /** Move the temporary file at `sourceUri` to `path`. */
  saveFile(sourceUri: string, path: string): Promise<void>;
  hasFile(path: string): boolean;
  /** Return the URI of `path`, valid until the app restarts. */
  getFileUri(path: string): string;
  /** Delete the file at `path`, if there is one. */
  deleteFile(path: string): Promise<void>;
  /** Delete the directory at `path` with its contents, if there is one. */
  deleteDirectory(path: string): Promise<void>;
  /** Return the value of a multipart field for a saved or temporary file. */
  createUploadPart(file: LocalFile): Promise<UploadFile>;
};
