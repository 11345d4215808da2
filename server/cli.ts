import { fileURLToPath } from 'node:url';
import { inviteSchema } from '@/domain/people/account';
import { parse, ProblemError } from '@/domain/problem';
import { describeProblem } from '@/locales/describe-problem';
import { createLink } from './auth/links';
import { seedDemo } from './demo/seed';
import { ensureStaffAccount, hasAdmin } from './people/accounts';
import { serve } from './serve';
import { openServices, type Services } from './services';
import { OperatorError, readSettings } from './settings';

const USAGE = `Usage: npm run cli -- <command>

  start                          Serve the API and the web app
  demo                           The same, on a separate folder of fictional people
  invite <coach|admin> <email>   Make the account, and print its sign-in link`;

// Relative to the bundle, dist/server/cli.mjs.
const WEB_FOLDER = fileURLToPath(new URL('../web', import.meta.url));

async function run(services: Services): Promise<void> {
  const server = await serve(services, WEB_FOLDER);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());
  console.log(`Weight Loss Coaching is running at ${services.publicUrl}`);
  if (await hasAdmin(services.db)) return;
  const link = await services.transact((tx) => createLink(tx, services.publicUrl, 'firstAdmin', null));
  console.log(`There is no admin yet. Open this link to become one:\n${link}`);
}

async function demo(): Promise<void> {
  const real = readSettings(process.env);
  // Nothing of the real service is reached: not its folder, its database or its mail server.
  const settings = {
    ...real,
    DATA_DIR: `${real.DATA_DIR}-demo`,
    DATABASE_URL: undefined,
    SMTP_URL: undefined,
  };
  const services = await openServices(settings, { isDemo: true });
  await seedDemo(services);
  await run(services);
  console.log(`Everyone in this demo is fictional. To start afresh, delete ${settings.DATA_DIR}`);
}

async function invite(role: string | undefined, email: string | undefined): Promise<void> {
  if (!role || !email) throw new OperatorError(USAGE);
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

async function main([command, ...rest]: string[]): Promise<void> {
  if (command === 'start') return run(await openServices(readSettings(process.env)));
  if (command === 'demo') return demo();
  if (command === 'invite') return invite(rest[0], rest[1]);
  if (command === '--help') return console.log(USAGE);
  throw new OperatorError(USAGE);
}

main(process.argv.slice(2)).catch((error: unknown) => {
  if (error instanceof ProblemError) console.error(describeProblem(error.problem));
  else console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
});
