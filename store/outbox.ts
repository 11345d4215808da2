import { admit, keyedId } from '@/domain/records/admit';
import type { History, RecordType, RecordValues } from '@/domain/records/history';
import { typesReadBy } from '@/domain/records/registry';
import { correctedNow, type StoreContext } from './context';
import { selectHistory, selectVersion } from './selectors';
import type { AccountState, QueuedWrite, Update } from './state';

/** Without an `id` the record is new, or the one of its kind. A null `value` deletes. */
export type Edit = {
  [T in RecordType]: { type: T; id?: string; value: Partial<RecordValues[T]> | null; minor?: boolean };
}[RecordType];

function toWrite(
  context: StoreContext,
  state: AccountState,
  { type, value: input, minor, ...edit }: Edit,
): QueuedWrite {
  const { userId, newId, deviceNow } = context;
  const id = edit.id ?? keyedId(type, userId, input ?? {}) ?? newId();
  const now = correctedNow(context);
  const current = selectVersion(state, type, id);
  // A minor edit is one that the app makes by itself. It beats only the version that it was made from.
  const editedAt = Math.max(minor ? 0 : now, (current?.editedAt ?? 0) + 1);
  const related = selectHistory(state, ['profile', ...typesReadBy(type, current?.value ?? input)]) as History;
  const [profile] = related.profile;
  const value = admit(type, {
    userId,
    id,
    input,
    editedAt,
    now,
    profile,
    current: current?.value ?? undefined,
    related,
  });
  const order = Math.max(deviceNow(), (state.outbox.at(-1)?.order ?? 0) + 1);
  return { writeId: newId(), type, id, value, editedAt, order };
}

/** Checks edits by the server's own rules, each in the light of those before. Throws a ProblemError for a bad one. */
export function toOutbox(
  context: StoreContext,
  edits: readonly Edit[],
): Required<Pick<Update, 'queued' | 'dropped'>> {
  const state = context.redux.getState();
  const queued: QueuedWrite[] = [];
  for (const edit of edits)
    queued.push(toWrite(context, { ...state, outbox: [...state.outbox, ...queued] }, edit));
  // Saving a record again is how a refused write is fixed.
  const fixed = state.outbox.filter(({ id, problem }) => problem && queued.some((write) => write.id === id));
  return { queued, dropped: fixed.map(({ writeId }) => writeId) };
}
