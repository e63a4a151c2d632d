import { createJobScenario, moveJobToStatus } from '@sootline/test-support';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/testing/fake-services';
import { renderApp } from '@/dev/testing/render-app';
import { recordRequests } from '@/dev/testing/request-log';
import { listServerPushes } from '@/dev/testing/server-pushes';

async function openAcceptedJob({ isJobOpen = true } = {}) {
  const scenario = await createJobScenario('Accepted');
  const services = createFakeServices();
  const { waitForRequests } = recordRequests(services);
  const url = isJobOpen ? `/jobs/${scenario.job.id}` : '/';
  await renderApp({ services, credentials: scenario.oem.credentials, url });
  await screen.findAllByText('Accepted');
  await waitForRequests('POST /push-devices');
  return { scenario, services };
}

function findCurrentStep(title: string) {
  // Under the 10 seconds of the poll, so that only the socket can explain the update.
  return screen.findByLabelText(new RegExp(`^${title}, current`, 'i'), {}, { timeout: 7_000 });
}

describe('acceptance check 7: staff advance an Accepted job', () => {
  it("updates the OEM's timeline through Logistics and Processing", async () => {
    const { scenario } = await openAcceptedJob();

    await moveJobToStatus(scenario, 'Logistics');
    expect(await findCurrentStep('Logistics')).toBeVisible();

    await moveJobToStatus(scenario, 'Processing');
    expect(await findCurrentStep('Processing')).toBeVisible();
  });

  it("sends the OEM's phone a push on each change", async () => {
    const { scenario, services } = await openAcceptedJob();

    await moveJobToStatus(scenario, 'Processing');
    await waitFor(() => expect(listServerPushes(services.push.token)).toHaveLength(2));
    act(() => services.push.emitMessages(...listServerPushes(services.push.token)));

    expect(services.push.shownMessages).toMatchObject([
      { kind: 'job_logistics', job_id: scenario.job.id },
      { kind: 'job_processing', job_id: scenario.job.id },
    ]);
  });

  it('updates the Jobs list', async () => {
    const { scenario } = await openAcceptedJob({ isJobOpen: false });

    await moveJobToStatus(scenario, 'Logistics');

    expect(await screen.findByText('Logistics')).toBeVisible();
  });

  it('catches up on a change made while the phone was offline', async () => {
    const { scenario, services } = await openAcceptedJob();
    act(() => services.network.setOnline(false));
    await moveJobToStatus(scenario, 'Logistics');

    act(() => services.network.setOnline(true));

    expect(await findCurrentStep('Logistics')).toBeVisible();
  });
});
