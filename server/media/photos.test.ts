import { existsSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { MAX_PHOTO_MB, MEGABYTE } from '@/domain/media';
import { locatedPhoto, plainPicture } from '@/test/photos';
import { startServer, TODAY } from '@/test/server';
import { upload, videoFile } from '@/test/videos';
import { addSamplePhotos } from '../demo/sample-photos';

async function setUp() {
  const server = await startServer();
  const coach = await server.coach();
  const member = await server.member();
  const { key, url } = (await upload(server, member, await locatedPhoto())).body;
  return { server, coach, member, url, value: { date: TODAY, pose: 'front', storageKey: key } };
}

test('a photo with GPS data is served upright, with none, and is not cached', async () => {
  const { server, member, url } = await setUp();
  const served = await fetch(server.url + url, {
    headers: { Authorization: `Bearer ${member.accessToken}` },
  });
  const bytes = Buffer.from(await served.arrayBuffer());
  expect([await locatedPhoto(), bytes].map((file) => file.includes('WGS-84'))).toEqual([true, false]);
  const { width, height, exif } = await sharp(bytes).metadata();
  expect([width, height, exif, served.headers.get('Cache-Control')]).toEqual([20, 40, undefined, 'no-store']);
});

test('only she and her current coach get it, and nobody gets a link', async () => {
  const { server, coach, member, url, value } = await setUp();
  const statuses = (people, path = url) =>
    Promise.all(people.map(async (who) => (await who.call('GET', path)).status));
  expect(await statuses([coach])).toEqual([404]);
  await member.save('progressPhoto', value);
  const [otherMember, otherCoach, admin] = [
    await server.member(),
    await server.coach(),
    await server.admin(),
  ];
  expect(await statuses([member, coach, otherMember, otherCoach, admin, server.anonymous])).toEqual([
    200, 200, 404, 404, 404, 401,
  ]);
  expect(await statuses([member, coach], `${url}/link`)).toEqual([404, 404]);
  await admin.put(`/admin/members/${member.id}/coach`, { coachId: otherCoach.id });
  expect(await statuses([coach, otherCoach])).toEqual([404, 200]);
});

test('an upload serves one record of its uploader, and goes when that does', async () => {
  const { server, member, value } = await setUp();
  expect((await (await server.member()).write('progressPhoto', value)).error.code).toBe('notFound');
  const { id } = await member.save('progressPhoto', value);
  expect((await member.write('progressPhoto', value)).error.code).toBe('notFound');
  const path = join(server.environment.DATA_DIR, 'media', value.storageKey);
  await member.save('progressPhoto', { ...value, pose: 'side' }, { id });
  await server.settle();
  expect(existsSync(path)).toBe(true);
  await member.save('progressPhoto', null, { id });
  await server.settle();
  expect(existsSync(path)).toBe(false);
});

test.each([
  ['a video', () => videoFile(), 'notAPhoto'],
  ['an SVG', () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 'notAPhoto'],
  ['a JPEG cut short', async () => (await locatedPhoto()).subarray(0, 300), 'notAPhoto'],
  ['too many bytes', () => Buffer.alloc(MAX_PHOTO_MB * MEGABYTE + 1), 'photoTooLarge'],
  ['too many pixels', () => plainPicture(7100, 7100).jpeg().toBuffer(), 'photoTooManyPixels'],
])('%s is refused', async (_, make, code) => {
  const { server, member } = await setUp();
  expect((await upload(server, member, await make(), 'me.jpg')).body.error.code).toBe(code);
});

test("the demo's drawings are served to her coach", async () => {
  const { server, coach, member } = await setUp();
  await addSamplePhotos(server.services, member.id, [TODAY]);
  const rows = (await member.list('records')).filter(({ type }) => type === 'progressPhoto');
  const replies = await Promise.all(rows.map(({ value }) => coach.call('GET', `/media/${value.storageKey}`)));
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
});
