import { afterEach, expect, test, vi } from 'vitest';
import { byId } from '@/domain/collections';
import { refuse } from '@/domain/problem';
import { STALL_MS } from '@/services/transfer';
import { copyStatus, openVideos } from './videos';

const squat = { id: 'squat', videoUrl: '/media/one', videoBytes: 300 };
const row = { id: 'row', videoUrl: '/media/two', videoBytes: 100 };

/** Each download runs `transfer` first. */
async function setUp(transfer = async () => {}) {
  const saved = new Set();
  const files = {
    list: async () => [...saved],
    download: (video, options) => transfer(video, options).then(() => void saved.add(video.name)),
    open: async (name) => (saved.has(name) ? { uri: `file:${name}` } : undefined),
    remove: async (names) => names.forEach((name) => saved.delete(name)),
  };
  return { saved, videos: await openVideos(files, async (url) => `${url}?signed`) };
}

const hang = (_video, { signal }) =>
  new Promise((_, reject) =>
    signal.aborted ? reject(signal.reason) : signal.addEventListener('abort', reject),
  );

afterEach(() => vi.useRealTimers());

test('progress is weighed by size', async () => {
  const percents = [];
  const { videos } = await setUp(async (_video, { onProgress }) => {
    onProgress(0.5);
    percents.push(videos.get().percent);
  });
  await videos.download([squat, row]);
  expect(percents).toEqual([37.5, 87.5]);
});

test('a replaced video is streamed until it is downloaded, and then the old copy goes', async () => {
  const { videos, saved } = await setUp();
  await videos.download([squat]);
  expect((await videos.open(squat)).uri).toBe('file:squat_one');

  const newer = { ...squat, videoUrl: '/media/three' };
  expect(copyStatus(videos.get().copies, newer)).toBe('replaced');
  expect((await videos.open(newer)).uri).toBe('/media/three?signed');
  await videos.download([newer]);
  expect([...saved]).toEqual(['squat_three']);
});

test('a full disk says so, and keeps what had finished', async () => {
  const { videos } = await setUp(async ({ bytes }) => bytes === row.videoBytes && refuse('deviceFull'));
  await videos.download([squat, row]);
  expect(videos.get()).toMatchObject({
    copies: ['squat_one'],
    percent: undefined,
    problem: { code: 'deviceFull' },
  });
});

test('a slow download runs on, and one that stalls times out', async () => {
  vi.useFakeTimers();
  let move;
  const { videos } = await setUp((video, options) => {
    move = options.onProgress;
    return hang(video, options);
  });
  void videos.download([squat]);
  for (let step = 1; step <= 5; step++) {
    await vi.advanceTimersByTimeAsync(STALL_MS - 1);
    move(step / 10);
  }
  expect(videos.get()).toMatchObject({ percent: 50, problem: undefined });
  await vi.advanceTimersByTimeAsync(STALL_MS);
  expect(videos.get().problem.code).toBe('timeout');
});

test('signing out stops a download without complaint, and leaves nothing', async () => {
  const { videos, saved } = await setUp(
    async (video, options) => video.name === 'row_two' && hang(video, options),
  );
  await videos.download([squat]);
  void videos.download([row]);
  await videos.close({ wipe: true });
  expect([...saved]).toEqual([]);
  expect(videos.get().problem).toBeUndefined();
});

test('the copy of a video that was taken down is dropped', async () => {
  const { videos, saved } = await setUp();
  await videos.download([squat, row]);
  await videos.tidy(byId([{ ...squat, videoUrl: null }, row]));
  expect([...saved]).toEqual(['row_two']);
});
