import { expect, setOffline, test } from '../fixtures';
import { button, field, mainTab, text } from '../steps';

test('6. a meal added in airplane mode shows as pending, and then reaches the server once', async ({
  server,
  open,
}) => {
  const member = await server.member();
  const page = await open(member);
  await mainTab(page, 'Meals').click();
  await setOffline(page, true);

  await button(page, 'Add food to Lunch').click();
  await field(page, 'Name').fill('Lentil soup');
  await field(page, 'Calories').fill('1,200');
  await button(page, 'Save').click();
  await expect(button(page, /^Lentil soup/)).toContainText('Pending');
  expect(await member.list('meals')).toEqual([]);

  await setOffline(page, false);
  await expect(text(page, 'Pending')).toHaveCount(0);
  expect(await member.list('meals')).toMatchObject([
    { name: 'Lentil soup', slot: 'lunch', kcal: 1200, fatG: null },
  ]);
});
