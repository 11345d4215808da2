import { expect, test, vi } from 'vitest';
import { IMPORTED_TYPES } from '@/domain/imports/request';
import { SEEDS } from '@/test/fuzz/dice';
import { fuzzWorld } from '@/test/fuzz/world';
import { upTo } from '@/test/records';
import { starterTemplates } from '../catalogue/templates';
import { ROUTES } from '../routes';

// Hundreds of calls take over a minute on a busy machine with PostgreSQL. One that hangs still fails.
vi.setConfig({ testTimeout: 300_000 });

const ROUNDS = 6;
const CALLERS = {
  anyone: ['member', 'anonymous'],
  signedIn: ['member', 'member', 'coach', 'admin'],
  memberOrDevice: ['member', 'watch'],
  staff: ['coach', 'admin'],
  ownerOrCoach: ['member', 'coach'],
  ownCoach: ['coach'],
};
/** Each of these can work only once for an account. */
const NEEDS_NEWCOMER = ['POST /auth/logout', 'PUT /me/password', 'DELETE /me', 'POST /me/onboarding'];

const encode = (value) =>
  encodeURIComponent((typeof value === 'string' ? value : String(JSON.stringify(value))).toWellFormed());

async function callOnce(world, { method, path, access, body, query }) {
  const { server, dice, values, member } = world;
  const signature = `${method} ${path}`;
  const who = dice.pick(CALLERS[access] ?? [access]);
  const caller = NEEDS_NEWCOMER.includes(signature)
    ? await server.account('member')
    : (world[who] ?? server.anonymous);

  const fixed = { id: member.id, provider: 'watch', ...world.hardToFind[signature] };
  const filled = path.replace(/:(\w+)/g, (_, name) =>
    dice.chance(10) ? `${encode(values.spoil())}-` : (fixed[name] ?? world.idFor(name)),
  );
  const asked = query && { ...values.valid(query), ...(dice.chance(70) && { after: undefined }) };
  const pairs = Object.entries(values.maybeSpoil(asked) ?? {}).filter(([, value]) => value !== undefined);
  const url = `${filled}?${pairs
    .slice(0, 9)
    .map(([name, value]) => `${name}=${encode(value)}`)
    .join('&')}`;

  let sent = body && values.valid(body);
  if (path === '/sync') sent.version = 1;
  // A plan made at random hardly ever holds together, so most borrow a starter plan's workouts.
  if (sent?.workouts && dice.chance(80)) {
    const { weeks, workouts } = dice.pick(starterTemplates);
    sent = { ...sent, weeks, workouts: [...workouts.slice(0, 3), ...sent.workouts.slice(0, dice.below(2))] };
  }
  if (path === '/imports') {
    const { type, value } = world.writeOf(dice.pick(IMPORTED_TYPES));
    sent = { ...sent, provider: 'watch', type, value };
  }
  if (sent) sent = JSON.stringify(values.maybeSpoil(sent));
  const reply = await caller.call(method, url, sent);
  world.expectSound(reply, { who, method, url, sent });
  return reply.status < 300;
}

test.each(SEEDS)('no route fails on values made from its schemas (seed %i)', async (seed) => {
  const world = await fuzzWorld(seed);
  const reached = new Set();
  for (const round of upTo(ROUNDS)) {
    // Deletions wait, so that the other routes have something to work on.
    const routes = ROUTES.filter(({ method }) => method !== 'DELETE' || round >= ROUNDS - 2);
    for (const route of routes) if (await callOnce(world, route)) reached.add(route);
    await world.learnIds();
  }
  await world.expectReadable();
  expect(reached.size, 'routes that were not merely refused').toBeGreaterThan(ROUTES.length / 2);
});
