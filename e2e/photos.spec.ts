import { plainPicture } from '../test/photos';
import { expect, setOffline, test } from './fixtures';
import { button, field, londonDate, text } from './steps';

async function addPhoto(page, date) {
  await button(page, 'Add photo').click();
  await field(page, 'Date').fill(date);
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Library').click();
  await (
    await chooser
  ).setFiles({
    name: 'me.png',
    mimeType: 'image/png',
    buffer: await plainPicture(1300, 1700).png().toBuffer(),
  });
  await expect(field(page, 'Date')).toBeHidden();
}

test('photos added offline survive a restart, reach the coach, can be compared, and go on signing out', async ({
  server,
  open,
}) => {
  const coach = await server.coach();
  const member = await server.member();
  await member.save('measurement', { date: londonDate(-28), kind: 'weight', valueMetric: 93 });
  const saved = async () =>
    (await member.list('records')).filter(({ type, value }) => type === 'progressPhoto' && value);
  const page = await open(member);
  await page.goto('/app/photos');
  await expect(text(page, 'No photos yet')).toBeVisible();
  await setOffline(page, true);
  await addPhoto(page, londonDate(-30));
  await addPhoto(page, londonDate());
  await expect(text(page, 'Pending')).toHaveCount(2);

  // The page needs the network to load again, so only uploads stay cut off.
  await page.route('**/media', (route) => route.abort('internetdisconnected'));
  await setOffline(page, false);
  await page.reload();
  await expect(text(page, 'Pending')).toHaveCount(2);
  await expect(page.getByRole('img', { name: /^Front/ })).toHaveCount(2);
  await page.unroute('**/media');
  await expect(text(page, 'Pending')).toHaveCount(0);
  expect(await saved()).toHaveLength(2);

  const hers = await open(coach);
  await hers.goto(`/app/members/${member.id}/photos`);
  await button(hers, 'Compare').click();
  await hers.getByRole('checkbox').first().click();
  await hers.getByRole('checkbox').last().click();
  await expect(text(hers, 'Down 3 kg')).toBeVisible();
  await expect(text(hers, '30 days apart')).toBeVisible();
  await expect(hers.getByRole('img', { name: /^Front/ })).toHaveCount(2);

  await button(page, /^Front/)
    .first()
    .click();
  await button(page, 'Delete photo').click();
  await button(page, 'Delete').click();
  await expect.poll(saved).toHaveLength(1);

  await page.route('**/media', (route) => route.abort('internetdisconnected'));
  await addPhoto(page, londonDate());
  await page.goto('/app/');
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await button(page, 'Delete and sign out').click();
  const stored = async () => JSON.stringify((await page.context().storageState({ indexedDB: true })).origins);
  await expect.poll(stored).not.toContain(member.id);
});
