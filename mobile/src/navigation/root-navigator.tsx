import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { ToastHost } from '@/components/ui';
import { useSession } from '@/stores/session-context';

import { listRouteNames } from './route-access';
import { routeContext } from './route-context';
import { stackOptions } from './stack-options';
import { useLinkAfterSignIn } from './use-link-after-sign-in';

const SIGN_IN_ROUTE_NAME = '(auth)/sign-in';

const otherAuthRouteNames = listRouteNames(routeContext.keys(), '(auth)')
  .map((name) => `(auth)/${name}`)
  .filter((name) => name !== SIGN_IN_ROUTE_NAME);

export function RootNavigator(): ReactElement {
  const isSignedIn = useSession((state) => state.session !== null);
  useLinkAfterSignIn();

  return (
    <>
      <Stack screenOptions={stackOptions}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(account)" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name={SIGN_IN_ROUTE_NAME} options={{ animation: 'fade' }} />
          {otherAuthRouteNames.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </>
  );
}
