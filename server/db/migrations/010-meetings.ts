import type { Kysely } from 'kysely';
import * as column from './tables';

const { bigint, childOf, createTable, integer, linkTo, maybeBigint, primaryKey, text } = column;

export async function up(db: Kysely<unknown>): Promise<void> {
  const span = { start: bigint, end: bigint, createdAt: bigint };
  await createTable(
    db,
    'slot',
    { id: primaryKey, coachId: childOf('account'), ...span },
    { indexes: [['coachId', 'start']] },
  );
  await createTable(
    db,
    'session',
    {
      id: primaryKey,
      slotId: linkTo('slot'),
      memberId: childOf('account'),
      coachId: childOf('account'),
      ...span,
      status: text,
      memberJoinedAt: maybeBigint,
      coachJoinedAt: maybeBigint,
    },
    {
      unique: ['slotId'],
      indexes: [
        ['memberId', 'start'],
        ['coachId', 'start'],
      ],
    },
  );
  await createTable(
    db,
    'liveClass',
    {
      id: primaryKey,
      hostId: childOf('account'),
      title: text,
      description: text,
      kind: text,
      ...span,
      capacity: integer,
      status: text,
      replayKey: linkTo('media'),
    },
    { indexes: [['start'], ['hostId', 'start'], ['replayKey']] },
  );
  await createTable(
    db,
    'registration',
    { classId: childOf('liveClass'), userId: childOf('account') },
    { primary: ['classId', 'userId'], indexes: [['userId']] },
  );
  await createTable(
    db,
    'presence',
    { roomId: text, userId: childOf('account'), joinedAt: bigint, seenAt: bigint },
    { primary: ['roomId', 'userId'], indexes: [['userId']] },
  );
}
