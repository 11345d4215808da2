import { expect, test } from './fixtures';
import { button, text } from './steps';

const STRONG = `Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps
2025-05-03 18:00:00,Gym,1h,Kniebeuge,1,55,8
2025-05-03 18:00:00,Gym,1h,Kniebeuge,2,lots,8
2025-05-06 18:00:00,Gym,1h,Kniebeuge,1,55,8`;

async function choose(page, name, content) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, name).click();
  await (await chooser).setFiles({ name: 'export.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

test('a file is previewed, imported, merged into the library and undone', async ({ server, open }) => {
  const member = await server.member();
  const page = await open(member);
  await page.goto('/app/devices/import');
  await choose(page, 'Choose a file', 'Dear diary');
  await expect(page.getByRole('alert')).toContainText('We do not recognise');

  await choose(page, 'Choose another file', STRONG);
  await button(page, /^Pounds/).click();
  for (const words of ['2 workouts · 2 sets', '3 May 2025 to 6 May 2025', 'Line 3', 'Kniebeuge'])
    await expect(text(page, words)).toBeVisible();
  expect(await member.list('workouts')).toEqual([]);
  await button(page, 'Import').click();
  await button(page, 'Done').click();

  await button(page, /^Your own exercises/).click();
  await button(page, 'Merge: Kniebeuge').click();
  await page.getByRole('dialog').locator('input').first().fill('back squat');
  await button(page, /^Barbell back squat/).click();
  await button(page, 'Merge').click();
  await expect(text(page, 'Nothing to merge')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Undo: Workouts from Strong').click();
  await button(page, 'Undo').click();
  await expect(text(page, 'The import is undone.')).toBeVisible();
  expect(await member.list('workouts')).toEqual([]);
});
