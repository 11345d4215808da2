import * as Notifications from 'expo-notifications';
import { t } from '@/locales/i18n';
import type { Notifier } from './notifier-types';

const CHANNEL_ID = 'reminders';

// Otherwise nothing is shown or heard while the app is open, as it is all through a workout.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldPlaySound: true,
    shouldSetBadge: false,
    shouldShowBanner: true,
    shouldShowList: false,
  }),
});

export const notifier: Notifier = {
  async register() {
    // Android 13 shows the permission prompt only once a channel exists. Elsewhere this does nothing.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: t('common.reminders'),
      importance: Notifications.AndroidImportance.HIGH,
    });
    return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
  },
  async schedule({ id, at, title, body }) {
    const { granted, status } = await Notifications.getPermissionsAsync();
    // She may have skipped the question, or this may be a new phone. It is asked once, when it first matters.
    const allowed = granted || (status === 'undetermined' && (await notifier.register()) === 'granted');
    if (!allowed || at <= Date.now()) return;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID },
    });
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
};
