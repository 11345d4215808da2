#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { inviteSchema } from '@/domain/people/account';
import { parse, ProblemError } from '@/domain/problem';
import { describeProblem } from '@/locales/describe-problem';
import { version } from '../package.json';
import { createLink } from './auth/links';
import { ensureStaffAccount, hasAdmin } from './people/accounts';
import { openServices, type Services } from './services';
import { OperatorError, readSettings } from './settings';

const USAGE = `Usage: weight-loss-coaching <command>

  start                          Serve the API and the web app
  demo                           The same, on a separate folder of fictional people
  invite <coach|admin> <email>   Make the account, and print its sign-in link
  backup <file>                  Save the database and media, even beside running servers
  restore <file>                 Fill an empty database from a backup
  --version, --help

Settings are environment variables: PORT, HOST, PUBLIC_URL, DATA_DIR, DATABASE_URL, SMTP_URL and more.
The manual is in ${fileURLToPath(new URL('../../docs', import.meta.url))}`;

// A job that is cut short runs again, here or on another server.
const LONGEST_STOP_MS = 25_000;

// Relative to the bundle, dist/server/cli.mjs.
const WEB_FOLDER = fileURLToPath(new URL('../web', import.meta.url));

async function run(services: Services): Promise<void> {
  const { serve } = await import('./serve');
  const server = await serve(services, WEB_FOLDER);
  let stopping: Promise<void> | undefined;
  function stop(): void {
    setTimeout(() => fail(new OperatorError('Stopped with work unfinished.')), LONGEST_STOP_MS).unref();
    stopping ??= server.stop().catch(fail);
  }
  // Not once: under npm, Ctrl+C arrives twice.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stop);
  console.log(`Weight Loss Coaching is running at ${services.publicUrl}`);
  if (await hasAdmin(services.db)) return;
  const link = await services.transact((tx) => createLink(tx, services.publicUrl, 'firstAdmin', null));
  console.log(`There is no admin yet. Open this link to become one:\n${link}`);
}

async function demo(): Promise<void> {
  const real = readSettings(process.env);
  // Nothing of the real service is reached: not its folder, its database, its bucket or its mail server.
  const settings = {
    ...real,
    DATA_DIR: `${real.DATA_DIR}-demo`,
    DATABASE_URL: undefined,
    S3_BUCKET: undefined,
    SMTP_URL: undefined,
  };
  const services = await openServices(settings, { isDemo: true });
  const { seedDemo } = await import('./demo/seed');
  await seedDemo(services);
  await run(services);
  console.log(`Everyone in this demo is fictional. To start afresh, delete ${settings.DATA_DIR}`);
}

async function invite(role: string, email: string): Promise<void> {
  const invitee = parse(inviteSchema, { role, email });
  const services = await openServices(readSettings(process.env));
  try {
    const link = await services.transact(async (tx) =>
      createLink(tx, services.publicUrl, 'invite', await ensureStaffAccount(tx, invitee.email, invitee.role)),
    );
    console.log(
      `This link signs ${invitee.email} in as ${invitee.role}. It works once, for 7 days:\n${link}`,
    );
  } finally {
    await services.close();
  }
}

async function backUpTo(file: string): Promise<void> {
  const { backUp } = await import('./backup/backup');
  const { rows, files, missing } = await backUp(readSettings(process.env), file);
  console.log(`Saved ${rows} rows and ${files} files to ${file}`);
  if (missing.length > 0)
    throw new OperatorError(
      `The backup lacks these files, which the media store has lost:\n${missing.join('\n')}`,
    );
}

async function restoreFrom(file: string): Promise<void> {
  const { restore } = await import('./backup/restore');
  const { rows, files, takenAt } = await restore(readSettings(process.env), file);
  console.log(`Restored ${rows} rows and ${files} files, as of ${takenAt}. Everyone must sign in again.`);
}

async function main(args: string[]): Promise<void> {
  const [command, first = '', second = ''] = args;
  const is = (name: string, count = 0): boolean => command === name && args.length === count + 1;
  if (args.includes('--help') || args.includes('-h')) return console.log(USAGE);
  if (is('--version')) return console.log(version);
  if (is('start')) return run(await openServices(readSettings(process.env)));
  if (is('demo')) return demo();
  if (is('invite', 2)) return invite(first, second);
  if (is('backup', 1)) return backUpTo(first);
  if (is('restore', 1)) return restoreFrom(first);
  throw new OperatorError(USAGE);
}

function fail(error: unknown): never {
  if (error instanceof ProblemError) console.error(describeProblem(error.problem));
  else console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}

// The database and the photos are for this user alone, even in a folder that others may open.
process.umask(0o077);
// A log that cannot be written, as on a full disk, must not end the server.
process.stdout.on('error', () => undefined);
main(process.argv.slice(2)).catch(fail);
