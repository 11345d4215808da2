import { expect, setOffline, test } from './fixtures';
import { assignSquats, button, finishWorkout, logSets, text, weighIn } from './steps';

test('the web app opens offline, and takes an update with its unsent changes and workout intact', async ({
  server,
  open,
  pageErrors,
}) => {
  // Offline, the browser cannot look for a newer worker.
  pageErrors.allow(/when fetching the script/);
  const coach = await server.coach();
  const member = await server.member();
  await assignSquats(coach, member);
  const page = await open(member, { serviceWorkers: 'allow' });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const devtools = await page.context().newCDPSession(page);
  const { errors, data } = await devtools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  for (const { src } of JSON.parse(data).icons)
    expect((await page.request.get(`/app/${src}`)).headers()['content-type']).toBe('image/png');

  // Another address for the worker is a new version of it.
  await page.evaluate(() =>
    navigator.serviceWorker.register('/app/sw.js?next', { scope: '/' }).then(() => {}),
  );
  await expect(button(page, 'Update')).toBeVisible();
  await setOffline(page, true);
  await weighIn(page, '89');
  await button(page, 'Start').click();
  await logSets(page, 1, 2);
  // Requests that are made as the old worker stops must not bring it back.
  await page.evaluate(() => void setInterval(() => fetch('/health').catch(() => {}), 10));
  await Promise.all([page.waitForEvent('load'), button(page, 'Update').click()]);
  await expect(page.getByRole('checkbox', { name: 'Log set 2' })).toBeChecked();
  expect(await page.evaluate(() => navigator.serviceWorker.controller.scriptURL)).toMatch(/\?next$/);
  await logSets(page, 3);
  await finishWorkout(page);

  await page.goto('/');
  await expect(text(page, '89 kg').first()).toBeVisible();
  await setOffline(page, false);
  await expect.poll(async () => (await member.list('workouts'))[0]?.sets.length).toBe(3);
  expect((await member.list('measurements')).map(({ valueMetric }) => valueMetric).sort()).toEqual([89, 90]);
});
