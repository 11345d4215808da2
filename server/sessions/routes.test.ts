import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '@/domain/calendar';
import { addClass, book, hangUp, join, leave, namesIn, openSlot, outcome, timing } from '@/test/meetings';
import { startServer, TODAY } from '@/test/server';
import { listenAs } from '@/test/socket';
import { withdrawFromMeetings } from './withdraw';

const DAY = 24 * 60;

async function pair() {
  const server = await startServer();
  const coach = await server.coach();
  const member = await server.member();
  const saved = async ({ id }) =>
    (await server.db.selectFrom('session').select('status').where('id', '=', id).executeTakeFirst()).status;
  const offered = async () => (await member.get(`/experts/${coach.id}/slots`)).items.map(({ id }) => id);
  return { server, coach, member, saved, offered };
}

const tryBooking = (member, slotId) => outcome(member.call('POST', '/sessions', { slotId }));
const cancel = (person, { id }) => outcome(person.call('POST', `/sessions/${id}/cancel`));

describe('slots', () => {
  test('a weekly slot keeps its time on the wall clock when the clocks go back', async () => {
    const { coach } = await pair();
    const { items } = await coach.post('/slots', {
      date: '2027-10-26',
      time: '09:00',
      durationMin: 30,
      weeks: 2,
    });
    expect(items.map(({ start }) => start)).toEqual(['2027-10-26T08:00:00.000Z', '2027-11-02T09:00:00.000Z']);
  });

  test('a weekly slot is removed from one week on, across a clock change, sparing bookings and other times', async () => {
    const { server, coach, member } = await pair();
    const run = { date: '2027-10-12', time: '09:00', durationMin: 30, weeks: 5 };
    const open = async (host, fields) => (await host.post('/slots', { ...run, ...fields })).items;
    const left = async (host) => (await host.get('/slots')).items.map(({ id }) => id).sort();
    const [before, from, booked] = await open(coach);
    const unlike = [
      ...(await open(coach, { time: '10:00' })),
      ...(await open(coach, { date: '2027-10-13' })),
      ...(await open(coach, { date: '2027-11-16', durationMin: 45 })),
    ];
    const colleague = await server.coach();
    await open(colleague);
    await member.post('/sessions', { slotId: booked.id });

    const remove = (host, { id }) => outcome(host.call('DELETE', `/slots/${id}?weekly=true`));
    expect(await remove(colleague, from)).toBe('notFound');
    expect(await remove(coach, booked)).toBe('slotBooked');
    expect(await remove(coach, from)).toBe('ok');
    expect(await left(coach)).toEqual([before, booked, ...unlike].map(({ id }) => id).sort());
    expect(await left(colleague)).toHaveLength(5);
  });

  test.each([
    [{ date: '2027-06-14' }, { code: 'pastDate', field: 'date' }],
    [
      { date: TODAY, time: '10:00' },
      { code: 'pastDate', field: 'time' },
    ],
    [{ date: '2028-07-01' }, { code: 'tooFarAhead', field: 'date' }],
    [{ durationMin: 10 }, { code: 'outOfRange', field: 'durationMin' }],
    [{ weeks: 27 }, { code: 'outOfRange', field: 'weeks' }],
  ])('%o is refused', async (fields, error) => {
    const { server, coach } = await pair();
    expect((await coach.call('POST', '/slots', { ...timing(server), ...fields })).body).toMatchObject({
      error,
    });
  });

  test('a run of slots that meets a slot or a class opens none, and names the day', async () => {
    const { server, coach } = await pair();
    await addClass(server, coach, { inMinutes: 7 * DAY + 20 });
    const { body } = await coach.call('POST', '/slots', { ...timing(server), weeks: 3 });
    expect(body.error.message).toBe('You already have a slot or a class at that time on 22 June 2027.');
    expect((await coach.get('/slots')).items).toEqual([]);
    await openSlot(server, coach, 5);
    await openSlot(server, coach, 35);
    expect(await outcome(coach.call('POST', '/slots', timing(server, 64)))).toBe('timeTaken');
  });

  test('a member is offered her coach, and any other expert with an open slot', async () => {
    const { server, coach, member } = await pair();
    const dietitian = await server.coach({ name: 'Dee', specialty: 'dietitian' });
    await server.coach({ name: 'Never free' });
    await openSlot(server, dietitian);
    expect((await member.get('/experts')).items).toEqual([
      { id: coach.id, name: 'Cora Coleman', specialty: 'personalTrainer' },
      { id: dietitian.id, name: 'Dee', specialty: 'dietitian' },
    ]);
  });
});

describe('booking', () => {
  test('50 members racing for one slot make one session', async () => {
    const { server, coach } = await pair();
    const slot = await openSlot(server, coach);
    const members = await Promise.all(Array.from({ length: 50 }, () => server.member()));
    const outcomes = await Promise.all(members.map((member) => tryBooking(member, slot.id)));
    expect(outcomes.sort()).toEqual(['ok', ...Array(49).fill('slotTaken')]);
    expect((await coach.get('/sessions')).items).toHaveLength(1);
  });

  test('booking again after a lost reply gives the same session, and tells the coach', async () => {
    const { server, coach, member, offered } = await pair();
    const socket = await listenAs(server, coach);
    const session = await book(server, member, coach);
    expect(await member.post('/sessions', { slotId: session.slotId })).toEqual(session);
    expect(await offered()).toEqual([]);
    expect(await outcome(coach.call('DELETE', `/slots/${session.slotId}`))).toBe('slotBooked');
    await socket.receives({ type: 'stale', topic: 'sessions' });
  });

  test('a member cannot be in two sessions at once, book a slot that has begun, or hold more than ten', async () => {
    const { server, coach, member } = await pair();
    const other = await server.coach();
    for (let hour = 1; hour <= 10; hour++) await book(server, member, coach, 60 * hour);
    expect(await tryBooking(member, (await openSlot(server, other, 75)).id)).toBe('alreadyBooked');
    const soon = await openSlot(server, other, 5);
    expect(await tryBooking(member, soon.id)).toBe('tooMany');
    server.advance(5 * MINUTE_MS);
    expect(await tryBooking(member, soon.id)).toBe('slotTaken');
  });

  test('cancelling more than 24 hours ahead frees the slot', async () => {
    const { server, coach, member, offered } = await pair();
    const session = await book(server, member, coach, DAY + 1);
    expect(await cancel(member, session)).toBe('ok');
    expect(await offered()).toEqual([session.slotId]);
    expect(await tryBooking(member, session.slotId)).toBe('ok');
  });

  test('cancelling 24 hours ahead blocks the slot until the coach reopens it', async () => {
    const { server, coach, member, offered } = await pair();
    const session = await book(server, member, coach, DAY);
    await cancel(member, session);
    expect((await coach.get('/slots')).items).toMatchObject([{ booked: false, blocked: true }]);
    expect(await tryBooking(member, session.slotId)).toBe('slotTaken');
    await coach.post(`/slots/${session.slotId}/reopen`);
    expect(await offered()).toEqual([session.slotId]);
  });
});

describe('a session', () => {
  test('opens 10 minutes before, and is live once the first party joins', async () => {
    const { server, coach, member, saved } = await pair();
    const session = await book(server, member, coach, 11);
    server.advance(MINUTE_MS - 1);
    expect(await join(member, session)).toBe('roomNotOpen');
    server.advance(1);
    expect(await join(member, session)).toBe('ok');
    expect(await saved(session)).toBe('live');
    expect(await cancel(member, session)).toBe('alreadyStarted');
  });

  test('is not ended by leaving, and can be hung up only once both have joined', async () => {
    const { server, coach, member, saved } = await pair();
    const session = await book(server, member, coach);
    await join(member, session);
    expect(await hangUp(member, session)).toBe('notBothJoined');
    await join(coach, session);
    expect(await namesIn(member, session)).toEqual(['Cora Coleman', 'Ann Archer']);
    await leave(coach, session);
    expect(await namesIn(member, session)).toEqual(['Ann Archer']);
    expect(await saved(session)).toBe('live');
    expect(await hangUp(member, session)).toBe('ok');
    expect(await saved(session)).toBe('completed');
    expect(await join(coach, session)).toBe('roomClosed');
  });

  test('that nobody joins within 15 minutes is a no-show, and a live one completes at its end', async () => {
    const { server, coach, member, saved } = await pair();
    const missed = await book(server, member, coach);
    const punctual = await server.member();
    const kept = await book(server, punctual, await server.coach());
    await join(punctual, kept);
    server.advance(20 * MINUTE_MS - 2000);
    await server.settle();
    expect(await saved(missed)).toBe('booked');
    await server.settle();
    expect([await saved(missed), await saved(kept)]).toEqual(['noShow', 'live']);
    expect(await join(member, missed)).toBe('roomClosed');
    expect((await member.get('/appointments')).items).toEqual([]);
    server.advance(15 * MINUTE_MS);
    await server.settle();
    expect(await saved(kept)).toBe('completed');
    expect((await member.get('/sessions?when=past')).items).toMatchObject([{ status: 'noShow' }]);
  });
});

describe('someone who leaves', () => {
  test('as a member frees her slot, however late', async () => {
    const { server, coach, member, offered } = await pair();
    const other = await server.member();
    const session = await book(server, other, coach);
    await server.services.transact((tx) => withdrawFromMeetings(tx, other.id));
    expect(await offered()).toEqual([session.slotId]);
    expect(await tryBooking(member, session.slotId)).toBe('ok');
  });

  test('as a coach leaves nobody waiting for her', async () => {
    const { server, coach, member, offered } = await pair();
    await book(server, member, coach, 60);
    await openSlot(server, coach, 120);
    const { id } = await addClass(server, coach);
    await member.put(`/classes/${id}/registration`, { registered: true });
    expect((await member.get('/appointments')).items).toMatchObject([
      { kind: 'class', title: 'Chair yoga' },
      { kind: 'session', title: 'Cora Coleman' },
    ]);
    await server.services.transact((tx) => withdrawFromMeetings(tx, coach.id));
    expect((await member.get('/appointments')).items).toEqual([]);
    expect((await member.get('/sessions')).items).toMatchObject([{ status: 'cancelled' }]);
    expect((await member.get('/classes')).items).toMatchObject([{ status: 'cancelled' }]);
    expect(await offered()).toEqual([]);
  });
});
