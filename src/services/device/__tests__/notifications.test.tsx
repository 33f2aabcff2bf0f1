import { Platform } from 'react-native';

import { t } from '@/lib/i18n';

import { fakeNativeModule } from './native-module';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const permissions = fakeNativeModule('ExpoNotificationPermissionsModule', {
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
});
const scheduler = fakeNativeModule('ExpoNotificationScheduler', {
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
});
const channels = fakeNativeModule('ExpoNotificationChannelManager', {
  setNotificationChannelAsync: jest.fn(),
});
const handler = fakeNativeModule('ExpoNotificationsHandlerModule', {
  handleNotificationAsync: jest.fn(),
});
const tokens = fakeNativeModule('ExpoPushTokenManager', { getDevicePushTokenAsync: jest.fn() });
fakeNativeModule('ExpoNotificationChannelGroupManager', {});
const notifications = require('../notifications').createNotifications();

const message = { title: 'Annonce reçue', body: 'L’équipe sait que vous arrivez.' };
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };

beforeEach(() => {
  jest.clearAllMocks();
  permissions.getPermissionsAsync.mockResolvedValue({ status: 'undetermined', canAskAgain: true });
  permissions.requestPermissionsAsync.mockResolvedValue(GRANTED);
});

test('has its French channel ready on Android before it prompts, and asks for no badge', async () => {
  let channelsAtPrompt;
  permissions.requestPermissionsAsync.mockImplementation(async () => {
    channelsAtPrompt = channels.setNotificationChannelAsync.mock.calls.map(([, { name }]) => name);
    return GRANTED;
  });
  expect(await notifications.requestPermission()).toBe(true);
  expect(channelsAtPrompt).toEqual(Platform.OS === 'ios' ? [] : [t('notifications.channel')]);
  expect(permissions.requestPermissionsAsync).toHaveBeenCalledWith(
    Platform.select({ ios: { allowAlert: true, allowSound: true } })
  );
});

test.each([DENIED, { ...GRANTED, status: 'denied' }])(
  'sets no reminder after %j',
  async (known) => {
    permissions.getPermissionsAsync.mockResolvedValue(known);
    expect(await notifications.remind(message, 60)).toBe(false);
    expect(permissions.requestPermissionsAsync).not.toHaveBeenCalled();
    expect(scheduler.scheduleNotificationAsync).not.toHaveBeenCalled();
  }
);

test('shows at once, with no prompt and no push token', async () => {
  await notifications.show(message);
  const trigger = Platform.OS === 'ios' ? null : { type: 'channel', channelId: 'updates' };
  expect(scheduler.scheduleNotificationAsync).toHaveBeenCalledWith('status', message, trigger);
  expect(permissions.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(tokens.getDevicePushTokenAsync).not.toHaveBeenCalled();
});

test('lets the system show it while the app is open', async () => {
  await notifications.show(message);
  const notification = { request: { content: message, trigger: null } };
  handler.emit('onHandleNotification', { id: 'status', notification });
  await new Promise((resolve) => setTimeout(resolve));
  expect(handler.handleNotificationAsync.mock.calls).toEqual([
    ['status', expect.objectContaining({ shouldShowBanner: true })],
  ]);
});

test('keeps one reminder, which it can cancel', async () => {
  await notifications.remind(message, 7200);
  await notifications.remind(message, 3600);
  await notifications.cancelReminder();
  const trigger = { type: 'timeInterval', repeats: false, channelId: 'updates' };
  expect(scheduler.scheduleNotificationAsync.mock.calls).toEqual([
    ['reminder', message, { ...trigger, seconds: 7200 }],
    ['reminder', message, { ...trigger, seconds: 3600 }],
  ]);
  expect(scheduler.cancelScheduledNotificationAsync).toHaveBeenCalledWith('reminder');
});

test('does not promise a reminder that the system failed to set', async () => {
  jest.spyOn(console, 'log').mockImplementation();
  scheduler.scheduleNotificationAsync.mockRejectedValueOnce(new Error());
  expect(await notifications.remind(message, 60)).toBe(false);
});
