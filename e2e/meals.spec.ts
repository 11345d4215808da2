import { expect, test } from './fixtures';
import { button, field, londonDate, mainTab, tab, text } from './steps';

test('a member repeats a food in three taps, is stopped at bad input, and gets her coach’s target and tip', async ({
  server,
  open,
}) => {
  const coach = await server.coach();
  const member = await server.member();
  await member.save('mealEntry', {
    date: londonDate(-1),
    slot: 'lunch',
    name: 'Soup',
    kcal: 300,
    proteinG: 12,
  });
  const page = await open(member);

  await button(page, 'Add food').click();
  await button(page, /^Soup/).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('img', { name: /^300 kcal eaten of 2,0\d\d kcal/ })).toBeVisible();

  await mainTab(page, 'Meals').click();
  await button(page, /^Soup/).click();
  await field(page, 'Calories').fill('5001');
  await button(page, 'Save').click();
  await expect(text(page, 'Calories must be in the range 0–5000.')).toBeVisible();
  await field(page, 'Calories').fill('350');
  await field(page, 'Date').fill(londonDate(1));
  await button(page, 'Save').click();
  await expect(text(page, 'Date cannot be in the future.')).toBeVisible();
  await field(page, 'Date').fill(londonDate());
  await button(page, 'Save').click();

  await button(page, 'Answer').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Choose any that apply, or None of these.')).toBeVisible();
  await page.getByRole('checkbox', { name: 'None of these' }).click();
  await button(page, 'Save').click();
  await expect(text(page, /^of 1,4\d\d kcal/).last()).toBeVisible();

  const desk = await open(coach);
  await desk.goto(`/app/members/${member.id}`);
  await tab(desk, 'Meals').click();
  await expect(text(desk, 'Soup')).toBeVisible();
  await button(desk, 'Set target').click();
  await field(desk, 'Calories').fill('1,650');
  await button(desk, 'Save').click();
  await button(desk, 'Write a tip').click();
  await field(desk, 'Tip').fill('Add some beans');
  await button(desk, 'Save').click();
  await expect(text(page, 'Add some beans')).toBeVisible();
  await expect(text(page, 'of 1,650 kcal').last()).toBeVisible();

  await button(page, 'Delete Soup').click();
  await button(page, 'Undo').click();
  await expect(button(page, /^Soup/)).toContainText('350 kcal');
});
