import type { Kysely } from 'kysely';
import * as column from './tables';

const { bigint, childOf, counter, createTable, integer, linkTo, maybeBigint, maybeText, primaryKey, text } =
  column;

export async function up(db: Kysely<unknown>): Promise<void> {
  await createTable(
    db,
    'service',
    { id: integer, epoch: text, catalogueHash: text, isDemo: integer },
    { primary: ['id'] },
  );
  await createTable(
    db,
    'account',
    {
      id: primaryKey,
      email: column.uniqueText,
      role: text,
      passwordHash: maybeText,
      emailConfirmedAt: maybeBigint,
      coachId: linkTo('account'),
      specialty: maybeText,
      acceptingMembers: counter,
      cursor: counter,
      createdAt: bigint,
    },
    { indexes: [['coachId'], ['role']] },
  );
  await createTable(
    db,
    'signIn',
    { id: primaryKey, userId: childOf('account'), byLink: integer, createdAt: bigint },
    { indexes: [['userId']] },
  );
  await createTable(
    db,
    'token',
    { hash: primaryKey, signInId: childOf('signIn'), kind: text, generation: integer, expiresAt: bigint },
    { indexes: [['signInId']] },
  );
  await createTable(
    db,
    'link',
    {
      hash: primaryKey,
      userId: ['text', (userId) => userId.references('account.id').onDelete('cascade')],
      purpose: text,
      expiresAt: bigint,
    },
    { indexes: [['userId']] },
  );
  await createTable(
    db,
    'thread',
    { id: primaryKey, memberId: childOf('account'), coachId: linkTo('account') },
    { unique: ['memberId', 'coachId'], indexes: [['coachId']] },
  );
  await createTable(
    db,
    'job',
    {
      key: primaryKey,
      kind: text,
      payload: text,
      runAt: bigint,
      leasedUntil: counter,
      attempts: counter,
      version: counter,
    },
    { indexes: [['runAt']] },
  );
}
