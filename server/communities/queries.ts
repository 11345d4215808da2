import type { Community, Post, PostComment } from '@/domain/community';
import { refuse } from '@/domain/problem';
import type { Caller } from '../auth/sign-ins';
import type { Db, Tables } from '../db/schema';

export type Reader = Pick<Caller, 'id' | 'role'>;

/** Every coach and admin moderates every community. */
export const moderates = ({ role }: Reader): boolean => role !== 'member';

const joinedBy = (db: Db, userId: string) =>
  db.selectFrom('membership').select('communityId').where('userId', '=', userId);

export async function readCommunities(db: Db, readerId: string): Promise<Community[]> {
  const rows = await db
    .selectFrom('community')
    .select((eb) => [
      'id',
      'name',
      'description',
      eb('id', 'in', joinedBy(db, readerId)).as('joined'),
      eb
        .selectFrom('membership')
        .select((row) => row.fn.countAll<number>().as('count'))
        .whereRef('communityId', '=', 'community.id')
        .as('members'),
    ])
    .execute();
  return rows
    .map((row) => ({ ...row, joined: Boolean(row.joined), members: row.members ?? 0 }))
    .sort((a, b) => a.name.localeCompare(b.name, 'en'));
}

/** Refuses a member who has not joined. */
export async function requireInside(db: Db, reader: Reader, communityId: string): Promise<void> {
  const community = await db
    .selectFrom('community')
    .select((eb) => eb('id', 'in', joinedBy(db, reader.id)).as('joined'))
    .where('id', '=', communityId)
    .executeTakeFirst();
  if (!community) refuse('notFound');
  if (!community.joined && !moderates(reader)) refuse('forbidden');
}

/** The posts that she may see: her own, and those on show in her communities. A moderator sees them all. */
const visiblePosts = (db: Db, reader: Reader) =>
  db
    .selectFrom('post')
    .where((eb) =>
      moderates(reader)
        ? eb.and([])
        : eb('post.authorId', '=', reader.id).or(
            eb('post.hidden', '=', 0).and('post.communityId', 'in', joinedBy(db, reader.id)),
          ),
    );

export async function requirePost(db: Db, reader: Reader, postId: string): Promise<Tables['post']> {
  const post = visiblePosts(db, reader).selectAll('post').where('post.id', '=', postId);
  return (await post.executeTakeFirst()) ?? refuse('notFound');
}

export async function seesPostImage(db: Db, readerId: string, key: string): Promise<boolean> {
  const reader = await db
    .selectFrom('account')
    .select(['id', 'role'])
    .where('id', '=', readerId)
    .executeTakeFirstOrThrow();
  const post = visiblePosts(db, reader).select('post.id').where('post.imageKey', '=', key);
  return (await post.executeTakeFirst()) !== undefined;
}

export const selectPosts = (db: Db, reader: Reader) =>
  visiblePosts(db, reader)
    .innerJoin('community', 'community.id', 'post.communityId')
    .innerJoin('account', 'account.id', 'post.authorId')
    .leftJoin('profile', 'profile.id', 'post.authorId')
    .selectAll('post')
    .select(['community.name as communityName', 'profile.name', 'account.role', 'account.specialty'])
    .select(({ selectFrom, exists, fn }) => {
      const count = fn.countAll<number>().as('count');
      const likes = selectFrom('postLike').whereRef('postLike.postId', '=', 'post.id');
      const reports = selectFrom('report').whereRef('report.postId', '=', 'post.id');
      return [
        likes.select(count).as('likes'),
        selectFrom('postComment').select(count).whereRef('postComment.postId', '=', 'post.id').as('comments'),
        exists(likes.select('postId').where('postLike.userId', '=', reader.id)).as('liked'),
        exists(reports.select('postId').where('reporterId', '=', reader.id)).as('reported'),
      ];
    });

export const selectComments = (db: Db, postId: string) =>
  db
    .selectFrom('postComment')
    .innerJoin('account', 'account.id', 'postComment.authorId')
    .leftJoin('profile', 'profile.id', 'postComment.authorId')
    .select(['postComment.id', 'authorId', 'body', 'postComment.createdAt'])
    .select(['profile.name', 'account.role', 'account.specialty'])
    .where('postId', '=', postId);

type CommentRow = Awaited<ReturnType<ReturnType<typeof selectComments>['executeTakeFirstOrThrow']>>;
type PostRow = Awaited<ReturnType<ReturnType<typeof selectPosts>['executeTakeFirstOrThrow']>>;

export const toComment = (row: CommentRow, reader: Reader): PostComment => ({
  id: row.id,
  author: { name: row.name ?? '', role: row.role, specialty: row.specialty },
  isOwn: row.authorId === reader.id,
  body: row.body,
  createdAt: new Date(row.createdAt).toISOString(),
});

export const toPost = (row: PostRow, reader: Reader): Post => ({
  ...toComment(row, reader),
  communityId: row.communityId,
  communityName: row.communityName,
  imageKey: row.imageKey,
  hidden: Boolean(row.hidden),
  likes: row.likes ?? 0,
  liked: Boolean(row.liked),
  comments: row.comments ?? 0,
  reported: Boolean(row.reported),
});

export async function readPost(db: Db, reader: Reader, postId: string): Promise<Post> {
  const row = await selectPosts(db, reader).where('post.id', '=', postId).executeTakeFirst();
  return toPost(row ?? refuse('notFound'), reader);
}
