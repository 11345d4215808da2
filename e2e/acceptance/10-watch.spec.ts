import { clientOf } from '../../test/client';
import { expect, test } from '../fixtures';
import { button, londonDate, text } from '../steps';

test('10. with the watch linked, its workout is imported once, and a second sync adds no duplicate', async ({
  server,
  open,
}) => {
  const member = await server.member();
  const page = await open(member);
  await page.goto('/app/settings');
  await button(page, /^Devices and imports/).click();
  await expect(text(page, /cannot read a watch/)).toBeVisible();
  await button(page, 'Link: Watch').click();
  const watch = clientOf(server, { accessToken: await text(page, /^[\w-]{43}$/).innerText() });
  await button(page, 'Done').click();
  await expect(text(page, 'Nothing received yet')).toBeVisible();

  const day = londonDate(-1);
  const value = { title: 'River walk', startedAt: `${day}T10:00:00Z`, endedAt: `${day}T10:40:00Z` };
  const sync = () =>
    watch.call('POST', '/imports', { provider: 'watch', externalId: 'w1', type: 'workoutLog', value });
  expect((await sync()).body).toEqual({ status: 'added' });
  expect((await sync()).body).toEqual({ status: 'ignored' });
  await expect(text(page, /^Last sync/)).toBeVisible();
  expect(await member.list('workouts')).toMatchObject([{ title: 'River walk', source: 'watch' }]);

  await button(page, 'Unlink: Watch').click();
  await button(page, 'Unlink').click();
  await expect(button(page, 'Link: Watch')).toBeVisible();
  expect((await sync()).status).toBe(401);
  await page.goto('/app/plans?view=history');
  await expect(text(page, 'River walk')).toHaveCount(1);
});
