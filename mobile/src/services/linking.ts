export interface LinkingService {
  /** Open `url` in another app. Reject when no installed app handles it. */
  openUrl(url: string): Promise<void>;
  /** Open this app's page in the system settings. */
  openSettings(): Promise<void>;
}
