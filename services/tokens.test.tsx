import { expect, jest, test } from '@jest/globals';
import { vault } from './tokens';

jest.mock('expo-secure-store', () => ({
  getItemAsync: async () => Promise.reject(new Error('Could not decrypt the value')),
  setItemAsync: async () => undefined,
}));

test('tokens that cannot be decrypted count as none, so that she can sign in again', async () => {
  expect(await vault.load()).toBeUndefined();
  const tokens = { userId: 'ann', accessToken: 'access', refreshToken: 'refresh' };
  await vault.save(tokens);
  expect(await vault.load()).toEqual(tokens);
});
