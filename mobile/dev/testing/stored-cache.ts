import { waitFor } from '@testing-library/react-native';

import type { FakeStorage } from '../fakes/storage';

/** Return the stored query caches of every account, as one text. */
export function readStoredCache(storage: FakeStorage): string {
  const entries = [...storage.items].filter(([key]) => key.endsWith('/queries'));
  return entries.map(([, json]) => json).join();
}

/** The cache is written at most once a second. */
export function waitForStoredCache(storage: FakeStorage, text: string) {
  return waitFor(() => expect(readStoredCache(storage)).toContain(text));
}
