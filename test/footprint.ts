import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { tableNames } from '@/server/backup/tables';
import { sendMessage } from '@/server/chat/messages';
import { clientOf } from './client';
import { addCommunity, addPost } from './communities';
import { imported, strongFile } from './imports';
import { addClass, book, join as joinRoom, uploadFor } from './meetings';
import { plainPicture } from './photos';
import { putSamples, SAMPLES } from './samples';

/** A member who has used every feature, with her coach, and a neighbour in her community. */
export async function busyMember(server) {
  const [admin, coach] = [await server.admin(), await server.coach()];
  const [member, neighbour] = [await server.member(), await server.member({ name: 'Bea Baker' })];
  const picture = await plainPicture().jpeg().toBuffer();
  const upload = (purpose, person = member) => uploadFor(purpose, server, person, picture);

  const rows = await putSamples(server, member);
  const storageKey = await upload('progressPhoto');
  await member.save('progressPhoto', { ...SAMPLES.progressPhoto(), storageKey });
  await upload('progressPhoto');
  await member.put('/me/push-token', { token: 'her-phone', platform: 'ios' });
  await imported(server, member, strongFile(['2027-05-01 10:00:00', 'Zercher carry', 20, 5]));
  const watch = clientOf(server, { accessToken: (await member.post('/me/devices/watch')).key });

  const { threadId } = await member.get('/me');
  for (const [sender, body] of [
    [member, 'Hello'],
    [coach, 'Welcome'],
  ]) {
    const message = { threadId, clientId: randomUUID(), body, imageKey: await upload('chatImage', sender) };
    await server.services.transact((tx) => sendMessage(tx, sender.id, message));
  }

  await joinRoom(member, await book(server, member, coach));
  const liveClass = await addClass(server, coach, { inMinutes: 120 });
  await member.put(`/classes/${liveClass.id}/registration`, { registered: true });

  const communityId = await addCommunity(admin, [member, neighbour]);
  await addPost(member, communityId, { imageKey: await upload('postImage') });
  const theirs = await addPost(neighbour, communityId, { body: 'From next door' });
  await member.post(`/posts/${theirs.id}/comments`, { id: randomUUID(), body: 'Well done' });
  await member.put(`/posts/${theirs.id}/like`, { liked: true });
  await member.post(`/posts/${theirs.id}/reports`, { reason: 'unkind' });
  return { watch, admin, coach, member, neighbour, communityId, theirs, rows };
}

/** The tables, as the database itself lists them, in which any cell holds any of `words`. */
export async function tablesHolding(server, words) {
  const found = [];
  for (const table of await tableNames(server.db)) {
    const cells = JSON.stringify(await server.db.selectFrom(table).selectAll().execute());
    if (words.some((word) => cells.includes(word))) found.push(table);
  }
  return found;
}

export async function storedFiles(server) {
  const entries = await readdir(join(server.environment.DATA_DIR, 'media'), {
    recursive: true,
    withFileTypes: true,
  });
  return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
}
