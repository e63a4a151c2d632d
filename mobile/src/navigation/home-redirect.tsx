import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useSession } from '@/stores/session-context';

export function HomeRedirect(): ReactElement {
  const isSignedIn = useSession((state) => state.session !== null);
  return <Redirect href={isSignedIn ? '/' : '/sign-in'} />;
}
