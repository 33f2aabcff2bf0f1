import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  dismissAllNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { t } from '@/lib/i18n';
import { succeeds } from '@/lib/logger';

import { type Notifications } from '../notifications';

const CHANNEL_ID = 'updates';
// A notification replaces the earlier one of its identifier, so old news never lingers.
const STATUS_ID = 'status';
const REMINDER_ID = 'reminder';

/** Android 13 prompts only once a channel exists; without a handler, an open app shows nothing. */
async function prepare() {
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: t('notifications.channel'),
    importance: AndroidImportance.HIGH,
  });
}

async function askPermission() {
  const known = await getPermissionsAsync();
  if (known.granted || !known.canAskAgain) return known;
  await prepare();
  return requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

// Only `status` tells that Android has switched the app's notifications off.
const requestPermission = () =>
  askPermission().then(
    ({ status }) => status === 'granted',
    () => false
  );

const schedule = (request: Parameters<typeof scheduleNotificationAsync>[0]) =>
  succeeds(
    'notify',
    prepare().then(() => scheduleNotificationAsync(request))
  );

export function createNotifications(): Notifications {
  return {
    requestPermission,
    show: (content) =>
      schedule({ identifier: STATUS_ID, content, trigger: { channelId: CHANNEL_ID } }),
    async remind(content, seconds) {
      if (!(await requestPermission())) return false;
      const type = SchedulableTriggerInputTypes.TIME_INTERVAL;
      const trigger = { type, seconds, channelId: CHANNEL_ID };
      return schedule({ identifier: REMINDER_ID, content, trigger });
    },
    cancelReminder: () =>
      succeeds('cancel the reminder', cancelScheduledNotificationAsync(REMINDER_ID)),
    dismissAll: () => succeeds('dismiss notifications', dismissAllNotificationsAsync()),
  };
}
