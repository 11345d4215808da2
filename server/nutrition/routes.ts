import type { IsoDate } from '@/domain/calendar';
import { todayFor } from '@/domain/people/profile';
import { coachTargetInputSchema, mealTipInputSchema } from '@/domain/nutrition/target-records';
import { refuse } from '@/domain/problem';
import { keyedId } from '@/domain/records/admit';
import { refuseFuture } from '@/domain/records/definition';
import { route } from '../http/route';
import { readProfile } from '../records/read';
import { withRecords, type Change } from '../records/write';
import type { Services } from '../services';

/** Writes one of a member's records in her coach's name, given the member's own date. */
function writeAsCoach(
  { transact }: Services,
  coachId: string,
  memberId: string,
  build: (authorName: string, today: IsoDate) => Change,
): Promise<void> {
  return transact((tx) =>
    withRecords(tx, memberId, async (records) => {
      const authorName = (await readProfile(tx.db, coachId))?.name ?? refuse('required', 'name');
      const today = todayFor(await readProfile(tx.db, memberId), tx.now);
      await records.put([build(authorName, today)]);
    }),
  );
}

export const nutritionRoutes = [
  route('PUT /members/:id/meal-target', {
    summary: "Set a member's daily calories and macros from today on. A macro left out takes its usual share",
    access: 'ownCoach',
    body: coachTargetInputSchema,
    handle: ({ services, caller, params, body }) =>
      writeAsCoach(services, caller.id, params.id, (authorName, date) => ({
        type: 'coachTarget',
        id: keyedId('coachTarget', params.id, { date }) ?? '',
        value: { ...body, date, authorName },
      })),
  }),

  route('PUT /members/:id/meal-tip', {
    summary: "Write, change or remove the coach's tip for a date",
    access: 'ownCoach',
    body: mealTipInputSchema,
    handle: ({ services, caller, params, body: tip }) =>
      writeAsCoach(services, caller.id, params.id, (authorName, today) => {
        refuseFuture(tip.date, { today });
        const id = keyedId('mealTip', params.id, tip) ?? '';
        return { type: 'mealTip', id, value: tip.body ? { ...tip, authorName } : null };
      }),
  }),
];
