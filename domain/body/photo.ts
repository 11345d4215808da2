import { z } from 'zod';
import { compareText, daysBetween, type IsoDate } from '../calendar';
import { id, isoDate } from '../fields';
import { defineRecord, refuseFuture, type WithId } from '../records/definition';
import { weighInsOf, type Measurement } from './measurement';

export const POSES = ['front', 'side', 'back'] as const;
export type Pose = (typeof POSES)[number];

export const photoDetailsSchema = z.object({ date: isoDate, pose: z.enum(POSES) });
export type PhotoDetails = z.output<typeof photoDetailsSchema>;

const photoSchema = photoDetailsSchema.extend({
  storageKey: id.describe("The key of one of the writer's own uploads, not yet in use."),
});
export type ProgressPhoto = z.output<typeof photoSchema>;

export const progressPhoto = defineRecord<ProgressPhoto>({
  schema: photoSchema,
  writer: 'owner',
  sharedWithCoach: true,
  settle(input, context) {
    refuseFuture(input.date, context);
    return input;
  },
});

export function newestFirst(a: WithId<PhotoDetails>, b: WithId<PhotoDetails>): number {
  return (
    compareText(b.date, a.date) || POSES.indexOf(a.pose) - POSES.indexOf(b.pose) || compareText(a.id, b.id)
  );
}

const NEAR_DAYS = 7;

/** The nearest weigh-in within a week. Of two as near, the later one. */
export function weighInNear<T extends WithId<Measurement>>(
  measurements: readonly T[],
  date: IsoDate,
): T | undefined {
  const gap = (entry: T): number => Math.abs(daysBetween(entry.date, date));
  const near = weighInsOf(measurements.filter((entry) => gap(entry) <= NEAR_DAYS));
  return near.reverse().sort((a, b) => gap(a) - gap(b))[0];
}
