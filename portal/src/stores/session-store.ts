import type { SessionTokens } from '@sootline/api-client';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

interface SessionState {
  tokens: SessionTokens | null;
  /** True when the server, not the user, ended the last session. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ tokens: null, hasExpired: false }), {
    name: 'sootline.session',
    partialize: ({ tokens }) => ({ tokens }),
  }),
);

export function startSession({ access, refresh }: SessionTokens): void {
  useSessionStore.setState({ tokens: { access, refresh }, hasExpired: false });
}

export function endSession({ hasExpired = false } = {}): void {
  useSessionStore.setState({ tokens: null, hasExpired });
}

/** Apply a sign-in or sign-out from another tab to this one. */
export function syncSessionAcrossTabs(): void {
  window.addEventListener('storage', () => useSessionStore.persist.rehydrate());
}
