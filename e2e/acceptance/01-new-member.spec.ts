import { expect, test } from '../fixtures';
import { button, field, mainTab, text } from '../steps';

test('1. a new user onboards at 90 kg with a target of 80, and sees no plan and one weight goal at 0%', async ({
  page,
}) => {
  await page.goto('/');
  await button(page, 'Get started').click();
  await field(page, 'E-mail').fill('new@example.test');
  await field(page, 'Password').fill('a long password');
  await button(page, 'Create account').click();

  await page.getByRole('radio', { name: /^Kilograms/ }).click();
  await button(page, 'Next').click();
  await field(page, 'Name').fill('Ann Archer');
  await field(page, 'Birth year').fill('1975');
  await page.getByRole('radio', { name: 'Female' }).click();
  await button(page, 'Next').click();
  await field(page, 'Current weight').fill('90');
  await field(page, 'Target weight').fill('80');
  await field(page, 'Height').fill('165');
  await button(page, 'Next').click();
  await button(page, 'Skip and finish').click();

  await expect(text(page, 'No plan assigned yet. Message your coach.')).toBeVisible();
  await mainTab(page, 'Progress').click();
  await expect(page.getByRole('heading', { name: 'Progress' })).toBeVisible();
  const goals = page.getByRole('progressbar', { name: 'Weight goal' });
  await expect(goals).toHaveCount(1);
  await expect(goals).toHaveAttribute('aria-valuenow', '0');
  await expect(text(page, '0%').last()).toBeVisible();
  await expect(text(page, '10 kg to go').last()).toBeVisible();
});
