import { z } from 'zod';
import { amount, whole } from '../../fields';
import type { ExerciseLookup } from '../exercise';
import { MAX_WEEKS, type PlanItem } from '../plan';
import type { Progression } from '../progress-week';

export const STEPS = ['reps', 'loadKg', 'seconds', 'cardioMinutes', 'distanceM'] as const;
export type Step = (typeof STEPS)[number];

/** What a coach fills in to repeat `week`. A step left blank adds nothing. */
export function repeatSchema(week: number): z.ZodType<{ untilWeek: number; progression: Progression }> {
  return z
    .object({
      untilWeek: whole(week + 1, MAX_WEEKS),
      everyWeeks: whole(1, MAX_WEEKS),
      easierEvery: whole(2, MAX_WEEKS).nullable(),
      keepRanges: z.boolean(),
      reps: whole(0, 20).default(0),
      loadKg: amount({ min: 0, max: 50, quantity: 'load' }).default(0),
      seconds: whole(0, 300).default(0),
      cardioMinutes: amount({ min: 0, max: 60 }).default(0),
      distanceM: whole(0, 5000).default(0),
    })
    .transform(({ untilWeek, cardioMinutes, ...rest }) => ({
      untilWeek,
      progression: { ...rest, cardioSeconds: cardioMinutes * 60 },
    }));
}

/** The steps that would change at least one of these items. */
export function stepsFor(items: readonly PlanItem[], exercises: ExerciseLookup): Step[] {
  const isCardio = ({ exerciseId }: PlanItem): boolean => exercises.get(exerciseId)?.pattern === 'cardio';
  const changes = (step: Step, item: PlanItem): boolean =>
    step === 'seconds' || step === 'cardioMinutes'
      ? item.durationSec !== null && isCardio(item) === (step === 'cardioMinutes')
      : item[step] !== null;
  return STEPS.filter((step) => items.some((item) => item.section === 'main' && changes(step, item)));
}
