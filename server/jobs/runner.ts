import { setImmediate } from 'node:timers/promises';
import type { Selectable } from 'kysely';
import { MINUTE_MS } from '@/domain/calendar';
import type { Tables } from '../db/schema';
import type { Services } from '../services';
import type { Job } from './queue';

const POLL_MS = 250;
const LEASE_MS = MINUTE_MS;
const LONGEST_BACKOFF_MS = 10 * MINUTE_MS;

type JobRow = Selectable<Tables['job']>;

/** Runs one kind of job, one at a time. Returns the function that stops it. */
function work(services: Services, job: Job<never>): () => Promise<void> {
  const { db, now } = services;
  let draining: Promise<void> | undefined;
  let stopped = false;
  let failing = false;

  async function lease(): Promise<JobRow | undefined> {
    const due = await db
      .selectFrom('job')
      .select('key')
      .where('kind', '=', job.kind)
      .where('runAt', '<=', now())
      .where('leasedUntil', '<=', now())
      .orderBy('runAt')
      .limit(1)
      .executeTakeFirst();
    if (!due) return undefined;
    const leased = await db
      .updateTable('job')
      .set({ leasedUntil: now() + LEASE_MS })
      .where('key', '=', due.key)
      .where('runAt', '<=', now())
      .where('leasedUntil', '<=', now())
      .returningAll()
      .executeTakeFirst();
    // Another server took it first.
    return leased ?? lease();
  }

  /** Renews the lease, so that another server takes a long job over only if this one has died. */
  async function whileLeased(key: string, run: () => Promise<void>): Promise<void> {
    const held = db.updateTable('job').where('key', '=', key).where('leasedUntil', '>', 0);
    const renew = () =>
      held
        .set({ leasedUntil: now() + LEASE_MS })
        .execute()
        .catch(services.reportError);
    const renewal = setInterval(() => void renew(), LEASE_MS / 3);
    try {
      await run();
    } finally {
      clearInterval(renewal);
    }
  }

  async function attempt({ key, payload, version, attempts }: JobRow): Promise<void> {
    const release = (changes: Partial<JobRow>) =>
      db
        .updateTable('job')
        .set({ ...changes, leasedUntil: 0 })
        .where('key', '=', key)
        .execute();
    try {
      await whileLeased(key, () => job.run(services, JSON.parse(payload) as never));
    } catch (error) {
      services.reportError(error);
      if (attempts + 1 < (job.maxAttempts ?? Infinity)) {
        await release({
          attempts: attempts + 1,
          runAt: now() + Math.min(1000 * 2 ** attempts, LONGEST_BACKOFF_MS),
        });
        return;
      }
    }
    const { numDeletedRows } = await db
      .deleteFrom('job')
      .where('key', '=', key)
      .where('version', '=', version)
      .executeTakeFirstOrThrow();
    // It was asked for again while it ran.
    if (numDeletedRows === 0n) await release(job.waitsForQuiet ? {} : { runAt: now() + 1 });
  }

  async function drain(): Promise<void> {
    for (let row = await lease(); row; row = stopped ? undefined : await lease()) {
      await attempt(row);
      // SQLite answers synchronously, so a long queue would otherwise keep requests waiting.
      await setImmediate();
    }
  }

  function wake(): void {
    if (stopped) return;
    draining ??= drain()
      .then(
        () => void (failing = false),
        (error: unknown) => {
          // A database that is down is reported once, and not at every poll.
          if (!failing) services.reportError(error);
          failing = true;
        },
      )
      .finally(() => (draining = undefined));
  }

  const poll = setInterval(wake, POLL_MS);
  services.events.subscribe((event) => {
    if (event.type === 'jobQueued' && event.runAt <= now()) wake();
  });
  wake();

  return async () => {
    stopped = true;
    clearInterval(poll);
    await draining;
  };
}

/** Each kind has its own worker, so that a slow mail server never holds up a badge. */
export function runJobs(services: Services, jobs: readonly Job<never>[]): () => Promise<void> {
  const workers = jobs.map((job) => work(services, job));
  return async () => void (await Promise.all(workers.map((stop) => stop())));
}
