import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Client } from 'pg';
import { connectionOptions } from '../db/connect';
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
  const pg = await import('pg');
  const local = createLocalBus();
  const self = randomUUID();
  const unsent: ServerEvent[] = [];
  let sending: Promise<void> | undefined;
  let listener: Client;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let closed = false;

  async function listen(): Promise<void> {
    const client = new pg.Client(connectionOptions(connectionString));
    listener = client;
    client.on('error', onError);
    client.once('end', () => {
      if (!closed) retry = setTimeout(listenAgain, RECONNECT_MS);
    });
    const receive = joinParts((from, json) => {
      if (from !== self) for (const event of JSON.parse(json) as ServerEvent[]) local.publish(event);
    });
    client.on('notification', ({ payload = '' }) => receive(payload));
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANNEL}`);
    } catch (error) {
      void client.end();
      throw error;
    }
  }
  const listenAgain = (): void => void listen().then(() => local.publish({ type: 'missed' }), onError);
  await listen();

  /** One statement at a time, so that events keep their order and a burst takes one connection. */
  async function sendAll(): Promise<void> {
    while (unsent.length > 0) {
      const parts = toParts(self, JSON.stringify(unsent.splice(0)));
      await sql`select pg_notify(${CHANNEL}, part) from unnest(${parts}::text[]) as part`
        .execute(db)
        .catch(onError);
    }
    sending = undefined;
  }

  return {
    subscribe: local.subscribe,
    publish(event) {
      local.publish(event);
      unsent.push(event);
      sending ??= sendAll();
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      // The pool closes next, and would drop whatever still waits for a connection.
      await Promise.all([sending, listener.end(), local.close()]);
    },
  };
}
