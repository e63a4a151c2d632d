import type { CachedFile } from './documents';

export interface SharingService {
  /** Open the system share sheet. Resolve when it closes. */
  shareFile(file: CachedFile): Promise<void>;
  /**
   * Let the user keep a copy outside the app. Resolve to true only when the copy is known to
   * exist: the user may cancel, and the iOS share sheet does not report its outcome.
   */
  saveToDevice(file: CachedFile): Promise<boolean>;
}
