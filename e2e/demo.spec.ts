import { expect, test } from './fixtures';
import { button, mainTab, tab, text } from './steps';

test.use({ serverCommand: 'demo' });

test('the demo’s member has a workout today, months of progress and a session to join', async ({ page }) => {
  await page.goto('/');
  await button(page, /Margaret Hale \(fictional\)/).click();
  await expect(text(page, "Today's workout")).toBeVisible();
  await mainTab(page, 'Progress').click();
  await button(page, /^Weight goal/)
    .last()
    .click();
  await expect(text(page, /^In about \d+ to \d+ weeks/)).toBeVisible();
  await button(page, 'Back').click();
  await tab(page, 'Badges').click();
  await expect(button(page, /^10 workouts, earned/)).toBeVisible();
  await mainTab(page, 'Coach').click();
  await tab(page, 'Sessions').click();
  await button(page, /^Join: Session/).click();
  await expect(text(page, '1 person here')).toBeVisible();
});

test('the demo’s coach sees her members', async ({ page }) => {
  await page.goto('/');
  await button(page, /Priya Nair/).click();
  await expect(button(page, /Joan Walsh/)).toContainText('Health');
  await expect(button(page, /Aisha Khan/)).toContainText('Finished');
  await expect(button(page, /Wei Chen/)).toContainText('Paused');
});

test('the demo has a plateau and a maintainer', async ({ open }) => {
  for (const [name, words] of [
    [/Daniel/, /held level for three weeks/],
    [/Ruth/, /\d+ of \d+ weeks in range/],
  ]) {
    const page = await open();
    await page.goto('/');
    await button(page, name).click();
    await expect(text(page, words)).toBeVisible();
  }
});
