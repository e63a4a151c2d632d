import { screen } from '@testing-library/react-native';

import { buildJobDetail, createInMemoryApi } from '@/dev/in-memory-api';
import { pressButton } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/render-app';

/** Open a job whose response lacks a field that the screen reads. */
async function openMalformedJob() {
  const api = createInMemoryApi();
  const job = buildJobDetail({ status: 'Submitted' });
  api.jobs.push(job);
  const removeStub = api.stubResponse(`GET /jobs/${job.id}`, () => ({ ...job, events: null }));
  await renderApp({ api, credentials: api.addUser(), url: `/jobs/${job.id}` });
  await screen.findByText('Something went wrong');
  return { removeStub };
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

it('leads back to the screen below', async () => {
  await openMalformedJob();

  pressButton('Go back');

  expect(await screen.findByRole('tab', { name: 'Jobs', selected: true })).toBeVisible();
});

it('fetches the data again on Try again', async () => {
  const { removeStub } = await openMalformedJob();
  removeStub();

  pressButton('Try again');

  expect(await screen.findByText('Waiting for approval')).toBeVisible();
});
