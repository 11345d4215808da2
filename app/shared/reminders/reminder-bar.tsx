import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Bar } from '@/components/ui/bar';
import { useAccount, useAccountState } from '@/context/account';
import { useRun } from '@/hooks/use-action';
import { facts } from '@/locales/prescription';
import { notifier } from '@/services/notifier';
import type { Reminder } from '@/services/notifier-types';
import { dueReminders } from './reminders';

const MOST_REMEMBERED = 20;

// With its time, so that something which is moved is announced again.
const keyOf = ({ id, at }: Reminder): string => `${id}@${at}`;

/** A reminder inside the app, until she opens or dismisses it. It never interrupts a workout or a call. */
export function ReminderBar(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const run = useRun();
  const { store } = useAccount();
  const seen = useAccountState(({ drafts }) => drafts.seenReminders);
  const training = useAccountState(({ drafts }) => drafts.workout !== undefined);
  const due = useSyncExternalStore(dueReminders.subscribe, dueReminders.get);
  const reminder = due.find((each) => !seen?.includes(keyOf(each)));
  const inRoom = useRoute().name === 'Room';
  if (!reminder || training || inRoom) return null;

  const dismiss = (): void =>
    run(() =>
      store.changeDraft('seenReminders', (keys = []) => [...keys, keyOf(reminder)].slice(-MOST_REMEMBERED)),
    );
  const open = (): void => {
    dismiss();
    navigation.dispatch({ type: 'NAVIGATE', payload: reminder.opens });
  };
  return (
    <Bar
      icon="notifications"
      color="accentText"
      text={facts(reminder.title, reminder.body)}
      action={{ title: t('reminders.view'), onPress: open }}
      onDismiss={dismiss}
    />
  );
}

/** Opens whatever a tapped notification is about. */
export function ReminderTaps(): null {
  const navigation = useNavigation();
  useEffect(
    () => notifier.onTap((payload) => navigation.dispatch({ type: 'NAVIGATE', payload })),
    [navigation],
  );
  return null;
}
