import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { isAwaitingApproval, useCurrentUser } from '@/hooks/use-current-user';
import { usePushPermissionPrompt } from '@/hooks/use-push-permission';
import { useUserQuery } from '@/hooks/use-user-query';

import { renderLanguageLayout } from './language-layout';
import { canOpenRoute, listRouteNames } from './route-access';
import { routeContext } from './route-context';
import { stackOptions } from './stack-options';
import { usePushMessages } from './use-push-messages';

// The tabs have a navigator and guards of their own.
const routeNames = listRouteNames(routeContext.keys(), '(account)').filter(
  (name) => !name.startsWith('(tabs)/'),
);

export function AccountNavigator(): ReactElement {
  const user = useCurrentUser();
  useUserQuery({ isPolling: isAwaitingApproval(user) });
  usePushPermissionPrompt();
  usePushMessages();
  const forbiddenRouteNames = routeNames.filter((name) => !canOpenRoute(user, name));

  return (
    <Stack screenOptions={stackOptions} screenLayout={renderLanguageLayout}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="jobs/[jobId]/photos" options={{ animation: 'fade' }} />
      <Stack.Protected guard={false}>
        {forbiddenRouteNames.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
      </Stack.Protected>
    </Stack>
  );
}
