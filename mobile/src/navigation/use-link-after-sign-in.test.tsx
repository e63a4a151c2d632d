import { screen } from '@testing-library/react-native';

import { createInMemoryApi } from '@/dev/in-memory-api';
import { submitSignIn } from '@/dev/testing/account-actions';
import { buildCentreJob } from '@/dev/testing/job-screens';
import { renderApp } from '@/dev/testing/render-app';

function createApiWithJob() {
  const api = createInMemoryApi();
  const job = buildCentreJob({ status: 'Accepted' });
  api.jobs.push(job);
  return { api, job };
}

it('opens the link that launched the app after sign-in', async () => {
  const { api, job } = createApiWithJob();
  await renderApp({ api, url: `/jobs/${job.id}` });

  await submitSignIn(api.addUser());

  expect(await screen.findByText('The centre accepted the job')).toBeVisible();
});

it('opens a link that arrived on Sign-in after sign-in', async () => {
  const { api, job } = createApiWithJob();
  const { services } = await renderApp({ api });
  services.linking.receiveLink(`sootline://jobs/${job.id}`);

  await submitSignIn(api.addUser());

  expect(await screen.findByText('The centre accepted the job')).toBeVisible();
});
