import { id as uuid } from '@/domain/fields';
import type { Role } from '@/domain/people/account';
import { refuse } from '@/domain/problem';
import type { Caller } from './auth/sign-ins';
import type { Db } from './db/schema';

const ROLES_ALLOWED = {
  signedIn: ['member', 'coach', 'admin'],
  member: ['member'],
  /** The only access for which a device key counts as a token. */
  memberOrDevice: ['member'],
  coach: ['coach'],
  admin: ['admin'],
  staff: ['coach', 'admin'],
} satisfies Record<string, Role[]>;

/** These guard the member named by the route's `:id`. */
export type MemberAccess = 'ownerOrCoach' | 'ownCoach';

/** Every route names one of these. There is no default. */
export type Access = 'anyone' | keyof typeof ROLES_ALLOWED | MemberAccess;

/** A null `coachId` equals nothing in SQL, so a member with no coach matches nobody. */
export async function coaches(db: Db, coachId: string, memberId: string): Promise<boolean> {
  const member = db
    .selectFrom('account')
    .select('id')
    .where('id', '=', memberId)
    .where('coachId', '=', coachId);
  return uuid.safeParse(memberId).success && (await member.executeTakeFirst()) !== undefined;
}

/** Refuses the call unless `access` allows it. Someone else's member is a 404, as if she did not exist. */
export async function authorize(
  db: Db,
  access: Access,
  caller: Caller | undefined,
  memberId = '',
): Promise<void> {
  if (access === 'anyone') return;
  if (!caller) refuse('unauthorized');
  if (access === 'ownerOrCoach' || access === 'ownCoach') {
    const isOwner = access === 'ownerOrCoach' && memberId === caller.id;
    if (!isOwner && !(await coaches(db, caller.id, memberId))) refuse('notFound');
  } else if (!ROLES_ALLOWED[access].some((role) => role === caller.role)) {
    refuse('forbidden');
  }
}
