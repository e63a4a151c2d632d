export interface NetworkService {
  /** Call `listener` with the current state and on each change. Return the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
