import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createInMemoryApi } from '@/dev/in-memory-api';
import { createFakeServices } from '@/dev/testing/fake-services';
import { pressButton } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/render-app';
import { buildNotification } from '@/dev/testing/sample-notifications';

function createApiWithNotifications(notifications) {
  const api = createInMemoryApi();
  api.stubResponse('GET /notifications', () => ({ results: notifications, next: null }));
  api.stubResponse('GET /notifications/counts', () => ({
    unread: notifications.filter((row) => row.read_at === null).length,
  }));
  api.stubResponse('POST /notifications/read-all', () =>
    notifications.forEach((row) => (row.read_at = row.created_at)),
  );
  return api;
}

function openUpdates(api, services = createFakeServices(api)) {
  return renderApp({ services, credentials: api.addUser(), url: '/updates' });
}

it('says what will show here on first use', async () => {
  await openUpdates(createApiWithNotifications([]));

  expect(await screen.findByText('No updates yet')).toBeVisible();
});

it('shows the reason under a rejection', async () => {
  const notification = buildNotification({ kind: 'job_rejected' }, { reason: 'Blurred photos.' });
  await openUpdates(createApiWithNotifications([notification]));

  expect(await screen.findByRole('button', { name: /Not approved/ })).toHaveTextContent(
    /Blurred photos\./,
  );
});

it('shows the unread count on the tab', async () => {
  await openUpdates(createApiWithNotifications([buildNotification(), buildNotification()]));

  expect(await screen.findByRole('tab', { name: 'Updates, 2 unread' })).toBeVisible();
});

it("shows the unread count on the app's icon", async () => {
  const api = createApiWithNotifications([buildNotification(), buildNotification()]);
  const { services } = await openUpdates(api);

  await waitFor(() => expect(services.push.badgeCount).toBe(2));
});

it("shows 99+ at the server's limit", async () => {
  const api = createApiWithNotifications([]);
  api.stubResponse('GET /notifications/counts', () => ({ unread: 100 }));
  await openUpdates(api);

  expect(await screen.findByRole('tab', { name: 'Updates, 99+ unread' })).toBeVisible();
});

it('clears the unread marks on Mark all as read', async () => {
  await openUpdates(createApiWithNotifications([buildNotification()]));
  await screen.findByLabelText('Unread');

  fireEvent.press(await screen.findByRole('button', { name: 'Mark all as read' }));

  await screen.findByText('All marked as read');
  expect(await screen.findByText('Nothing unread')).toBeVisible();
  expect(screen.queryByLabelText('Unread')).toBeNull();
});

it('does not offer Mark all as read for updates that did not load', async () => {
  const api = createApiWithNotifications([buildNotification()]);
  api.stubError('GET /notifications', 500, 'error');

  await openUpdates(api);

  await screen.findByText('1 unread');
  await screen.findByText('Updates did not load');
  expect(screen.queryByRole('button', { name: 'Mark all as read' })).toBeNull();
});

it('loads on Retry after a failure', async () => {
  const api = createApiWithNotifications([buildNotification()]);
  const removeStub = api.stubError('GET /notifications', 500, 'error');
  await openUpdates(api);
  await screen.findByText('Updates did not load');
  removeStub();

  pressButton('Retry');

  expect(await screen.findByText('Cleaning has started.')).toBeVisible();
});

it('links to the system settings when the permission is denied', async () => {
  const api = createApiWithNotifications([]);
  const services = createFakeServices(api);
  services.push.isPermitted = false;
  await openUpdates(api, services);

  fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(services.linking.openSettings).toHaveBeenCalled();
});

describe('notification settings', () => {
  async function openSettings() {
    const api = createInMemoryApi();
    api.stubResponse('GET /notification-preferences', () => ({
      is_action_push_enabled: true,
      is_progress_push_enabled: true,
      is_account_push_enabled: true,
    }));
    const credentials = api.addUser();
    const { services } = await renderApp({ api, credentials, url: '/profile/notifications' });
    const progressSwitch = await screen.findByRole('switch', { name: 'Job progress' });
    return { api, services, progressSwitch };
  }

  it('moves a switch back, and says so, when saving fails', async () => {
    const { api, services, progressSwitch } = await openSettings();
    api.stubError('PATCH /notification-preferences', 500, 'error');

    fireEvent(progressSwitch, 'valueChange', false);

    await waitFor(() => expect(services.haptics.notifyError).toHaveBeenCalled());
    await waitFor(() => expect(progressSwitch).toHaveProp('value', true));
  });

  it('disables the switches offline, and says why', async () => {
    const { services, progressSwitch } = await openSettings();

    act(() => services.network.setOnline(false));

    expect(progressSwitch).toHaveProp('disabled', true);
    expect(screen.getByText('Connect to the internet to change these.')).toBeVisible();
  });
});
