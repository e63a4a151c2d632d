import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from '../network';

export function createDeviceNetwork(apiUrl: string): NetworkService {
  // NetInfo's default reachability address belongs to Google.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/api/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
  });
  return {
    subscribe: (listener) =>
      // Both fields are null until known, which must not read as offline.
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
