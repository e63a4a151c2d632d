import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { BrowserRouter } from 'react-router';

import { CrashPage } from '@/app/error-pages';
import { PortalRoutes } from '@/app/portal-routes';
import { styleNonce } from '@/lib/content-security-policy';
import { ApiProvider } from '@/stores/api-context';
import { resolveCssVariables, theme } from '@/theme/theme';

export function AppRoot(): ReactNode {
  return (
    <MantineProvider
      theme={theme}
      cssVariablesResolver={resolveCssVariables}
      forceColorScheme="light"
      getStyleNonce={() => styleNonce}
    >
      <Notifications position="bottom-center" limit={3} containerWidth={380} />
      <ErrorBoundary FallbackComponent={CrashPage}>
        {/* Search inputs are controlled by the URL, and a transition would drop keystrokes. */}
        <BrowserRouter useTransitions={false}>
          <ApiProvider>
            <PortalRoutes />
          </ApiProvider>
        </BrowserRouter>
      </ErrorBoundary>
    </MantineProvider>
  );
}
