export interface HapticsService {
  notifySuccess(): void;
  notifyError(): void;
  notifySelection(): void;
}
