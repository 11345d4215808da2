import { remembered } from '../collections';
import type { WithId } from '../records/definition';
import { oldestFirst, wasDone, type LoggedSet, type WorkoutLog } from './workout-log';

/** One workout's sets of one exercise. */
export interface Session {
  log: WithId<WorkoutLog>;
  sets: LoggedSet[];
}

type Logs = readonly WithId<WorkoutLog>[];

/** For each exercise, the workouts with a set, a note or pain for it, newest first. */
const mentionsIn = remembered((logs: Logs) => {
  const mentions = new Map<string, WithId<WorkoutLog>[]>();
  for (const log of oldestFirst(logs).reverse()) {
    const add = (exerciseId: string): void => {
      const found = mentions.get(exerciseId);
      if (!found) mentions.set(exerciseId, [log]);
      else if (found.at(-1) !== log) found.push(log);
    };
    for (const { exerciseId } of [...log.sets, ...log.notes]) add(exerciseId);
    log.painIn.forEach(add);
  }
  return mentions;
}, new WeakMap());

/** Newest first. It follows the exercise, wherever that stood in a plan. */
export function sessionsOf(logs: Logs, exerciseId: string): Session[] {
  const isMatch = (set: LoggedSet): boolean => set.exerciseId === exerciseId && wasDone(set);
  return (mentionsIn(logs).get(exerciseId) ?? [])
    .map((log) => ({ log, sets: log.sets.filter(isMatch) }))
    .filter(({ sets }) => sets.length > 0);
}

/** The sessions that count as "last time", with their full-effort sets only. An easier week does not. */
export function fullSessions(sessions: readonly Session[], most: number): Session[] {
  const found: Session[] = [];
  for (const { log, sets } of sessions) {
    if (found.length === most) break;
    const full = sets.filter(({ type }) => type === 'work' || type === 'failure');
    if (!log.easier && full.length > 0) found.push({ log, sets: full });
  }
  return found;
}

/** The latest workout with anything to say about an exercise. Pain may be the reason that it has no sets. */
export function lastMention(logs: Logs, exerciseId: string): WorkoutLog | undefined {
  return mentionsIn(logs).get(exerciseId)?.[0];
}
