import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { t } from '@/locales/i18n';
import { write } from './key-value-store';
import type { Destination, Notifier } from './notifier-types';
import { storage } from './storage';

const CHANNEL_ID = 'reminders';
const ASKED_KEY = 'asked-to-notify';

// Otherwise nothing is shown or heard while the app is open, as it is all through a workout.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldPlaySound: true,
    shouldSetBadge: false,
    shouldShowBanner: true,
    shouldShowList: false,
  }),
});

// Android 13 shows the permission prompt only once a channel exists. On iOS this does nothing.
const ensureChannel = (): Promise<unknown> =>
  Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('common.reminders'),
    importance: Notifications.AndroidImportance.HIGH,
  });

/** She may have skipped the question, or this may be a new phone. It is asked once, when it first matters. */
async function mayNotify(): Promise<boolean> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain) return granted;
  // Android reports "denied" before it has ever asked, so we have to remember.
  return !(await storage.read(ASKED_KEY)).has(ASKED_KEY) && (await notifier.register()) === 'granted';
}

export const notifier: Notifier = {
  async register() {
    await write(storage, [[ASKED_KEY, 'yes']]);
    await ensureChannel();
    return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
  },
  async permission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'unasked' : 'denied';
  },
  async schedule({ id, at, title, body, opens }) {
    if (!(await mayNotify()) || at <= Date.now()) return;
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: opens && { opens } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID },
    });
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  scheduled: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  onTap(listener) {
    function report(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      // Or else the next listener would be told of it again.
      Notifications.clearLastNotificationResponse();
      const opens = response.notification.request.content.data?.opens as Destination | undefined;
      if (opens) listener(opens);
    }
    // After this render, so that the navigator is there to take it.
    const opening = setTimeout(() => report(Notifications.getLastNotificationResponse()));
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => {
      clearTimeout(opening);
      subscription.remove();
    };
  },
  async pushToken() {
    // It fails in a build that has no push credentials, which local reminders do not need.
    const device = await Notifications.getDevicePushTokenAsync().catch(() => undefined);
    return device && { token: String(device.data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },
};
