import { ProblemError, refuse } from '@/domain/problem';
import { RECORD_TYPES, RECORDS } from '@/domain/records/registry';
import type { Row } from '@/domain/sync';
import { removeUnder, type Edits, type Entries, type KeyValueStore } from '@/services/key-value-store';
import type { Drafts } from './drafts';
import { START, type QueuedWrite, type Rows, type Saved, type SyncPosition, type Update } from './state';

/** Raise it, with a migration in `load`, whenever the layout or a stored value changes shape. */
const FORMAT = 1;

export const accountPrefix = (userId: string): string => `user/${userId}/`;

/** Android allows 2 MB an entry, so rows are grouped by type and, for most types, by month. */
function shardOf({ type, value, editedAt }: Row): string {
  const own = value && RECORDS[type].shard?.(value as never);
  const date = value && 'date' in value ? value.date : new Date(editedAt).toISOString();
  return `${type}/${own ?? date.slice(0, 7)}`;
}

function valuesUnder<T>(entries: Entries, prefix: string): T[] {
  return [...entries].filter(([key]) => key.startsWith(prefix)).map(([, json]) => JSON.parse(json) as T);
}

export type DeviceCopy = ReturnType<typeof openDeviceCopy>;

/**
 * One user's data on this device. Each queued write has a key of its own, and everything else is merged
 * inside a transaction, so two browser tabs cannot undo each other's work.
 */
export function openDeviceCopy(storage: KeyValueStore, userId: string) {
  const prefix = accountPrefix(userId);
  const positionKey = `${prefix}position`;
  const outboxPrefix = `${prefix}outbox/`;
  const draftPrefix = `${prefix}draft/`;
  const rowsPrefix = (epoch: string | null): string => `${prefix}rows/${epoch}/`;

  function positionIn(entries: Entries): SyncPosition {
    const stored = JSON.parse(entries.get(positionKey) ?? '{}') as { format?: number; types?: string[] };
    const { format = FORMAT, types = [], ...position } = stored;
    if (format > FORMAT) refuse('unsupportedVersion');
    // An older version of the app passed over the rows of types that it did not know.
    const missedRows = RECORD_TYPES.some((type) => !types.includes(type));
    return { ...START, ...position, ...(missedRows && { cursor: 0 }) };
  }

  const positionEdit = (position: SyncPosition): Edits => [
    [positionKey, JSON.stringify({ format: FORMAT, types: RECORD_TYPES, ...position })],
  ];

  const otherEdits = ({ queued = [], dropped = [], drafts = {} }: Update): Edits => [
    ...queued.map((write): Edits[number] => [outboxPrefix + write.writeId, JSON.stringify(write)]),
    ...dropped.map((writeId): Edits[number] => [outboxPrefix + writeId, null]),
    ...Object.entries(drafts).map(([name, draft]): Edits[number] => [
      draftPrefix + name,
      JSON.stringify(draft) ?? null,
    ]),
  ];

  async function update(keys: string[], change: (current: Entries) => Edits): Promise<void> {
    await storage.update(keys, change).catch((error: unknown) => {
      throw error instanceof ProblemError ? error : new ProblemError({ code: 'storageFailed' });
    });
  }

  return {
    async load(): Promise<Saved> {
      const entries = await storage.read(prefix);
      const position = positionIn(entries);
      const drafts = [...entries].filter(([key]) => key.startsWith(draftPrefix));
      return {
        position,
        rows: valuesUnder<Record<string, Row>>(entries, rowsPrefix(position.epoch)).flatMap(Object.values),
        outbox: valuesUnder(entries, outboxPrefix),
        drafts: Object.fromEntries(
          drafts.map(([key, json]) => [key.slice(draftPrefix.length), JSON.parse(json)]),
        ),
      };
    },

    readOutbox: async (): Promise<QueuedWrite[]> =>
      valuesUnder(await storage.read(outboxPrefix), outboxPrefix),

    save: (changes: Pick<Update, 'queued' | 'dropped' | 'drafts'>): Promise<void> =>
      update([], () => otherEdits(changes)),

    /** Changes the stored draft, which another tab may have moved on from the one that this tab `holds`. */
    async changeDraft<Name extends keyof Drafts>(
      name: Name,
      holds: Drafts[Name] | undefined,
      change: (draft: Drafts[Name] | undefined) => Update,
    ): Promise<Update> {
      const key = draftPrefix + name;
      let changes: Update = {};
      await update([key], (entries) => {
        const json = entries.get(key);
        // Reusing the held object keeps the identity of its parts, so that only what changed is drawn again.
        changes = change(json === JSON.stringify(holds) ? holds : json && JSON.parse(json));
        return otherEdits(changes);
      });
      return changes;
    },

    /**
     * Saves rows, then the cursor, then drops writes, so that stopping at any point loses nothing.
     * Gives false, and saves nothing, if another tab has wiped or restarted the copy since `from`.
     */
    async saveReply(
      from: SyncPosition,
      held: Rows,
      reply: Update & { position: SyncPosition },
    ): Promise<boolean> {
      const keyOf = (row: Row): string => rowsPrefix(reply.position.epoch) + shardOf(row);
      const moves = (reply.rows ?? []).map((row) => ({
        row,
        to: keyOf(row),
        from: keyOf(held[row.type][row.id] ?? row),
      }));
      const shardKeys = [...new Set([...moves.map((move) => move.to), ...moves.map((move) => move.from)])];
      let saved = false;

      await update([positionKey, ...shardKeys], (entries) => {
        const stored = positionIn(entries);
        const sameEpoch = stored.epoch === reply.position.epoch;
        saved =
          (stored.epoch === from.epoch || (from.epoch === null && sameEpoch)) && stored.cursor >= from.cursor;
        if (!saved) return [];

        const shards = new Map(
          shardKeys.map((key) => [key, JSON.parse(entries.get(key) ?? '{}') as Record<string, Row>]),
        );
        for (const move of moves) {
          const [source = {}, target = {}] = [shards.get(move.from), shards.get(move.to)];
          const { id, seq } = move.row;
          if ((source[id]?.seq ?? seq) < seq) delete source[id];
          if ((target[id]?.seq ?? -1) < seq) target[id] = move.row;
        }
        const cursor = Math.max(sameEpoch ? stored.cursor : 0, reply.position.cursor);
        return [
          ...[...shards].map(([key, rows]): Edits[number] => [key, JSON.stringify(rows)]),
          ...otherEdits(reply),
          ...positionEdit({ ...reply.position, cursor }),
        ];
      });
      return saved;
    },

    forgetEpoch: (epoch: string): Promise<void> => removeUnder(storage, rowsPrefix(epoch)),
    wipe: (): Promise<void> => removeUnder(storage, prefix),
  };
}
