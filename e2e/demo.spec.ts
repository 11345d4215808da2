import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './fixtures';
import { button, mainTab, tab, text } from './steps';

test.use({ serverCommand: 'demo' });

async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`)).toEqual([]);
}

for (const theme of ['Dark', 'Light']) {
  test(`the demo’s member has a workout today and months of progress, accessibly in ${theme}`, async ({
    page,
  }) => {
    await page.goto('/');
    await button(page, /Margaret Hale \(fictional\)/).click();
    await button(page, 'Settings').click();
    await tab(page, theme).click();
    await expectAccessible(page);
    await button(page, 'Back').click();
    await expect(text(page, "Today's workout")).toBeVisible();
    await expectAccessible(page);

    await mainTab(page, 'Plans').click();
    await expectAccessible(page);
    await mainTab(page, 'Progress').click();
    await button(page, /^Weight goal/)
      .last()
      .click();
    await expect(text(page, /^In about \d+ to \d+ weeks/)).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Back').click();
    await tab(page, 'Training').click();
    await expectAccessible(page);
    await tab(page, 'Badges').click();
    await expect(button(page, /^10 workouts, earned/)).toBeVisible();
    await expectAccessible(page);
    await mainTab(page, 'Coach').click();
    await tab(page, 'Sessions').click();
    await button(page, /^Join: Session/).click();
    await expect(text(page, '1 person here')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Leave').click();
    await expectAccessible(page);
    await tab(page, 'Communities').click();
    await button(page, /^Daily walkers/).click();
    await expect(text(page, /^Made it to the top/)).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Back').click();
    await mainTab(page, 'Today').click();
    await button(page, 'Start').click();
    await expect(button(page, 'Finish')).toBeVisible();
    await expectAccessible(page);
  });
}

test('the demo’s coach sees her members', async ({ page }) => {
  await page.goto('/');
  await button(page, /Priya Nair/).click();
  await expect(button(page, /Joan Walsh/)).toContainText('Health');
  await expect(button(page, /Aisha Khan/)).toContainText('Finished');
  await expect(button(page, /Wei Chen/)).toContainText('Paused');
  await expectAccessible(page);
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
