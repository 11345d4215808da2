import { isDeepStrictEqual } from 'node:util';
import type { Badge } from '@/domain/badges/badge';
import { BADGE_EVIDENCE, evaluateBadges, type BadgeFacts, type Memory } from '@/domain/badges/evaluate';
import { localDate } from '@/domain/calendar';
import { keyedId } from '@/domain/records/admit';
import { replayRecords } from '@/domain/training/personal-records';
import { readExerciseKinds } from '../catalogue/queries';
import { readHistory } from '../records/read';
import type { Change } from '../records/write';
import type { Tx } from '../services';

/** `breathe` is awaited between the long steps. */
export async function readBadgeFacts(
  { db, now }: Pick<Tx, 'db' | 'now'>,
  userId: string,
  breathe?: () => Promise<void>,
): Promise<BadgeFacts> {
  const history = await readHistory(db, userId, [...BADGE_EVIDENCE, 'userBadge'], {
    // No badge looks at the exercises that were planned.
    emptied: ['items', 'prescribed'],
    afterEach: breathe,
  });
  const exercises = await readExerciseKinds(db, userId);
  return {
    ...history,
    exercises,
    book: replayRecords(history.workoutLog, exercises),
    today: localDate(now, history.profile[0]?.timeZone ?? 'UTC'),
  };
}

/** What to save so that she holds exactly the badges that her logs earn. */
export function awardChanges(userId: string, badges: Badge[], facts: BadgeFacts, memory: Memory): Change[] {
  const withdrawn = new Map(facts.userBadge.map(({ id, ...held }) => [id, held]));
  const changes: Change[] = [];
  for (const { award } of evaluateBadges(badges, facts, memory)) {
    if (!award) continue;
    const id = keyedId('userBadge', userId, award) ?? '';
    if (!isDeepStrictEqual(award, withdrawn.get(id))) changes.push({ type: 'userBadge', id, value: award });
    withdrawn.delete(id);
  }
  return [...changes, ...[...withdrawn.keys()].map((id): Change => ({ type: 'userBadge', id, value: null }))];
}
