import type { Me } from '@sootline/api-client';
import { Suspense, type ReactNode } from 'react';
import { Outlet, useLocation } from 'react-router';

import { PageLoader } from '@/components/ui/page-loader';

import classes from './portal-layout.module.css';
import { Sidebar } from './sidebar';
import { useLiveUpdates } from './use-live-updates';

export function PortalLayout({ user }: { user: Me }): ReactNode {
  const { pathname } = useLocation();
  const { isPolling } = useLiveUpdates();
  return (
    <div className={classes.layout}>
      <Sidebar user={user} isPolling={isPolling} />
      <main className={classes.main}>
        {/* Without the key, the previous page would stay on screen while the next one loads. */}
        <Suspense key={pathname} fallback={<PageLoader />}>
          <Outlet context={user} />
        </Suspense>
      </main>
    </div>
  );
}
