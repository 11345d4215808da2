import { expect, setOffline, signIn, test } from './fixtures';
import { assignSquats, button, field, finishWorkout, logSets, mainTab, tab, text, weighIn } from './steps';

test('a workout and a weigh-in made offline show at once, and reach the server once', async ({
  server,
  open,
}) => {
  const coach = await server.coach();
  const member = await server.member();
  await assignSquats(coach, member);
  const page = await open(member);
  await expect(button(page, 'Start')).toBeVisible();
  await setOffline(page, true);

  await weighIn(page, '89');
  await expect(text(page, '10%')).toBeVisible();
  await button(page, 'Start').click();
  await logSets(page, 1, 2, 3);
  await finishWorkout(page);
  await expect(text(page, 'First workout')).toBeVisible();
  await button(page, 'Done').click();
  await expect(text(page, 'Pending').last()).toBeVisible();
  await expect(text(page, "You're offline. 2 changes are waiting on this device.").last()).toBeVisible();
  const statuses = page.getByRole('status');
  const edges = (place) => place.evaluate((element) => element.getBoundingClientRect().toJSON());
  const bar = await edges(statuses.filter({ hasText: "You're offline.", visible: true }).last());
  await expect
    .poll(async () => (await edges(statuses.last())).bottom, 'toasts stay above the bar')
    .toBeLessThan(bar.top);

  await setOffline(page, false);
  await expect(text(page, 'Pending')).toHaveCount(0);
  expect(await member.list('workouts')).toHaveLength(1);
  expect(await member.list('measurements')).toHaveLength(2);
});

test('a write that the server refuses waits under "Couldn\'t save", and can be fixed', async ({
  server,
  open,
}) => {
  const member = await server.member();
  const page = await open(member);
  await expect(button(page, /Weigh in/)).toBeVisible();
  // The app refuses bad values itself, so this one is spoilt on its way.
  await page.route('**/sync', (route) =>
    route.continue({ postData: route.request().postData().replace('"valueMetric":89', '"valueMetric":890') }),
  );
  await weighIn(page, '89');

  await button(page, 'Review').click();
  await expect(text(page, 'Weight must be in the range 25–350 kg.')).toBeVisible();
  await page.unroute('**/sync');
  await button(page, 'Fix').click();
  await expect(field(page, 'Weight')).toHaveValue('89');
  await button(page, 'Save').click();
  await expect(text(page, 'Nothing to fix')).toBeVisible();
  await expect.poll(() => member.list('measurements')).toHaveLength(2);
});

test('an expired sign-in keeps what was waiting, and sends it when she is back', async ({ server, open }) => {
  const member = await server.member();
  const page = await open(member);
  await expect(button(page, /Weigh in/)).toBeVisible();
  await setOffline(page, true);
  await weighIn(page, '89');
  const password = 'changed on another device';
  Object.assign(member, await member.put('/me/password', { currentPassword: member.password, password }), {
    password,
  });

  await setOffline(page, false);
  await expect(text(page, /You have been signed out/)).toBeVisible();
  await signIn(page, member);
  await expect.poll(() => member.list('measurements')).toHaveLength(2);
});

test('signing out warns about what is waiting, and then leaves nothing on the device', async ({
  server,
  open,
}) => {
  const member = await server.member();
  const page = await open(member);
  await expect(button(page, /Weigh in/)).toBeVisible();
  const asCookie = { data: {}, headers: { 'X-Refresh-Token': 'cookie' } };
  const refreshByCookie = async () => (await page.request.post('/auth/refresh', asCookie)).status();
  expect(await refreshByCookie()).toBe(200);
  await setOffline(page, true);
  await weighIn(page, '89');
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(text(page, /1 change or unfinished item has not reached the server/)).toBeVisible();
  await button(page, 'Delete and sign out').click();
  await expect(button(page, 'Get started')).toBeVisible();

  const stored = async () => JSON.stringify((await page.context().storageState({ indexedDB: true })).origins);
  await expect.poll(stored).not.toContain(member.id);
  // Nor can the next person at this browser use what is left of her cookies.
  await setOffline(page, false);
  expect(await refreshByCookie()).toBe(401);
});

test('two tabs that each save offline lose nothing', async ({ server, open }) => {
  const member = await server.member();
  const first = await open(member);
  await expect(button(first, /Weigh in/)).toBeVisible();
  const second = await first.context().newPage();
  await second.goto('/app/');
  await expect(button(second, /Weigh in/)).toBeVisible();

  await setOffline(first, true);
  await weighIn(first, '89');
  await weighIn(second, '88');
  await expect(button(second, /Weigh in/)).toContainText('88 kg');
  await second.close();
  await setOffline(first, false);
  await mainTab(first, 'Progress').click();
  await tab(first, 'Body').click();
  await expect(button(first, /^Edit \d+ kg/)).toHaveCount(3);
  await expect.poll(() => member.list('measurements')).toHaveLength(3);
});
