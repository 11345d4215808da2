import { openSlot } from '../../test/meetings';
import { expect, setOffline, test } from '../fixtures';
import { button, mainTab, tab, text } from '../steps';

test.use({ notifications: 'denied' });

test('8. a session booked 5 minutes ahead can be joined by both parties, and becomes live', async ({
  server,
  open,
}) => {
  const coach = await server.coach();
  const member = await server.member();
  // No quiet hours, so that her reminder shows at whatever hour this runs.
  await member.save('reminderPref', { quietEnd: '22:00' }, { id: `${member.id}:reminders` });
  await openSlot(server, coach, 5);
  const [her, his] = await Promise.all([open(member), open(coach)]);
  await mainTab(his, 'Schedule').click();

  await mainTab(her, 'Coach').click();
  await tab(her, 'Sessions').click();
  await button(her, /^Book: /).click();
  await button(her, 'Book').click();
  await expect(text(his, 'Booked')).toBeVisible();
  await mainTab(her, 'Today').click();
  await expect(text(her, /^Session at \d\d:\d\d · With Cora Coleman/).first()).toBeVisible();
  await button(her, 'Join: Session with Cora Coleman').click();
  await expect(text(her, '1 person here')).toBeVisible();
  await expect(text(her, 'No sound or picture')).toBeVisible();
  await expect(button(her, 'Hang up')).toBeHidden();

  await expect(text(his, 'Live')).toBeVisible();
  await button(his, 'Join: Session with Ann Archer').click();
  for (const page of [her, his]) await expect(text(page, '2 people here')).toBeVisible();
  expect((await member.get('/sessions')).items).toMatchObject([{ status: 'live' }]);

  await setOffline(her, true);
  await expect(text(her, "You're offline.").first()).toBeVisible();
  await expect(text(her, '2 people here')).toBeHidden();
  await setOffline(her, false);
  await button(her, 'Hang up').click();
  await button(her.getByRole('dialog'), 'Hang up').click();
  await expect(text(his, 'This session is over')).toBeVisible();
  expect((await member.get('/sessions')).items).toMatchObject([{ status: 'completed' }]);
});
