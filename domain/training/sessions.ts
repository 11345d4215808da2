import type { WithId } from '../records/definition';
import { oldestFirst, wasDone, type LoggedSet, type WorkoutLog } from './workout-log';

/** One workout's sets of one exercise. */
export interface Session {
  log: WithId<WorkoutLog>;
  sets: LoggedSet[];
}

/** Newest first. It follows the exercise, wherever that stood in a plan. */
export function sessionsOf(logs: readonly WithId<WorkoutLog>[], exerciseId: string): Session[] {
  const isMatch = (set: LoggedSet): boolean => set.exerciseId === exerciseId && wasDone(set);
  return oldestFirst(logs.filter(({ sets }) => sets.some(isMatch)))
    .reverse()
    .map((log) => ({ log, sets: log.sets.filter(isMatch) }));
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
export function lastMention(logs: readonly WithId<WorkoutLog>[], exerciseId: string): WorkoutLog | undefined {
  const isThis = (part: { exerciseId: string }): boolean => part.exerciseId === exerciseId;
  return oldestFirst(
    logs.filter(
      ({ sets, notes, painIn }) => sets.some(isThis) || notes.some(isThis) || painIn.includes(exerciseId),
    ),
  ).at(-1);
}
