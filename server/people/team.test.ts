import { expect, test } from 'vitest';
import { SOCKET_UNAUTHORIZED } from '@/domain/sync';
import { PASSWORD } from '@/test/client';
import { startServer } from '@/test/server';
import { listenAs } from '@/test/socket';

const setActive = (admin, { id }, active) => admin.call('PUT', `/admin/staff/${id}/active`, { active });
const coachOf = async (member) => (await member.get('/me')).coachId;

test('an admin edits an expert, and her members see it', async () => {
  const server = await startServer();
  const [admin, coach, ann] = [await server.admin(), await server.coach(), await server.member()];
  const edit = { name: 'Dr Cora Coleman', specialty: 'menopauseSpecialist', acceptingMembers: false };
  await admin.put(`/admin/staff/${coach.id}`, edit);
  expect(await coach.get('/me')).toMatchObject({ ...edit, timeZone: 'Europe/London' });
  expect((await ann.get('/me')).coach).toEqual({ name: edit.name, specialty: edit.specialty });
  expect(await coachOf(await server.member())).toBeNull();

  expect((await admin.call('PUT', `/admin/staff/${ann.id}`, edit)).status).toBe(404);
  expect((await admin.call('PUT', `/admin/staff/${coach.id}`, { ...edit, specialty: 'wizard' })).status).toBe(
    400,
  );
});

test('a deactivated coach is shut out, and her members are shared among the others', async () => {
  const server = await startServer();
  const [admin, coach] = [await server.admin(), await server.coach()];
  Object.assign(coach, await coach.put('/me/password', { password: PASSWORD }));
  const members = [await server.member(), await server.member()];
  const others = [await server.coach(), await server.coach()];
  const socket = await listenAs(server, coach);

  await setActive(admin, coach, false);
  expect(await socket.closed).toBe(SOCKET_UNAUTHORIZED);
  expect(new Set(await Promise.all(members.map(coachOf)))).toEqual(new Set(others.map(({ id }) => id)));
  expect((await coach.call('GET', '/me')).status).toBe(401);

  const { email } = coach;
  const logIn = () => server.anonymous.call('POST', '/auth/login', { email, password: PASSWORD });
  await server.anonymous.post('/auth/magic', { email });
  const [{ token }] = await server.mailTo(email);
  const refusals = [
    await logIn(),
    await server.anonymous.call('POST', '/auth/magic', { token }),
    await admin.call('POST', '/admin/invites', { email, role: 'coach' }),
    await admin.call('PUT', `/admin/members/${members[0].id}/coach`, { coachId: coach.id }),
  ];
  expect(refusals.map(({ body }) => body.error.code)).toEqual([
    'deactivated',
    'deactivated',
    'deactivated',
    'notFound',
  ]);

  await setActive(admin, coach, true);
  expect((await logIn()).status).toBe(200);
});

test('with no other coach her members wait, and are matched when she is reactivated', async () => {
  const server = await startServer();
  const [admin, coach, ann] = [await server.admin(), await server.coach(), await server.member()];
  const socket = await listenAs(server, ann);
  await setActive(admin, coach, false);
  await socket.receives({ type: 'stale' });
  await admin.put(`/admin/staff/${coach.id}`, { name: 'Cora', acceptingMembers: true });
  expect(await ann.get('/me')).toMatchObject({ coachId: null, threadId: null });
  await setActive(admin, coach, true);
  expect(await coachOf(ann)).toBe(coach.id);
});

test('one admin always remains, and members cannot be deactivated', async () => {
  const server = await startServer();
  const [first, second] = [await server.admin(), await server.admin()];
  expect((await setActive(first, first, false)).status).toBe(403);
  expect((await setActive(first, await server.member(), false)).status).toBe(404);
  const replies = await Promise.all([setActive(first, second, false), setActive(second, first, false)]);
  expect(replies.filter(({ status }) => status === 204)).toHaveLength(1);
});
