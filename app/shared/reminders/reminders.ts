import { useEffect } from 'react';
import { useAccount } from '@/context/account';
import { planReminders } from '@/domain/reminders/plan';
import { useProfile } from '@/hooks/use-history';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { useNow } from '@/hooks/use-now';
import { notifier } from '@/services/notifier';
import type { Reminder } from '@/services/notifier-types';
import { observable } from '@/services/observable';
import { replaceReminders } from '@/services/reminders';
import { useReminderPrefs, useUpcoming } from './use-upcoming';

/** The reminders that the app has to show itself, newest first. */
export const dueReminders = observable<readonly Reminder[]>([]);

// Each is tried again when the list next changes, or the app next opens.
const ignore = (): void => undefined;

/** Keeps the device's notifications in step with what is coming up, or without permission stands in for them. */
export function Reminders(): null {
  const { api } = useAccount();
  const { permission } = useNotificationPermission();
  const allowed = permission === 'granted';
  const clock = { now: useNow(), timeZone: useProfile().timeZone };
  const { pending, due } = planReminders(useUpcoming(), useReminderPrefs(), clock);

  // As text, so that the device is told only when something has really changed.
  const wanted = JSON.stringify(pending);
  useEffect(() => {
    if (!allowed) return;
    const reminders = (JSON.parse(wanted) as Reminder[]).filter(({ at }) => at > Date.now());
    replaceReminders(notifier, reminders).catch(ignore);
  }, [allowed, wanted]);

  useEffect(() => {
    if (!allowed) return;
    notifier
      .pushToken()
      .then((token) => token && api.request('PUT', '/me/push-token', token))
      .catch(ignore);
  }, [allowed, api]);

  const showsItself = permission !== undefined && !allowed && due.length > 0;
  useEffect(() => {
    if (!showsItself) return;
    dueReminders.set(due);
    return () => dueReminders.set([]);
  }, [showsItself, due]);
  return null;
}
