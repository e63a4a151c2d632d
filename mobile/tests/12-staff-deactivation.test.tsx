import { getJob, updateEmployee } from '@sootline/api-client';
import { createJobScenario, getDemoAccount } from '@sootline/test-support';
import { screen } from '@testing-library/react-native';

import { createServicesWithoutLiveUpdates } from '@/dev/testing/fake-services';
import { pressButton } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/render-app';
import { createRequestGate } from '@/dev/testing/request-gate';

test("acceptance check 12: a deactivated staff member's next action returns to Sign-in", async () => {
  const { job, technician } = await createJobScenario('CentreSelected');
  const admin = await getDemoAccount('admin');
  const services = createServicesWithoutLiveUpdates();
  const { holdRequests, releaseRequests } = createRequestGate(services);
  await renderApp({ services, credentials: technician.credentials, url: `/jobs/${job.id}` });
  await screen.findByRole('button', { name: /^Accept/ });
  // A background request could otherwise end the session before the action.
  holdRequests();

  await updateEmployee(admin.client, technician.user.id, { is_active: false });
  pressButton(/^Accept/);
  releaseRequests();

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect((await getJob(admin.client, job.id)).status).toBe('CentreSelected');
});
