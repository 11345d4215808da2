import type { Thread } from '@/domain/chat/message';
import { refuse } from '@/domain/problem';
import type { Db } from '../db/schema';
import { toMessage } from './tables';

/** A member reads all her threads. A coach reads one only while she is that member's coach. */
function threadsOf(db: Db, userId: string) {
  return db
    .selectFrom('thread')
    .innerJoin('account as member', 'member.id', 'thread.memberId')
    .select(['thread.id', 'thread.memberId', 'thread.coachId', 'member.coachId as presentCoachId'])
    .where((eb) =>
      eb('thread.memberId', '=', userId).or(
        eb('thread.coachId', '=', userId).and('member.coachId', '=', userId),
      ),
    );
}

const isCurrent = ({
  coachId,
  presentCoachId,
}: Record<'coachId' | 'presentCoachId', string | null>): boolean =>
  coachId !== null && coachId === presentCoachId;

export interface OwnThread {
  id: string;
  memberId: string;
  /** Who else may read it: nobody, once the coach is a former one. */
  otherId: string | undefined;
}

export async function findThread(db: Db, userId: string, threadId: string): Promise<OwnThread> {
  const thread =
    (await threadsOf(db, userId).where('thread.id', '=', threadId).executeTakeFirst()) ??
    refuse('notFound', 'threadId');
  const coachIfPresent = isCurrent(thread) ? (thread.coachId ?? undefined) : undefined;
  const { id, memberId } = thread;
  return { id, memberId, otherId: userId === memberId ? coachIfPresent : memberId };
}

export async function seesChatImage(db: Db, userId: string, key: string): Promise<boolean> {
  const holding = threadsOf(db, userId)
    .innerJoin('message', 'message.threadId', 'thread.id')
    .where('message.imageKey', '=', key);
  return (await holding.executeTakeFirst()) !== undefined;
}

/** Up to `count` threads, in id order. */
export async function listThreads(db: Db, userId: string, after: string, count: number): Promise<Thread[]> {
  const rows = await threadsOf(db, userId)
    .leftJoin('account as other', (join) =>
      join.on((eb) =>
        eb(
          'other.id',
          '=',
          eb
            .case()
            .when('thread.memberId', '=', userId)
            .then(eb.ref('thread.coachId'))
            .else(eb.ref('thread.memberId'))
            .end(),
        ),
      ),
    )
    .leftJoin('profile', 'profile.id', 'other.id')
    .select((eb) => {
      const messages = eb.selectFrom('message').whereRef('message.threadId', '=', 'thread.id');
      return [
        'profile.name',
        'other.specialty',
        messages.select('message.id').orderBy('message.seq', 'desc').limit(1).as('lastId'),
        messages
          .where('message.readAt', 'is', null)
          .where('message.senderId', '!=', userId)
          .select((inner) => inner.fn.countAll<number>().as('count'))
          .as('unread'),
      ];
    })
    .where('thread.id', '>', after)
    .orderBy('thread.id')
    .limit(count)
    .execute();

  const lastIds = rows.flatMap(({ lastId }) => lastId ?? []);
  const latest =
    lastIds.length > 0 ? await db.selectFrom('message').selectAll().where('id', 'in', lastIds).execute() : [];
  const lastOf = new Map(latest.map((row) => [row.threadId, toMessage(row)]));
  return rows.map(({ id, memberId, coachId, presentCoachId, name, specialty, unread }) => ({
    ...{ id, memberId, coachId, name, specialty },
    isCurrent: isCurrent({ coachId, presentCoachId }),
    unread: unread ?? 0,
    last: lastOf.get(id) ?? null,
  }));
}
