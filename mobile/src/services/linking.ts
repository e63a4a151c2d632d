export interface LinkingService {
  /** Open `url` in another app. Reject when no installed app handles it. */
  openUrl(url: string): Promise<void>;
  /** Open this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Call `listener` with the link that launched the app, if any, and with each later link. */
  subscribe(listener: (url: string) => void): () => void;
}
