import { addClass } from '../../test/meetings';
import { expect, test } from '../fixtures';
import { button, mainTab, tab, text } from '../steps';

test('9. a third member is refused from a class of 2 with "Class full", until someone leaves', async ({
  server,
  open,
}) => {
  await addClass(server, await server.coach({ specialty: 'dietitian' }));
  const pages = await Promise.all(
    ['Ann', 'Bea', 'Cat'].map(async (name) => open(await server.member({ name }))),
  );
  const [ann, bea, cat] = pages;
  for (const [page, result] of [
    [ann, '1 person here'],
    [bea, '2 people here'],
    [cat, 'Class full'],
  ]) {
    await mainTab(page, 'Coach').click();
    await tab(page, 'Classes').click();
    await expect(text(page, 'Dietitian')).toBeVisible();
    await button(page, 'Join: Chair yoga').click();
    await expect(text(page, result)).toBeVisible();
  }

  await button(ann, 'Leave').click();
  await expect(text(bea, '1 person here')).toBeVisible();
  await button(cat, 'Retry').click();
  await expect(text(cat, 'Bea')).toBeVisible();
  await expect(text(bea, 'Cat')).toBeVisible();
});
