import { AxiosError } from 'axios';
import type { AxiosAdapter } from 'axios';

import type { NetworkService } from '@/services/network';

export interface FakeNetwork extends NetworkService {
  setOnline(isOnline: boolean): void;
  /** Return an adapter that fails as a phone without a connection does while offline. */
  wrapAdapter(adapter: AxiosAdapter): AxiosAdapter;
}

export function createFakeNetwork(): FakeNetwork {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
    wrapAdapter: (adapter) => async (config) => {
      if (!isOnline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      return adapter(config);
    },
  };
}
