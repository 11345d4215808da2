import { z } from 'zod';
import { compareText, daysBetween, localDate, MINUTE_MS } from '../calendar';
import {
  amount,
  clockTime,
  id,
  instant,
  isoDate,
  LOAD_KG,
  optionalText,
  orNull,
  text,
  whole,
} from '../fields';
import { refuse } from '../problem';
import { defineRecord, refuseFuture, type WithId } from '../records/definition';
import { distanceM, durationSec, MAX_ITEMS, planItemSchema } from './plan';

export const SET_TYPES = ['work', 'warmup', 'drop', 'failure'] as const;

export const loggedSetSchema = z.object({
  exerciseId: id,
  reps: orNull(whole(0, 1000)),
  weightKg: orNull(amount(LOAD_KG)),
  durationSec: orNull(durationSec),
  distanceM: orNull(distanceM),
  type: z.enum(SET_TYPES).default('work'),
});
export type LoggedSet = z.output<typeof loggedSetSchema>;

export const MAX_LOGGED_SETS = 600;
export const MAX_NOTES = 100;
export const MAX_NOTE_LENGTH = 300;
export const EFFORTS = ['veryEasy', 'easy', 'right', 'hard', 'tooHard'] as const;

export const workoutLogSchema = z.object({
  planWorkoutId: orNull(id),
  startedAt: instant,
  endedAt: instant,
  source: z.enum(['app', 'watch', 'import']).default('app'),
  sets: z.array(loggedSetSchema).max(MAX_LOGGED_SETS).default([]),
  caloriesKcal: orNull(amount({ min: 0, max: 20_000 })),
  externalId: orNull(text(200)),
  date: isoDate.optional().describe("Defaults to the date of `startedAt` in the member's time zone."),
  title: optionalText(80).default(''),
  prescribed: z
    .array(planItemSchema)
    .max(MAX_ITEMS)
    .default([])
    .describe('What the plan asked for that day.'),
  easier: z.boolean().default(false).describe('Part of an easier week, so progression passes over it.'),
  effort: orNull(whole(1, EFFORTS.length)).describe('From 1, very easy, to 5, too hard.'),
  painIn: z.array(id).max(100).default([]).describe('The exercises that hurt.'),
  notes: z
    .array(z.object({ exerciseId: id, text: text(MAX_NOTE_LENGTH) }))
    .max(MAX_NOTES)
    .default([]),
});
type WorkoutLogInput = z.output<typeof workoutLogSchema>;
export type WorkoutLog = Required<WorkoutLogInput>;

export const workoutLog = defineRecord<WorkoutLogInput, WorkoutLog>({
  schema: workoutLogSchema,
  writer: 'owner',
  sharedWithCoach: true,
  references: { planWorkoutId: 'planWorkout' },
  exerciseIds: ({ sets, prescribed, notes, painIn }) =>
    [...sets, ...prescribed, ...notes].map(({ exerciseId }) => exerciseId).concat(painIn),
  settle(input, context) {
    const { current, timeZone } = context;
    if (input.endedAt < input.startedAt) refuse('endsBeforeStart', 'endedAt');
    const keptDate = current?.startedAt === input.startedAt ? current.date : undefined;
    const date = input.date ?? keptDate ?? localDate(Date.parse(input.startedAt), timeZone);
    refuseFuture(date, context, input.date ? 'date' : 'startedAt');
    // No time zone is more than a day away from UTC.
    if (Math.abs(daysBetween(date, input.startedAt.slice(0, 10))) > 1) refuse('invalid', 'date');
    return { ...input, date };
  },
});

/** A workout that is entered or corrected afterwards. */
export const workoutEntrySchema = z.object({
  title: text(80),
  date: isoDate,
  time: clockTime,
  minutes: whole(1, 24 * 60),
});

export function workoutMinutes({ startedAt, endedAt }: Pick<WorkoutLog, 'startedAt' | 'endedAt'>): number {
  return (Date.parse(endedAt) - Date.parse(startedAt)) / MINUTE_MS;
}

export function wasDone({ reps, durationSec, distanceM }: LoggedSet): boolean {
  return Boolean(reps || durationSec || distanceM);
}

/** Really done, and not a warm-up. */
export const isWorkSet = (set: LoggedSet): boolean => set.type !== 'warmup' && wasDone(set);

export const SHORTEST_ACTIVITY_MINUTES = 10;

/** A workout counts when it has a completed set, or is an activity of ten minutes or more. */
export function countsAsWorkout(log: WorkoutLog): boolean {
  return log.sets.length > 0 ? log.sets.some(wasDone) : workoutMinutes(log) >= SHORTEST_ACTIVITY_MINUTES;
}

export function oldestFirst<T extends WithId<WorkoutLog>>(logs: readonly T[]): T[] {
  // In a long history, numbers worked out once sort twice as fast as the text.
  return logs
    .map((log) => ({ log, at: Date.parse(log.startedAt) }))
    .sort((a, b) => a.at - b.at || compareText(a.log.id, b.log.id))
    .map(({ log }) => log);
}
