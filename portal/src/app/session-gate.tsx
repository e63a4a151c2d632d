import { Button } from '@mantine/core';
import { getMe } from '@sootline/api-client';
import { useQuery } from '@tanstack/react-query';
import { lazy, Suspense, type ReactNode } from 'react';

import { PageLoader } from '@/components/ui/page-loader';
import { StandalonePage } from '@/components/ui/standalone-page';
import { useSignOut } from '@/hooks/use-sign-out';
import { getErrorMessage } from '@/lib/error-messages';
import { useApiClient } from '@/stores/api-context';
import { useSessionStore } from '@/stores/session-store';

import { PortalLayout } from './portal-layout';

const SignInPage = lazy(() => import('@/features/auth/sign-in-page'));

/** Show sign-in in place of the requested page, so that the URL survives signing in. */
export function SessionGate(): ReactNode {
  const isSignedIn = useSessionStore((state) => state.tokens !== null);
  return (
    <Suspense fallback={<PageLoader />}>{isSignedIn ? <AdminGate /> : <SignInPage />}</Suspense>
  );
}

function AdminGate() {
  const client = useApiClient();
  const signOut = useSignOut();
  const {
    data: user,
    error,
    refetch,
  } = useQuery({ queryKey: ['me'], queryFn: () => getMe(client) });

  if (user?.role === 'admin') return <PortalLayout user={user} />;
  if (user) {
    return (
      <StandalonePage
        title="This portal is for administrators"
        description={`You are signed in as ${user.email}. Use the Sootline app on your phone to work on jobs.`}
      >
        <Button onClick={signOut}>Use another account</Button>
      </StandalonePage>
    );
  }
  if (error) {
    return (
      <StandalonePage title="Could not open the portal" description={getErrorMessage(error)}>
        <Button onClick={() => refetch()}>Retry</Button>
      </StandalonePage>
    );
  }
  return <PageLoader />;
}
