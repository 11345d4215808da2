import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addDays, DAY_MS } from '@/domain/calendar';
import { upTo } from '@/test/records';
import { LIFT_ID } from '@/test/samples';
import { startServer, TODAY } from '@/test/server';
import { builtInBadges } from '../catalogue/badges';
import { deriveEveryoneJob, deriveJob } from '../records/derive';

const TWO = { title: 'Twice', tier: 'silver', rule: { measure: 'workouts', atLeast: 2 } };
const codes = async (member) => (await member.list('badges')).map(({ code }) => code);

function workout(daysAgo, weightKg = 10) {
  const date = addDays(TODAY, -daysAgo);
  const sets = [{ exerciseId: LIFT_ID, reps: 8, weightKg }];
  return {
    type: 'workoutLog',
    value: { startedAt: `${date}T07:00:00Z`, endedAt: `${date}T07:30:00Z`, sets },
  };
}

async function setUp() {
  const server = await startServer({ onDisk: true });
  const [coach, admin] = [await server.coach(), await server.admin()];
  const [ann, bea] = [await server.member(), await server.member()];
  await ann.sync([workout(3), workout(2)]);
  await bea.sync([workout(3)]);
  await server.settle();
  const id = randomUUID();
  const put = (body, path = id) => admin.call('PUT', `/admin/badges/${path}`, body);
  return { server, coach, admin, ann, bea, id, put, code: `custom-${id}` };
}

test('a new badge is forecast, then applied to history and dated by the log that earned it', async () => {
  const { server, admin, ann, bea, id, put, code } = await setUp();
  expect(await admin.get('/admin/badge-reach?measure=workouts&atLeast=2')).toEqual({
    wouldEarn: 1,
    members: 2,
  });
  expect([(await put(TWO)).status, (await put(TWO)).status]).toEqual([200, 200]);
  await server.settle();
  expect((await ann.list('badges')).at(-1)).toMatchObject({ code, date: addDays(TODAY, -2) });
  expect(await codes(bea)).not.toContain(code);
  expect((await admin.get('/admin/badges')).items.find((badge) => badge.id === id).holders).toBe(1);
});

test('applying a badge to many members carries on after a restart', async () => {
  const { server, admin, put, id } = await setUp();
  for (let count = 0; count < 44; count++) await (await server.member()).sync([workout(3), workout(2)]);
  await server.settle();
  await put(TWO);
  await server.stop();
  await server.start();
  await server.settle();
  expect((await admin.get('/admin/badges')).items.find((badge) => badge.id === id).holders).toBe(45);
});

test('a rule can change only until someone holds the badge, and a title always', async () => {
  const { server, put } = await setUp();
  await put({ ...TWO, rule: { measure: 'workouts', atLeast: 3 } });
  await server.settle();
  expect((await put(TWO)).status).toBe(200);
  await server.settle();
  expect((await put({ ...TWO, rule: { measure: 'workouts', atLeast: 3 } })).body.error.code).toBe(
    'badgeRuleFixed',
  );
  expect((await put({ ...TWO, title: 'Again' })).body.title).toBe('Again');
  const { id, title, rule } = builtInBadges.at(-1);
  expect((await put({ title, rule: { ...rule, atLeast: 2 } }, id)).body.error.code).toBe('badgeRuleFixed');
});

test('a retired badge stays with its holders, is earned by nobody else, and can be restored', async () => {
  const { server, ann, bea, id, put, code } = await setUp();
  await put(TWO);
  await server.settle();
  await put({ retired: true }, `${id}/retired`);
  for (const member of [ann, bea]) await member.sync([workout(1)]);
  await server.settle();
  expect([await codes(ann), await codes(bea)].map((held) => held.includes(code))).toEqual([true, false]);
  await put({ retired: false }, `${id}/retired`);
  await server.settle();
  expect(await codes(bea)).toContain(code);
});

test('an invalid badge is refused with the reason, and nothing is added', async () => {
  const { admin, put } = await setUp();
  const reasonFor = async (changes) => (await put({ ...TWO, ...changes })).body.error.message;
  const ruled = (measure, atLeast, more) => reasonFor({ rule: { measure, atLeast, ...more } });
  expect(await ruled('caloriesSkipped', 2)).toBe('What it counts is not valid.');
  expect(await ruled('workouts', 2.5)).toBe('Amount must be a whole number.');
  expect(await ruled('weightLostPercent', 80)).toBe('Amount must be in the range 1–50.');
  expect(await ruled('workouts', 10)).toBe('Another badge already has this rule.');
  expect(await ruled('workouts', 2, { withinDays: 7 })).toBe('Rule is not valid.');
  expect(await reasonFor({ title: 'first WORKOUT' })).toMatch(/^Another badge has that title/);
  expect((await admin.get('/badges')).items).toHaveLength(builtInBadges.length);
});

test('a client cannot award itself a badge, and marking one seen awards nothing', async () => {
  const { server, bea } = await setUp();
  const badgeId = builtInBadges.at(-1).id;
  const award = { badgeId, earnedAt: `${TODAY}T07:00:00Z`, date: TODAY, evidenceId: '' };
  expect((await bea.write('userBadge', award, { id: `${bea.id}:${badgeId}` })).error.code).toBe('readOnly');
  await bea.save('badgeSeen', { badgeId }, { id: `${bea.id}:${badgeId}:seen` });
  await server.settle();
  expect(await codes(bea)).toEqual(['workouts-1']);
});

test('simultaneous syncs and jobs award a badge once', async () => {
  const server = await startServer();
  const ann = await server.member();
  const tablet = await server.signIn(ann);
  const [{ cursor: a }, { cursor: b }] = await Promise.all([
    ann.sync([workout(1)]),
    tablet.sync([workout(8)]),
  ]);
  await Promise.all([
    ...upTo(4).map(() => deriveJob.run(server.services, { userId: ann.id })),
    deriveEveryoneJob.run(server.services, { after: '' }),
  ]);
  await server.settle();
  expect(await ann.list('badges')).toMatchObject([{ code: 'workouts-1', date: addDays(TODAY, -8) }]);
  expect((await ann.sync()).cursor, 'it was written once').toBe(Math.max(a, b) + 1);
});

test('a coach sees her own members’ badges and records for two weeks', async () => {
  const { server, coach, ann } = await setUp();
  await ann.sync([workout(1, 12)]);
  await server.settle();
  const hers = (await coach.get('/wins')).items.find(({ id }) => id === ann.id);
  expect(hers.records).toMatchObject([{ kind: 'load', set: { weightKg: 12 }, date: addDays(TODAY, -1) }]);
  expect(hers.badges[0].badgeId).toBe(builtInBadges.find(({ code }) => code === 'personal-best').id);
  expect((await (await server.coach()).get('/wins')).items).toEqual([]);

  server.advance(14 * DAY_MS);
  expect((await (await server.signIn(coach)).get('/wins')).items).toEqual([]);
});
