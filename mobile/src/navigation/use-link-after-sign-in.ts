import { useRouter, useSegments } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useRequiredContext } from '@/lib/use-required-context';
import { useServices } from '@/services/services-context';
import { SessionStoreContext, useSession } from '@/stores/session-context';

const JOB_LINK_PATTERN = /\/jobs\/([0-9a-f-]{36})/i;

/** The route guards drop a link to a job while nobody is signed in. Open it after sign-in. */
export function useLinkAfterSignIn(): void {
  const { linking } = useServices();
  const sessionStore = useRequiredContext(SessionStoreContext);
  const router = useRouter();
  const isSignedIn = useSession((state) => state.session !== null);
  // At launch the segments are the link's, until the guard replaces them.
  const isAccountShown = useSegments()[0] === '(account)' && isSignedIn;
  const linkedJobId = useRef<string>(undefined);

  useEffect(
    () =>
      linking.subscribe((url) => {
        if (!sessionStore.getState().session) linkedJobId.current = JOB_LINK_PATTERN.exec(url)?.[1];
      }),
    [linking, sessionStore],
  );

  useEffect(() => {
    if (!isAccountShown || !linkedJobId.current) return;
    router.push(`/jobs/${linkedJobId.current}`);
    linkedJobId.current = undefined;
  }, [isAccountShown, router]);
}
