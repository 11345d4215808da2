import { randomUUID } from 'node:crypto';
import { pino, type Logger } from 'pino';
import { createPasswords, type Passwords } from './auth/passwords';
import { seedCatalogues } from './catalogue/seed';
import { openDatabase } from './db/connect';
import { groupCommits } from './db/group-commit';
import { migrate } from './db/migrate';
import type { Db } from './db/schema';
import { createLocalBus, type EventBus, type ServerEvent } from './events/bus';
import { createPostgresBus } from './events/postgres-bus';
import { createLimiter, type Limiter } from './http/rate-limits';
import { createMailer, type Mailer } from './mail/mailer';
import { openMediaStore, type MediaStore } from './media/store';
import { OperatorError, publicUrlOf, type Settings } from './settings';

/** One transaction. Its events are published only after it commits. Do no hashing or network inside it. */
export interface Tx {
  db: Db;
  now: number;
  publish(event: ServerEvent): void;
}

/** Everything that a route or a job may use. */
export interface Services {
  settings: Settings;
  publicUrl: string;
  /** Changes when a backup is restored, which tells devices to resend what they hold. */
  epoch: string;
  isDemo: boolean;
  /** For reads outside a transaction. Using it inside one hangs on SQLite. */
  db: Db;
  transact<T>(work: (tx: Tx) => Promise<T>): Promise<T>;
  now(): number;
  events: EventBus;
  mailer: Mailer;
  media: MediaStore;
  limit: Limiter;
  passwords: Passwords;
  log: Logger;
  reportError(error: unknown): void;
  close(): Promise<void>;
}

export interface ServiceOptions {
  now?: () => number;
  /** Defaults to a file in `DATA_DIR`. */
  sqliteFile?: string;
  isDemo?: boolean;
}

/** Opens the database, and brings it up to date. */
export async function openServices(settings: Settings, options: ServiceOptions = {}): Promise<Services> {
  const { now = Date.now, sqliteFile, isDemo = false } = options;
  const log = pino({ level: settings.LOG_LEVEL, base: undefined }, process.stdout);
  // Only the stack is logged: a database error's other fields can quote the row.
  const reportError = (error: unknown): void =>
    log.error(error instanceof Error ? error.stack : String(error));

  const { DATABASE_URL } = settings;
  const db = await openDatabase(settings, reportError, migrate, sqliteFile);
  await db
    .insertInto('service')
    .values({ id: 1, epoch: randomUUID(), catalogueHash: '', isDemo: isDemo ? 1 : 0 })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const service = await db.selectFrom('service').selectAll().executeTakeFirstOrThrow();
  if (Boolean(service.isDemo) !== isDemo) {
    await db.destroy();
    throw new OperatorError(
      `${settings.DATA_DIR} holds ${isDemo ? 'real' : 'demo'} data. Choose another DATA_DIR.`,
    );
  }
  await seedCatalogues(db, service.catalogueHash, now());

  const events = DATABASE_URL ? await createPostgresBus(db, DATABASE_URL, reportError) : createLocalBus();
  const passwords = createPasswords(settings.PASSWORD_COST);

  const commit = DATABASE_URL
    ? <T>(work: (trx: Db) => Promise<T>) => db.transaction().execute(work)
    : groupCommits(db);

  async function transact<T>(work: (tx: Tx) => Promise<T>): Promise<T> {
    const pending: ServerEvent[] = [];
    const publish = (event: ServerEvent): void => void pending.push(event);
    const result = await commit((trx) => work({ db: trx, now: now(), publish }));
    for (const event of pending) events.publish(event);
    return result;
  }

  return {
    settings,
    publicUrl: publicUrlOf(settings),
    epoch: service.epoch,
    isDemo,
    db,
    transact,
    now,
    events,
    mailer: await createMailer(settings),
    media: await openMediaStore(settings),
    limit: createLimiter(settings.RATE_LIMIT_SCALE, DATABASE_URL ? db : undefined),
    passwords,
    log,
    reportError,
    async close() {
      await Promise.all([events.close(), passwords.close()]);
      await db.destroy();
    },
  };
}
