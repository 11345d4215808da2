import { HOUR_MS, localDate, MINUTE_MS, type IsoDate } from '../../calendar';
import { groupBy } from '../../collections';
import type { WithId } from '../../records/definition';
import type { LoadUnit } from '../../units/convert';
import { isStrength } from '../estimate';
import type { Exercise, ExerciseLookup } from '../exercise';
import type { Intake } from '../intake';
import { ladderFor } from '../loads';
import { MAX_ITEMS, planItemSchema, type PlanItem } from '../plan';
import { revise } from '../prescription';
import { advise, type Advice, type SetValues } from '../progression';
import { fullSessions, lastMention, sessionsOf } from '../sessions';
import { isOpenTo } from '../suitability';
import { wasDone, type LoggedSet, type WorkoutLog } from '../workout-log';

export interface ActiveSet extends SetValues, Pick<LoggedSet, 'type'> {
  /** When it was ticked, in epoch milliseconds. */
  doneAt: number | null;
  /** What is typed in a box that does not hold a valid value. Such a set cannot be logged. */
  mistyped?: Partial<Record<keyof SetValues, string>>;
}

export interface ActiveExercise {
  /** Stays the same when the workout is reordered. */
  key: number;
  item: PlanItem;
  sets: ActiveSet[];
  advice: (Omit<Advice, 'sets'> & { aim: SetValues }) | null;
  lastTime: SetValues[];
  note: string;
  /** A surprising load that she has said is right. */
  vouchedKg?: number;
}

export interface SetPlace {
  exercise: number;
  set: number;
}

/** The end is stored, so a timer is right after a locked phone or a reload. */
export interface Timer {
  endsAt: number;
  totalSec: number;
  /** The timed set that is counting down. Without one, it is a rest. */
  place?: SetPlace;
}

export interface ActiveWorkout extends Pick<
  WorkoutLog,
  'planWorkoutId' | 'title' | 'date' | 'easier' | 'prescribed'
> {
  /** Chosen at the start, so that finishing twice saves one log. */
  logId: string;
  startedAt: number;
  timeZone: string;
  exercises: ActiveExercise[];
  /** The exercise in view. */
  focus: number;
  timer: Timer | null;
}

/** What filling in a set needs to know about her. */
export interface Trainee {
  logs: readonly WithId<WorkoutLog>[];
  exercises: ExerciseLookup;
  intake: Intake | undefined;
  unit: LoadUnit;
}

const valuesOf = ({ reps, weightKg, durationSec, distanceM }: SetValues): SetValues => ({
  reps,
  weightKg,
  durationSec,
  distanceM,
});

export function prepareExercise(
  key: number,
  item: PlanItem,
  { date, easier }: { date: IsoDate; easier: boolean },
  trainee: Trainee,
): ActiveExercise {
  const exercise = trainee.exercises.get(item.exerciseId);
  const sessions = sessionsOf(trainee.logs, item.exerciseId);
  const mention = lastMention(trainee.logs, item.exerciseId);
  const hurt = mention?.painIn.includes(item.exerciseId) ?? false;
  const harder = trainee.exercises.get(exercise?.harderId ?? '');
  const advice =
    exercise &&
    advise({
      item,
      exercise,
      sessions,
      hurt,
      hasHarder: harder !== undefined && isOpenTo(harder, trainee.intake),
      easier,
      today: date,
      ladder: ladderFor(exercise, trainee.intake, trainee.unit),
    });
  const sets =
    advice?.sets ?? Array.from({ length: item.sets }, () => valuesOf({ ...item, weightKg: item.loadKg }));
  // Only the main part is work: a cool-down stretch sets no record.
  const type = item.section === 'main' ? 'work' : 'warmup';
  const [last] =
    type === 'work'
      ? fullSessions(sessions, 1)
      : sessions.map(({ sets: done }) => ({ sets: done.filter((set) => set.type === type) }));
  return {
    key,
    item,
    sets: sets.map((values) => ({ ...values, type, doneAt: null })),
    advice: advice && sets[0] ? { reason: advice.reason, last: advice.last, aim: sets[0] } : null,
    lastTime: last?.sets.map(valuesOf) ?? [],
    note: mention?.notes.find(({ exerciseId }) => exerciseId === item.exerciseId)?.text ?? '',
  };
}

interface Start extends Pick<ActiveWorkout, 'logId' | 'planWorkoutId' | 'title' | 'easier'> {
  items: PlanItem[];
  now: number;
  timeZone: string;
}

export function startWorkout({ items, now, timeZone, ...identity }: Start, trainee: Trainee): ActiveWorkout {
  const day = { date: localDate(now, timeZone), easier: identity.easier };
  const exercises = items.map((item, key) => prepareExercise(key, item, day, trainee));
  return {
    ...identity,
    ...day,
    startedAt: now,
    timeZone,
    prescribed: items,
    exercises,
    focus: 0,
    timer: null,
  };
}

/** A sensible start for an exercise that no plan prescribes. */
export function freeItem(exercise: Exercise): PlanItem {
  const strength = isStrength(exercise);
  const amount = {
    timed: { durationSec: exercise.pattern === 'cardio' ? 600 : 30 },
    distance: { distanceM: exercise.pattern === 'cardio' ? 1000 : 40 },
  }[exercise.kind as string] ?? { reps: 8, repsMax: 12 };
  return planItemSchema.parse({
    exerciseId: exercise.id,
    sets: strength ? 3 : 1,
    restSec: strength ? 60 : 0,
    ...amount,
  });
}

// Without a range above what she did, every repeat would count as topping it.
const ROOM_TO_GROW = 4;

/** A past workout as a plan: what it prescribed where it had one, and otherwise what she did. */
export function itemsOfLog(log: WorkoutLog): PlanItem[] {
  const done = groupBy(log.sets.filter(wasDone), ({ exerciseId }) => exerciseId);
  return [...done].flatMap(([exerciseId, sets]) => {
    const planned = log.prescribed.filter((item) => item.exerciseId === exerciseId);
    if (planned.length > 0) return planned.map((item) => ({ ...item, loadKg: null }));
    const work = sets.filter(({ type }) => type !== 'warmup');
    const { reps, durationSec, distanceM } = work[0] ?? (sets[0] as LoggedSet);
    const blank = planItemSchema.parse({ exerciseId, sets: 1, section: work.length > 0 ? 'main' : 'warmup' });
    return revise(blank, {
      sets: work.length || sets.length,
      reps,
      repsMax: reps && reps + ROOM_TO_GROW,
      durationSec,
      distanceM,
    });
  });
}

export const isOpen = ({ doneAt }: ActiveSet): boolean => doneAt === null;

export function countSets({ exercises }: Pick<ActiveWorkout, 'exercises'>): { done: number; total: number } {
  const sets = exercises.flatMap((entry) => entry.sets);
  return { done: sets.length - sets.filter(isOpen).length, total: sets.length };
}

export const toLoggedSet = (exerciseId: string, set: ActiveSet): LoggedSet => ({
  ...valuesOf(set),
  exerciseId,
  type: set.type,
});

export function loggedParts({
  exercises,
}: Pick<ActiveWorkout, 'exercises'>): Pick<WorkoutLog, 'sets' | 'notes'> {
  const notes = new Map(
    exercises.flatMap(({ item, note }) => (note.trim() ? [[item.exerciseId, note.trim()]] : [])),
  );
  return {
    sets: exercises.flatMap(({ item, sets }) =>
      sets.filter((set) => !isOpen(set)).map((set) => toLoggedSet(item.exerciseId, set)),
    ),
    notes: [...notes].map(([exerciseId, text]) => ({ exerciseId, text })),
  };
}

// Longer than this after the last set, she had stopped and forgot to finish.
const FORGOTTEN_AFTER_MS = 30 * MINUTE_MS;

// A gap this long is not part of any workout, however slow the walk.
const LONGEST_GAP_MS = 4 * HOUR_MS;

/** When she really trained. A workout that was opened on Monday and done on Wednesday is Wednesday's. */
function timeSpent(
  { startedAt: openedAt, exercises }: ActiveWorkout,
  now: number,
): { start: number; end: number } {
  const ticks = exercises
    .flatMap(({ sets }) =>
      sets.flatMap(({ doneAt, durationSec }) =>
        doneAt === null ? [] : { at: doneAt, tookMs: (durationSec ?? 60) * 1000 },
      ),
    )
    .sort((a, b) => a.at - b.at);
  const [first] = ticks;
  const start = first && first.at - openedAt > LONGEST_GAP_MS ? first.at - first.tookMs : openedAt;
  let [last, spent] = [start, 0];
  for (const { at, tookMs } of ticks) {
    spent += at - last > LONGEST_GAP_MS ? tookMs : Math.max(0, at - last);
    last = at;
  }
  return { start, end: start + spent + (now - last > FORGOTTEN_AFTER_MS ? 0 : Math.max(0, now - last)) };
}

export function toWorkoutLog(workout: ActiveWorkout, now: number): Partial<WorkoutLog> {
  const { planWorkoutId, title, easier, timeZone, exercises } = workout;
  const { start, end } = timeSpent(workout, now);
  const times = {
    date: localDate(start, timeZone),
    startedAt: new Date(start).toISOString(),
    endedAt: new Date(end).toISOString(),
  };
  // Outside a plan, what she set out to do is kept instead, so that a repeat has the same ranges and rests.
  const prescribed = planWorkoutId
    ? workout.prescribed
    : exercises.slice(0, MAX_ITEMS).map(({ item }) => item);
  return { planWorkoutId, title, easier, prescribed, ...times, ...loggedParts(workout) };
}

/** A saved workout's sets, in the shape that the player's rows edit. */
export function exercisesOfLog(log: WorkoutLog): ActiveExercise[] {
  const doneAt = Date.parse(log.endedAt);
  return [...groupBy(log.sets, ({ exerciseId }) => exerciseId)].map(([exerciseId, sets], key) => ({
    key,
    item: {
      ...planItemSchema.parse({ exerciseId, sets: 1 }),
      durationSec: sets[0]?.durationSec ?? null,
      distanceM: sets[0]?.distanceM ?? null,
    },
    sets: sets.map((set) => ({ ...valuesOf(set), type: set.type, doneAt })),
    advice: null,
    lastTime: [],
    note: log.notes.find((note) => note.exerciseId === exerciseId)?.text ?? '',
    vouchedKg: Math.max(...sets.map(({ weightKg }) => weightKg ?? 0)),
  }));
}
