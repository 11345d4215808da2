import { expect, test } from '@jest/globals';
import { removeUnder, write } from './key-value-store';
import { storage } from './storage';

test('entries are read and removed by prefix', async () => {
  await write(storage, [
    ['ann/a', '1'],
    ['ann/b', '2'],
    ['bea/a', '3'],
  ]);
  expect(Object.fromEntries(await storage.read('ann/'))).toEqual({ 'ann/a': '1', 'ann/b': '2' });
  await removeUnder(storage, 'ann/');
  expect([(await storage.read('ann/')).size, (await storage.read('bea/')).size]).toEqual([0, 1]);
});

test('updates that start together each see the one before', async () => {
  const add = () => storage.update(['count'], (entries) => [['count', `${entries.get('count') ?? ''}+`]]);
  await Promise.all([add(), add(), add()]);
  expect((await storage.read('count')).get('count')).toBe('+++');
});
