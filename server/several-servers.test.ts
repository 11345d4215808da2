import { sql } from 'kysely';
import { expect, test as anyTest } from 'vitest';
import { MINUTE_MS } from '@/domain/calendar';
import { clientOf, PASSWORD } from '@/test/client';
import { onPostgres } from '@/test/database';
import { readOutbox } from '@/test/mail';
import { addClass, join } from '@/test/meetings';
import { upTo } from '@/test/records';
import { eventually, startServer } from '@/test/server';
import { listenAs } from '@/test/socket';

const test = anyTest.runIf(onPostgres);

async function twoServers(env = {}) {
  const first = await startServer({ env });
  return [first, await startServer({ env: { ...env, DATABASE_URL: first.environment.DATABASE_URL } })];
}

test('messages reach a coach on another server in order, and a repeat sent there is stored once', async () => {
  const [first, second] = await twoServers();
  const [coach, ann] = [await first.coach(), await first.member()];
  const [hers, coachs] = [await listenAs(first, ann), await listenAs(second, coach)];
  const bodies = [...upTo(20).map(String), '語'.repeat(2000)];
  const acks = [];
  for (const body of bodies) acks.push(await hers.say(body));
  await eventually(() => expect(coachs.ofType('message.new').map(({ body }) => body)).toEqual(bodies));
  expect(await (await listenAs(second, ann)).say('0', { clientId: acks[0].clientId })).toEqual(acks[0]);
});

test('a class takes only its capacity when members rush both servers', async () => {
  const servers = await twoServers();
  const liveClass = await addClass(servers[0], await servers[0].coach(), { capacity: 3 });
  const members = [];
  for (const index of upTo(12)) members.push(await servers[index % 2].member());
  for (const server of servers) server.advance(5 * MINUTE_MS);
  const outcomes = await Promise.all(members.map((member) => join(member, liveClass)));
  expect(outcomes.sort()).toEqual([...Array(9).fill('classFull'), 'ok', 'ok', 'ok']);
});

test('each mail is sent by one server only', async () => {
  const servers = await twoServers();
  const people = await Promise.all(upTo(20).map(() => servers[0].account('member')));
  await Promise.all(
    people.map(({ email }, index) => servers[index % 2].anonymous.post('/auth/magic', { email })),
  );
  await servers[0].settle();
  const mailsTo = ({ email }) =>
    servers.flatMap(({ environment }) => readOutbox(environment.DATA_DIR, email));
  expect(people.map((person) => mailsTo(person).length)).toEqual(people.map(() => 1));
});

test('a rate limit counts the calls to both, and stores no address', async () => {
  const servers = await twoServers({ RATE_LIMIT_SCALE: '0.2' });
  const login = (index) =>
    clientOf(servers[index % 2]).call('POST', '/auth/login', {
      email: 'ann@example.test',
      password: PASSWORD,
    });
  const statuses = (await Promise.all(upTo(6).map(login))).map(({ status }) => status);
  expect(statuses.sort()).toEqual([401, 401, 401, 429, 429, 429]);
  const counts = await servers[0].db.selectFrom('rateLimit').selectAll().execute();
  expect(JSON.stringify(counts)).not.toMatch(/example|127\.0/);
});

test('a server that may have missed events has its apps connect again', async () => {
  const [first, second] = await twoServers();
  const ann = await first.member();
  const socket = await listenAs(second, ann);
  await sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query like 'LISTEN%'`.execute(first.db);
  expect(await socket.closed).toBe(1012);

  const again = await listenAs(second, ann);
  first.services.events.publish({ type: 'frame', frame: { type: 'stale' } });
  await again.receives({ type: 'stale' });
  for (const { errors } of [first, second])
    expect(errors.splice(0).join()).toContain('terminating connection');
});
