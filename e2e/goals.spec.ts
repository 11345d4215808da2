import { expect, test } from './fixtures';
import { button, field, londonDate, mainTab, tab, text, weighIn } from './steps';

test('reaching a goal is celebrated once, on one device, and leads to maintenance', async ({
  server,
  open,
}) => {
  const member = await server.member({ targetWeightKg: 88 });
  const page = await open(member);
  await weighIn(page, '87.9');
  await expect(text(page, 'You reached your goal')).toBeVisible();
  await button(page, 'Keep this weight').click();
  await button(page, 'Save').click();
  await expect(button(page, /Stay near 87.9 kg/)).toContainText('In range');

  await expect
    .poll(async () => (await member.list('goals')).map(({ status }) => status).sort())
    .toEqual(['achieved', 'active']);
  const other = await open(member);
  await expect(button(other, /Stay near/)).toBeVisible();
  await expect(text(other, 'You reached your goal')).toHaveCount(0);
});

test('the editor shows a deadline’s pace, refuses an unsafe one and offers a safe date, and a goal can be archived and restored', async ({
  server,
  open,
}) => {
  const member = await server.member();
  const page = await open(member);
  await button(page, /^Weight goal/).click();
  await expect(text(page, /^3 more weigh-ins/)).toBeVisible();
  await button(page, 'Edit goal').click();
  await button(page, 'Add a deadline').click();
  await expect(text(page, /about 0.5 kg a week, a steady pace/)).toBeVisible();
  await field(page, 'Deadline').fill(londonDate(14));
  await button(page, 'Save').click();
  await expect(text(page, /nearest safe date is/)).toBeVisible();
  await button(page, /^Use \d/).click();
  await expect(text(page, /hard to keep up/)).toBeVisible();
  await button(page, 'Save').click();

  await button(page, 'Archive').click();
  await expect
    .poll(() => member.list('goals'))
    .toMatchObject([{ deadline: londonDate(47), status: 'archived' }]);
  await button(page, 'Restore').click();
  await expect.poll(() => member.list('goals')).toMatchObject([{ status: 'active' }]);
});

test('steps, waist and custom goals move with what she enters, and her coach sees them read-only', async ({
  server,
  open,
}) => {
  const coach = await server.coach();
  const member = await server.member({ units: 'imperial' });
  const page = await open(member);
  await mainTab(page, 'Progress').click();
  async function add(kind, typed) {
    await button(page, 'Add a goal').click();
    await button(page, kind).click();
    for (const [label, value] of Object.entries(typed)) await field(page, label).fill(value);
    await button(page, 'Save').click();
  }
  async function enter(goal, action, label, value, percent) {
    await button(page, goal).last().click();
    await button(page, action).click();
    await field(page, label).fill(value);
    await button(page, 'Save').click();
    await expect(text(page, percent).last()).toBeVisible();
    await button(page, 'Back').click();
  }

  await add(/Walk more steps/, {});
  await enter(/6,000 steps a day/, 'Enter steps', 'Steps', '4,500', '75%');
  await add(/Trim your waist/, { 'Starting point': '40', Target: '36' });
  await enter(/^Waist/, 'Measure', 'Waist', '39', '25%');
  await add(/Something of your own/, { Title: 'Swim', Unit: 'lengths', 'Starting point': '2', Target: '12' });
  await enter(/^Swim/, 'Add an entry', 'Value', '6', '40%');
  await tab(page, 'Body').click();
  await tab(page, 'Waist').click();
  await expect(text(page, 'Waist to height: 0.60')).toBeVisible();

  const coachPage = await open(coach);
  await button(coachPage, /Ann Archer/).click();
  await tab(coachPage, 'Progress').click();
  await button(coachPage, /^Swim.*40%/).click();
  await expect(text(coachPage, '6 lengths').last()).toBeVisible();
  await expect(button(coachPage, /Add an entry|Archive|Edit/)).toHaveCount(0);
});

test('a habit is swiped away and brought back with its streak, and the weekly review counts it', async ({
  server,
  open,
}) => {
  const member = await server.member();
  await member.save('habit', { name: 'Stretch', targetPerDay: 1 });
  const page = await open(member);
  await page.getByRole('checkbox', { name: 'Stretch' }).click();
  await button(page, 'All habits').click();
  await page.waitForLoadState('networkidle');

  async function dragLeft(pixels) {
    const { y } = await button(page, /^Stretch/).boundingBox();
    await page.mouse.move(290, y + 20);
    await page.mouse.down();
    await page.mouse.move(290 - pixels, y + 20, { steps: 12 });
    await page.mouse.up();
  }
  await expect(async () => {
    await dragLeft(230);
    await expect(text(page, 'Stretch deleted.')).toBeVisible({ timeout: 2000 });
  }).toPass();
  await button(page, 'Undo').click();
  await expect(button(page, /^Stretch/)).toContainText('1-day streak');
  const resting = await button(page, /^Stretch/).boundingBox();
  await dragLeft(50);
  await expect.poll(async () => (await button(page, /^Stretch/).boundingBox()).x).toBe(resting.x);
  await expect(page.getByRole('dialog').or(text(page, 'Stretch deleted.'))).toBeHidden();

  await page.goto('/app/review');
  await expect(text(page, 'Met on 1 of 1 day')).toBeVisible();
});
