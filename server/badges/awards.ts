import { isDeepStrictEqual } from 'node:util';
import type { Badge } from '@/domain/badges/badge';
import {
  BADGE_EVIDENCE,
  evaluateBadges,
  factsBehind,
  type BadgeFacts,
  type Memory,
} from '@/domain/badges/evaluate';
import { MEASURES, type Measure } from '@/domain/badges/rule';
import { byId } from '@/domain/collections';
import { todayFor } from '@/domain/people/profile';
import { keyedId } from '@/domain/records/admit';
import type { History, RecordType } from '@/domain/records/history';
import { replayRecords, type ExerciseKinds } from '@/domain/training/personal-records';
import { readExerciseKinds } from '../catalogue/queries';
import { readGoalEvidence } from '../records/goal-evidence';
import { readHistory } from '../records/read';
import type { Change } from '../records/write';
import type { Tx } from '../services';

// It follows from `goalProgress` alone, so the evidence that is read for her goals is all that it needs.
const FROM_GOALS: Measure = 'goalsReached';

function typesBehind(measure: Measure): RecordType[] {
  return factsBehind(measure).flatMap((fact) => {
    if (fact === 'book') return ['workoutLog', 'ownExercise'] as const;
    if (fact === 'exercises') return 'ownExercise';
    return fact === 'today' ? [] : fact;
  });
}

/** The measures that may have moved, given the types of record that have changed. */
export const measuresMovedBy = (changed: readonly RecordType[]): Measure[] =>
  MEASURES.filter(
    (measure) => measure === FROM_GOALS || typesBehind(measure).some((type) => changed.includes(type)),
  );

/** Enough for these measures and for her goals' progress, and for no other. `breathe` is awaited between the long steps. */
export async function readBadgeFacts(
  { db, now }: Pick<Tx, 'db' | 'now'>,
  userId: string,
  { measures = MEASURES, breathe }: { measures?: readonly Measure[]; breathe?(): Promise<void> } = {},
): Promise<BadgeFacts> {
  const needed = measures.filter((measure) => measure !== FROM_GOALS).flatMap(typesBehind);
  const types = BADGE_EVIDENCE.filter((type) => needed.includes(type));
  const whole: Pick<History, 'profile' | 'goal' | 'userBadge'> & Partial<History> = await readHistory(
    db,
    userId,
    ['profile', 'goal', 'userBadge', ...types],
    {
      // No badge looks at the exercises that were planned.
      emptied: ['items', 'prescribed'],
      afterEach: breathe,
    },
  );
  const today = todayFor(whole.profile[0], now);
  const evidence = await readGoalEvidence(db, userId, { goals: whole.goal, today }, whole);
  const exercises: ExerciseKinds = needed.includes('ownExercise')
    ? await readExerciseKinds(db, userId)
    : new Map();
  const book = replayRecords(whole.workoutLog ?? [], exercises);
  return { plan: [], planWorkout: [], ...whole, ...evidence, exercises, book, today };
}

/** What to save so that, of these badges, she holds exactly those that her logs earn. */
export function awardChanges(userId: string, badges: Badge[], facts: BadgeFacts, memory: Memory): Change[] {
  const judged = byId(badges);
  const withdrawn = new Map(
    facts.userBadge.filter(({ badgeId }) => judged.has(badgeId)).map(({ id, ...held }) => [id, held]),
  );
  const changes: Change[] = [];
  for (const { award } of evaluateBadges(badges, facts, memory)) {
    if (!award) continue;
    const id = keyedId('userBadge', userId, award) ?? '';
    if (!isDeepStrictEqual(award, withdrawn.get(id))) changes.push({ type: 'userBadge', id, value: award });
    withdrawn.delete(id);
  }
  return [...changes, ...[...withdrawn.keys()].map((id): Change => ({ type: 'userBadge', id, value: null }))];
}
