import { expect, test } from 'vitest';
import { DAY_MS } from '@/domain/calendar';
import { clientOf, introduce, ONBOARDING } from '@/test/client';
import { startServer, TODAY } from '@/test/server';
import { listenAs } from '@/test/socket';

const coachOf = async (member) => (await member.get('/me')).coachId;

test('onboarding makes the profile, one weigh-in and one weight goal at 0%, even when sent twice', async () => {
  const server = await startServer();
  const ann = await server.account('member');
  const send = () => ann.call('POST', '/me/onboarding', { ...ONBOARDING, role: 'admin', coachId: ann.id });
  expect((await Promise.all([send(), send()])).map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await ann.get('/me')).toMatchObject({
    name: ONBOARDING.name,
    role: 'member',
    coachId: null,
    threadId: null,
    weekStart: 1,
  });
  expect(await ann.list('measurements')).toMatchObject([{ date: TODAY, kind: 'weight', valueMetric: 90 }]);
  expect(await ann.list('goals')).toMatchObject([
    { type: 'weight', startValue: 90, target: 80, progress: 0, status: 'active' },
  ]);
});

test('bad answers are refused with the field and its limit, and nothing is made', async () => {
  const server = await startServer();
  const ann = await server.account('member');
  for (const [field, value, message] of [
    ['startWeightKg', 400, '25–350 kg'],
    ['targetWeightKg', 50, 'at least 50.4 kg'],
    ['targetWeightKg', 90, 'must differ'],
    ['birthYear', 2010, '2009 or earlier'],
    ['timeZone', 'Europe/Atlantis', 'not valid'],
    ['sex', 'other', 'not valid'],
    ['name', '  ', 'Name'],
  ]) {
    const { status, body } = await ann.call('POST', '/me/onboarding', { ...ONBOARDING, [field]: value });
    expect({ status, ...body.error }).toMatchObject({
      status: 400,
      field,
      message: expect.stringContaining(message),
    });
  }
  expect(await ann.list('records')).toEqual([]);
});

test('a member gets the accepting coach with the fewest members', async () => {
  const server = await startServer();
  const busy = await server.coach();
  await server.member();
  await server.member();
  await server.coach({ acceptingMembers: false });
  await server.admin();
  const free = await server.coach();
  const arrivals = await Promise.all([1, 2, 3, 4].map(() => server.member()));
  expect((await Promise.all(arrivals.map(coachOf))).sort()).toEqual(
    [busy.id, free.id, free.id, free.id].sort(),
  );
});

test('a member with no coach gets the first to open her invite, and is told at once', async () => {
  const server = await startServer();
  const [ann, admin] = [await server.member(), await server.admin()];
  const socket = await listenAs(server, ann);
  await admin.post('/admin/invites', { role: 'coach', email: 'cora@example.test' });
  const [{ token }] = await server.mailTo('cora@example.test');
  expect(await coachOf(await server.member())).toBeNull();

  const cora = clientOf(server, await server.anonymous.post('/auth/magic', { token }));
  await socket.receives({ type: 'stale' });
  await introduce(cora, { name: 'Cora' });
  expect(await ann.get('/me')).toMatchObject({
    coachId: cora.id,
    coach: { name: 'Cora' },
    threadId: expect.any(String),
  });
});

test('reassignment ends the former coach’s access at once, and opens a new thread', async () => {
  const server = await startServer();
  const [former, ann, next, admin] = [
    await server.coach(),
    await server.member(),
    await server.coach(),
    await server.admin(),
  ];
  const reassign = (member, { id }) =>
    admin.call('PUT', `/admin/members/${member.id}/coach`, { coachId: id });
  const statuses = () =>
    Promise.all(
      [former, next].map(async (coach) => (await coach.call('GET', `/members/${ann.id}/goals`)).status),
    );
  const { threadId } = await ann.get('/me');
  expect(await statuses()).toEqual([200, 404]);

  for (const refused of [reassign(ann, admin), reassign(ann, ann), reassign(former, next)])
    expect((await refused).status).toBe(404);
  await reassign(ann, next);
  expect(await statuses()).toEqual([404, 200]);
  expect((await ann.get('/me')).threadId).not.toBe(threadId);
});

test.each([
  [6.9, 200],
  [7.1, 401],
])('an invite that is %d days old gets a %i', async (days, status) => {
  const server = await startServer();
  await (await server.admin()).post('/admin/invites', { role: 'admin', email: 'al@example.test' });
  const [{ token }] = await server.mailTo('al@example.test');
  server.advance(Math.round(days * DAY_MS));
  expect((await server.anonymous.call('POST', '/auth/magic', { token })).status).toBe(status);
});

test('an admin can pass on the link herself, and can never use one to sign in as someone who has joined', async () => {
  const server = await startServer();
  const admin = await server.admin();
  const invitee = { role: 'coach', email: 'cora@example.test' };
  const tokenFrom = async () => (await admin.post('/admin/invites', invitee)).link.split('#token=')[1];
  const [kept, passedOn] = [await tokenFrom(), await tokenFrom()];
  const socket = await listenAs(server, admin);

  const cora = clientOf(server, await server.anonymous.post('/auth/magic', { token: passedOn }));
  expect(await cora.get('/me')).toMatchObject(invitee);
  await socket.receives({ type: 'stale', topic: 'admin/people' });
  expect((await server.anonymous.call('POST', '/auth/magic', { token: kept })).status).toBe(401);
  expect((await admin.call('POST', '/admin/invites', invitee)).body.error.code).toBe('emailTaken');
});

test('an invite is refused for a member’s address', async () => {
  const server = await startServer();
  const [ann, admin] = [await server.member(), await server.admin()];
  expect((await admin.call('POST', '/admin/invites', { role: 'coach', email: ann.email })).status).toBe(409);
  expect((await ann.get('/me')).role).toBe('member');
});

test('an admin pages through every account, and sees no health data', async () => {
  const server = await startServer();
  const people = [await server.admin(), await server.coach(), await server.member()];
  const first = await people[0].get('/admin/people?limit=2');
  const second = await people[0].get(`/admin/people?limit=2&after=${first.next}`);
  const items = [...first.items, ...second.items];
  expect(items.map(({ id }) => id).sort()).toEqual(people.map(({ id }) => id).sort());
  expect(second.next).toBeUndefined();
  expect(JSON.stringify(items)).not.toMatch(/height|weight|birth|password/i);
});
