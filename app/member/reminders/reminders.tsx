import { createContext, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useAccount } from '@/context/account';
import { MINUTE_MS } from '@/domain/calendar';
import { planReminders } from '@/domain/reminders/plan';
import { useProfile } from '@/hooks/use-history';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { notifier } from '@/services/notifier';
import type { Reminder } from '@/services/notifier-types';
import { replaceReminders } from '@/services/reminders';
import { useReminderPrefs, useUpcoming } from './use-upcoming';

/** The reminders that the app has to show itself, newest first. */
export const DueReminders = createContext<readonly Reminder[]>([]);
const NONE: readonly Reminder[] = [];

// Each is tried again when the list next changes, or the app next opens.
const ignore = (): void => undefined;

function useMinuteClock(): number {
  const { store } = useAccount();
  const [now, setNow] = useState(store.now);
  useEffect(() => {
    const tick = (): void => setNow(store.now());
    const timer = setInterval(tick, MINUTE_MS);
    const appState = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      appState.remove();
    };
  }, [store]);
  return now;
}

/** Keeps the device's notifications in step with what is coming up, or without permission stands in for them. */
export function RemindersProvider({ children }: { children: ReactNode }): ReactNode {
  const { api } = useAccount();
  const { permission } = useNotificationPermission();
  const allowed = permission === 'granted';
  const clock = { now: useMinuteClock(), timeZone: useProfile().timeZone };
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
  return <DueReminders value={showsItself ? due : NONE}>{children}</DueReminders>;
}
