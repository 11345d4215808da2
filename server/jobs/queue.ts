import type { Services, Tx } from '../services';

/** A job may run more than once, so `run` must be safe to repeat. */
export interface Job<Payload> {
  kind: string;
  run(services: Services, payload: Payload): Promise<void>;
  /** Defaults to retrying for ever. */
  maxAttempts?: number;
  /** Asking again puts it off, so that it runs once after a burst and not throughout it. */
  waitsForQuiet?: boolean;
}

/** Equal jobs merge into one row, which keeps the earlier time unless the job waits for quiet. */
export async function enqueue<Payload>(
  tx: Tx,
  job: Job<Payload>,
  payload: Payload,
  delayMs = 0,
): Promise<void> {
  const json = JSON.stringify(payload);
  const runAt = tx.now + delayMs;
  await tx.db
    .insertInto('job')
    .values({ key: `${job.kind}:${json}`, kind: job.kind, payload: json, runAt })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((eb) => ({
        version: eb('job.version', '+', 1),
        attempts: 0,
        runAt: eb
          .case()
          .when('job.runAt', job.waitsForQuiet ? '>' : '<', runAt)
          .then(eb.ref('job.runAt'))
          .else(eb.ref('excluded.runAt'))
          .end(),
      })),
    )
    .execute();
  tx.publish({ type: 'jobQueued', runAt });
}
