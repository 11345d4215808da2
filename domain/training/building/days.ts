import type { Exercise, ExerciseLookup } from '../exercise';
import { retarget } from '../fitting/retarget';
import { repeatWeek, type Progression } from '../progress-week';
import {
  daysOf,
  firstDayOf,
  inDayOrder,
  weekOf,
  workoutsIn,
  type DraftItem,
  type DraftWorkout,
  type PlanDraft,
} from './draft';

/** Empties `days`, puts `added` in, and lengthens the plan to hold them. Other workouts keep their identity. */
function replaceDays(draft: PlanDraft, days: readonly number[], added: readonly DraftWorkout[]): PlanDraft {
  const cleared = new Set(days);
  return {
    ...draft,
    weeks: Math.max(draft.weeks, ...added.map(({ dayIndex }) => weekOf(dayIndex))),
    workouts: inDayOrder([...draft.workouts.filter(({ dayIndex }) => !cleared.has(dayIndex)), ...added]),
  };
}

const copyOf = ({ title, items, easier }: DraftWorkout, dayIndex: number): DraftWorkout => ({
  dayIndex,
  title,
  items,
  easier,
});

export const workoutOn = ({ workouts }: PlanDraft, day: number): DraftWorkout | undefined =>
  workouts.find(({ dayIndex }) => dayIndex === day);

export const isEasierWeek = (draft: PlanDraft, week: number): boolean =>
  workoutsIn(draft, week).some(({ easier }) => easier);

/** For naming a new workout: the first letter that no title in the week ends with. */
export const freeLetter = (draft: PlanDraft, week: number): string =>
  [...'ABCDEFG'].find(
    (letter) => !workoutsIn(draft, week).some(({ title }) => title.endsWith(` ${letter}`)),
  ) ?? '';

/** A rest day starts as an empty workout called `title`, and a workout left empty becomes a rest day. */
export function changeDay(
  draft: PlanDraft,
  dayIndex: number,
  title: string,
  change: (workout: DraftWorkout) => DraftWorkout,
): PlanDraft {
  const easier = isEasierWeek(draft, weekOf(dayIndex));
  const workout = change(workoutOn(draft, dayIndex) ?? { dayIndex, title, items: [], easier });
  return replaceDays(draft, [dayIndex], workout.items.length > 0 ? [workout] : []);
}

export const clearDays = (draft: PlanDraft, days: readonly number[]): PlanDraft =>
  replaceDays(draft, days, []);

/** Each copy is easier or not as the week that it lands in is. */
export function copyDay(draft: PlanDraft, from: number, to: readonly number[]): PlanDraft {
  const workout = workoutOn(draft, from);
  if (!workout) return draft;
  const days = to.filter((day) => day !== from);
  return replaceDays(
    draft,
    days,
    days.map((day) => ({ ...copyOf(workout, day), easier: isEasierWeek(draft, weekOf(day)) })),
  );
}

/** A workout already on the other day takes this one's place. */
export function moveDay(draft: PlanDraft, from: number, to: number): PlanDraft {
  const moved = draft.workouts
    .filter(({ dayIndex }) => dayIndex === from || dayIndex === to)
    .map((workout) => ({ ...workout, dayIndex: workout.dayIndex === from ? to : from }));
  return replaceDays(draft, [from, to], moved);
}

export function copyWeek(draft: PlanDraft, from: number, to: readonly number[]): PlanDraft {
  const weeks = to.filter((week) => week !== from);
  const copies = weeks.flatMap((week) =>
    workoutsIn(draft, from).map((workout) => copyOf(workout, firstDayOf(week) + (workout.dayIndex % 7))),
  );
  return replaceDays(draft, weeks.flatMap(daysOf), copies);
}

/** Replaces the weeks after `week`, up to and including `until`. */
export function repeatUntil(
  draft: PlanDraft,
  week: number,
  until: number,
  progression: Progression,
  exercises: ExerciseLookup,
): PlanDraft {
  const later = repeatWeek(workoutsIn(draft, week), until - week + 1, progression, exercises)
    .filter(({ dayIndex }) => weekOf(dayIndex) > week)
    .map((workout) => copyOf(workout, workout.dayIndex));
  return replaceDays(
    draft,
    later.flatMap(({ dayIndex }) => daysOf(weekOf(dayIndex))),
    later,
  );
}

export function markEasier(draft: PlanDraft, week: number, easier: boolean): PlanDraft {
  return replaceDays(
    draft,
    daysOf(week),
    workoutsIn(draft, week).map((workout) => ({ ...workout, easier })),
  );
}

/** Throughout the plan. Each week keeps its own sets and reps. */
export function replaceExercise(draft: PlanDraft, from: Exercise, to: Exercise): PlanDraft {
  const isOld = ({ exerciseId }: DraftItem): boolean => exerciseId === from.id;
  const workouts = draft.workouts.map((workout) =>
    workout.items.some(isOld)
      ? { ...workout, items: workout.items.map((item) => (isOld(item) ? retarget(item, from, to) : item)) }
      : workout,
  );
  return { ...draft, workouts };
}
