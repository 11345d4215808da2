import { planItemSchema, type PlanItem } from '@/domain/training/plan';
import { exerciseId } from '../exercises';

type Extras = Partial<Pick<PlanItem, 'restSec' | 'note'>>;

function item(slug: string, sets: number, details: Partial<PlanItem>): PlanItem {
  return planItemSchema.parse({ exerciseId: exerciseId(slug), sets, ...details });
}

/** Reps with no weight. */
export const reps = (slug: string, sets: number, count: number, extras?: Extras): PlanItem =>
  item(slug, sets, { reps: count, restSec: 45, ...extras });

/** A rep range. The load is left for the member to choose. */
export const lift = (slug: string, sets: number, [from, to]: [number, number], extras?: Extras): PlanItem =>
  item(slug, sets, { reps: from, repsMax: to, ...extras });

export const timed = (slug: string, sets: number, durationSec: number, extras?: Extras): PlanItem =>
  item(slug, sets, { durationSec, restSec: sets > 1 ? 30 : 0, ...extras });

export const distance = (slug: string, distanceM: number): PlanItem =>
  item(slug, 1, { distanceM, restSec: 0 });

export const superset = (supersetGroup: number, ...items: PlanItem[]): PlanItem[] =>
  items.map((each) => ({ ...each, supersetGroup }));
