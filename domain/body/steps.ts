import { z } from 'zod';
import { compareText, type IsoDate } from '../calendar';
import { groupBy } from '../collections';
import { isoDate, whole } from '../fields';
import { PROVIDERS } from '../imports/providers';
import { defineRecord, refuseFuture } from '../records/definition';

export const MAX_STEPS = 200_000;

export const stepCountSchema = z.object({
  date: isoDate,
  source: z.enum(['manual', ...PROVIDERS]).default('manual'),
  steps: whole(0, MAX_STEPS),
});
export type StepCount = z.output<typeof stepCountSchema>;

export const stepCount = defineRecord<StepCount>({
  schema: stepCountSchema,
  writer: 'owner',
  sharedWithCoach: true,
  key: ['userId', 'date', 'source'],
  settle(input, context) {
    refuseFuture(input.date, context);
    return input;
  },
});

const outranks = (a: StepCount, b: StepCount): boolean =>
  b.source !== 'manual' &&
  (a.source === 'manual' || (a.steps - b.steps || compareText(a.source, b.source)) > 0);

/** Oldest first. Her own count wins, and otherwise the highest: a watch and a phone count the same steps. */
export function dailySteps<T extends StepCount>(
  counts: readonly T[],
): { date: IsoDate; value: number; count: T }[] {
  return [...groupBy(counts, ({ date }) => date).values()]
    .map((day) => day.reduce((kept, other) => (outranks(other, kept) ? other : kept)))
    .map((count) => ({ date: count.date, value: count.steps, count }))
    .sort((a, b) => compareText(a.date, b.date));
}
