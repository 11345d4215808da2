import { compiled } from '../db/compiled';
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

/** Equal jobs merge into one row, which keeps the earlier or the later of their times. */
const upsert = (keptIf: '<' | '>') =>
  compiled((db, row: { key: string; kind: string; payload: string; runAt: number }) =>
    db
      .insertInto('job')
      .values(row)
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet((eb) => ({
          version: eb('job.version', '+', 1),
          attempts: 0,
          runAt: eb
            .case()
            .when('job.runAt', keptIf, row.runAt)
            .then(eb.ref('job.runAt'))
            .else(eb.ref('excluded.runAt'))
            .end(),
        })),
      ),
  );
const keepEarlier = upsert('<');
const keepLater = upsert('>');

export async function enqueue<Payload>(
  tx: Tx,
  job: Job<Payload>,
  payload: Payload,
  delayMs = 0,
): Promise<void> {
  const json = JSON.stringify(payload);
  const runAt = tx.now + delayMs;
  const save = job.waitsForQuiet ? keepLater : keepEarlier;
  await save(tx.db, { key: `${job.kind}:${json}`, kind: job.kind, payload: json, runAt });
  tx.publish({ type: 'jobQueued', runAt });
}
