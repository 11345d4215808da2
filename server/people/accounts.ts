import { randomUUID } from 'node:crypto';
import type { Insertable } from 'kysely';
import type { Me, Person, StaffRole } from '@/domain/people/account';
import { refuse } from '@/domain/problem';
import type { Db, Tables } from '../db/schema';
import { announce } from '../events/announce';
import { readProfile } from '../records/read';
import type { Tx } from '../services';

/** Makes changes to who is who run one at a time, and tells the admins of each. Call it before taking any user's own lock. */
export async function lockPeopleAndTellAdmins(tx: Tx): Promise<void> {
  const { db } = tx;
  await db
    .updateTable('service')
    .set((eb) => ({ isDemo: eb.ref('isDemo') }))
    .execute();
  const admins = await db.selectFrom('account').select('id').where('role', '=', 'admin').execute();
  announce(
    tx,
    'admin/people',
    admins.map(({ id }) => id),
  );
}

export async function createAccount(
  tx: Tx,
  account: Omit<Insertable<Tables['account']>, 'id' | 'createdAt'>,
): Promise<string> {
  const created = await tx.db
    .insertInto('account')
    .values({ ...account, id: randomUUID(), createdAt: tx.now })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  return created?.id ?? refuse('emailTaken', 'email');
}

/** Makes an expert's or admin's account, or finds it when she is invited again. Any other holder of the address is refused. */
export async function ensureStaffAccount(tx: Tx, email: string, role: StaffRole): Promise<string> {
  const invited = tx.db
    .selectFrom('account')
    .select(['id', 'deactivatedAt'])
    .where('email', '=', email)
    .where('role', '=', role);
  const known = await invited.executeTakeFirst();
  if (known?.deactivatedAt) refuse('deactivated', 'email');
  return known?.id ?? createAccount(tx, { email, role });
}

export async function hasAdmin(db: Db): Promise<boolean> {
  return (
    (await db.selectFrom('account').select('id').where('role', '=', 'admin').executeTakeFirst()) !== undefined
  );
}

export function selectPeople(db: Db) {
  return db
    .selectFrom('account')
    .leftJoin('profile', 'profile.id', 'account.id')
    .selectAll('account')
    .select('profile.name')
    .where('account.deletedAt', 'is', null);
}

type PersonRow = Awaited<ReturnType<ReturnType<typeof selectPeople>['executeTakeFirstOrThrow']>>;

export function toPerson(row: PersonRow): Person {
  const { id, role, email, name, specialty, coachId } = row;
  return {
    ...{ id, role, email, name, specialty, coachId },
    acceptingMembers: Boolean(row.acceptingMembers),
    hasSignedIn: role === 'member' || row.emailConfirmedAt !== null,
    active: row.deactivatedAt === null,
    createdAt: new Date(row.createdAt).toISOString(),
  };
}

export async function readMe(db: Db, userId: string): Promise<Me> {
  const person = (id: string) => selectPeople(db).where('account.id', '=', id).executeTakeFirstOrThrow();
  const account = await person(userId);
  const profile = await readProfile(db, userId);
  const coach = account.coachId ? await person(account.coachId) : undefined;
  const thread =
    coach &&
    (await db
      .selectFrom('thread')
      .select('id')
      .where('memberId', '=', userId)
      .where('coachId', '=', coach.id)
      .executeTakeFirst());
  return {
    ...profile,
    ...toPerson(account),
    onboarded: profile !== undefined,
    coach: coach ? { name: coach.name, specialty: coach.specialty } : null,
    threadId: thread?.id ?? null,
    hasPassword: account.passwordHash !== null,
    emailConfirmed: account.emailConfirmedAt !== null,
  };
}
