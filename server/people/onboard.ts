import { randomUUID } from 'node:crypto';
import { localDate } from '@/domain/calendar';
import { goalSchema } from '@/domain/goals/goal';
import { checkOnboarding, type Onboarding } from '@/domain/people/onboarding';
import { refuse } from '@/domain/problem';
import { readProfile } from '../records/read';
import { withRecords } from '../records/write';
import type { Tx } from '../services';
import { lockPeopleAndTellAdmins } from './accounts';
import { assignCoach } from './coaching';

/** Makes a member's profile, first weigh-in and weight goal, and finds her a coach. */
export async function onboard(tx: Tx, userId: string, answers: Onboarding): Promise<void> {
  const { startWeightKg, targetWeightKg, ...profile } = answers;
  const date = localDate(tx.now, profile.timeZone);
  checkOnboarding(answers, date);

  await lockPeopleAndTellAdmins(tx);
  await withRecords(tx, userId, async (records) => {
    if (await readProfile(tx.db, userId)) refuse('alreadyOnboarded');
    const measurementId = randomUUID();
    const takenAt = new Date(tx.now).toISOString();
    const goal = goalSchema.parse({
      type: 'weight',
      unit: 'kg',
      startValue: startWeightKg,
      target: targetWeightKg,
      startMeasurementId: measurementId,
    });
    await records.put([
      {
        type: 'profile',
        id: userId,
        value: { ...profile, baseline: { measurementId, date, weightKg: startWeightKg } },
      },
      {
        type: 'measurement',
        id: measurementId,
        value: { date, kind: 'weight', valueMetric: startWeightKg, source: 'manual', takenAt },
      },
      { type: 'goal', id: randomUUID(), value: { ...goal, startDate: date } },
    ]);
    if (!records.coachId) await assignCoach(tx, userId);
  });
}
