import { createContext, useEffect, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';

import { subscribeToResume } from '@/lib/app-resume';
import { useRequiredContext } from '@/lib/use-required-context';
import { createPushService } from '@/notifications/push-service';
import type { PushService } from '@/notifications/push-service';
import { useServices } from '@/services/services-context';

import { useLanguage } from './language-context';
import { SessionStoreContext, useSession } from './session-context';

const PushContext = createContext<PushService | null>(null);
PushContext.displayName = 'PushContext';

// The app works without push, and the next reconnect or foreground repeats the attempt.
function ignoreFailure(): void {}

/** Keep the server's push registration in step with the session. Mount it once that is restored. */
export function PushProvider({ children }: PropsWithChildren): ReactElement {
  const { push, storage, createId } = useServices();
  const sessionStore = useRequiredContext(SessionStoreContext);
  const isSignedIn = useSession((state) => state.session !== null);
  const language = useLanguage((state) => state.language);
  const [pushService] = useState(() =>
    createPushService({
      push,
      storage,
      createId,
      anonymousClient: sessionStore.getState().anonymousClient,
      getSession() {
        const { session } = sessionStore.getState();
        return session && { userId: session.user.id, client: session.client };
      },
    }),
  );

  useEffect(() => {
    const sendUnregistrations = () => void pushService.sendUnregistrations().catch(ignoreFailure);
    sendUnregistrations();
    return subscribeToResume(sendUnregistrations);
  }, [pushService]);

  // Also at a launch without a session, because the app can end in the middle of a sign-out.
  useEffect(() => {
    if (!isSignedIn) pushService.unregister().catch(ignoreFailure);
  }, [isSignedIn, pushService]);

  // The server keeps sending after an offline sign-out, until the app next runs with a connection.
  useEffect(() => {
    push.setMuted(!isSignedIn).catch(ignoreFailure);
  }, [isSignedIn, language, push]);

  // Registered whatever the permission, so that allowing it in Settings takes effect at once.
  useEffect(() => {
    if (!isSignedIn) return undefined;
    const register = (token: string) =>
      void pushService.register(token, language).catch(ignoreFailure);
    const registerCurrentToken = () => void push.getToken().then(register, ignoreFailure);
    registerCurrentToken();
    const unsubscribeFromTokens = push.onToken(register);
    const unsubscribeFromResume = subscribeToResume(registerCurrentToken);
    return () => {
      unsubscribeFromTokens();
      unsubscribeFromResume();
    };
  }, [isSignedIn, language, push, pushService]);

  return <PushContext value={pushService}>{children}</PushContext>;
}

export function usePushService(): PushService {
  return useRequiredContext(PushContext);
}
