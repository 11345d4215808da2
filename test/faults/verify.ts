import { expect } from 'vitest';
import { inBatches } from '@/server/db/batches';
import { clientOf } from '../client';

/** What the server holds of hers, with every photo fetched. */
async function holdings(service, member) {
  const rows = [];
  for (let page = { hasMore: true, cursor: 0 }; page.hasMore; rows.push(...page.changes))
    page = await member.sync([], { cursor: page.cursor });
  const live = (type) => rows.filter((row) => row.type === type && row.value);

  const { threadId } = await member.get('/me');
  const messages = [];
  for (let page = { next: Number.MAX_SAFE_INTEGER }; page.next; messages.push(...page.items))
    page = await member.get(`/threads/${threadId}/messages?limit=1000&after=${page.next}`);

  const photos = [];
  for (const { id, seq, value } of live('progressPhoto')) {
    const headers = { Authorization: `Bearer ${member.accessToken}` };
    const reply = await fetch(`${service.url}/media/${value.storageKey}`, { headers });
    expect(reply.status, 'a photo has its file').toBe(200);
    photos.push({ id, seq, bytes: (await reply.arrayBuffer()).byteLength });
  }
  return {
    meals: live('mealEntry').map(({ id, seq }) => ({ id, seq })),
    messages: messages.map(({ body }) => body).reverse(),
    photos,
  };
}

/** The same shape, from the acknowledgements. A write applied twice would have a later `seq`. */
export const promised = ({ acked: { meals, messages, photos } }) => ({
  meals: meals.map(({ write: { id }, seq }) => ({ id, seq })),
  messages: [...messages],
  photos: photos.map(({ write: { id }, seq, bytes }) => ({ id, seq, bytes })),
});

/** Ends the load, sends every meal once more, and expects exactly what was acknowledged. Gives a summary. */
export async function expectNothingLostOrDoubled(service, load) {
  await load.stop();
  for (const member of load.members) {
    for (const batch of inBatches(member.acked.meals)) await member.sync(batch.map(({ write }) => write));
    expect(await holdings(service, member)).toEqual(promised(member));
  }
  const { count, failures } = load;
  return `${count('meals')} meals, ${count('messages')} messages and ${count('photos')} photos kept once each, after ${failures.length} failed tries`;
}

/** A restored service starts with what each member had been promised when the backup began. */
export async function expectRestored(service, members, promises) {
  for (const [index, { email, password, accessToken }] of members.entries()) {
    expect((await clientOf(service, { accessToken }).call('GET', '/me')).status).toBe(401);
    const member = clientOf(service, await clientOf(service).post('/auth/login', { email, password }));
    const held = await holdings(service, member);
    for (const [kind, wanted] of Object.entries(promises[index]))
      expect(held[kind].slice(0, wanted.length), kind).toEqual(wanted);
  }
}
