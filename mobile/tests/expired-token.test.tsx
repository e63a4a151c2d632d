import { createJobScenario } from '@sootline/test-support';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { createFakeServices } from '@/dev/testing/fake-services';
import { pressButton } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/render-app';
import { createSessionStorage } from '@/stores/session/session-storage';

const EXPIRED_TOKEN = 'expired';

/** Launch with an expired access token, and hold the refresh until five requests have met 401. */
async function launchWithExpiredToken() {
  const { oem, job } = await createJobScenario('Accepted');
  const services = createFakeServices();
  const tokens = { ...oem.tokens, access: EXPIRED_TOKEN };
  await createSessionStorage(services.storage).save({ user: oem.user, tokens });

  const refresh = { requestCount: 0, isTimingOut: false, release() {} };
  const released = new Promise<void>((resolve) => (refresh.release = resolve));
  const refusedUrls = new Set();
  const adapter = services.httpAdapter;
  services.httpAdapter = async (config) => {
    if (config.url === '/auth/refresh') {
      refresh.requestCount += 1;
      await released;
      if (refresh.isTimingOut) throw new AxiosError('timeout', AxiosError.ECONNABORTED, config);
    }
    return adapter(config).catch((error) => {
      if (error.response?.status === 401) refusedUrls.add(config.url);
      throw error;
    });
  };

  await renderApp({ services, url: `/jobs/${job.id}` });
  await waitFor(() => expect(refusedUrls.size).toBeGreaterThanOrEqual(5));
  return refresh;
}

it('shows the job after one refresh when five requests meet an expired token at once', async () => {
  const refresh = await launchWithExpiredToken();

  act(refresh.release);

  expect(await screen.findByText('The centre accepted the job')).toBeVisible();
  expect(refresh.requestCount).toBe(1);
});

it('keeps the session when the refresh times out, and loads the job on Retry', async () => {
  const refresh = await launchWithExpiredToken();
  refresh.isTimingOut = true;
  act(refresh.release);
  await screen.findByRole('button', { name: 'Retry' });

  refresh.isTimingOut = false;
  pressButton('Retry');

  expect(await screen.findByText('The centre accepted the job')).toBeVisible();
});
