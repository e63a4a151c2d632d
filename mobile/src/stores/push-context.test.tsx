import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMe, createInMemoryApi } from '@/dev/in-memory-api';
import { signOutFromProfile, submitSignIn } from '@/dev/testing/account-actions';
import { createFakeServices } from '@/dev/testing/fake-services';
import { buildCentreJob } from '@/dev/testing/job-screens';
import { renderApp } from '@/dev/testing/render-app';
import { buildPushMessage } from '@/dev/testing/sample-notifications';

const JOB_SCREEN_TEXT = 'The centre accepted the job';

function createFixture() {
  const api = createInMemoryApi();
  const user = buildMe();
  const job = buildCentreJob({ status: 'Accepted' });
  api.jobs.push(job);
  api.stubResponse('POST /push-devices', () => ({}));
  api.stubResponse('DELETE /push-devices/:id', () => ({}));
  const services = createFakeServices(api);

  async function waitForRegistrations(count: number) {
    await waitFor(() => expect(api.listRequests('POST /push-devices')).toHaveLength(count));
    return api.listRequests('POST /push-devices').map(({ body }) => body);
  }

  const message = buildPushMessage(user, { job_id: job.id });
  return { api, services, job, message, credentials: api.addUser(user), waitForRegistrations };
}

describe('registration', () => {
  it('registers a rotated token under the same device id', async () => {
    const { services, credentials, waitForRegistrations } = createFixture();
    await renderApp({ services, credentials });
    const [{ id }] = await waitForRegistrations(1);

    act(() => services.push.rotateToken());

    const [, registration] = await waitForRegistrations(2);
    expect(registration).toEqual({
      id,
      platform: 'ios',
      token: services.push.token,
      language: 'en',
    });
  });

  it('registers on reconnect after an offline launch', async () => {
    const { services, credentials, waitForRegistrations } = createFixture();
    const { restartApp } = await renderApp({ services, credentials });
    await waitForRegistrations(1);
    act(() => services.network.setOnline(false));
    await restartApp();

    act(() => services.network.setOnline(true));

    expect(await waitForRegistrations(2)).toHaveLength(2);
  });

  it('uses a new device id for each sign-in', async () => {
    const { services, credentials, waitForRegistrations } = createFixture();
    await renderApp({ services, credentials });
    await signOutFromProfile();

    await submitSignIn(credentials);

    const [first, second] = await waitForRegistrations(2);
    expect(second.id).not.toBe(first.id);
  });

  it('asks for permission after sign-in, and only once', async () => {
    const { services, credentials } = createFixture();
    const { restartApp } = await renderApp({ services });
    expect(services.push.promptCount).toBe(0);

    await submitSignIn(credentials);
    await screen.findByRole('tab', { name: 'Jobs' });
    await restartApp();

    expect(services.push.promptCount).toBe(1);
  });
});

describe('a push in the foreground', () => {
  it('refetches its job', async () => {
    const { services, credentials, job, message } = createFixture();
    await renderApp({ services, credentials, url: `/jobs/${job.id}` });
    await screen.findByText(JOB_SCREEN_TEXT);
    job.status = 'Processing';

    act(() => services.push.emitMessages(message));

    expect(await screen.findByText('Cleaning is under way', {}, { timeout: 5_000 })).toBeVisible();
  });

  it("is not shown when it is another user's", async () => {
    const { services, credentials, message } = createFixture();
    await renderApp({ services, credentials });

    act(() => services.push.emitMessages(buildPushMessage(buildMe()), message));

    expect(services.push.shownMessages).toEqual([message]);
  });

  it("leaves the system's list at sign-out", async () => {
    const { services, credentials, message } = createFixture();
    await renderApp({ services, credentials });
    act(() => services.push.emitMessages(message));

    await signOutFromProfile();

    await waitFor(() => expect(services.push.shownMessages).toEqual([]));
  });
});

describe('after an offline sign-out', () => {
  async function signOutOffline() {
    const fixture = createFixture();
    await renderApp({ services: fixture.services, credentials: fixture.credentials });
    await fixture.waitForRegistrations(1);
    act(() => fixture.services.network.setOnline(false));
    await signOutFromProfile();
    return fixture;
  }

  it('mutes pushes', async () => {
    const { services } = await signOutOffline();

    await waitFor(() => expect(services.push.isMuted).toBe(true));
  });

  it('shows pushes again from the next sign-in', async () => {
    const { services, credentials, waitForRegistrations } = await signOutOffline();
    act(() => services.network.setOnline(true));

    await submitSignIn(credentials);

    await waitForRegistrations(2);
    expect(services.push.isMuted).toBe(false);
  });
});

describe('a tap', () => {
  it('opens the job', async () => {
    const { services, credentials, message } = createFixture();
    await renderApp({ services, credentials });

    act(() => services.push.tapMessage(message));

    expect(await screen.findByText(JOB_SCREEN_TEXT)).toBeVisible();
  });

  it('opens the job above the list on a cold start', async () => {
    const { services, credentials, message } = createFixture();
    services.push.tapMessage(message);

    await renderApp({ services, credentials });
    await screen.findByText(JOB_SCREEN_TEXT);
    fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(await screen.findByRole('tab', { name: 'Jobs', selected: true })).toBeVisible();
  });

  it('waits for sign-in', async () => {
    const { services, credentials, message } = createFixture();
    services.push.tapMessage(message);
    await renderApp({ services });

    await submitSignIn(credentials);

    expect(await screen.findByText(JOB_SCREEN_TEXT)).toBeVisible();
  });

  it("opens nothing when the push is another user's", async () => {
    const { api, services, credentials, job } = createFixture();
    services.push.tapMessage(buildPushMessage(buildMe(), { job_id: job.id }));

    await renderApp({ services, credentials });

    expect(await screen.findByText(job.ticket_number)).toBeVisible();
    expect(api.listRequests(`GET /jobs/${job.id}`)).toEqual([]);
  });
});
