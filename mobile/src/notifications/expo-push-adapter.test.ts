import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { buildMe, createSampleId } from '@/dev/in-memory-api';
import { buildPushMessage } from '@/dev/testing/sample-notifications';

import appConfig from '../../app.json';
import { expoPushAdapter } from './expo-push-adapter';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  deleteNotificationChannelAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ type: 'ios', data: 'apns-token' })),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const message = buildPushMessage(buildMe(), { job_id: createSampleId() });
const buildNativeNotification = (data) => ({ request: { content: { data } } });

function receiveInForeground(data, handler) {
  expoPushAdapter.onMessage(handler);
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  return handleNotification(buildNativeNotification(data));
}

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

it("returns the native token, not one of Expo's push service", async () => {
  expect(await expoPushAdapter.getToken()).toBe('apns-token');
});

it("creates the server's Android channel before the permission prompt", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { setNotificationChannelAsync, requestPermissionsAsync } = Notifications;

  await expoPushAdapter.requestPermission();

  expect(setNotificationChannelAsync).toHaveBeenCalledWith('updates', expect.anything());
  expect(setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

it("mutes Android by leaving FCM only the app's default channel, turned off", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const [, { defaultChannel }] = appConfig.expo.plugins.find(
    ([name]) => name === 'expo-notifications',
  );

  await expoPushAdapter.setMuted(true);

  expect(Notifications.deleteNotificationChannelAsync).toHaveBeenCalledWith('updates');
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    defaultChannel,
    expect.objectContaining({ importance: Notifications.AndroidImportance.NONE }),
  );
});

it("has no permission when the app's notifications are turned off on Android 13", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: true });

  expect(await expoPushAdapter.hasPermission()).toBe(false);
});

it.each([true, false])('shows a push as its handler decides: %s', async (isShown) => {
  const behavior = await receiveInForeground(message, () => isShown);

  expect(behavior).toMatchObject({ shouldShowBanner: isShown, shouldShowList: isShown });
});

it('hides a push whose data is not a message', async () => {
  const behavior = await receiveInForeground({ ...message, job_id: '../profile' }, () => true);

  expect(behavior.shouldShowBanner).toBe(false);
});

it('reports the tap that launched the app, and clears it', () => {
  const notification = buildNativeNotification(message);
  Notifications.getLastNotificationResponse.mockReturnValue({ notification });
  const handler = jest.fn();

  expoPushAdapter.onTap(handler);

  expect(handler.mock.calls).toEqual([[message]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
