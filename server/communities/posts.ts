import { refuseEmptyPost, REPORTS_TO_HIDE, type PostInput, type ReportReason } from '@/domain/community';
import { refuse } from '@/domain/problem';
import { lockRow } from '../db/lock-row';
import type { Tables } from '../db/schema';
import { announce } from '../events/announce';
import { attachUpload, discardUpload } from '../media/uploads';
import { readProfile } from '../records/read';
import type { Tx } from '../services';
import { moderates, requireInside, requirePost, type Reader } from './queries';

type PostRow = Tables['post'];

function announcePost(tx: Tx, { id, communityId }: PostRow): void {
  for (const topic of [`communities/${communityId}`, `posts/${id}`, 'moderation']) announce(tx, topic);
}

/** It cannot be hidden or deleted until the transaction ends. */
export async function lockPost({ db }: Tx, reader: Reader, postId: string): Promise<PostRow> {
  await lockRow(db, 'post', postId);
  return requirePost(db, reader, postId);
}

async function requireWriter({ db }: Tx, author: Reader, communityId: string): Promise<void> {
  await requireInside(db, author, communityId);
  if (!(await readProfile(db, author.id))) refuse('required', 'name');
}

export async function addPost(tx: Tx, author: Reader, communityId: string, input: PostInput): Promise<void> {
  const { id, body, imageKey } = input;
  refuseEmptyPost(body, imageKey);
  await lockRow(tx.db, 'community', communityId);
  await requireWriter(tx, author, communityId);
  const sent = await tx.db.selectFrom('post').select('authorId').where('id', '=', id).executeTakeFirst();
  if (sent) return sent.authorId === author.id ? undefined : refuse('invalid', 'id');
  if (imageKey) await attachUpload(tx, imageKey, { uploadedBy: author.id, purpose: 'postImage' });
  await tx.db
    .insertInto('post')
    .values({ id, communityId, authorId: author.id, body, imageKey, hidden: 0, createdAt: tx.now })
    .execute();
  announce(tx, `communities/${communityId}`);
}

/** With their photos. Comments, likes and reports follow by cascade. */
export async function deletePosts(tx: Tx, by: 'id' | 'authorId' | 'communityId', id: string): Promise<void> {
  const deleted = await tx.db.deleteFrom('post').where(by, '=', id).returningAll().execute();
  for (const { imageKey } of deleted) if (imageKey) await discardUpload(tx, imageKey);
  for (const communityId of new Set(deleted.map((post) => post.communityId)))
    announce(tx, `communities/${communityId}`);
  if (deleted.length === 0) return;
  announce(tx, by === 'id' ? `posts/${id}` : 'posts');
  announce(tx, 'moderation');
}

export async function addComment(
  tx: Tx,
  author: Reader,
  postId: string,
  comment: { id: string; body: string },
): Promise<void> {
  await requireWriter(tx, author, (await lockPost(tx, author, postId)).communityId);
  await tx.db
    .insertInto('postComment')
    .values({ ...comment, postId, authorId: author.id, createdAt: tx.now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  announce(tx, `posts/${postId}`);
}

export async function deleteComment(tx: Tx, reader: Reader, commentId: string): Promise<void> {
  const deleted = await tx.db
    .deleteFrom('postComment')
    .where((eb) => eb.and({ id: commentId, ...(!moderates(reader) && { authorId: reader.id }) }))
    .returning('postId')
    .executeTakeFirst();
  announce(tx, `posts/${(deleted ?? refuse('notFound')).postId}`);
}

export async function reportPost(
  tx: Tx,
  reader: Reader,
  postId: string,
  reason: ReportReason,
): Promise<void> {
  const { db } = tx;
  const post = await lockPost(tx, reader, postId);
  if (post.authorId === reader.id) refuse('forbidden');
  await db
    .insertInto('report')
    .values({ postId, reporterId: reader.id, reason, reviewed: 0 })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const open = db
    .selectFrom('report')
    .select('reporterId')
    .where((eb) => eb.and({ postId, reviewed: 0 }));
  if ((await open.execute()).length < REPORTS_TO_HIDE) return announce(tx, 'moderation');
  await db.updateTable('post').set({ hidden: 1 }).where('id', '=', postId).execute();
  announcePost(tx, post);
}

/** Either verdict settles the reports so far, so only new people can hide a restored post again. */
export async function moderatePost(tx: Tx, reader: Reader, postId: string, hidden: boolean): Promise<void> {
  const post = await lockPost(tx, reader, postId);
  await tx.db
    .updateTable('post')
    .set({ hidden: hidden ? 1 : 0 })
    .where('id', '=', postId)
    .execute();
  await tx.db.updateTable('report').set({ reviewed: 1 }).where('postId', '=', postId).execute();
  announcePost(tx, post);
}
