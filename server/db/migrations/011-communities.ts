import type { Kysely } from 'kysely';
import { bigint, childOf, createTable, integer, linkTo, primaryKey, text } from './tables';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'community', { id: primaryKey, name: text, description: text, createdAt: bigint });
  await createTable(
    db,
    'membership',
    { communityId: childOf('community'), userId: childOf('account') },
    { primary: ['communityId', 'userId'], indexes: [['userId']] },
  );
  const written = { id: primaryKey, authorId: childOf('account'), body: text, createdAt: bigint };
  await createTable(
    db,
    'post',
    { ...written, communityId: childOf('community'), imageKey: linkTo('media'), hidden: integer },
    { indexes: [['communityId', 'createdAt'], ['authorId'], ['imageKey'], ['hidden', 'createdAt']] },
  );
  await createTable(
    db,
    'postComment',
    { ...written, postId: childOf('post') },
    { indexes: [['postId', 'createdAt'], ['authorId']] },
  );
  await createTable(
    db,
    'postLike',
    { postId: childOf('post'), userId: childOf('account') },
    { primary: ['postId', 'userId'], indexes: [['userId']] },
  );
  await createTable(
    db,
    'report',
    { postId: childOf('post'), reporterId: childOf('account'), reason: text, reviewed: integer },
    { primary: ['postId', 'reporterId'], indexes: [['reporterId'], ['reviewed']] },
  );
}
