import { afterEach, expect, jest, test } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { openVideoFiles } from './video-files';

const url = 'https://coaching.example.test/media/one';
// Expo's in-memory file system downloads this text.
const video = { name: 'squat_one', url, bytes: `mock:${url}`.length };
const transfer = { signal: new AbortController().signal, onProgress: () => undefined };

afterEach(() => void jest.restoreAllMocks());

test("a download is listed, opened and removed, and is one user's alone", async () => {
  const files = openVideoFiles('ann');
  await files.download(video, transfer);
  expect([await files.list(), await openVideoFiles('bea').list()]).toEqual([['squat_one'], []]);
  expect((await files.open('squat_one')).uri).toMatch(/\/videos\/ann\/squat_one\.mp4$/);
  await files.remove(['squat_one']);
  expect([await files.list(), await files.open('squat_one')]).toEqual([[], undefined]);
});

test('a reply of the wrong size is not kept', async () => {
  const files = openVideoFiles('cat');
  await expect(files.download({ ...video, bytes: 5000 }, transfer)).rejects.toThrow('offline');
  expect([await files.list(), new File(Paths.cache, 'squat_one.part').exists]).toEqual([[], false]);
});

test('a full disk says so', async () => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(10);
  await expect(openVideoFiles('dee').download(video, transfer)).rejects.toThrow('deviceFull');
});
