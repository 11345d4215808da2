import { readFile } from 'node:fs/promises';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from '../fixtures';
import { button, field, londonDate, text } from '../steps';

const storedKeys = (page) =>
  page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const keys = Object.keys(localStorage);
    for (const { name } of await indexedDB.databases()) {
      const db = await done(indexedDB.open(name));
      for (const store of db.objectStoreNames)
        keys.push(...(await done(db.transaction(store).objectStore(store).getAllKeys())));
    }
    return keys.join();
  });

test('12. after she exports her data and deletes her account, signing in fails and no record can be queried', async ({
  server,
  open,
}) => {
  const coach = await server.coach();
  const member = await server.member();
  await member.save('mealEntry', { date: londonDate(), slot: 'lunch', name: 'Soup', kcal: 300 });
  const [page, tablet] = [await open(member), await open(member)];
  await button(page, 'Settings').click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export my data').click(),
  ]);
  expect(strFromU8(unzipSync(await readFile(await download.path()))['csv/mealEntry.csv'])).toContain('Soup');
  expect(await storedKeys(page)).toContain(member.id);

  await button(page, 'Delete my account').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'Tick this to delete your account.')).toBeVisible();
  await page.getByRole('checkbox', { name: /cannot be undone/ }).click();
  await button(page, 'Delete').click();
  await expect(text(page, 'Your account has been deleted.')).toBeVisible();
  expect(await storedKeys(page)).not.toContain(member.id);

  await expect(text(tablet, /^That account was deleted/)).toBeVisible();
  expect(await storedKeys(tablet)).not.toContain(member.id);

  await page.goto('/app/sign-in');
  await field(page, 'E-mail').fill(member.email);
  await field(page, 'Password').fill(member.password);
  await button(page, 'Sign in').click();
  await expect(text(page, 'That e-mail and password do not match.')).toBeVisible();
  expect((await member.call('GET', '/members/me/meals')).status).toBe(401);
  expect((await coach.call('GET', `/members/${member.id}/meals`)).status).toBe(404);
  expect((await coach.get('/members')).items).toEqual([]);
});
