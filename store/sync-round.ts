import { isRecordType, RECORD_TYPES, RECORDS } from '@/domain/records/registry';
import {
  MAX_REQUEST_BYTES,
  MAX_WRITES_PER_SYNC,
  SYNC_VERSION,
  type SyncReply,
  type Write,
} from '@/domain/sync';
import type { StoreContext } from './context';
import { selectPending } from './selectors';
import {
  loaded,
  updated,
  type AccountState,
  type QueuedWrite,
  type SyncPosition,
  type Update,
} from './state';

// A character is at most three bytes, and a smaller request also gets through a weak signal in time.
const MAX_BATCH_CHARACTERS = MAX_REQUEST_BYTES / 16;

function nextBatch(pending: readonly QueuedWrite[]): Write[] {
  const batch: Write[] = [];
  let characters = 0;
  for (const { writeId, type, id, value, editedAt } of pending.slice(0, MAX_WRITES_PER_SYNC)) {
    characters += JSON.stringify(value).length;
    if (characters > MAX_BATCH_CHARACTERS && batch.length > 0) break;
    batch.push({ writeId, type, id, value, editedAt });
  }
  return batch;
}

function settleWrites({ outbox }: AccountState, { results, changes }: SyncReply): Update {
  const verdicts = new Map(results.map((verdict) => [verdict.writeId, verdict]));
  const lastWrites = new Map(outbox.map((write) => [write.id, write]));
  const queued: QueuedWrite[] = [];
  const dropped: string[] = [];
  for (const write of outbox) {
    const verdict = verdicts.get(write.writeId);
    if (!verdict) continue;
    // A later write of the same record was made from this one, and so carries all that it held.
    if (verdict.error && lastWrites.get(write.id) === write)
      queued.push({ ...write, problem: verdict.error });
    else dropped.push(write.writeId);
  }
  const rows = [...results.flatMap(({ row }) => row ?? []), ...changes].filter(({ type }) =>
    isRecordType(type),
  );
  return { rows, queued, dropped };
}

/** The server was restored from a backup: everything of hers goes again, ahead of the queue and with its old stamp. */
function resendAll({ rows, outbox }: AccountState, newId: () => string): Update {
  const own = RECORD_TYPES.filter((type) => RECORDS[type].writer === 'owner').flatMap((type) =>
    Object.values(rows[type]).sort((a, b) => a.seq - b.seq),
  );
  const firstOrder = Math.min(0, outbox[0]?.order ?? 0) - own.length;
  return {
    queued: own.map(({ type, id, value, editedAt }, index) => ({
      writeId: newId(),
      type,
      id,
      value,
      editedAt,
      order: firstOrder + index,
    })),
  };
}

/** One request and its reply. Gives true when there is more to send or fetch. */
export async function syncRound({
  redux,
  copy,
  inTurn,
  send,
  deviceNow,
  newId,
}: StoreContext): Promise<boolean> {
  await inTurn(async () => {
    // Another tab may have queued writes and then been closed.
    const known = new Set(redux.getState().outbox.map(({ writeId }) => writeId));
    const queued = (await copy.readOutbox()).filter(({ writeId }) => !known.has(writeId));
    if (queued.length > 0) redux.dispatch(updated({ queued }));
  });

  const from = redux.getState().position;
  const writes = nextBatch(selectPending(redux.getState()));
  const reply = await send({ version: SYNC_VERSION, epoch: from.epoch, cursor: from.cursor, writes });
  const clockOffsetMs = reply.serverTime - deviceNow();

  return inTurn(async () => {
    const state = redux.getState();
    const lostEpoch = from.epoch !== reply.epoch ? from.epoch : null;
    const complete = !reply.hasMore || (from.complete && !lostEpoch);
    const position: SyncPosition = { epoch: reply.epoch, cursor: reply.cursor, complete, clockOffsetMs };
    const update = { ...(lostEpoch ? resendAll(state, newId) : settleWrites(state, reply)), position };

    const saved = await copy.saveReply(from, state.rows, update);
    if (saved && !lostEpoch) {
      redux.dispatch(updated(update));
      return reply.hasMore || selectPending(redux.getState()).length > 0;
    }
    redux.dispatch(loaded(await copy.load()));
    if (saved && lostEpoch) await copy.forgetEpoch(lostEpoch);
    return true;
  });
}
