import { z } from 'zod';
import { id, isoDate } from '../fields';
import { defineRecord, refuseFuture } from '../records/definition';
import { goalValue } from './goal';

/** Where a custom goal stood on one day. */
export const goalEntrySchema = z.object({ goalId: id, date: isoDate, value: goalValue });
export type GoalEntry = z.output<typeof goalEntrySchema>;

export const goalEntry = defineRecord<GoalEntry>({
  schema: goalEntrySchema,
  writer: 'owner',
  sharedWithCoach: true,
  key: ['goalId', 'date'],
  references: { goalId: 'goal' },
  settle(input, context) {
    refuseFuture(input.date, context);
    return input;
  },
});
