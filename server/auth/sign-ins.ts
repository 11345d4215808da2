import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@/domain/calendar';
import type { DeviceProvider } from '@/domain/imports/providers';
import type { Role, Tokens } from '@/domain/people/account';
import { refuse } from '@/domain/problem';
import { compiledFirst } from '../db/compiled';
import { inBatches } from '../db/batches';
import { unlink } from '../devices/links';
import type { Services, Tx } from '../services';
import { hashOf, newSecret } from './secrets';

const ACCESS_LIFE_MS = HOUR_MS;
export const REFRESH_LIFE_MS = 90 * DAY_MS;

export interface Caller {
  id: string;
  role: Role;
  signInId: string;
  /** Given when the caller holds a device key, and is not signed in. */
  device?: DeviceProvider;
}

async function issue(
  tx: Tx,
  userId: string,
  signInId: string,
  generation: number,
): Promise<Required<Tokens>> {
  const [accessToken, refreshToken] = [newSecret(), newSecret()];
  await tx.db
    .insertInto('token')
    .values([
      { hash: hashOf(accessToken), kind: 'access', signInId, generation, expiresAt: tx.now + ACCESS_LIFE_MS },
      {
        hash: hashOf(refreshToken),
        kind: 'refresh',
        signInId,
        generation,
        expiresAt: tx.now + REFRESH_LIFE_MS,
      },
    ])
    .execute();
  return { userId, accessToken, refreshToken };
}

export async function signIn(tx: Tx, userId: string, { byLink = false } = {}): Promise<Required<Tokens>> {
  const account = tx.db.selectFrom('account').select('deactivatedAt').where('id', '=', userId);
  if ((await account.executeTakeFirst())?.deactivatedAt) refuse('deactivated');
  const id = randomUUID();
  await tx.db
    .insertInto('signIn')
    .values({ id, userId, byLink: byLink ? 1 : 0, createdAt: tx.now })
    .execute();
  return issue(tx, userId, id, 0);
}

const findToken = compiledFirst((db, kind: 'access' | 'refresh', hash: string, now: number) =>
  db
    .selectFrom('token')
    .innerJoin('signIn', 'signIn.id', 'token.signInId')
    .innerJoin('account', 'account.id', 'signIn.userId')
    .select(['account.id', 'account.role', 'token.signInId', 'token.generation'])
    .where('token.hash', '=', hash)
    .where('token.kind', '=', kind)
    .where('token.expiresAt', '>', now),
);

export function authenticate({ db, now }: Services, accessToken: string): Promise<Caller | undefined> {
  return findToken(db, 'access', hashOf(accessToken), now());
}

export async function endedAmong({ db }: Services, signInIds: readonly string[]): Promise<Set<string>> {
  const ended = new Set(signInIds);
  for (const batch of inBatches(signInIds))
    for (const { id } of await db.selectFrom('signIn').select('id').where('id', 'in', batch).execute())
      ended.delete(id);
  return ended;
}

/** A refresh token lasts until one of its successors is used, so a lost reply signs nobody out. */
export async function refresh(tx: Tx, refreshToken: string): Promise<Required<Tokens>> {
  const { id, signInId, generation } =
    (await findToken(tx.db, 'refresh', hashOf(refreshToken), tx.now)) ?? refuse('unauthorized');
  await tx.db
    .deleteFrom('token')
    .where('signInId', '=', signInId)
    .where((eb) =>
      eb('expiresAt', '<=', tx.now).or(eb('kind', '=', 'refresh').and('generation', '<', generation)),
    )
    .execute();
  return issue(tx, id, signInId, generation + 1);
}

/** Ends one sign-in, or all of a user's with her device keys and unopened links, and closes their sockets. */
export async function revoke(tx: Tx, by: 'id' | 'userId', value: string): Promise<void> {
  if (by === 'userId') {
    await unlink(tx, value);
    await tx.db.deleteFrom('link').where('userId', '=', value).execute();
  }
  const ended = await tx.db.deleteFrom('signIn').where(by, '=', value).returning('id').execute();
  for (const { id } of ended) tx.publish({ type: 'revoked', signInId: id });
}
