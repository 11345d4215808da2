import { z } from 'zod';
import { id, isoDate, optionalText, text, whole } from '../fields';
import { refuse } from '../problem';
import { defineRecord, refuseFuture, type WithId } from '../records/definition';

export const MAX_DAILY_COUNT = 1000;
export const MAX_HABITS = 500;
const dailyTarget = whole(1, 50);

export const habitSchema = z.object({
  name: text(80),
  targetPerDay: dailyTarget,
  unit: optionalText(30).default(''),
  active: z.boolean().default(true),
});
export type Habit = z.output<typeof habitSchema>;

export const habit = defineRecord<Habit, Habit, { habit: readonly WithId<Habit>[] }>({
  schema: habitSchema,
  writer: 'owner',
  sharedWithCoach: true,
  shard: () => 'all',
  reads: ['habit'],
  settle(input, { current, related }) {
    if (!current && related.habit.length >= MAX_HABITS)
      refuse('tooManyHabits', undefined, { max: MAX_HABITS });
    return input;
  },
});

const habitLogSchema = z.object({
  habitId: id,
  date: isoDate,
  count: whole(0, MAX_DAILY_COUNT),
  target: dailyTarget.optional().describe("That day's target. Defaults to the habit's."),
});
type HabitLogInput = z.output<typeof habitLogSchema>;
export type HabitLog = Required<HabitLogInput>;

export const habitLog = defineRecord<HabitLogInput, HabitLog, { habit: readonly WithId<Habit>[] }>({
  schema: habitLogSchema,
  writer: 'owner',
  sharedWithCoach: true,
  key: ['habitId', 'date'],
  references: { habitId: 'habit' },
  reads: ['habit'],
  settle(input, context) {
    refuseFuture(input.date, context);
    const target =
      input.target ??
      context.current?.target ??
      context.related.habit.find((candidate) => candidate.id === input.habitId)?.targetPerDay;
    return { ...input, target: target ?? refuse('required', 'target') };
  },
});
