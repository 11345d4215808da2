import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startServer } from '@/test/server';
import { listenAs } from '@/test/socket';
import { film, NEW_EXERCISE, upload, videoFile } from '@/test/videos';
import { builtInId } from '../catalogue/built-in-id';
import { seedCatalogues } from '../catalogue/seed';
import { attachSampleVideo } from '../demo/sample-video';

const BUILT_IN = builtInId('exercise', 'sit-to-stand');
const seenBy = async (person, id) => (await person.get('/exercises')).items.find((item) => item.id === id);

async function setUp() {
  const server = await startServer();
  const coach = await server.coach();
  const exercise = await coach.post('/exercises', NEW_EXERCISE);
  return { server, coach, exercise, path: `/exercises/${exercise.id}` };
}

test('an edit reaches every member, without repeats in its lists', async () => {
  const { server, coach, exercise, path } = await setUp();
  const member = await server.member();
  const socket = await listenAs(server, member);
  await coach.put(path, {
    ...NEW_EXERCISE,
    equipment: ['band', 'band'],
    otherMuscles: ['upperBack', 'biceps'],
  });
  await socket.receives({ type: 'stale' });
  expect(await seenBy(member, exercise.id)).toMatchObject({
    createdBy: coach.id,
    equipment: ['band'],
    otherMuscles: ['biceps'],
  });
});

test('bad details are refused by field, and change nothing', async () => {
  const { coach, exercise, path } = await setUp();
  for (const [changes, code, field] of [
    [{ title: '  ' }, 'required', 'title'],
    [{ title: 'SIT TO STAND' }, 'exerciseTitleTaken', 'title'],
    [{ kind: 'timed' }, 'kindFixed', 'kind'],
    [{ cues: Array(7).fill('Breathe.') }, 'tooMany', 'cues'],
    [{ easierId: exercise.id }, 'ownVariation', 'easierId'],
    [{ easierId: BUILT_IN, harderId: BUILT_IN }, 'ownVariation', 'harderId'],
    [{ harderId: randomUUID() }, 'notFound', 'harderId'],
  ]) {
    expect((await coach.call('PUT', path, { ...NEW_EXERCISE, ...changes })).body.error).toMatchObject({
      code,
      field,
    });
  }
  expect(await seenBy(coach, exercise.id)).toEqual(exercise);
});

test('a coach edits and retires her own, and an admin any, but built-in details are read-only', async () => {
  const { server, coach, exercise, path } = await setUp();
  const [other, admin] = [await server.coach(), await server.admin()];
  const statuses = (target, body) =>
    Promise.all([coach, other, admin].map(async (who) => (await who.call('PUT', target, body)).status));
  expect(await statuses(path, NEW_EXERCISE)).toEqual([200, 403, 200]);
  expect(await statuses(`${path}/retired`, { retired: true })).toEqual([200, 403, 200]);
  expect(await statuses(`/exercises/${BUILT_IN}/retired`, { retired: true })).toEqual([403, 403, 200]);
  expect((await admin.call('PUT', `/exercises/${BUILT_IN}`, NEW_EXERCISE)).body.error.code).toBe('readOnly');
  expect((await seenBy(coach, exercise.id)).retired).toBe(true);
});

test("a built-in exercise keeps its video through a release's seeding", async () => {
  const { server, coach } = await setUp();
  const { videoUrl } = await film(server, coach, BUILT_IN);
  await seedCatalogues(server.db, 'an older release', server.now());
  expect(await seenBy(coach, BUILT_IN)).toMatchObject({
    videoUrl,
    durationSec: 3,
    videoBytes: videoFile().length,
  });
});

test('attaching can be retried, but one upload never serves two exercises', async () => {
  const { server, coach, path } = await setUp();
  const { key, url } = (await upload(server, coach)).body;
  const kept = await film(server, coach, BUILT_IN);
  await coach.put(`${path}/video`, { key });
  expect((await coach.put(`${path}/video`, { key })).videoUrl).toBe(url);
  expect((await coach.call('PUT', `/exercises/${BUILT_IN}/video`, { key })).status).toBe(404);
  await server.settle();
  for (const video of [url, kept.videoUrl]) expect((await coach.call('GET', video)).status).toBe(200);
});

test("the demo's video passes the checks of an upload", async () => {
  const { server, coach } = await setUp();
  await attachSampleVideo(server.services);
  expect((await coach.call('GET', (await seenBy(coach, BUILT_IN)).videoUrl)).status).toBe(200);
});
