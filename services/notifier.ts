import * as Notifications from 'expo-notifications';
import { t } from '@/locales/i18n';
import type { Notifier } from './notifier-types';

const CHANNEL_ID = 'reminders';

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
    if (!(await Notifications.getPermissionsAsync()).granted) return;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID },
    });
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
};
