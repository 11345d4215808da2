import type { Db, Tables } from '../db/schema';

type Reader = (db: Db, userId: string) => { execute(): Promise<object[]> };

/** Her rows in each table that does not hold a record type. Record types are exported from their own list. */
export const EXPORTED_TABLES = {
  thread: (db, id) =>
    db
      .selectFrom('thread')
      .selectAll()
      .where((eb) => eb.or({ memberId: id, coachId: id })),
  // A member gets both sides of her chats. A coach gets only her own words.
  message: (db, id) =>
    db
      .selectFrom('message')
      .innerJoin('thread', 'thread.id', 'message.threadId')
      .leftJoin('profile', 'profile.id', 'message.senderId')
      .select(['message.id', 'threadId', 'name as sender', 'body', 'imageKey', 'sentAt', 'readAt'])
      .where((eb) => eb.or({ memberId: id, senderId: id }))
      .orderBy('sentAt')
      .orderBy('seq'),
  session: (db, id) =>
    db
      .selectFrom('session')
      .selectAll()
      .where((eb) => eb.or({ memberId: id, coachId: id }))
      .orderBy('start'),
  registration: (db, id) =>
    db
      .selectFrom('registration')
      .innerJoin('liveClass', 'liveClass.id', 'registration.classId')
      .select(['classId', 'title', 'start', 'end'])
      .where('userId', '=', id)
      .orderBy('start'),
  membership: (db, id) =>
    db
      .selectFrom('membership')
      .innerJoin('community', 'community.id', 'membership.communityId')
      .select(['communityId', 'name'])
      .where('userId', '=', id),
  post: (db, id) => db.selectFrom('post').selectAll().where('authorId', '=', id).orderBy('createdAt'),
  postComment: (db, id) =>
    db.selectFrom('postComment').selectAll().where('authorId', '=', id).orderBy('createdAt'),
  postLike: (db, id) => db.selectFrom('postLike').select('postId').where('userId', '=', id),
  report: (db, id) => db.selectFrom('report').select(['postId', 'reason']).where('reporterId', '=', id),
  deviceLink: (db, id) =>
    db.selectFrom('deviceLink').select(['provider', 'lastSyncAt']).where('userId', '=', id),
  fileImport: (db, id) =>
    db.selectFrom('fileImport').selectAll().where('userId', '=', id).orderBy('importedAt'),
  pushToken: (db, id) => db.selectFrom('pushToken').select('platform').where('userId', '=', id),
  slot: (db, id) => db.selectFrom('slot').selectAll().where('coachId', '=', id).orderBy('start'),
  liveClass: (db, id) => db.selectFrom('liveClass').selectAll().where('hostId', '=', id).orderBy('start'),
  planTemplate: (db, id) => db.selectFrom('planTemplate').selectAll().where('coachId', '=', id),
  exercise: (db, id) => db.selectFrom('exercise').selectAll().where('createdBy', '=', id),
} satisfies Partial<Record<keyof Tables, Reader>>;

/** Every other table, and why it has no file. A test fails while a table is in neither list. */
export const UNEXPORTED_TABLES = {
  exportedAnotherWay: ['account', 'media'],
  secrets: ['signIn', 'token', 'link'],
  workedOutFromHerLogs: ['measureBest', 'recentRecords'],
  bookkeeping: [
    'ledger',
    'receipt',
    'job',
    'presence',
    'meetingChange',
    'importKey',
    'importChange',
    'rateLimit',
  ],
  nobodys: ['service', 'badge', 'community', 'deletedAccount'],
};
