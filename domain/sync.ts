import { z } from 'zod';
import { CHAT_FRAMES } from './chat/frames';
import { id, text, whole } from './fields';
import type { Problem } from './problem';
import type { RecordType, RecordValues } from './records/history';

export const SYNC_VERSION = 1;
export const MAX_WRITES_PER_SYNC = 500;
export const MAX_REQUEST_BYTES = 4 * 1024 * 1024;

const counter = whole(0, Number.MAX_SAFE_INTEGER);

/** Only the envelope is checked here: a bad type, id or value gets a verdict of its own. */
const writeSchema = z.object({
  writeId: text(100),
  type: text(100),
  id: text(200),
  value: z.unknown().describe("The record's fields, or null to delete it."),
  editedAt: counter.describe('Epoch milliseconds.'),
});
export type Write = z.output<typeof writeSchema>;

export const syncRequestSchema = z.object({
  version: z.number(),
  epoch: text(100).nullish(),
  cursor: counter.default(0),
  writes: z.array(writeSchema).max(MAX_WRITES_PER_SYNC).default([]),
});
export type SyncRequest = z.output<typeof syncRequestSchema>;

export interface Row<T extends RecordType = RecordType> {
  type: T;
  id: string;
  /** Null is a tombstone. */
  value: RecordValues[T] | null;
  editedAt: number;
  /** The owner's cursor when the row last changed. Of two copies, the higher is the newer. */
  seq: number;
}

export type ApiError = Problem & { message: string };

export interface Verdict {
  writeId: string;
  status: 'applied' | 'superseded' | 'rejected';
  row?: Row;
  error?: ApiError;
}

export interface SyncReply {
  results: Verdict[];
  changes: Row[];
  cursor: number;
  hasMore: boolean;
  epoch: string;
  serverTime: number;
}

export const socketAuthSchema = z.object({ type: z.literal('auth'), token: z.string().max(200) });

export const serverFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  /** The listener's own records have changed. */
  z.object({ type: z.literal('sync'), cursor: counter }),
  /** Something that the server holds for her has changed: a member's records, the routes under `/<topic>`, or else anything. */
  z.object({ type: z.literal('stale'), memberId: id.optional(), topic: z.string().optional() }),
  ...CHAT_FRAMES,
]);
export type ServerFrame = z.output<typeof serverFrameSchema>;

/** The socket's close code for a token that is unknown, expired or revoked. */
export const SOCKET_UNAUTHORIZED = 4401;
