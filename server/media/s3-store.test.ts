import { existsSync, readdirSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test as anyTest } from 'vitest';
import { emptyBucket, hasS3 } from '@/test/database';
import { startServer } from '@/test/server';
import { film, upload } from '@/test/videos';
import { builtInId } from '../catalogue/built-in-id';

const test = anyTest.runIf(hasS3);
const EXERCISE_ID = builtInId('exercise', 'sit-to-stand');

async function setUp() {
  const bucket = await emptyBucket();
  const server = await startServer({ env: bucket });
  return { server, bucket, coach: await server.coach() };
}

test('a video sent to one server is served by another, whole and in ranges', async () => {
  const { server, bucket, coach } = await setUp();
  const other = await startServer({ env: { ...bucket, DATABASE_URL: server.environment.DATABASE_URL } });
  const { url } = await coach.get(`${(await film(server, coach, EXERCISE_ID)).videoUrl}/link`);
  // An upload loses its metadata, so the bytes to expect are those that the disk store keeps.
  const onDisk = await startServer();
  const { key } = (await upload(onDisk, await onDisk.coach())).body;
  const video = Buffer.concat(await (await onDisk.services.media.read(key)).toArray());
  const size = video.length;

  for (const [Range, status, range, bytes] of [
    ['', 200, null, video],
    ['bytes=100-199', 206, `bytes 100-199/${size}`, video.subarray(100, 200)],
    ['bytes=100-', 206, `bytes 100-${size - 1}/${size}`, video.subarray(100)],
    ['bytes=-10', 206, `bytes ${size - 10}-${size - 1}/${size}`, video.subarray(-10)],
    ['bytes=0-1,5-6', 200, null, video],
    ['nonsense', 200, null, video],
  ]) {
    const reply = await fetch(other.url + url, { headers: { Range } });
    const header = (name) => reply.headers.get(name);
    expect([reply.status, header('Content-Range'), header('Content-Type')]).toEqual([
      status,
      range,
      'video/mp4',
    ]);
    expect(bytes.equals(Buffer.from(await reply.arrayBuffer())), Range).toBe(true);
  }
  expect((await fetch(other.url + url, { headers: { Range: 'bytes=999999-' } })).status).toBe(416);
  expect((await fetch(other.url + url, { method: 'HEAD' })).headers.get('Content-Length')).toBe(String(size));
  expect(readdirSync(join(server.environment.DATA_DIR, 'incoming'))).toEqual([]);
});

test('a replaced video leaves the bucket, and one that the bucket has lost is not found', async () => {
  const { server, coach } = await setUp();
  const keyOf = ({ videoUrl }) => videoUrl.split('/').pop();
  const [replaced, lost] = [await film(server, coach, EXERCISE_ID), await film(server, coach, EXERCISE_ID)];
  await server.settle();
  expect(await server.services.media.read(keyOf(replaced))).toBeUndefined();
  await server.services.media.remove(keyOf(lost));
  expect((await coach.call('GET', lost.videoUrl)).status).toBe(404);
});

test('what a crash left on the local disk goes after a day', async () => {
  const { server, coach } = await setUp();
  const [old, recent] = [
    await server.services.media.incoming('old'),
    await server.services.media.incoming('new'),
  ];
  for (const path of [old, recent]) writeFileSync(path, 'half');
  utimesSync(old, 0, 0);
  await upload(server, coach);
  expect([old, recent].map(existsSync)).toEqual([false, true]);
});

test('a wrong key fails the upload, is logged, and leaves no row', async () => {
  const server = await startServer({ env: { ...(await emptyBucket()), S3_SECRET_ACCESS_KEY: 'wrong' } });
  expect((await upload(server, await server.coach())).status).toBe(500);
  expect(server.errors.splice(0).join()).toContain('SignatureDoesNotMatch');
  expect(await server.db.selectFrom('media').select('id').execute()).toEqual([]);
});
