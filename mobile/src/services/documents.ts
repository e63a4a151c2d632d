import type { UploadFile } from '@sootline/api-client';

export const PDF_MIME_TYPE = 'application/pdf';

export interface FileDescription {
  /** File name with its extension, as the user will see it. */
  name: string;
  mimeType: string;
  /** A relative path within the cache, which keeps files of the same name apart. */
  directory?: string;
}

/** A file in temporary storage, which the system may clear at any time. */
export interface CachedFile extends FileDescription {
  uri: string;
}

export interface PickedPdf {
  /** Undefined when the document provider does not report a size. */
  byteCount: number | undefined;
  uploadFile: UploadFile;
}

export interface DocumentService {
  /** Let the user choose one PDF. Resolve to null when they cancel. */
  pickPdf(): Promise<PickedPdf | null>;
  /** Store the body of an authenticated API response, replacing a file of the same name. */
  cacheBytes(bytes: Uint8Array<ArrayBuffer>, description: FileDescription): Promise<CachedFile>;
  /** Download a signed `url` without credentials, replacing a file of the same name. */
  cacheUrl(url: string, description: FileDescription): Promise<CachedFile>;
  /** Return the cached file, unless it is absent or its size differs, as after a partial write. */
  findCachedFile(description: FileDescription, byteCount: number): CachedFile | null;
  /** Delete every cached file and every cached remote image. */
  clearCache(): Promise<void>;
}
