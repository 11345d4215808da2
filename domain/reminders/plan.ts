import { addDays, dateOfDay, instantAt, localTime, MINUTE_MS, type IsoDate } from '../calendar';
import type { History } from '../records/history';
import type { Intake } from '../training/intake';
import type { ScheduledPlan } from '../training/schedule';
import { isQuietAt, workoutTimeOf, type ReminderKind, type ReminderPref } from './prefs';

export const LEAD_MINUTES = 30;
/** iOS keeps 64 pending notifications. The rest are left for the workout's timer. */
const MAX_PENDING = 60;
const DAYS_AHEAD = 28;

/** Something to be reminded of. Times are epoch milliseconds. */
export interface Upcoming {
  id: string;
  /** The preference that turns it off. */
  kind: ReminderKind;
  startsAt: number;
  /** After this there is no point in showing it. */
  endsAt: number;
}

export interface Clock {
  now: number;
  timeZone: string;
}

const remindAt = ({ kind, startsAt }: Pick<Upcoming, 'kind' | 'startsAt'>): number =>
  startsAt - (kind === 'habits' ? 0 : LEAD_MINUTES * MINUTE_MS);

/**
 * `pending` is what to schedule, soonest first. `due` has fired and still matters, newest first.
 * A reminder that falls in quiet hours is dropped, and nothing is due during them.
 */
export function planReminders<T extends Upcoming>(
  things: readonly T[],
  prefs: ReminderPref,
  { now, timeZone }: Clock,
): Record<'pending' | 'due', (T & { at: number })[]> {
  const isQuiet = (instant: number): boolean => isQuietAt(localTime(instant, timeZone), prefs);
  const wanted = things
    .map((thing) => ({ ...thing, at: remindAt(thing) }))
    .filter(({ kind, at, endsAt }) => prefs[kind] && endsAt > now && !isQuiet(at))
    .sort((a, b) => a.at - b.at);
  return {
    pending: wanted.filter(({ at }) => at > now).slice(0, MAX_PENDING),
    due: isQuiet(now) ? [] : wanted.filter(({ at }) => at <= now).reverse(),
  };
}

interface Daily {
  today: IsoDate;
  /** `HH:mm` on her wall clock. */
  time: string;
  timeZone: string;
}

const restOfDay = (date: IsoDate, { time, timeZone }: Daily): Pick<Upcoming, 'startsAt' | 'endsAt'> => ({
  startsAt: instantAt(date, time, timeZone),
  endsAt: instantAt(addDays(date, 1), '00:00', timeZone),
});

/** Only those still to do, on the days that they now stand on. */
export function upcomingWorkouts(
  plans: readonly ScheduledPlan[],
  daily: Daily,
): (Upcoming & { title: string })[] {
  const last = addDays(daily.today, DAYS_AHEAD);
  return plans
    .flatMap(({ workouts }) => workouts)
    .flatMap(({ workout: { id, title }, date, status }) =>
      date && date < last && (status === 'due' || status === 'upcoming')
        ? { id, title, kind: 'workouts' as const, ...restOfDay(date, daily) }
        : [],
    );
}

/** One a day for all her habits, but none today once they are all done. */
export function upcomingHabits(
  { habit, habitLog }: Pick<History, 'habit' | 'habitLog'>,
  daily: Daily,
): Upcoming[] {
  const active = habit.filter((one) => one.active);
  if (active.length === 0) return [];
  const met = habitLog.filter(({ date, count, target }) => date === daily.today && count >= target);
  const allMet = active.every(({ id }) => met.some(({ habitId }) => habitId === id));
  return Array.from({ length: DAYS_AHEAD }, (_, index) => addDays(daily.today, index))
    .slice(allMet ? 1 : 0)
    .map((date) => ({ id: date, kind: 'habits', ...restOfDay(date, daily) }));
}

/** The daily reminders that are turned on, but that her quiet hours will always drop. */
export function silencedKinds(prefs: ReminderPref, intake: Intake | undefined): ('workouts' | 'habits')[] {
  const times = { workouts: workoutTimeOf(prefs, intake), habits: prefs.habitTime };
  return (['workouts', 'habits'] as const).filter((kind) => {
    const startsAt = instantAt(dateOfDay(0), times[kind], 'UTC');
    return prefs[kind] && isQuietAt(localTime(remindAt({ kind, startsAt }), 'UTC'), prefs);
  });
}
