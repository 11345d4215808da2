import { z } from 'zod';
import { compareText, type IsoDate } from '../calendar';
import { oncePerList } from '../collections';
import { isoDate, whole } from '../fields';
import { PROVIDERS } from '../imports/providers';
import { defineRecord, refuseFuture, type WithId } from '../records/definition';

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

export interface DaySteps {
  date: IsoDate;
  value: number;
  count: WithId<StepCount>;
}

/** Oldest first. Her own count wins, and otherwise the highest: a watch and a phone count the same steps. */
export const dailySteps = oncePerList((counts: readonly WithId<StepCount>[]): readonly DaySteps[] =>
  counts
    .map((count) => ({ date: count.date, value: count.steps, count }))
    .sort(
      (a, b) =>
        compareText(a.date, b.date) ||
        Number(outranks(b.count, a.count)) - Number(outranks(a.count, b.count)),
    )
    .filter(({ date }, index, all) => date !== all[index - 1]?.date),
);
