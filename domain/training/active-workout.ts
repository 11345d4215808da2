import { localDate, MINUTE_MS, type IsoDate } from '../calendar';
import type { WithId } from '../records/definition';
import { usesLoad, type ExerciseLookup } from './exercise';
import type { PlanItem } from './plan';
import { oldestFirst, wasDone, type LoggedSet, type WorkoutLog } from './workout-log';

export type SetValues = Pick<LoggedSet, 'reps' | 'weightKg' | 'durationSec' | 'distanceM'>;

export interface ActiveSet extends SetValues {
  /** When it was ticked, in epoch milliseconds. */
  doneAt: number | null;
}

export interface ActiveExercise {
  item: PlanItem;
  sets: ActiveSet[];
}

export interface ActiveWorkout {
  /** Chosen at the start, so that finishing twice saves one log. */
  logId: string;
  planWorkoutId: string | null;
  title: string;
  startedAt: number;
  date: IsoDate;
  exercises: ActiveExercise[];
  /** The exercise in view. */
  focus: number;
  /** The end time is stored, so the rest is right after a locked phone or a reload. */
  rest: { endsAt: number; totalSec: number } | null;
}

/** The work sets of the latest workout with this exercise, wherever it stood in the plan. */
export function lastTime(logs: readonly WithId<WorkoutLog>[], exerciseId: string): LoggedSet[] {
  const isMatch = (set: LoggedSet): boolean =>
    set.exerciseId === exerciseId && set.type !== 'warmup' && wasDone(set);
  return (
    oldestFirst(logs.filter(({ sets }) => sets.some(isMatch)))
      .at(-1)
      ?.sets.filter(isMatch) ?? []
  );
}

interface Start extends Pick<ActiveWorkout, 'logId' | 'planWorkoutId' | 'title'> {
  items: readonly PlanItem[];
  logs: readonly WithId<WorkoutLog>[];
  exercises: ExerciseLookup;
  now: number;
  timeZone: string;
}

/** Fills in each set from the plan. Where the coach gave no load, it is the last one that she lifted. */
export function startWorkout({ items, logs, exercises, now, timeZone, ...identity }: Start): ActiveWorkout {
  return {
    ...identity,
    focus: 0,
    rest: null,
    startedAt: now,
    date: localDate(now, timeZone),
    exercises: items.map((item) => {
      const { exerciseId, reps, durationSec, distanceM } = item;
      const lifted = usesLoad(exercises.get(exerciseId)?.kind ?? 'bodyweight')
        ? lastTime(logs, exerciseId)
        : [];
      const weightKg = item.loadKg ?? lifted.at(-1)?.weightKg ?? null;
      return {
        item,
        sets: Array.from({ length: item.sets }, () => ({
          reps,
          weightKg,
          durationSec,
          distanceM,
          doneAt: null,
        })),
      };
    }),
  };
}

export interface SetPlace {
  exercise: number;
  set: number;
}

function withSets(
  workout: ActiveWorkout,
  exercise: number,
  change: (sets: ActiveSet[]) => ActiveSet[],
): ActiveWorkout {
  const exercises = workout.exercises.map((entry, index) =>
    index === exercise ? { ...entry, sets: change(entry.sets) } : entry,
  );
  return { ...workout, exercises };
}

/** A changed load carries to the later sets that are still to do. */
export function changeSet(
  workout: ActiveWorkout,
  place: SetPlace,
  changes: Partial<ActiveSet>,
): ActiveWorkout {
  return withSets(workout, place.exercise, (sets) => {
    const { weightKg } = changes;
    const carries = weightKg !== undefined && weightKg !== sets[place.set]?.weightKg;
    return sets.map((set, index) => {
      if (index === place.set) return { ...set, ...changes };
      return carries && index > place.set && set.doneAt === null ? { ...set, weightKg } : set;
    });
  });
}

const isOpen = ({ doneAt }: ActiveSet): boolean => doneAt === null;

/** Logs a set, starts its rest, and moves on once the exercise is complete. */
export function tickSet(
  workout: ActiveWorkout,
  place: SetPlace,
  values: Partial<SetValues>,
  now: number,
): ActiveWorkout {
  const ticked = changeSet(workout, place, { ...values, doneAt: now });
  const unfinished = ticked.exercises.flatMap(({ sets }, index) => (sets.some(isOpen) ? index : []));
  const focus = unfinished.find((index) => index >= place.exercise) ?? unfinished[0];
  const totalSec = focus === undefined ? 0 : (ticked.exercises[place.exercise]?.item.restSec ?? 0);
  return {
    ...ticked,
    focus: focus ?? place.exercise,
    rest: totalSec > 0 ? { endsAt: now + totalSec * 1000, totalSec } : null,
  };
}

export function extendRest(workout: ActiveWorkout, seconds: number): ActiveWorkout {
  const { rest } = workout;
  return {
    ...workout,
    rest: rest && { endsAt: rest.endsAt + seconds * 1000, totalSec: Math.max(1, rest.totalSec + seconds) },
  };
}

export function addSet(workout: ActiveWorkout, exercise: number): ActiveWorkout {
  return withSets(workout, exercise, (sets) => [
    ...sets,
    ...sets.slice(-1).map((set) => ({ ...set, doneAt: null })),
  ]);
}

export function countSets({ exercises }: ActiveWorkout): { done: number; total: number } {
  const sets = exercises.flatMap((entry) => entry.sets);
  return { done: sets.filter(({ doneAt }) => doneAt !== null).length, total: sets.length };
}

// Longer than this after the last set, she had stopped and forgot to finish.
const FORGOTTEN_AFTER_MS = 30 * MINUTE_MS;

export function toWorkoutLog(workout: ActiveWorkout, now: number): Partial<WorkoutLog> {
  const { planWorkoutId, title, date, startedAt, exercises } = workout;
  const lastTick = Math.max(
    startedAt,
    ...exercises.flatMap(({ sets }) => sets.map(({ doneAt }) => doneAt ?? 0)),
  );
  const endedAt = now - lastTick > FORGOTTEN_AFTER_MS ? lastTick : Math.max(now, lastTick);
  return {
    planWorkoutId,
    title,
    date,
    startedAt: new Date(startedAt).toISOString(),
    endedAt: new Date(endedAt).toISOString(),
    prescribed: exercises.map(({ item }) => item),
    sets: exercises.flatMap(({ item: { exerciseId, section }, sets }) =>
      sets.flatMap(({ doneAt, ...values }) =>
        doneAt === null
          ? []
          : [{ ...values, exerciseId, type: section === 'warmup' ? 'warmup' : 'work' } as const],
      ),
    ),
  };
}
