import { button, field } from './steps';

export async function say(page, words) {
  await field(page, 'Message').fill(words);
  await button(page, 'Send').click();
}

/** Only what is in the thread, and not a preview of it in the inbox. */
export const inThread = (page, words) =>
  page.getByRole('log').getByText(words, { exact: true }).filter({ visible: true });

export async function bodiesOnServer(member) {
  const { threadId } = await member.get('/me');
  return (await member.get(`/threads/${threadId}/messages`)).items.map(({ body }) => body).reverse();
}
