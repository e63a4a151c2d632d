import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/lib/use-required-context';

import type { SessionState, SessionStore } from './session/session-store';

export const SessionStoreContext = createContext<SessionStore | null>(null);
SessionStoreContext.displayName = 'SessionStoreContext';

export function useSession<Selection>(select: (state: SessionState) => Selection): Selection {
  return useStore(useRequiredContext(SessionStoreContext), select);
}
