import { connectLiveUpdates, POLL_INTERVAL_MS } from '@sootline/api-client';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { createLiveRefresher } from '@/services/live-queries';
import { useApiClient } from '@/stores/api-context';
import { useSessionStore } from '@/stores/session-store';

/** Keep lists and counts current: by the socket's events, or by polling while it is down. */
export function useLiveUpdates(): { isPolling: boolean } {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const [refreshQueries] = useState(() => createLiveRefresher(queryClient));
  const [isConnected, setIsConnected] = useState(false);
  // Stays false through a brief reconnection, such as the one at each token expiry.
  const [isPolling, setIsPolling] = useState(false);

  useEffect(() => {
    const liveUpdates = connectLiveUpdates({
      baseUrl: window.location.origin,
      WebSocket,
      client,
      getAccessToken: () => useSessionStore.getState().tokens?.access ?? '',
      onEvent: ({ type }) => {
        if (type !== 'notifications.changed') void refreshQueries();
      },
      onConnectionChange: (value) => {
        setIsConnected(value);
        setIsPolling(false);
      },
    });
    window.addEventListener('online', liveUpdates.checkConnection);
    return () => {
      window.removeEventListener('online', liveUpdates.checkConnection);
      liveUpdates.close();
    };
  }, [client, refreshQueries]);

  useEffect(() => {
    if (isConnected) return;
    const timer = setInterval(() => {
      setIsPolling(true);
      if (!document.hidden) void refreshQueries();
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isConnected, refreshQueries]);

  return { isPolling };
}
