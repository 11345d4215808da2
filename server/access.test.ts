import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { clientFrameSchema } from '@/domain/chat/frames';
import { RECORD_TYPES } from '@/domain/records/registry';
import { addCommunity, addPost } from '@/test/communities';
import { imported } from '@/test/imports';
import { addClass, book, CLASS, openSlot, timing } from '@/test/meetings';
import { putSamples } from '@/test/samples';
import { startServer } from '@/test/server';
import { listenAs, openSocket } from '@/test/socket';
import { film, NEW_EXERCISE } from '@/test/videos';
import { ROUTES } from './routes';

// Who may do what is written out here, apart from the policy, so that the two check each other.

// The owner goes last, in case her call ends her account. `loner` is a member with no coach.
const EVERYONE = ['anonymous', 'admin', 'otherCoach', 'loner', 'otherMember', 'ownCoach', 'owner'];
const SIGNED_IN = EVERYONE.filter((who) => who !== 'anonymous');
const MEMBERS = ['owner', 'otherMember', 'loner'];
const COACHES = ['ownCoach', 'otherCoach'];

/**
 * Those not allowed get `refusal`, or 401 when anonymous. An empty body is enough, since a 400 shows that the
 * caller was let in. `:id` and `:memberId` are the owner's, and `:planId` and the like name her sample records.
 * `prepare(world)` may give other `{ params, body }`.
 */
const only = (allowed, refusal = 403, prepare = undefined) => ({ allowed, refusal, prepare });
const anyone = only(EVERYONE);
const signedIn = only(SIGNED_IN);
const admin = only(['admin']);
const ownerOrCoach = only(['owner', 'ownCoach'], 404);

async function filmedExercise({ server, ownCoach }) {
  const { id } = await ownCoach.post('/exercises', NEW_EXERCISE);
  const { videoUrl } = await film(server, ownCoach, id);
  return { params: { exerciseId: id, key: videoUrl.split('/').pop() } };
}
const herExercise = (body) =>
  only(['ownCoach', 'admin'], 403, async (world) => ({ ...(await filmedExercise(world)), body }));

/** `refusal` may also be a function, from each person to her status. */
const byRole = (roles) => (who) => (roles.includes(who) ? 404 : 403);
const herSlot = only(['ownCoach'], byRole(COACHES), async ({ server, ownCoach }) => ({
  params: { slotId: (await openSlot(server, ownCoach)).id },
}));
const theirSession = only(['owner', 'ownCoach'], 404, async ({ server, owner, ownCoach }) => {
  const { id, roomId } = await book(server, owner, ownCoach);
  return { params: { sessionId: id, roomId } };
});
const aClass =
  (body) =>
  async ({ server, ownCoach }) => ({
    params: { classId: (await addClass(server, ownCoach)).id },
    body: body?.(server),
  });
const herClass = (body) => only(['ownCoach'], byRole(COACHES), aClass(body));

/** Only the owner has joined the community, and she wrote its one post and comment. */
const aPost =
  (body) =>
  async ({ admin, owner }) => {
    const communityId = await addCommunity(admin, [owner]);
    const { id: postId } = await addPost(owner, communityId);
    const commentId = randomUUID();
    await owner.post(`/posts/${postId}/comments`, { id: commentId, body: 'And another thing' });
    return { params: { communityId, postId, commentId }, body };
  };
const STAFF = [...COACHES, 'admin'];
const insiders = (refusal, body) => only(['owner', ...STAFF], refusal, aPost(body));

const ROUTE_ACCESS = {
  'GET /health': anyone,
  'GET /service': anyone,
  'GET /openapi.json': anyone,
  'POST /auth/signup': anyone,
  'POST /auth/login': anyone,
  'POST /auth/magic': anyone,
  'POST /auth/refresh': only(EVERYONE, 403, () => ({ body: { refreshToken: '' } })),
  'POST /auth/first-admin': anyone,
  'POST /auth/deleted': anyone,
  'POST /auth/logout': signedIn,
  'PUT /me/password': signedIn,
  'GET /me': signedIn,
  'GET /me/export': signedIn,
  'DELETE /me': signedIn,
  'PUT /me/push-token': signedIn,
  'POST /me/onboarding': only(MEMBERS),
  'PUT /me/staff-profile': only([...COACHES, 'admin']),
  'GET /admin/people': admin,
  'POST /admin/invites': admin,
  'PUT /admin/staff/:staffId': only(['admin'], 403, ({ ownCoach }) => ({ params: { staffId: ownCoach.id } })),
  'PUT /admin/staff/:staffId/active': only(['admin'], 403, ({ ownCoach }) => ({
    params: { staffId: ownCoach.id },
  })),
  'PUT /admin/members/:memberId/coach': admin,
  'POST /sync': signedIn,
  'GET /members/:id/workouts': ownerOrCoach,
  'GET /members/:id/measurements': ownerOrCoach,
  'GET /members/:id/meals': ownerOrCoach,
  'GET /members/:id/goals': ownerOrCoach,
  'GET /members/:id/badges': ownerOrCoach,
  'GET /members/:id/records': ownerOrCoach,
  'GET /threads': signedIn,
  'GET /threads/:threadId/messages': only(['owner', 'ownCoach'], 404, async ({ owner }) => ({
    params: await owner.get('/me'),
  })),
  'GET /members': only(COACHES),
  'POST /plan-assignments': only(COACHES),
  'POST /me/plans': only(MEMBERS),
  'POST /members/:id/plans/:planId/archive': ownerOrCoach,
  'PUT /members/:id/pauses/:planPauseId': only(['ownCoach'], 404),
  'PUT /members/:id/workouts/:workoutLogId/comment': only(['ownCoach'], 404),
  'PUT /members/:id/meal-target': only(['ownCoach'], 404),
  'PUT /members/:id/meal-tip': only(['ownCoach'], 404),
  'GET /exercises': signedIn,
  'GET /plan-templates': signedIn,
  'POST /plan-templates': only(COACHES),
  'PUT /plan-templates/:templateId': only(COACHES, 403, () => ({ params: { templateId: randomUUID() } })),
  'DELETE /plan-templates/:templateId': only(COACHES, 403, () => ({ params: { templateId: randomUUID() } })),
  'PUT /members/:id/plans/:planId': only(['ownCoach'], 404),
  'GET /badges': signedIn,
  'GET /slots': only(COACHES),
  'POST /slots': only(COACHES),
  'DELETE /slots/:slotId': herSlot,
  'POST /slots/:slotId/reopen': herSlot,
  'GET /experts': only(MEMBERS),
  'GET /experts/:expertId/slots': only(MEMBERS, 403, ({ ownCoach }) => ({
    params: { expertId: ownCoach.id },
  })),
  'POST /sessions': only(MEMBERS),
  'GET /sessions': signedIn,
  'POST /sessions/:sessionId/cancel': theirSession,
  'GET /appointments': signedIn,
  'GET /meeting-changes': signedIn,
  'DELETE /meeting-changes/:meetingId': only(SIGNED_IN, 403, () => ({ params: { meetingId: randomUUID() } })),
  'GET /classes': signedIn,
  'GET /classes/:classId': only(SIGNED_IN, 403, aClass()),
  'PUT /classes/:classId': herClass((server) => ({ ...CLASS, ...timing(server) })),
  'POST /classes/:classId/cancel': herClass(),
  'PUT /classes/:classId/replay': herClass(() => ({ key: null })),
  'PUT /classes/:classId/registration': only(MEMBERS, 403, aClass()),
  'GET /rooms/:roomId': theirSession,
  'PUT /rooms/:roomId/presence': theirSession,
  'DELETE /rooms/:roomId/presence': theirSession,
  'POST /rooms/:roomId/end': theirSession,
  'GET /communities': signedIn,
  'PUT /communities/:communityId': only(['admin'], 403, aPost()),
  'DELETE /communities/:communityId': only(['admin'], 403, aPost()),
  'PUT /communities/:communityId/membership': only(MEMBERS, 403, aPost()),
  'GET /communities/:communityId/posts': insiders(403),
  // Once the admin has used the id, it is merely invalid for the others who are let in.
  'POST /communities/:communityId/posts': insiders(403, { id: randomUUID(), body: 'Hello' }),
  'GET /posts/:postId': insiders(404),
  'DELETE /posts/:postId': only(['owner'], 404, aPost()),
  'PUT /posts/:postId/like': insiders(404, { liked: true }),
  'GET /posts/:postId/comments': insiders(404),
  'POST /posts/:postId/comments': insiders(404, { id: randomUUID(), body: 'Hello' }),
  // The admin goes first, and leaves the rest nothing to delete. The communities' own tests try each.
  'DELETE /post-comments/:commentId': only(['admin'], 404, aPost()),
  'POST /posts/:postId/reports': only(MEMBERS, 403, aPost()),
  'PUT /posts/:postId/hidden': only(STAFF, 403, aPost()),
  'GET /moderation': only(STAFF),
  'GET /admin/badges': admin,
  'GET /admin/badge-reach': admin,
  'PUT /admin/badges/:badgeId': only(['admin'], 403, () => ({ params: { badgeId: randomUUID() } })),
  'PUT /admin/badges/:badgeId/retired': only(['admin'], 403, () => ({ params: { badgeId: randomUUID() } })),
  'GET /wins': only(COACHES),
  'POST /exercises': only([...COACHES, 'admin']),
  'PUT /exercises/:exerciseId': herExercise(NEW_EXERCISE),
  'PUT /exercises/:exerciseId/retired': herExercise({ retired: true }),
  'PUT /exercises/:exerciseId/video': only([...COACHES, 'admin'], 403, filmedExercise),
  'POST /imports': only(MEMBERS),
  'POST /imports/files': only(MEMBERS),
  'GET /me/file-imports': only(MEMBERS),
  'DELETE /me/file-imports/:importId': only(['owner'], byRole(MEMBERS), async ({ owner, server }) => ({
    params: await imported(server, owner, 'Date,Weight (kg)\n2027-01-05,88'),
  })),
  'POST /me/exercises/:ownExerciseId/merge': only(MEMBERS),
  'GET /me/devices': only(MEMBERS),
  'POST /me/devices/:provider': only(MEMBERS, 403, () => ({ params: { provider: 'watch' } })),
  'DELETE /me/devices/:provider': only(MEMBERS, 403, () => ({ params: { provider: 'watch' } })),
  'POST /media': signedIn,
  'GET /media/:key': only(SIGNED_IN, 403, filmedExercise),
  'GET /media/:key/link': only(SIGNED_IN, 403, filmedExercise),
};

const hers = { readers: ['owner', 'ownCoach'], editors: ['owner'], deleters: ['owner'] };
const givenToHer = { ...hers, editors: [], deleters: [] };

const RECORD_ACCESS = {
  profile: { ...hers, deleters: [] },
  intake: hers,
  reminderPref: { ...hers, readers: ['owner'] },
  measurement: hers,
  progressPhoto: hers,
  stepCount: hers,
  mealEntry: hers,
  savedFood: hers,
  nutritionAnswers: hers,
  targetBasis: givenToHer,
  coachTarget: givenToHer,
  mealTip: givenToHer,
  habit: hers,
  habitLog: hers,
  plan: givenToHer,
  planWorkout: givenToHer,
  planPause: hers,
  workoutChange: hers,
  ownExercise: givenToHer,
  workoutLog: hers,
  workoutComment: givenToHer,
  goal: hers,
  goalEntry: hers,
  userBadge: givenToHer,
  badgeSeen: hers,
};

async function makeWorld() {
  const server = await startServer();
  const ownCoach = await server.coach();
  const owner = await server.member();
  const otherCoach = await server.coach();
  const otherMember = await server.member();
  const loner = await server.member();
  await server.db.updateTable('account').set({ coachId: null }).where('id', '=', loner.id).execute();
  const staff = { ownCoach, otherCoach, admin: await server.admin() };
  const people = { anonymous: server.anonymous, owner, otherMember, loner, ...staff };
  return { server, ...people, rows: await putSamples(server, owner) };
}

/** The names of those for whom `attempt` succeeds. */
async function thoseWho(world, attempt, names = SIGNED_IN) {
  const found = [];
  for (const who of names) if (await attempt(world[who], who)) found.push(who);
  return new Set(found);
}

const SIGNATURES = ROUTES.map(({ method, path }) => `${method} ${path}`);

test('every route and every record type has an entry here', () => {
  expect(Object.keys(ROUTE_ACCESS).sort()).toEqual([...SIGNATURES].sort());
  expect(Object.keys(RECORD_ACCESS).sort()).toEqual([...RECORD_TYPES].sort());
});

async function checkAccess(world, signature) {
  const { allowed, refusal, prepare } = ROUTE_ACCESS[signature];
  const [method, pattern] = signature.split(' ');
  const { params, body = method === 'GET' ? undefined : {} } = (await prepare?.(world)) ?? {};
  const known = { id: world.owner.id, memberId: world.owner.id, ...params };
  const path = pattern.replace(/:(\w+)/g, (_, name) => known[name] ?? world.rows[name.slice(0, -2)].id);

  const refusalOf = typeof refusal === 'function' ? refusal : () => refusal;
  const [got, wanted] = [{}, {}];
  for (const who of EVERYONE) {
    const { status } = await world[who].call(method, path, body);
    got[who] = status < 500 && ![401, 403, 404].includes(status) ? 'let in' : status;
    wanted[who] = allowed.includes(who) ? 'let in' : who === 'anonymous' ? 401 : refusalOf(who);
  }
  expect.soft(got, signature).toEqual(wanted);
}

const SIGNS_OUT = ['POST /auth/logout', 'DELETE /me'];
const canShareWorld = (signature) => !SIGNS_OUT.includes(signature) && !ROUTE_ACCESS[signature]?.prepare;

test('each route that needs no preparation lets in only those whom it should', async () => {
  const world = await makeWorld();
  for (const signature of SIGNATURES.filter(canShareWorld)) await checkAccess(world, signature);
});

test.each(SIGNATURES.filter((signature) => !canShareWorld(signature)))(
  '%s lets in only those whom it should',
  async (signature) => checkAccess(await makeWorld(), signature),
);

test('a member with no coach is open to nobody else', async () => {
  const world = await makeWorld();
  for (const { path } of ROUTES.filter(
    (route) => route.method === 'GET' && /^\/members\/:id[^:]*$/.test(route.path),
  )) {
    const reads = async (person) =>
      (await person.call('GET', path.replace(':id', world.loner.id))).status < 400;
    expect(
      await thoseWho(
        world,
        reads,
        EVERYONE.filter((who) => who !== 'loner'),
      ),
      path,
    ).toEqual(new Set());
  }
});

test.each(clientFrameSchema.options.map(({ shape }) => shape.type.value))(
  'the socket event %s is taken from, and heard by, only the two in the thread',
  async (type) => {
    const world = await makeWorld();
    const sockets = {};
    for (const who of SIGNED_IN) sockets[who] = await listenAs(world.server, world[who]);
    const { threadId } = await world.owner.get('/me');
    await sockets.owner.say('First');
    const { id: messageId } = await sockets.ownCoach.say('Second', { threadId });
    const frame = () => ({ type, threadId, messageId, clientId: randomUUID(), body: 'Third' });

    const isTaken = async (_, who) => (await sockets[who].refusalsOf(frame())).length === 0;
    expect(await thoseWho(world, isTaken)).toEqual(new Set(['owner', 'ownCoach']));
    const heard = async (_, who) => {
      await sockets[who].refusalsOf();
      return sockets[who].frames.some((each) => each.threadId === threadId);
    };
    expect(await thoseWho(world, heard)).toEqual(new Set(['owner', 'ownCoach']));
    expect(await (await openSocket(world.server, frame())).closed).toBe(1008);
  },
);

describe.each(Object.keys(RECORD_ACCESS))('a member’s %s', (type) => {
  const { readers, editors, deleters } = RECORD_ACCESS[type];

  test('is read, changed and referred to only by those who should', async () => {
    const world = await makeWorld();
    const { id, value } = world.rows[type];
    const holds = (reply) => JSON.stringify(reply).includes(`"type":"${type}","id":"${id}"`);
    const reads = async (person) => holds(await person.call('GET', `/members/${world.owner.id}/records`));
    expect(await thoseWho(world, reads, EVERYONE)).toEqual(new Set(readers));

    const isSentIt = async (person) => holds(await person.sync([{ type, id, value, editedAt: 0 }]));
    expect(await thoseWho(world, isSentIt)).toEqual(new Set(['owner']));

    const writes = (next) => async (person) => (await person.write(type, next, { id })).status !== 'rejected';
    expect(await thoseWho(world, writes(value))).toEqual(new Set(editors));

    // Any field that holds the id of another of her records is a reference, whether or not it is declared.
    const herIds = Object.values(world.rows).map((row) => row.id);
    const references = Object.keys(value).filter((field) => herIds.includes(value[field]));
    const theirs = await putSamples(world.server, world.otherMember);
    for (const field of references) {
      for (const target of [value[field], randomUUID()]) {
        const own = theirs[type];
        const forged = { ...own.value, [field]: target };
        const verdict = await world.otherMember.write(type, forged, {
          id: own.id.replace(own.value[field], target),
        });
        expect(verdict.error?.code, field).toMatch(
          editors.length > 0 ? /^notFound$/ : /^(notFound|readOnly)$/,
        );
      }
    }

    expect(await thoseWho(world, writes(null))).toEqual(new Set(deleters));
  });
});
