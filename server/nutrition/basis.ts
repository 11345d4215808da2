import { isDeepStrictEqual } from 'node:util';
import { localDate } from '@/domain/calendar';
import { basisFrom, inForce } from '@/domain/nutrition/targets';
import { keyedId } from '@/domain/records/admit';
import type { RecordType } from '@/domain/records/history';
import { enqueue, type Job } from '../jobs/queue';
import { readHistory } from '../records/read';
import { withRecords } from '../records/write';
import type { Tx } from '../services';

// A weigh-in counts only by changing a goal's status, which the derive job saves.
const SOURCES = ['profile', 'goal', 'intake'] as const;
const SETTLE_MS = 250;

/** Saves what her automatic target rests on whenever that changes, so that past days keep the target that they had. */
export const targetBasisJob: Job<{ userId: string }> = {
  kind: 'targetBasis',
  run: ({ transact }, { userId }) =>
    transact((tx) =>
      withRecords(tx, userId, async (records) => {
        const history = await readHistory(tx.db, userId, [...SOURCES, 'targetBasis']);
        const [profile] = history.profile;
        if (!profile) return;
        const today = localDate(tx.now, profile.timeZone);
        const value = basisFrom(profile, history.goal, history.intake[0], today);
        const held = inForce(history.targetBasis, today);
        if (held && isDeepStrictEqual(held, { ...value, id: held.id, date: held.date })) return;
        await records.put([{ type: 'targetBasis', id: keyedId('targetBasis', userId, value) ?? '', value }]);
      }),
    ),
};

/** Someone who has never logged a meal has no past days to keep, so the first basis comes with her first meal. */
export async function keepBasisAfter(tx: Tx, userId: string, changed: readonly RecordType[]): Promise<void> {
  const hasNewSource = SOURCES.some((type) => changed.includes(type));
  const hasNewMeal = changed.includes('mealEntry');
  if (!hasNewSource && !hasNewMeal) return;
  const basis = tx.db.selectFrom('targetBasis').select('id').where('userId', '=', userId).limit(1);
  if ((await basis.executeTakeFirst()) ? hasNewSource : hasNewMeal)
    await enqueue(tx, targetBasisJob, { userId }, SETTLE_MS);
}
