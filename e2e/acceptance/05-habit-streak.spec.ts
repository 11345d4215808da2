import { expect, test } from '../fixtures';
import { button, field, text } from '../steps';

test.use({ celebrations: 'stay' });

test('5. a habit of 8 a day, logged 8 times on each of 7 days, has a streak of 7 and earns the 7-day badge', async ({
  server,
  open,
}) => {
  const member = await server.member();
  const page = await open(member);
  await button(page, 'Add a habit').click();
  await field(page, 'Name').fill('Water');
  await field(page, 'Target a day').fill('8');
  await button(page, 'Save').click();
  await button(page, 'All habits').click();

  for (let day = 0; day < 7; day++) {
    await expect(button(page, /^Water/)).toContainText('0 of 8');
    await button(page, 'One more: Water').click({ clickCount: 8 });
    await expect(button(page, /^Water/)).toContainText('8 of 8');
    if (day < 6) await button(page, 'Previous day').click();
  }
  await expect(page.getByRole('dialog', { name: 'You earned a badge' })).toContainText('7-day streak');
  await button(page, 'Lovely').click();
  await expect(button(page, /^Water/)).toContainText('7-day streak');
  await button(page, 'Back').click();
  await expect(text(page, /^Earned on/)).toBeVisible();
  await expect.poll(() => member.list('badges')).toMatchObject([{ code: 'habit-streak-7' }]);
});
