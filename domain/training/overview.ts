import { addDays, daysBetween, startOfWeek, type IsoDate } from '../calendar';
import { sum } from '../collections';
import { setsPerMuscle } from './estimate';
import type { ExerciseLookup, Muscle } from './exercise';
import type { ExerciseKinds } from './personal-records';
import { countsAsWorkout, isWorkSet, workoutMinutes, type WorkoutLog } from './workout-log';

/** Load times reps, over the sets that were really work. A per-side set counts both sides, and assistance is not lifted. */
export function volumeKg({ sets }: Pick<WorkoutLog, 'sets'>, exercises: ExerciseKinds): number {
  let total = 0;
  for (const set of sets) {
    if (!set.weightKg || !set.reps || !isWorkSet(set)) continue;
    const exercise = exercises.get(set.exerciseId);
    if (exercise?.kind !== 'assisted') total += set.weightKg * set.reps * (exercise?.perSide ? 2 : 1);
  }
  return total;
}

export interface TrainingWeek {
  start: IsoDate;
  workouts: number;
  minutes: number;
  volumeKg: number;
}

export interface TrainingOverview {
  /** Oldest first, ending with this week. */
  weeks: TrainingWeek[];
  /** Per week, counted from her first workout, so that a new member is not averaged over weeks before she began. */
  average: Omit<TrainingWeek, 'start'>;
  setsPerMuscle: Record<Muscle, number>;
}

export function trainingOverview(
  logs: readonly WorkoutLog[],
  exercises: ExerciseLookup,
  { today, weekStart, weekCount }: { today: IsoDate; weekStart: number; weekCount: number },
): TrainingOverview {
  const first = addDays(startOfWeek(today, weekStart), -7 * (weekCount - 1));
  const weeks = Array.from({ length: weekCount }, (_, index) => ({
    start: addDays(first, index * 7),
    workouts: 0,
    minutes: 0,
    volumeKg: 0,
  }));
  const counted = logs.filter(countsAsWorkout);
  const inPeriod = counted.filter(({ date }) => date >= first && date <= today);
  for (const log of inPeriod) {
    const week = weeks[Math.floor(daysBetween(first, log.date) / 7)];
    if (!week) continue;
    week.workouts++;
    week.minutes += workoutMinutes(log);
    week.volumeKg += volumeKg(log, exercises);
  }

  const began = counted.reduce((earliest, { date }) => (date < earliest ? date : earliest), today);
  const elapsedWeeks = Math.max(1, (daysBetween(began > first ? began : first, today) + 1) / 7);
  const mean = (measure: keyof TrainingOverview['average']): number =>
    sum(weeks.map((week) => week[measure])) / elapsedWeeks;
  const sets = inPeriod.flatMap((log) =>
    log.sets.filter(isWorkSet).map(({ exerciseId }) => ({ exerciseId, sets: 1 })),
  );
  return {
    weeks,
    average: { workouts: mean('workouts'), minutes: mean('minutes'), volumeKg: mean('volumeKg') },
    setsPerMuscle: setsPerMuscle(sets, exercises),
  };
}

/** The latest workout before this one with the same title, which is what "last time" means for a whole workout. */
export function previousLike<T extends WorkoutLog>(log: WorkoutLog, logs: readonly T[]): T | undefined {
  const earlier = logs.filter(
    (other) =>
      other.title === log.title &&
      other.startedAt < log.startedAt &&
      other.easier === log.easier &&
      other.sets.length > 0,
  );
  return earlier.reduce<T | undefined>(
    (latest, other) => (latest && latest.startedAt > other.startedAt ? latest : other),
    undefined,
  );
}
