import { connectLiveUpdates, POLL_INTERVAL_MS } from '@sootline/api-client';
import { useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { createContext, use, useEffect, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';

import { subscribeToResume } from '@/lib/app-resume';
import { useServices } from '@/services/services-context';

import { useAccount } from './account-context';
import { invalidateForEvent } from './query-cache/live-event-invalidation';

const IsConnectedContext = createContext(false);

/** Hold the account's socket open, and refetch what its events name. */
export function LiveUpdatesProvider({ children }: PropsWithChildren): ReactElement {
  const { apiUrl, WebSocket } = useServices();
  const { client, getAccessToken } = useAccount();
  const queryClient = useQueryClient();
  const [isConnected, setIsConnected] = useState(false);

  useEffect(() => {
    const liveUpdates = connectLiveUpdates({
      baseUrl: apiUrl,
      WebSocket,
      client,
      getAccessToken,
      onEvent: (event) => invalidateForEvent(queryClient, event),
      onConnectionChange: setIsConnected,
    });
    const unsubscribeFromResume = subscribeToResume(liveUpdates.checkConnection);
    return () => {
      unsubscribeFromResume();
      liveUpdates.close();
    };
  }, [apiUrl, WebSocket, client, getAccessToken, queryClient]);

  return <IsConnectedContext value={isConnected}>{children}</IsConnectedContext>;
}

/** Return a `refetchInterval` that polls while the socket is down and the screen is in front. */
export function usePollInterval(): number | false {
  const isConnected = use(IsConnectedContext);
  const isFocused = useIsFocused();
  return isFocused && !isConnected ? POLL_INTERVAL_MS : false;
}
