import { isDeepStrictEqual } from 'node:util';
import { localDate } from '@/domain/calendar';
import { goalProgress } from '@/domain/goals/progress';
import { GOAL_EVIDENCE } from '@/domain/goals/readings';
import { basisFrom, inForce } from '@/domain/nutrition/targets';
import { keyedId } from '@/domain/records/admit';
import type { RecordType } from '@/domain/records/history';
import { enqueue, type Job } from '../jobs/queue';
import { readHistory } from '../records/read';
import { withRecords } from '../records/write';
import type { Tx } from '../services';

const SOURCES = ['profile', 'goal', 'measurement', 'intake', 'mealEntry'] as const;
const SETTLE_MS = 250;

/** Saves what her automatic target rests on whenever that changes, so that past days keep the target that they had. */
export const targetBasisJob: Job<{ userId: string }> = {
  kind: 'targetBasis',
  run: ({ transact }, { userId }) =>
    transact((tx) =>
      withRecords(tx, userId, async (records) => {
        const history = await readHistory(tx.db, userId, [...GOAL_EVIDENCE, 'goal', 'intake', 'targetBasis']);
        const [profile] = history.profile;
        if (!profile) return;
        const today = localDate(tx.now, profile.timeZone);
        const goals = history.goal.map((goal) => ({ ...goal, ...goalProgress(goal, history, today) }));
        const value = basisFrom(profile, goals, history.intake[0], today);
        const held = inForce(history.targetBasis, today);
        if (held && isDeepStrictEqual(held, { ...value, id: held.id, date: held.date })) return;
        await records.put([{ type: 'targetBasis', id: keyedId('targetBasis', userId, value) ?? '', value }]);
      }),
    ),
};

/** Someone with no diary has no past days to keep. */
export async function keepBasisAfter(tx: Tx, userId: string, changed: readonly RecordType[]): Promise<void> {
  if (!SOURCES.some((type) => changed.includes(type))) return;
  const meal = tx.db.selectFrom('mealEntry').select('id').where('userId', '=', userId).limit(1);
  if (await meal.executeTakeFirst()) await enqueue(tx, targetBasisJob, { userId }, SETTLE_MS);
}
