import { z } from 'zod';
import { text } from '../fields';
import { PROVIDERS } from './providers';

export const IMPORTED_TYPES = ['workoutLog', 'measurement', 'mealEntry', 'stepCount', 'habitLog'] as const;

export const importRequestSchema = z.object({
  provider: z.enum(PROVIDERS),
  externalId: text(200).describe("The provider's own id. Sending it again updates the same record."),
  type: z.enum(IMPORTED_TYPES),
  value: z
    .record(z.string(), z.unknown())
    .describe("The record's fields, as in sync. A habit log may give `habitName` in place of `habitId`."),
});
export type ImportRequest = z.output<typeof importRequestSchema>;

export const importReplySchema = z.object({ status: z.enum(['added', 'updated', 'ignored']) });
export type ImportReply = z.output<typeof importReplySchema>;
export type ImportStatus = ImportReply['status'];
