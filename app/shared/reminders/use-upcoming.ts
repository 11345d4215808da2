import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/context/account';
import { localTime } from '@/domain/calendar';
import { spanOf } from '@/domain/meetings/meeting';
import { upcomingHabits, upcomingWorkouts, type Upcoming } from '@/domain/reminders/plan';
import { DEFAULT_PREFS, workoutTimeOf, type ReminderPref } from '@/domain/reminders/prefs';
import { useHistory, useProfile, useRecords } from '@/hooks/use-history';
import { useSchedule } from '@/hooks/use-schedule';
import { useToday } from '@/hooks/use-today';
import type { Reminder } from '@/services/notifier-types';
import { meetingsTab, useAppointments } from '../meetings/use-meetings';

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
  return upcomingHabits(useDeferredValue(useHistory(['habit', 'habitLog'])), daily).map((day) => ({
    ...day,
    title: t('reminders.habitsTitle'),
    body: t('reminders.habitsBody'),
    opens: { name: 'Habits' },
  }));
}

function useMeetings(): Announced[] {
  const { t } = useTranslation();
  const { timeZone } = useProfile();
  const { role } = useMe();
  return (useAppointments().data ?? []).map((meeting) => {
    const { id, kind } = meeting;
    const { start, end } = spanOf(meeting);
    return {
      ...{ id, kind: 'sessions', startsAt: start, endsAt: end },
      title: t(`meetings.at.${kind}`, { time: localTime(start, timeZone) }),
      body: kind === 'session' ? t('meetings.with', { name: meeting.title }) : meeting.title,
      opens: kind === 'session' ? meetingsTab(role, kind) : { name: 'Class', params: { classId: id } },
    };
  });
}

/** Everything that she can be reminded of. The planner applies her preferences, quiet hours and the limit. */
export function useUpcoming(): Announced[] {
  return [...useWorkouts(), ...useMeetings(), ...useHabits()];
}
