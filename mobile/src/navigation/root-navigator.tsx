import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { ToastHost } from '@/components/ui';
import { useSession } from '@/stores/session-context';

import { stackOptions } from './stack-options';

export function RootNavigator(): ReactElement {
  const isSignedIn = useSession((state) => state.session !== null);

  return (
    <>
      <Stack screenOptions={stackOptions}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(account)" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)/sign-in" options={{ animation: 'fade' }} />
          <Stack.Screen name="(auth)/register" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </>
  );
}
