import { useTranslation } from 'react-i18next';
import { upcomingHabits, upcomingWorkouts, type Upcoming } from '@/domain/reminders/plan';
import { DEFAULT_PREFS, workoutTimeOf, type ReminderPref } from '@/domain/reminders/prefs';
import { useHistory, useProfile, useRecords } from '@/hooks/use-history';
import { useSchedule } from '@/hooks/use-schedule';
import { useToday } from '@/hooks/use-today';
import type { Reminder } from '@/services/notifier-types';

/** Something upcoming, with what its reminder says and the screen that a tap opens. */
export type Announced = Upcoming & Required<Pick<Reminder, 'title' | 'body' | 'opens'>>;

export const useReminderPrefs = (): ReminderPref => useRecords('reminderPref')[0] ?? DEFAULT_PREFS;

function useWorkouts(): Announced[] {
  const { t } = useTranslation();
  const { timeZone } = useProfile();
  const time = workoutTimeOf(useReminderPrefs(), useRecords('intake')[0]);
  return upcomingWorkouts(useSchedule(), { today: useToday(), time, timeZone }).map((workout) => ({
    ...workout,
    title: t('reminders.workoutAt', { time }),
    body: workout.title,
    opens: { name: 'Workout', params: { workoutId: workout.id } },
  }));
}

function useHabits(): Announced[] {
  const { t } = useTranslation();
  const daily = { today: useToday(), time: useReminderPrefs().habitTime, timeZone: useProfile().timeZone };
  return upcomingHabits(useHistory(['habit', 'habitLog']), daily).map((day) => ({
    ...day,
    title: t('reminders.habitsTitle'),
    body: t('reminders.habitsBody'),
    opens: { name: 'Habits' },
  }));
}

/** Everything that she can be reminded of. The planner applies her preferences, quiet hours and the limit. */
export function useUpcoming(): Announced[] {
  return [...useWorkouts(), ...useHabits()];
}
