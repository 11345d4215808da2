import { refuse } from '@/domain/problem';
import { createTurns } from '@/services/in-turn';
import type { KeyValueStore } from '@/services/key-value-store';
import { correctedNow, type StoreContext, type Surroundings } from './context';
import { openDeviceCopy } from './device-copy';
import type { Drafts } from './drafts';
import { toOutbox, type Edit } from './outbox';
import { createReduxStore, loaded, updated, type AccountState, type ReduxStore, type Update } from './state';
import { createSyncLoop } from './sync-loop';

export interface AccountStore {
  redux: ReduxStore;
  /** The time by the server's clock. */
  now(): number;
  /** Resolves once the edits are safe on this device; sending follows. Rejects with a ProblemError, saving none. */
  save(...edits: Edit[]): Promise<void>;
  /** For edits made from the latest records, such as adding one to a count, so that two quick taps both count. */
  saveFrom(build: (state: AccountState) => Edit[]): Promise<void>;
  /** Gives up a write that the server refused. */
  discard(writeId: string): Promise<void>;
  /** Returning undefined removes the draft. */
  changeDraft<Name extends keyof Drafts>(
    name: Name,
    change: (draft: Drafts[Name] | undefined) => Drafts[Name] | undefined,
  ): Promise<void>;
  /** Turns a draft into records and removes it, in one step. With no draft it does nothing. */
  finishDraft<Name extends keyof Drafts>(name: Name, toEdits: (draft: Drafts[Name]) => Edit[]): Promise<void>;
  sync(): Promise<void>;
  /** Stops for good. What is queued stays on the device, unless it is wiped. */
  close(options?: { wipe: boolean }): Promise<void>;
}

/** One user's records on this device: loaded from storage, changed through the outbox, and kept in sync. */
export async function openAccountStore(
  storage: KeyValueStore,
  surroundings: Surroundings,
): Promise<AccountStore> {
  const redux = createReduxStore();
  const copy = openDeviceCopy(storage, surroundings.userId);
  const turns = createTurns();
  let closed = false;
  // A reply that arrives after closing must not write into a wiped store.
  const inTurn: StoreContext['inTurn'] = (task) =>
    closed ? Promise.resolve().then(() => refuse('unauthorized')) : turns(task);
  const context: StoreContext = { ...surroundings, redux, copy, inTurn };
  const loop = createSyncLoop(context);
  redux.dispatch(loaded(await copy.load()));

  async function commit(persist: () => Promise<Update>): Promise<void> {
    const { payload } = await inTurn(async () => redux.dispatch(updated(await persist())));
    if (payload.queued?.length) void loop.sync();
  }

  const commitPlain = (build: () => Update): Promise<void> =>
    commit(async () => {
      const update = build();
      await copy.save(update);
      return update;
    });

  const commitDraft = <Name extends keyof Drafts>(
    name: Name,
    build: (draft: Drafts[Name] | undefined) => Update,
  ) => commit(() => copy.changeDraft(name, redux.getState().drafts[name], build));

  return {
    redux,
    now: () => correctedNow(context),
    save: (...edits) => commitPlain(() => toOutbox(context, edits)),
    saveFrom: (build) => commitPlain(() => toOutbox(context, build(redux.getState()))),
    discard: (writeId) => commitPlain(() => ({ dropped: [writeId] })),
    changeDraft: (name, change) =>
      commitDraft(name, (draft) => ({ drafts: { [name]: change(draft) } as Partial<Drafts> })),
    finishDraft: (name, toEdits) =>
      commitDraft(name, (draft) => ({
        ...toOutbox(context, draft ? toEdits(draft) : []),
        drafts: { [name]: undefined },
      })),
    sync: loop.sync,
    async close({ wipe } = { wipe: false }) {
      closed = true;
      loop.stop();
      await turns(async () => (wipe ? copy.wipe() : undefined));
    },
  };
}
