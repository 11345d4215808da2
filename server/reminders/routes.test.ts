import { expect, test } from 'vitest';
import { startServer } from '@/test/server';

test('a device has one push token, which moves with the phone and goes when she signs out', async () => {
  const server = await startServer();
  const [ann, bea] = [await server.member(), await server.member()];
  const held = () => server.db.selectFrom('pushToken').select(['token', 'userId']).execute();

  await ann.put('/me/push-token', { token: 'old', platform: 'ios' });
  await ann.put('/me/push-token', { token: 'new', platform: 'ios' });
  expect(await held()).toEqual([{ token: 'new', userId: ann.id }]);
  await bea.put('/me/push-token', { token: 'new', platform: 'ios' });
  expect(await held()).toEqual([{ token: 'new', userId: bea.id }]);
  await bea.post('/auth/logout');
  expect(await held()).toEqual([]);
});
