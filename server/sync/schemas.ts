import { z } from 'zod';
import { RECORD_TYPES, RECORDS } from '@/domain/records/registry';
import { apiErrorSchema } from '../http/errors';

export const rowSchema = z
  .union(
    RECORD_TYPES.map((type) =>
      z.object({
        type: z.literal(type),
        id: z.string(),
        value: RECORDS[type].schema.nullable(),
        editedAt: z.number(),
        seq: z.number(),
      }),
    ),
  )
  .meta({ id: 'Row' });

export const syncReplySchema: z.ZodType<object> = z.object({
  results: z.array(
    z.object({
      writeId: z.string(),
      status: z.enum(['applied', 'superseded', 'rejected']),
      row: rowSchema.optional(),
      error: apiErrorSchema.optional(),
    }),
  ),
  changes: z.array(rowSchema),
  cursor: z.number(),
  hasMore: z.boolean(),
  epoch: z.string(),
  serverTime: z.number().describe('Epoch milliseconds.'),
});
