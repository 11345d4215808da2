import { plainPicture } from '../../test/photos';
import { inThread, say } from '../chat-steps';
import { expect, test } from '../fixtures';
import { button, field, mainTab, text } from '../steps';

const MARKUP = '<img src=x onerror=alert(1)> <b>Hello</b> {{name}}';

test('7. the coach sees a message as it is sent, and the member sees that it was read', async ({
  server,
  open,
}) => {
  const coach = await server.coach({ name: '<i>Cora</i>' });
  const member = await server.member();
  const [page, coachPage] = await Promise.all([open(member), open(coach)]);
  await mainTab(coachPage, 'Messages').click();
  await expect(text(coachPage, 'No messages yet')).toBeVisible();
  await mainTab(page, 'Coach').click();
  await expect(text(page, 'Say hello')).toBeVisible();

  await say(page, MARKUP);
  // The spec's own limit.
  await expect(text(coachPage, MARKUP)).toBeVisible({ timeout: 2000 });
  await expect(mainTab(coachPage, 'Messages').getByLabel('1 unread message')).toBeVisible();
  await expect(inThread(page, 'Sent')).toBeVisible();

  await button(coachPage, /Ann Archer/).click();
  await expect(inThread(coachPage, MARKUP)).toBeVisible();
  await expect(inThread(page, 'Read')).toBeVisible();
  await expect(coachPage.getByLabel('1 unread message')).toHaveCount(0);

  await field(coachPage, 'Message').fill('Try this');
  await expect(text(page, '<i>Cora</i> is typing…')).toBeVisible();
  await button(coachPage, 'Add a photo').click();
  const chooser = coachPage.waitForEvent('filechooser');
  await button(coachPage, /Library/i).click();
  const buffer = await plainPicture().png().toBuffer();
  await (await chooser).setFiles({ name: 'plate.png', mimeType: 'image/png', buffer });
  await expect(button(coachPage, 'Remove the photo')).toBeVisible();
  await button(coachPage, 'Send').click();
  await expect(inThread(page, 'Try this')).toBeVisible();
  await expect(button(page, 'Open the photo').locator('img')).toHaveJSProperty('naturalWidth', 40);
  await expect(text(page, /is typing/)).toBeHidden();
});
