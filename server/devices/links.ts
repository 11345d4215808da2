import { randomUUID } from 'node:crypto';
import type { DeviceLink, DeviceProvider, Provider } from '@/domain/imports/providers';
import type { Problem } from '@/domain/problem';
import { unitsOf } from '@/domain/units/convert';
import { describeProblem } from '@/locales/describe-problem';
import { hashOf, newSecret } from '../auth/secrets';
import type { Caller } from '../auth/sign-ins';
import type { Db } from '../db/schema';
import { announce } from '../events/announce';
import { readProfile } from '../records/read';
import type { Tx } from '../services';

const tellHer = (tx: Tx, userId: string): void => announce(tx, 'me/devices', [userId]);

export async function readLinks(db: Db, userId: string): Promise<DeviceLink[]> {
  const units = unitsOf(await readProfile(db, userId));
  const rows = await db
    .selectFrom('deviceLink')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('provider')
    .execute();
  return rows.map(({ keyHash, problem, ...link }) => ({
    ...link,
    status: !keyHash ? 'revoked' : problem ? 'error' : 'linked',
    error: problem && describeProblem(JSON.parse(problem) as Problem, units),
  }));
}

/** Gives a new key, and ends any that the link had. */
export async function link(tx: Tx, userId: string, provider: DeviceProvider): Promise<string> {
  const key = newSecret();
  const fresh = { keyHash: hashOf(key), problem: null };
  await tx.db
    .insertInto('deviceLink')
    .values({ id: randomUUID(), userId, provider, lastSyncAt: null, ...fresh })
    .onConflict((conflict) => conflict.columns(['userId', 'provider']).doUpdateSet(fresh))
    .execute();
  tellHer(tx, userId);
  return key;
}

/** Revokes one key, or all of hers. What they imported stays. */
export async function unlink(tx: Tx, userId: string, provider?: DeviceProvider): Promise<void> {
  const hers = tx.db
    .updateTable('deviceLink')
    .set({ keyHash: null, problem: null })
    .where('userId', '=', userId);
  const { numUpdatedRows } = await (
    provider ? hers.where('provider', '=', provider) : hers
  ).executeTakeFirstOrThrow();
  if (numUpdatedRows > 0n) tellHer(tx, userId);
}

export async function authenticateDevice(db: Db, key: string): Promise<Caller | undefined> {
  const found = await db
    .selectFrom('deviceLink')
    .selectAll()
    .where('keyHash', '=', hashOf(key))
    .executeTakeFirst();
  return found && { id: found.userId, role: 'member', signInId: found.id, device: found.provider };
}

/** Keeps what the Devices screen shows: when a link last sent something, or why that was refused. */
export async function noteSync(tx: Tx, userId: string, provider: Provider, problem?: Problem): Promise<void> {
  if (provider === 'file') return;
  const { numUpdatedRows } = await tx.db
    .updateTable('deviceLink')
    .set(
      problem
        ? { problem: JSON.stringify(problem) }
        : { problem: null, lastSyncAt: new Date(tx.now).toISOString() },
    )
    .where('userId', '=', userId)
    .where('provider', '=', provider)
    .where('keyHash', 'is not', null)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0n) tellHer(tx, userId);
}
