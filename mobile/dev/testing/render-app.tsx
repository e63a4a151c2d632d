import { act, render, screen } from '@testing-library/react-native';
import type { AxiosAdapter } from 'axios';

import { AppRoot } from '@/app-root';
import { createSessionStore } from '@/stores/session/session-store';

import { createFakeServices } from './fake-services';
import type { FakeServices } from './fake-services';

interface RenderAppOptions {
  /** The in-memory API. Omit it in an acceptance test, which talks to the real server. */
  api?: { adapter: AxiosAdapter };
  /** Start with this user signed in. Omit it for a fresh install. */
  credentials?: { email: string; password: string };
  url?: string;
  /** From `createFakeServices`, for a test that prepares a fake before the app starts. */
  services?: FakeServices;
}

/** Render the real routes through AppRoot, and resolve when the first screen is shown. */
export async function renderApp({
  api,
  credentials,
  url = '/',
  services = createFakeServices(api),
}: RenderAppOptions = {}) {
  if (credentials) await createSessionStore(services).getState().signIn(credentials);

  // The whole app runs on real timers and sockets, so it also updates while a test awaits something
  // else, where no `act` scope can be open. `fireEvent` and `act` still flush their own updates.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  async function startApp(initialUrl: string) {
    services.linking.launchUrl = initialUrl;
    render(<AppRoot services={services} initialUrl={initialUrl} />);
    // Restoring the session and loading the fonts take only microtasks. `act` rethrows a render error.
    await act(() => new Promise((resolve) => setTimeout(resolve)));
  }

  await startApp(url);
  return {
    services,
    /** End the app and start it again. Only what the fakes hold survives. */
    async restartApp(restartUrl = '/') {
      screen.unmount();
      await startApp(restartUrl);
    },
  };
}
