import type { Exercise, ExerciseLookup } from './exercise';
import { MAX_WEEKS, type PlanItem, type WorkoutOutline } from './plan';
import { lighten, revise } from './prescription';

/** What each step adds to the main exercises. Warm-ups and cool-downs stay as they are. */
export interface Progression {
  /** Ordinary weeks between steps. 1 unless given. */
  everyWeeks?: number;
  reps?: number;
  /** Leaves rep ranges alone, since the member works up through those by herself. */
  keepRanges?: boolean;
  /** Only where a load is set. On an assisted exercise it is taken off the help. */
  loadKg?: number;
  seconds?: number;
  /** Replaces `seconds` for cardio: a walk grows by minutes where a plank grows by seconds. */
  cardioSeconds?: number;
  distanceM?: number;
  /** 4 makes the 4th, 8th and 12th weeks easier. Below 2, there are none. */
  easierEvery?: number | null;
}

function advance(item: PlanItem, steps: number, progression: Progression, exercise?: Exercise): PlanItem {
  const { reps, keepRanges, loadKg = 0, seconds, cardioSeconds = seconds, distanceM } = progression;
  const grown = (value: number | null, step = 0) => (value === null ? null : value + step * steps);
  const repStep = keepRanges && item.repsMax !== null ? 0 : reps;
  return revise(item, {
    reps: grown(item.reps, repStep),
    repsMax: grown(item.repsMax, repStep),
    loadKg: grown(item.loadKg, exercise?.kind === 'assisted' ? -loadKg : loadKg),
    durationSec: grown(item.durationSec, exercise?.pattern === 'cardio' ? cardioSeconds : seconds),
    distanceM: grown(item.distanceM, distanceM),
  });
}

/**
 * `times` weeks in all, the first being the given week where it stands. It stops at the longest plan allowed.
 * An easier week is a lighter copy of the week before it, and does not count towards the next step.
 */
export function repeatWeek(
  week: readonly WorkoutOutline[],
  times: number,
  progression: Progression,
  exercises: ExerciseLookup,
): WorkoutOutline[] {
  const everyWeeks = Math.max(1, progression.everyWeeks ?? 1);
  const easierEvery = progression.easierEvery ?? 0;
  const workouts: WorkoutOutline[] = [];
  let ordinaryWeeks = 0;
  for (let offset = 0; offset < Math.min(times, MAX_WEEKS); offset++) {
    const easier = easierEvery >= 2 && (offset + 1) % easierEvery === 0;
    if (!easier) ordinaryWeeks++;
    const steps = Math.floor((ordinaryWeeks - 1) / everyWeeks);
    for (const workout of week) {
      const items = workout.items.map((item) => {
        if (item.section !== 'main') return item;
        const advanced = advance(item, steps, progression, exercises.get(item.exerciseId));
        return easier ? lighten(advanced) : advanced;
      });
      workouts.push({
        ...workout,
        dayIndex: workout.dayIndex + offset * 7,
        items,
        easier: easier || workout.easier,
      });
    }
  }
  return workouts.filter(({ dayIndex }) => dayIndex < MAX_WEEKS * 7);
}
