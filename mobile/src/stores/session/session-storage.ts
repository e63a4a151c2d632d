import type { Me, SessionTokens } from '@sootline/api-client';

import type { KeyValueStorage } from '@/services/storage';

const SESSION_KEY = 'session';

export interface StoredSession {
  tokens: SessionTokens;
  /** The last known user, so that a cold start needs no connection. */
  user: Me;
}

/** The only code that knows where tokens are kept. */
interface SessionStorage {
  load(): Promise<StoredSession | null>;
  save(session: StoredSession): Promise<void>;
  clear(): Promise<void>;
}

export function createSessionStorage(storage: KeyValueStorage): SessionStorage {
  return {
    load: async () => JSON.parse((await storage.getItem(SESSION_KEY)) ?? 'null'),
    save: (session) => storage.setItem(SESSION_KEY, JSON.stringify(session)),
    clear: () => storage.removeItem(SESSION_KEY),
  };
}
