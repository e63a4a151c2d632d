import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { createBrowserRouter } from 'react-router';
import { RouterProvider } from 'react-router/dom';

import { routes } from '@/app/routes';
import { ApiProvider } from '@/stores/api-context';
import { resolveCssVariables, theme } from '@/theme/theme';

const router = createBrowserRouter(routes);

export function AppRoot() {
  return (
    <MantineProvider
      theme={theme}
      cssVariablesResolver={resolveCssVariables}
      forceColorScheme="light"
    >
      <Notifications position="bottom-center" limit={3} containerWidth={380} />
      <ApiProvider>
        <RouterProvider router={router} />
      </ApiProvider>
    </MantineProvider>
  );
}
