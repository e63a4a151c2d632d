import { focusManager, onlineManager } from '@tanstack/react-query';

/** Call `listener` on reconnect and on return to the foreground. Return the unsubscribe function. */
export function subscribeToResume(listener: () => void): () => void {
  function notifyIfResumed(isResumed: boolean): void {
    if (isResumed) listener();
  }
  const unsubscribeFromNetwork = onlineManager.subscribe(notifyIfResumed);
  const unsubscribeFromFocus = focusManager.subscribe(notifyIfResumed);
  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromFocus();
  };
}
