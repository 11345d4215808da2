import { byId, groupBy } from '../../collections';
import type { Stored } from '../../records/history';
import { reader, tally, type Facts, type Reader } from './course';
import { workoutsOf } from './training';

const SHARE_TO_FINISH = 0.75;

const READS = ['plan', 'planWorkout', 'workoutLog'] as const;

/** A planned workout, on the first time that it was done. Days are counted from the plan's start. */
interface Moment {
  log: Stored<'workoutLog'>;
  planId: string;
  day: number;
  /** The plan's workout days as they then stood, so that a later edit takes nothing away. */
  planned: readonly number[];
  done: ReadonlySet<number>;
}

function* momentsOf({
  plan,
  planWorkout,
  workoutLog,
}: Pick<Facts, (typeof READS)[number]>): Iterable<Moment> {
  const workouts = byId(planWorkout);
  const ofPlan = groupBy(planWorkout, ({ planId }) => planId);
  const plans = byId(
    plan.map(({ id, earlierDays }) => ({
      id,
      earlierDays,
      days: ofPlan.get(id)?.map(({ dayIndex }) => dayIndex) ?? [],
      done: new Set<number>(),
    })),
  );
  for (const log of workoutsOf(workoutLog)) {
    const workout = workouts.get(log.planWorkoutId ?? '');
    const run = workout && plans.get(workout.planId);
    if (!run || run.done.has(workout.dayIndex)) continue;
    const { days } = run.earlierDays.find(({ until }) => log.startedAt <= until) ?? run;
    yield { log, planId: run.id, day: workout.dayIndex, planned: days, done: run.done.add(workout.dayIndex) };
  }
}

/** Counts each thing once. `completes` names the thing that a moment completes, if there is one. */
const completions = (completes: (moment: Moment) => string | false): Reader =>
  reader(READS, (facts) => {
    const completed = new Map<string, Moment['log']>();
    for (const moment of momentsOf(facts)) {
      const name = completes(moment);
      if (name && !completed.has(name)) completed.set(name, moment.log);
    }
    return tally([...completed.values()]);
  });

const weekOf = (day: number): number => Math.floor(day / 7);

export const planWeeks = completions(
  ({ planId, day, planned, done }) =>
    planned.every((other) => weekOf(other) !== weekOf(day) || done.has(other)) && `${planId} ${weekOf(day)}`,
);

export const plansFinished = completions(
  ({ planId, planned, done }) =>
    done.size >= planned.length * SHARE_TO_FINISH && done.has(Math.max(...planned)) && planId,
);
