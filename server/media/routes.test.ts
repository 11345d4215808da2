import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { describe, expect, test } from 'vitest';
import { DAY_MS } from '@/domain/calendar';
import { MAX_VIDEO_MB, MEGABYTE } from '@/domain/media';
import { eventually, startServer } from '@/test/server';
import { film, upload, videoFile } from '@/test/videos';
import { builtInId } from '../catalogue/built-in-id';
import { LINK_MS } from './links';

const EXERCISE_ID = builtInId('exercise', 'sit-to-stand');
const PLAIN = videoFile();

async function setUp(options) {
  const server = await startServer(options);
  const folder = join(server.environment.DATA_DIR, 'media');
  const files = () =>
    (existsSync(folder) ? readdirSync(folder, { recursive: true }) : []).filter(
      (name) => name !== 'incoming',
    );
  return { server, files, coach: await server.coach() };
}

/** Starts an upload whose bytes the test sends itself. */
function startUpload(server, coach, headers = {}) {
  const call = request(`${server.url}/media`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${coach.accessToken}`,
      'Content-Type': 'multipart/form-data; boundary=b',
      ...headers,
    },
  });
  call.on('error', () => undefined);
  call.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a.mp4"\r\n\r\n');
  return call;
}

describe('uploading', () => {
  test.each([
    ['an MP4', PLAIN, 'clip.mp4'],
    ['an upper-case extension', PLAIN, 'CLIP.MP4'],
    ['no extension', PLAIN, 'clip'],
    ['a MOV', videoFile('quicktime.mov'), 'clip.mov'],
    ['a silent MP4 with its index at the end', videoFile('index-last.mp4'), 'clip.mp4'],
    ['a fragmented MP4', videoFile('fragmented.mp4'), 'clip.mp4'],
    ["a camera's trailer", Buffer.concat([PLAIN, Buffer.from('made by a camera')]), 'clip.mp4'],
  ])('%s is accepted, and its length is read', async (_, bytes, name) => {
    const { server, coach, files } = await setUp();
    const { body } = await upload(server, coach, bytes, name);
    expect(body).toMatchObject({ contentType: 'video/mp4', bytes: bytes.length, durationSec: 3 });
    expect(files()).toEqual([body.key]);
  });

  test('the place where it was filmed is not in what is served', async () => {
    const { server, coach } = await setUp();
    const filmed = videoFile('located.mov');
    const { url } = (await upload(server, coach, filmed)).body;
    const served = await fetch(server.url + url, {
      headers: { Authorization: `Bearer ${coach.accessToken}` },
    });
    const bytes = Buffer.from(await served.arrayBuffer());
    expect([filmed, bytes].map((file) => file.includes('+51.5007'))).toEqual([true, false]);
    expect((await upload(server, coach, bytes)).body.durationSec).toBe(3);
  });

  test.each([
    ['text', Buffer.from('These are my notes.\n'.repeat(50)), 'notAVideo'],
    ['an empty file', Buffer.alloc(0), 'notAVideo'],
    [
      'a playlist',
      Buffer.from('#EXTM3U\n#EXT-X-TARGETDURATION:3\n#EXTINF:3,\nclip.ts\n#EXT-X-ENDLIST\n'),
      'notAVideo',
    ],
    ['an MP4 that lacks its last bytes', PLAIN.subarray(0, -10), 'videoDamaged'],
    ['an MP4 cut before its index', videoFile('index-last.mp4').subarray(0, 900), 'videoDamaged'],
    ['an index with no pictures', PLAIN.subarray(0, PLAIN.indexOf('mdat') - 4), 'videoDamaged'],
    ['half a fragmented MP4', videoFile('fragmented.mp4').subarray(0, 1400), 'videoDamaged'],
    ['sound alone', videoFile('sound-only.m4a'), 'videoHasNoPicture'],
    ['HEVC', videoFile('hevc.mov'), 'videoIsHevc'],
    ['WebM, which an iPhone cannot play', videoFile('vp9.webm'), 'videoFormat'],
    ['10-bit H.264', videoFile('ten-bit.mp4'), 'videoFormat'],
    ['MPEG-4 Part 2', videoFile('mpeg4.mp4'), 'videoFormat'],
    ['uncompressed sound', videoFile('pcm-sound.mov'), 'videoFormat'],
    ['22 minutes', videoFile('long.mp4'), 'videoTooLong'],
  ])('%s is refused under the name clip.mp4, and not kept', async (_, bytes, code) => {
    const { server, coach, files } = await setUp();
    expect(await upload(server, coach, bytes)).toMatchObject({
      status: 400,
      body: { error: { code, field: 'file' } },
    });
    expect(files()).toEqual([]);
  });

  test('a request without the field "file" is refused', async () => {
    const { server, coach } = await setUp();
    expect((await upload(server, coach, PLAIN, 'clip.mp4', 'video')).body.error.code).toBe('invalid');
    expect((await coach.call('POST', '/media', {})).body.error.code).toBe('required');
  });

  test('a file that is too large is refused before it is sent', async () => {
    const { server, coach } = await setUp();
    const call = startUpload(server, coach, { 'Content-Length': (MAX_VIDEO_MB + 1) * MEGABYTE });
    const [response] = await once(call, 'response');
    expect(response.statusCode).toBe(413);
    expect((await json(response)).error.message).toContain('larger than 100 MB');
    call.destroy();
  });

  test('a file of unstated size is refused at the limit', async () => {
    const { server, coach, files } = await setUp();
    const call = startUpload(server, coach);
    call.write(Buffer.alloc(MAX_VIDEO_MB * MEGABYTE + 1));
    call.end('\r\n--b--\r\n');
    expect((await once(call, 'response'))[0].resume().statusCode).toBe(413);
    expect(files()).toEqual([]);
  });

  test('a cancelled upload leaves nothing', async () => {
    const { server, coach, files } = await setUp();
    const call = startUpload(server, coach);
    call.write(PLAIN);
    await eventually(() => expect(files()).toHaveLength(1));
    call.destroy();
    await eventually(() => expect(files()).toEqual([]));
  });
});

describe('watching', () => {
  test("an upload is its uploader's alone until it is attached", async () => {
    const { server, coach } = await setUp();
    const others = [await server.member(), await server.coach(), await server.admin()];
    const { key, url } = (await upload(server, coach)).body;
    const statuses = (people, path) =>
      Promise.all(people.map(async (who) => (await who.call('GET', path)).status));
    expect(await statuses([coach, ...others, server.anonymous], url)).toEqual([200, 404, 404, 404, 401]);
    expect(await statuses(others, `${url}/link`)).toEqual([404, 404, 404]);
    expect((await others[1].call('PUT', `/exercises/${EXERCISE_ID}/video`, { key })).status).toBe(404);

    await coach.put(`/exercises/${EXERCISE_ID}/video`, { key });
    expect(await statuses([...others, server.anonymous], url)).toEqual([200, 200, 200, 401]);
  });

  test('a link needs no token, serves ranges, outlives a restart and expires', async () => {
    const { server, coach } = await setUp({ onDisk: true });
    const { videoUrl } = await film(server, coach, EXERCISE_ID);
    const { url } = await (await server.member()).get(`${videoUrl}/link`);
    await server.restart();

    const part = await fetch(server.url + url, { headers: { Range: 'bytes=100-199' } });
    expect(part.status).toBe(206);
    expect(Object.fromEntries(part.headers)).toMatchObject({
      'content-type': 'video/mp4',
      'content-range': `bytes 100-199/${PLAIN.length}`,
    });
    expect(Buffer.from(await part.arrayBuffer())).toEqual(PLAIN.subarray(100, 200));
    expect((await server.anonymous.call('GET', url, undefined, { Range: 'bytes=999999-' })).status).toBe(416);

    server.advance(LINK_MS);
    expect((await server.anonymous.call('GET', url)).status).toBe(401);
  });

  test('a link cannot be lengthened, or moved to another file', async () => {
    const { server, coach } = await setUp();
    const { videoUrl } = await film(server, coach, EXERCISE_ID);
    const other = await film(server, coach, builtInId('exercise', 'goblet-squat'));
    const { url } = await coach.get(`${videoUrl}/link`);
    for (const changed of [
      url.replace('expires=', 'expires=9'),
      url.replace(videoUrl, other.videoUrl),
      url.slice(0, -1),
    ])
      expect((await server.anonymous.call('GET', changed)).status).toBe(401);
  });
});

test('replaced, removed and abandoned uploads are deleted, and one in use is not', async () => {
  const { server, coach, files } = await setUp();
  const replaced = await film(server, coach, EXERCISE_ID);
  const inUse = (await film(server, coach, EXERCISE_ID)).videoUrl.split('/').pop();
  const abandoned = (await upload(server, coach)).body.key;
  expect((await coach.call('GET', replaced.videoUrl)).status).toBe(404);
  await server.settle();
  expect(files().sort()).toEqual([inUse, abandoned].sort());

  server.advance(DAY_MS);
  await server.settle();
  expect(files()).toEqual([inUse]);

  await coach.refresh();
  await coach.put(`/exercises/${EXERCISE_ID}/video`, { key: null });
  await server.settle();
  expect(files()).toEqual([]);
  expect(await server.db.selectFrom('media').selectAll().execute()).toEqual([]);
});
