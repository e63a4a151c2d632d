import type { JobDetail, Me } from '@sootline/api-client';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildJobDetail, buildMe, createInMemoryApi } from '@/dev/in-memory-api';
import { createDeferred } from '@/dev/testing/deferred';
import { enterText, findAndPressButton, pressButton } from '@/dev/testing/interactions';
import { buildCentreJob, renderJob } from '@/dev/testing/job-screens';
import type { FakeServices } from '@/dev/testing/fake-services';
import { renderApp } from '@/dev/testing/render-app';

// Without the poll, only the handling of an event can bring a screen up to date.
jest.mock('./live-updates-context', () => ({
  ...jest.requireActual('./live-updates-context'),
  usePollInterval: () => false,
}));

function sendJobEvent({ socketServer }: FakeServices, job: JobDetail) {
  act(() => socketServer.sendEvent({ type: 'job.changed', job_id: job.id }));
}

it('shows a change whose event arrives during the first load of a job', async () => {
  const api = createInMemoryApi();
  const job = buildJobDetail();
  const firstResponse = createDeferred<JobDetail>();
  const removeStub = api.stubResponse(`GET /jobs/${job.id}`, () => firstResponse.promise);
  const { services } = await renderJob('oem', job, { api });
  await waitFor(() => expect(api.listRequests(`GET /jobs/${job.id}`)).toHaveLength(1));
  removeStub();
  job.status = 'Approved';

  sendJobEvent(services, job);
  firstResponse.resolve({ ...job, status: 'Submitted' });

  expect(await screen.findByText('Choose a cleaning centre')).toBeVisible();
});

describe('while the response to the off-road switch is late', () => {
  async function switchOffRoad() {
    const job = buildJobDetail({ can_mark_vehicle_off_road: true });
    const { api, services } = await renderJob('oem', job);
    const response = createDeferred<JobDetail>();
    api.stubResponse('PUT /jobs/:id/vehicle-off-road', () => response.promise);
    fireEvent(await screen.findByLabelText('Vehicle off road'), 'valueChange', true);
    await waitFor(() => expect(screen.getByRole('switch')).toHaveProp('disabled', true));
    const writtenJob = { ...job, is_vehicle_off_road: true };
    Object.assign(job, writtenJob, { status: 'Approved' });
    sendJobEvent(services, job);
    await screen.findByText('Choose a cleaning centre');
    return { sendResponse: () => response.resolve(writtenJob) };
  }

  it('keeps the switch on after the job is refetched', async () => {
    await switchOffRoad();

    expect(screen.getByRole('switch')).toBeChecked();
  });

  it('ends with the later change, which that response lacks', async () => {
    const { sendResponse } = await switchOffRoad();

    sendResponse();

    await screen.findByText('Marked as off road');
    await waitFor(() => expect(screen.getByRole('switch')).toHaveProp('disabled', false));
    expect(await screen.findByText('Choose a cleaning centre')).toBeVisible();
  });
});

it('ends with a later change of the user, which the response to a save lacks', async () => {
  const api = createInMemoryApi();
  const user = buildMe();
  await renderApp({ api, credentials: api.addUser(user), url: '/profile' });
  api.stubResponse<Me>('PATCH /me', () => {
    user.name = 'Saved on another phone';
    return { ...user, name: 'Asha Rao' };
  });
  await findAndPressButton('Edit contact details');
  await enterText('Your name', 'Asha Rao');

  pressButton('Save');

  expect(await screen.findByText('Saved on another phone')).toBeVisible();
});

it("marks an open job's update read when the unread count stays the same", async () => {
  const READ_ROUTE = 'POST /notifications/read-job';
  const api = createInMemoryApi();
  api.stubResponse('GET /notifications/counts', () => ({ unread: 100 }));
  api.stubResponse(READ_ROUTE, () => null);
  const job = buildCentreJob({ status: 'Accepted' });
  const { services } = await renderJob('oem', job, { api });
  await waitFor(() => expect(api.listRequests(READ_ROUTE)).toHaveLength(1));
  Object.assign(job, { status: 'Logistics', updated_at: '2030-01-01T00:00:00Z' });

  sendJobEvent(services, job);

  await waitFor(() => expect(api.listRequests(READ_ROUTE)).toHaveLength(2));
});
