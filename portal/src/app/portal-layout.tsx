import type { Me } from '@sootline/api-client';
import { Suspense, useLayoutEffect, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Outlet, useLocation, useNavigationType } from 'react-router';

import { PageLoader } from '@/components/ui/page-loader';
import { SetupChecklist } from '@/features/setup/setup-checklist';

import { LoadErrorPage } from './error-pages';
import classes from './portal-layout.module.css';
import { Sidebar } from './sidebar';
import { useLiveUpdates } from './use-live-updates';

export function PortalLayout({ user }: { user: Me }): ReactNode {
  const { pathname } = useLocation();
  const navigationType = useNavigationType();
  const { isPolling } = useLiveUpdates();

  // The browser keeps the scroll position when a link changes the page.
  useLayoutEffect(() => {
    if (navigationType === 'PUSH') window.scrollTo(0, 0);
  }, [pathname, navigationType]);

  return (
    <div className={classes.layout}>
      <Sidebar user={user} isPolling={isPolling} />
      <main className={classes.main}>
        <SetupChecklist />
        {/* The key clears an error, and removes the previous page while the next one loads. */}
        <ErrorBoundary key={pathname} FallbackComponent={LoadErrorPage}>
          <Suspense fallback={<PageLoader />}>
            <Outlet context={user} />
          </Suspense>
        </ErrorBoundary>
      </main>
    </div>
  );
}
