import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { isAwaitingApproval, useCurrentUser } from '@/hooks/use-current-user';
import { useUserQuery } from '@/hooks/use-user-query';

import { stackOptions } from './stack-options';

/** A route that is not listed here is open to every signed-in user. */
export function AccountNavigator(): ReactElement {
  useUserQuery();
  const user = useCurrentUser();
  const isOem = user.role === 'oem';
  const isUnapproved = isAwaitingApproval(user);

  return (
    <Stack screenOptions={stackOptions}>
      <Stack.Screen name="(tabs)" />
      <Stack.Protected guard={isUnapproved}>
        <Stack.Screen name="(oem)/existing-jobs" />
      </Stack.Protected>
      <Stack.Protected guard={isOem && !isUnapproved}>
        <Stack.Screen name="(oem)/jobs/new" />
      </Stack.Protected>
      <Stack.Protected guard={isOem}>
        <Stack.Screen name="(oem)/jobs/[jobId]/choose-centre" />
        <Stack.Screen name="(oem)/jobs/[jobId]/raise-issue" />
      </Stack.Protected>
      <Stack.Protected guard={user.is_owner}>
        <Stack.Screen name="(oem)/profile/company" />
      </Stack.Protected>
      <Stack.Protected guard={!isOem}>
        <Stack.Screen name="(staff)/jobs/[jobId]/transfer" />
        <Stack.Screen name="(staff)/jobs/[jobId]/filters/[filterId]" />
      </Stack.Protected>
      <Stack.Screen name="jobs/[jobId]/photos" options={{ animation: 'fade' }} />
    </Stack>
  );
}
