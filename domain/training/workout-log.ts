import { z } from 'zod';
import { compareText, daysBetween, localDate, MINUTE_MS } from '../calendar';
import { amount, id, instant, isoDate, LOAD_KG, optionalText, orNull, text, whole } from '../fields';
import { refuse } from '../problem';
import { defineRecord, refuseFuture, type WithId } from '../records/definition';
import { distanceM, durationSec, MAX_ITEMS, planItemSchema } from './plan';

export const loggedSetSchema = z.object({
  exerciseId: id,
  reps: orNull(whole(0, 1000)),
  weightKg: orNull(amount(LOAD_KG)),
  durationSec: orNull(durationSec),
  distanceM: orNull(distanceM),
  type: z.enum(['work', 'warmup', 'drop', 'failure']).default('work'),
});
export type LoggedSet = z.output<typeof loggedSetSchema>;

export const workoutLogSchema = z.object({
  planWorkoutId: orNull(id),
  startedAt: instant,
  endedAt: instant,
  source: z.enum(['app', 'watch', 'import']).default('app'),
  sets: z.array(loggedSetSchema).max(600).default([]),
  caloriesKcal: orNull(amount({ min: 0, max: 20_000 })),
  externalId: orNull(text(200)),
  date: isoDate.optional().describe("Defaults to the date of `startedAt` in the member's time zone."),
  title: optionalText(80).default(''),
  prescribed: z
    .array(planItemSchema)
    .max(MAX_ITEMS)
    .default([])
    .describe('What the plan asked for that day.'),
});
type WorkoutLogInput = z.output<typeof workoutLogSchema>;
export type WorkoutLog = Required<WorkoutLogInput>;

export const workoutLog = defineRecord<WorkoutLogInput, WorkoutLog>({
  schema: workoutLogSchema,
  writer: 'owner',
  sharedWithCoach: true,
  references: { planWorkoutId: 'planWorkout' },
  exerciseIds: ({ sets, prescribed }) => [...sets, ...prescribed].map(({ exerciseId }) => exerciseId),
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

export function workoutMinutes({ startedAt, endedAt }: Pick<WorkoutLog, 'startedAt' | 'endedAt'>): number {
  return (Date.parse(endedAt) - Date.parse(startedAt)) / MINUTE_MS;
}

export function wasDone({ reps, durationSec, distanceM }: LoggedSet): boolean {
  return Boolean(reps || durationSec || distanceM);
}

const SHORTEST_ACTIVITY_MINUTES = 10;

/** A workout counts when it has a completed set, or is an activity of ten minutes or more. */
export function countsAsWorkout(log: WorkoutLog): boolean {
  return log.sets.length > 0 ? log.sets.some(wasDone) : workoutMinutes(log) >= SHORTEST_ACTIVITY_MINUTES;
}

export function oldestFirst<T extends WithId<WorkoutLog>>(logs: readonly T[]): T[] {
  return [...logs].sort((a, b) => compareText(a.startedAt, b.startedAt) || compareText(a.id, b.id));
}
