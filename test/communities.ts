import { randomUUID } from 'node:crypto';

/** Gives its id. */
export async function addCommunity(admin, members = [], name = 'Walkers') {
  const id = randomUUID();
  await admin.put(`/communities/${id}`, { name, description: 'One step at a time.' });
  for (const member of members) await member.put(`/communities/${id}/membership`, { joined: true });
  return id;
}

export const addPost = (author, communityId, fields = {}) =>
  author.post(`/communities/${communityId}/posts`, {
    id: randomUUID(),
    body: 'Three miles today',
    ...fields,
  });
