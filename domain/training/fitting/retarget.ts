import { metresPerSecond, SECONDS_PER_REP, setSeconds } from '../estimate';
import { usesLoad, usesReps, type Exercise, type Muscle } from '../exercise';
import type { PlanItem } from '../plan';
import { clamp, revise, tidyMetres, tidySeconds, type Revision } from '../prescription';

const REPS_FROM_TIME = { min: 6, max: 15 };
const HOLD_FROM_REPS_SEC = { min: 15, max: 45 };
const FEWEST_LIGHT_REPS = 8;
const LONGEST_BOUT_SEC = 120;
const MOST_BOUTS = 8;
const LEG_MUSCLES: readonly Muscle[] = ['quads', 'glutes', 'hamstrings', 'calves'];

function measureFor(item: PlanItem, from: Exercise, to: Exercise): Revision {
  const seconds = setSeconds(item, from);
  if (usesReps(to.kind)) {
    if (item.reps === null) return { reps: clamp(seconds / SECONDS_PER_REP, REPS_FROM_TIME) };
    // Five heavy squats are work, but five with a dumbbell or no weight at all are not.
    const isMuchLighter =
      usesLoad(from.kind) &&
      !to.equipment.includes('barbell') &&
      (to.kind === 'load' || to.level === 'beginner');
    const extra =
      isMuchLighter || (from.perSide && !to.perSide && to.level === 'beginner')
        ? Math.max(0, FEWEST_LIGHT_REPS - item.reps)
        : 0;
    return { reps: item.reps + extra, repsMax: item.repsMax && item.repsMax + extra };
  }
  if (to.kind === 'distance') {
    const isSamePace = item.distanceM !== null && metresPerSecond(from) === metresPerSecond(to);
    return { distanceM: isSamePace ? item.distanceM : tidyMetres(seconds * metresPerSecond(to)) };
  }
  if (item.reps !== null) return { durationSec: tidySeconds(clamp(seconds, HOLD_FROM_REPS_SEC)) };
  // A walk or a ride can last half an hour, but arm work and chair work need short bouts.
  const isSteady =
    to.pattern === 'cardio' && LEG_MUSCLES.includes(to.muscleGroup) && !to.equipment.includes('chair');
  if (from.pattern === 'cardio' && !isSteady && seconds > LONGEST_BOUT_SEC) {
    const bouts = Math.floor((item.sets * seconds) / LONGEST_BOUT_SEC);
    return {
      sets: Math.min(MOST_BOUTS, bouts),
      durationSec: LONGEST_BOUT_SEC,
      restSec: item.section === 'main' ? 45 : item.restSec,
    };
  }
  return { durationSec: item.durationSec ?? tidySeconds(seconds) };
}

/** The same prescription for another exercise. The load and the note were for the old one, so they go. */
export function retarget(item: PlanItem, from: Exercise, to: Exercise): PlanItem {
  if (from.id === to.id) return item;
  const {
    sets,
    restSec,
    reps = null,
    repsMax = null,
    durationSec = null,
    distanceM = null,
  } = measureFor(item, from, to);
  return revise(item, {
    exerciseId: to.id,
    sets,
    restSec,
    reps,
    repsMax,
    durationSec,
    distanceM,
    loadKg: null,
    note: '',
  });
}
