import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import pg from 'pg';
import type { Db } from '../db/schema';
import { createLocalBus, type EventBus, type ServerEvent } from './bus';
import { joinParts, toParts } from './parts';

const CHANNEL = 'coaching_events';
const RECONNECT_MS = 1000;

/** Delivers events here at once, and to every other server on the database through LISTEN/NOTIFY. */
export async function createPostgresBus(
  db: Db,
  connectionString: string,
  onError: (error: unknown) => void,
): Promise<EventBus> {
  const local = createLocalBus();
  const self = randomUUID();
  let listener: pg.Client;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let closed = false;
  const sending = new Set<Promise<unknown>>();

  async function listen(): Promise<void> {
    listener = new pg.Client({ connectionString });
    listener.on('error', onError);
    listener.once('end', () => {
      if (!closed) retry = setTimeout(() => void listen().catch(onError), RECONNECT_MS);
    });
    const receive = joinParts(
      (from, json) => from !== self && local.publish(JSON.parse(json) as ServerEvent),
    );
    listener.on('notification', ({ payload = '' }) => receive(payload));
    await listener.connect();
    await listener.query(`LISTEN ${CHANNEL}`);
  }
  await listen();

  return {
    subscribe: local.subscribe,
    publish(event) {
      local.publish(event);
      const parts = toParts(self, JSON.stringify(event));
      const sent = sql`select pg_notify(${CHANNEL}, part) from unnest(${parts}::text[]) as part`
        .execute(db)
        .catch(onError)
        .finally(() => sending.delete(sent));
      sending.add(sent);
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      // The pool closes next, and would drop whatever still waits for a connection.
      await Promise.all([...sending, listener.end(), local.close()]);
    },
  };
}
