import { expect, setOffline, test } from './fixtures';
import { button, field, londonDate, mainTab, tab, text, weighIn } from './steps';

test.use({ celebrations: 'stay' });
const celebration = (page) => page.getByRole('dialog', { name: /^You earned/ });

test('a badge is celebrated offline and only once, leads to its log, and goes when that is corrected', async ({
  server,
  open,
}) => {
  const member = await server.member();
  const page = await open(member, { reducedMotion: 'reduce' });
  await expect(text(page, 'Next badge')).toBeVisible();
  await setOffline(page, true);
  await weighIn(page, '85.5');
  await expect(celebration(page)).toContainText('5% lighter');
  await button(page, 'See badges').click();
  await expect(text(page, 'Within reach')).toBeVisible();
  await setOffline(page, false);
  await expect.poll(() => member.list('badges')).toMatchObject([{ code: 'weight-lost-5' }]);

  const tablet = await open(member);
  await button(tablet, /^5% lighter/).click();
  await button(tablet, /^Weight: 85.5 kg/).click();
  await button(tablet, /^Edit 85.5 kg/).click();
  await field(tablet, 'Weight').fill('88.5');
  await button(tablet, 'Save').click();
  await expect.poll(() => member.list('badges')).toEqual([]);
  await expect(button(page, /^5% lighter/).first()).toContainText('1.6% of 5%');
  await expect(celebration(tablet)).toBeHidden();
});

test('an admin adds a badge from a form, and a member who qualifies gets it with her others', async ({
  server,
  open,
}) => {
  const member = await server.member();
  for (const date of [londonDate(-9), londonDate(-1)])
    await member.save('workoutLog', { startedAt: `${date}T09:00:00Z`, endedAt: `${date}T09:30:00Z` });
  const page = await open(await server.admin());
  await mainTab(page, 'Badges').click();
  await button(page, 'Add a badge').click();
  await field(page, 'Title').fill('<b>Twice</b>');
  await field(page, 'Amount').fill('2.5');
  await button(page, 'Save').click();
  await expect(text(page, 'Amount must be a whole number.')).toBeVisible();
  await field(page, 'Amount').fill('2');
  await expect(text(page, 'Finish 2 workouts.')).toBeVisible();
  await expect(text(page, '1 of 1 member would earn it now')).toBeVisible();
  await button(page, 'Save').click();
  await expect(button(page, 'Retire')).toBeVisible();
  await button(page, 'Back').click();
  await tab(page, 'Added').click();
  await expect(button(page, /Twice/)).toBeVisible();

  const hers = await open(member);
  await expect(celebration(hers)).toContainText(/You earned 2 badges.*<b>Twice<\/b>.*First workout/);
});

test('on a laptop, a typed title is not lost without a question', async ({ server, open }) => {
  const page = await open(await server.admin(), { viewport: { width: 1280, height: 800 } });
  await mainTab(page, 'Badges').click();
  await button(page, /^First workout/).click();
  await field(page, 'Title').fill('Off the mark');
  await button(page, /^5 workouts/).click();
  await button(page, 'Stay').click();
  await mainTab(page, 'People').click();
  await mainTab(page, 'Badges').click();
  await expect(field(page, 'Title')).toHaveValue('Off the mark');
  await button(page, /^5 workouts/).click();
  await button(page, 'Leave').click();
  await expect(field(page, 'Title')).toHaveValue('5 workouts');

  await mainTab(page, 'People').click();
  await button(page, 'Invite').click();
  await field(page, 'E-mail').fill('cora@example.test');
  await page.keyboard.press('Escape');
  await button(page, 'Stay').click();
  await expect(field(page, 'E-mail')).toHaveValue('cora@example.test');
});
