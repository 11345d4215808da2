import { configureStore, createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { fromKeys } from '@/domain/collections';
import type { Problem } from '@/domain/problem';
import type { RecordType } from '@/domain/records/history';
import { RECORD_TYPES } from '@/domain/records/registry';
import type { Row } from '@/domain/sync';
import type { Drafts } from './drafts';

export interface QueuedWrite extends Omit<Row, 'seq'> {
  writeId: string;
  /** Its place in the queue. */
  order: number;
  /** Set once the server has refused it. It then waits to be fixed or discarded. */
  problem?: Problem;
}

export interface SyncPosition {
  epoch: string | null;
  cursor: number;
  /** False until the whole history has arrived once. No figure may be shown before. */
  complete: boolean;
  /** The server's clock, less this device's. */
  clockOffsetMs: number;
}

export const START: SyncPosition = { epoch: null, cursor: 0, complete: false, clockOffsetMs: 0 };

export type Rows = Record<RecordType, Record<string, Row>>;

export interface Saved {
  rows: Row[];
  outbox: QueuedWrite[];
  position: SyncPosition;
  drafts: Partial<Drafts>;
}

export interface AccountState extends Omit<Saved, 'rows'> {
  /** What the server has confirmed, tombstones included. */
  rows: Rows;
  /** Why the last sync failed, until one succeeds. */
  syncProblem: Problem | null;
}

/** Keeps the newer copy of each row. Types that gain nothing keep their identity, so their selectors stay cached. */
function withRows(held: Rows, incoming: readonly Row[]): Rows {
  const rows = { ...held };
  for (const row of incoming) {
    if (!(row.type in rows) || (rows[row.type][row.id]?.seq ?? -1) >= row.seq) continue;
    if (rows[row.type] === held[row.type]) rows[row.type] = { ...held[row.type] };
    rows[row.type][row.id] = row;
  }
  // Frozen here, Redux does not walk years of history to freeze it.
  for (const ofType of Object.values(rows)) Object.freeze(ofType);
  return rows;
}

export const NO_ROWS: Rows = fromKeys(RECORD_TYPES, () => ({}));

export interface Update {
  rows?: Row[];
  position?: SyncPosition;
  /** Added, or put in place of the write with the same id. */
  queued?: QueuedWrite[];
  dropped?: string[];
  drafts?: Partial<Drafts>;
}

function withWrites(
  outbox: QueuedWrite[],
  queued: QueuedWrite[] = [],
  dropped: string[] = [],
): QueuedWrite[] {
  if (queued.length + dropped.length === 0) return outbox;
  const gone = new Set([...dropped, ...queued.map(({ writeId }) => writeId)]);
  return [...outbox.filter(({ writeId }) => !gone.has(writeId)), ...queued].sort((a, b) => a.order - b.order);
}

const initialState: AccountState = {
  rows: NO_ROWS,
  outbox: [],
  position: START,
  drafts: {},
  syncProblem: null,
};

const slice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    loaded: (state, { payload }: PayloadAction<Saved>): AccountState => ({
      ...payload,
      rows: withRows(NO_ROWS, payload.rows),
      outbox: withWrites([], payload.outbox),
      syncProblem: state.syncProblem,
    }),
    updated(draft, { payload }: PayloadAction<Update>): AccountState {
      const state = original(draft) as AccountState;
      return {
        ...state,
        rows: payload.rows?.length ? withRows(state.rows, payload.rows) : state.rows,
        position: payload.position ?? state.position,
        outbox: withWrites(state.outbox, payload.queued, payload.dropped),
        drafts: payload.drafts ? { ...state.drafts, ...payload.drafts } : state.drafts,
      };
    },
    syncEnded(state, { payload }: PayloadAction<Problem | null>) {
      if (state.syncProblem?.code !== payload?.code) state.syncProblem = payload;
    },
  },
});

export const { loaded, updated, syncEnded } = slice.actions;

export function createReduxStore() {
  // The default checks would walk the whole history on every action.
  const checks = { immutableCheck: false, serializableCheck: false } as const;
  return configureStore({
    reducer: slice.reducer,
    middleware: (defaults) => defaults(checks),
    devTools: false,
  });
}

export type ReduxStore = ReturnType<typeof createReduxStore>;
