import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { byId, fromKeys, remembered } from '@/domain/collections';
import type { History, RecordType, Stored } from '@/domain/records/history';
import { RECORD_TYPES } from '@/domain/records/registry';
import type { Row } from '@/domain/sync';
import type { AccountState, QueuedWrite } from './state';

type Version = Omit<Row, 'seq'>;

/** The same row always gives the same object, so that lists redraw only what changed. */
const toStored = remembered(
  (version: Version) => ({ ...version.value, id: version.id }) as Stored<RecordType>,
  new WeakMap(),
);

// Listing years of rows is slow, and an edit need not wait for it.
const listed = remembered((rows: Record<string, Row>) => Object.values(rows), new WeakMap());

const sameItems = (a: readonly unknown[], b: readonly unknown[]): boolean =>
  a.length === b.length && a.every((item, index) => item === b[index]);

export const sameValues = (a: readonly unknown[], b: readonly unknown[]): boolean =>
  a.length === b.length &&
  a.every((item, index) => item === b[index] || JSON.stringify(item) === JSON.stringify(b[index]));

function recordsSelector(
  type: RecordType,
): (state: Pick<AccountState, 'rows' | 'outbox'>) => Stored<RecordType>[] {
  const pendingOfType = lruMemoize(
    (outbox: QueuedWrite[]) => outbox.filter((write) => write.type === type && !write.problem),
    { resultEqualityCheck: sameItems },
  );
  return createSelector(
    [({ rows }: Pick<AccountState, 'rows' | 'outbox'>) => rows[type], ({ outbox }) => pendingOfType(outbox)],
    (rows, pending) => {
      const edits = byId(pending);
      const versions: Version[] = listed(rows).map((row) => edits.get(row.id) ?? row);
      for (const edit of edits.values()) if (!rows[edit.id]) versions.push(edit);
      return versions.filter(({ value }) => value).map(toStored);
    },
    // The server's confirmation of a write changes nothing on screen, so nothing is worked out again for it.
    { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: sameValues } },
  );
}

const RECORD_SELECTORS = fromKeys(RECORD_TYPES, recordsSelector);

/** Confirmed rows, with the outbox laid over them. */
export function selectHistory<T extends RecordType>(
  state: Pick<AccountState, 'rows' | 'outbox'>,
  types: readonly T[],
): Pick<History, T> {
  return fromKeys(types, (type) => RECORD_SELECTORS[type](state)) as unknown as Pick<History, T>;
}

export function selectorOf<T extends RecordType>(type: T): (state: AccountState) => History[T] {
  return RECORD_SELECTORS[type] as unknown as (state: AccountState) => History[T];
}

/** The version of a record that an edit starts from. */
export function selectVersion(
  { rows, outbox }: AccountState,
  type: RecordType,
  id: string,
): Version | undefined {
  return (
    outbox.findLast((write) => write.id === id && write.type === type && !write.problem) ?? rows[type][id]
  );
}

const selectOutbox = (state: AccountState): QueuedWrite[] => state.outbox;
export const selectPending = createSelector(selectOutbox, (outbox) =>
  outbox.filter(({ problem }) => !problem),
);
export const selectRejected = createSelector(selectOutbox, (outbox) =>
  outbox.filter(({ problem }) => problem),
);

export type SaveState = 'saved' | 'pending' | 'failed';

export function selectSaveState({ outbox }: AccountState, id: string): SaveState {
  const write = outbox.findLast((queued) => queued.id === id);
  if (!write) return 'saved';
  return write.problem ? 'failed' : 'pending';
}
