import { MantineProvider } from '@mantine/core';
import { Notifications, notifications } from '@mantine/notifications';
import { ApiError } from '@sootline/api-client';
import { render } from '@testing-library/react';
import type { PropsWithChildren, ReactElement } from 'react';
import { MemoryRouter } from 'react-router';
import { onTestFinished } from 'vitest';

import { ApiProvider } from '@/stores/api-context';
import { theme } from '@/theme/theme';

function Providers({ children }: PropsWithChildren) {
  return (
    <MantineProvider theme={theme} env="test">
      <Notifications />
      <MemoryRouter useTransitions={false}>
        <ApiProvider>{children}</ApiProvider>
      </MemoryRouter>
    </MantineProvider>
  );
}

export function renderWithProviders(element: ReactElement) {
  // The toasts' store outlives the component tree.
  onTestFinished(() => notifications.clean());
  return render(element, { wrapper: Providers });
}

export function createApiError(status: number | null, code: string, attr: string | null = null) {
  return new ApiError(status, [{ code, attr, detail: 'Technical detail' }]);
}
