import { createTurns } from './in-turn';
import type { Notifier, Reminder } from './notifier-types';

// Tells these from the workout timer's alert, which is left alone.
const PREFIX = 'reminder/';
const inTurn = createTurns();

/** Makes the scheduled reminders exactly these. Those no longer wanted go first, to leave room for the rest. */
export function replaceReminders(notifier: Notifier, reminders: readonly Reminder[]): Promise<void> {
  const wanted = reminders.map((reminder) => ({ ...reminder, id: PREFIX + reminder.id }));
  return inTurn(async () => {
    for (const id of await notifier.scheduled()) {
      if (id.startsWith(PREFIX) && !wanted.some((reminder) => reminder.id === id)) await notifier.cancel(id);
    }
    for (const reminder of wanted) await notifier.schedule(reminder);
  });
}
