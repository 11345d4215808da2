import { LOAD_KG, type Limits } from '../fields';
import type { PlanItem } from './plan';

// These repeat `planItemSchema`, and a property test holds them to it.
const REPS: Limits = { min: 1, max: 200 };
const DURATION_SEC: Limits = { min: 1, max: 86_400 };
const DISTANCE_M: Limits = { min: 1, max: 500_000 };

const EASIER_SHARE = 0.7;

export const clamp = (value: number, { min, max }: Limits): number => Math.min(max, Math.max(min, value));

const clampWhole = (value: number | null, limits: Limits) =>
  value === null ? null : clamp(Math.round(value), limits);

export type Revision = Partial<Omit<PlanItem, 'section' | 'supersetGroup'>>;

/** The item with changes made, kept within the schema. Spelled out, as a spread here slows fitting badly. */
export function revise(item: PlanItem, changes: Revision): PlanItem {
  const {
    reps = item.reps,
    repsMax = item.repsMax,
    loadKg = item.loadKg,
    durationSec = item.durationSec,
    distanceM = item.distanceM,
  } = changes;
  return {
    exerciseId: changes.exerciseId ?? item.exerciseId,
    sets: changes.sets ?? item.sets,
    reps: clampWhole(reps, REPS),
    repsMax: clampWhole(repsMax, REPS),
    loadKg: loadKg === null ? null : clamp(loadKg, LOAD_KG),
    durationSec: clampWhole(durationSec, DURATION_SEC),
    distanceM: distanceM === null ? null : clamp(distanceM, DISTANCE_M),
    restSec: changes.restSec ?? item.restSec,
    section: item.section,
    supersetGroup: item.supersetGroup,
    note: changes.note ?? item.note,
  };
}

function roundDown(value: number, step: number): number {
  return Math.max(1, Math.floor(value >= step ? value - (value % step) : value));
}

/** Rounded down to figures that a coach would write. */
export const tidySeconds = (seconds: number): number => roundDown(seconds, seconds >= 180 ? 60 : 5);
export const tidyMetres = (metres: number): number => roundDown(metres, metres >= 500 ? 100 : 5);

/** Each set, cut to a share of its reps, time or distance. */
export function shorten(item: PlanItem, share: number): PlanItem {
  const { reps, repsMax, durationSec, distanceM } = item;
  return {
    ...item,
    reps: reps && roundDown(reps * share, 1),
    repsMax: repsMax && roundDown(repsMax * share, 1),
    durationSec: durationSec && tidySeconds(durationSec * share),
    distanceM: distanceM && tidyMetres(distanceM * share),
  };
}

/** The item as an easier week has it: fewer sets, or a shorter one where there is only one. */
export function lighten(item: PlanItem): PlanItem {
  if (item.sets === 1) return shorten(item, EASIER_SHARE);
  return { ...item, sets: Math.min(item.sets - 1, Math.round(item.sets * EASIER_SHARE)) };
}
