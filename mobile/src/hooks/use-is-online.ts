import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** AppRoot feeds `onlineManager` from the network service. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
