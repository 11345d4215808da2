import { bodiesOnServer, inThread, say } from '../chat-steps';
import { expect, setOffline, test } from '../fixtures';
import { button, text } from '../steps';

test('6. a message sent in airplane mode is pending, and reaches the server once', async ({
  server,
  open,
}) => {
  const coach = await server.coach();
  const member = await server.member();
  const [page, coachPage] = await Promise.all([open(member), open(coach)]);
  await coachPage.goto(`/app/members/${member.id}/chat`);
  await button(page, 'Message your coach').click();
  await expect(text(page, 'Say hello')).toBeVisible();

  await setOffline(page, true);
  await say(page, 'Written on the plane');
  await expect(inThread(page, 'Pending')).toBeVisible();
  await say(coachPage, 'Sent while you were away');
  await expect.poll(() => bodiesOnServer(member)).toEqual(['Sent while you were away']);

  await setOffline(page, false);
  await expect(inThread(page, 'Pending')).toHaveCount(0);
  for (const each of [page, coachPage]) {
    await expect(inThread(each, 'Written on the plane')).toHaveCount(1);
    await expect(inThread(each, 'Sent while you were away')).toHaveCount(1);
  }
  expect(await bodiesOnServer(member)).toEqual(['Sent while you were away', 'Written on the plane']);
});
