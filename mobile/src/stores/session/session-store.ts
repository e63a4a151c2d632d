import { createApiClient, getMe, obtainTokens, revokeRefreshToken } from '@sootline/api-client';
import type { ApiClient, LoginRequest, Me, SessionTokens } from '@sootline/api-client';
import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

import type { Services } from '@/services/services';

import { createSessionClient } from './session-client';
import type { SessionClient, TokenRequest } from './session-client';
import { createSessionStorage } from './session-storage';
import type { StoredSession } from './session-storage';

export type Session = StoredSession & SessionClient;

/** Why the app returned to Sign-in, other than by a sign-out. */
export type SessionEndReason = 'expired' | 'admin' | 'deleted';

export interface SessionState {
  isRestored: boolean;
  session: Session | null;
  endReason: SessionEndReason | null;
  /** The address of the user whose session expired, for Sign-in to fill in. */
  expiredEmail: string | null;
  /** For the routes that need no session. */
  anonymousClient: ApiClient;
  restoreSession(): Promise<void>;
  signIn(credentials: LoginRequest): Promise<void>;
  /** Fetch the user that `tokens` belong to, and sign that user in. */
  startSession(tokens: SessionTokens): Promise<void>;
  /** Continue the session with the tokens that `requestTokens` returns. */
  replaceTokens(requestTokens: TokenRequest): Promise<void>;
  /** Store the server's latest copy of the signed-in user. */
  updateUser(user: Me): void;
  signOut(reason?: SessionEndReason): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(
  services: Pick<Services, 'apiUrl' | 'httpAdapter' | 'storage'>,
): SessionStore {
  const clientOptions = { baseUrl: services.apiUrl, adapter: services.httpAdapter };
  const anonymousClient = createApiClient(clientOptions);
  const sessionStorage = createSessionStorage(services.storage);

  return createStore<SessionState>((set, get) => {
    function connectSession(tokens: SessionTokens): SessionClient {
      const sessionClient = createSessionClient({
        ...clientOptions,
        tokens,
        onExpired() {
          // A late response to an earlier session must not end the current one.
          if (get().session?.client === sessionClient.client) void get().signOut('expired');
        },
      });
      return sessionClient;
    }

    function revokeTokens({ refresh }: SessionTokens): void {
      // Sign-out works offline too. The token is then only deleted, and expires on the server.
      revokeRefreshToken(anonymousClient, refresh).catch(() => undefined);
    }

    return {
      isRestored: false,
      session: null,
      endReason: null,
      expiredEmail: null,
      anonymousClient,

      async restoreSession() {
        // Unreadable storage leads to Sign-in, where the next save replaces it.
        const stored = await sessionStorage.load().catch(() => null);
        const session = stored && { ...stored, ...connectSession(stored.tokens) };
        set({ isRestored: true, session });
      },

      async signIn(credentials) {
        set({ endReason: null });
        await get().startSession(await obtainTokens(anonymousClient, credentials));
      },

      async startSession(tokens) {
        const sessionClient = connectSession(tokens);
        const user = await getMe(sessionClient.client);
        if (user.role === 'admin') {
          revokeTokens(tokens);
          set({ endReason: 'admin' });
          return;
        }
        await sessionStorage.save({ tokens, user });
        set({ session: { tokens, user, ...sessionClient }, endReason: null });
      },

      async replaceTokens(requestTokens) {
        const earlierSession = get().session;
        if (!earlierSession) throw new Error('replaceTokens requires a session.');
        const tokens = await earlierSession.exchangeTokens(requestTokens);
        const { session } = get();
        if (session?.client !== earlierSession.client) return revokeTokens(tokens);
        set({ session: { ...session, tokens } });
        await sessionStorage.save({ tokens, user: session.user });
      },

      updateUser(user) {
        const { session, signOut } = get();
        if (session?.user.id !== user.id) return;
        if (user.role === 'admin') return void signOut('admin');
        set({ session: { ...session, user } });
        void sessionStorage.save({ tokens: session.tokens, user });
      },

      async signOut(reason) {
        const { session } = get();
        const isExpired = reason === 'expired';
        const expiredEmail = session && isExpired ? session.user.email : null;
        set({ session: null, endReason: reason ?? null, expiredEmail });
        if (session && !isExpired) revokeTokens(session.tokens);
        await sessionStorage.clear();
      },
    };
  });
}
