import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addCommunity, addPost } from '@/test/communities';
import { outcome, uploadFor } from '@/test/meetings';
import { plainPicture } from '@/test/photos';
import { startServer } from '@/test/server';

async function community(size = 2) {
  const server = await startServer();
  const [admin, coach] = [await server.admin(), await server.coach()];
  const members = await Promise.all(Array.from({ length: size }, () => server.member()));
  const id = await addCommunity(admin, members);
  const feed = async (person) => (await person.get(`/communities/${id}/posts`)).items;
  const photo = async (person) =>
    uploadFor('postImage', server, person, await plainPicture().jpeg().toBuffer());
  return { server, admin, coach, members, id, feed, photo };
}

const report = (member, { id }, reason = 'spam') =>
  outcome(member.call('POST', `/posts/${id}/reports`, { reason }));

test('the feed pages newest first, and a post added meanwhile repeats nothing', async () => {
  const { server, members, id } = await community(1);
  const [ann] = members;
  for (const body of ['1', '2', '3', '4', '5']) {
    server.advance(1);
    await addPost(ann, id, { body });
  }
  const path = `/communities/${id}/posts?limit=3`;
  const first = await ann.get(path);
  server.advance(1);
  await addPost(ann, id);
  const second = await ann.get(`${path}&after=${first.next}`);
  expect([...first.items, ...second.items].map(({ body }) => body)).toEqual(['5', '4', '3', '2', '1']);
  expect(second.next).toBeUndefined();
  expect(await outcome(ann.call('GET', `${path}&after=soon`))).toBe('invalid');
});

test('others learn only a name, and whatever is sent twice counts once', async () => {
  const { members, id, feed } = await community();
  const [ann, bea] = members;
  const post = await addPost(ann, id);
  await addPost(ann, id, { id: post.id });
  const comment = { id: randomUUID(), body: 'Well done' };
  for (let sent = 0; sent < 2; sent++) {
    await bea.put(`/posts/${post.id}/like`, { liked: true });
    await bea.post(`/posts/${post.id}/comments`, comment);
  }
  expect(await feed(bea)).toMatchObject([{ likes: 1, liked: true, comments: 1, isOwn: false }]);
  expect(JSON.stringify([await feed(bea), await ann.get(`/posts/${post.id}/comments`)])).not.toMatch(
    new RegExp([ann.id, ann.email, bea.id, bea.email].join('|')),
  );
  expect(await bea.put(`/posts/${post.id}/like`, { liked: false })).toMatchObject({ likes: 0, liked: false });
});

test('a post needs text or a photo of her own, within the limit', async () => {
  const { members, id, photo } = await community();
  const send = (fields) =>
    outcome(members[0].call('POST', `/communities/${id}/posts`, { id: randomUUID(), ...fields }));
  expect(await send({ body: '  ' })).toBe('emptyPost');
  expect(await send({ body: 'x'.repeat(2001) })).toBe('tooLong');
  expect(await send({ imageKey: await photo(members[1]) })).toBe('notFound');
  expect(await send({ imageKey: await photo(members[0]) })).toBe('ok');
});

test('a comment is deleted by its author or a moderator, and by nobody else', async () => {
  const { coach, members, id } = await community();
  const [ann, bea] = members;
  const post = await addPost(ann, id);
  for (const [person, wanted] of [
    [ann, 'notFound'],
    [bea, 'ok'],
    [coach, 'ok'],
  ]) {
    const comment = { id: randomUUID(), body: 'Hm' };
    await bea.post(`/posts/${post.id}/comments`, comment);
    expect(await outcome(person.call('DELETE', `/post-comments/${comment.id}`))).toBe(wanted);
  }
});

test('reports by three different people hide a post from all but its author and moderators', async () => {
  const { coach, members, id, feed } = await community(4);
  const [author, ...others] = members;
  const post = await addPost(author, id);
  expect(await report(author, post)).toBe('forbidden');
  for (const member of [others[0], others[0], others[1]]) await report(member, post);
  expect(await feed(others[0])).toMatchObject([{ hidden: false, reported: true }]);
  await report(others[2], post, 'unkind');
  expect(await feed(others[0])).toEqual([]);
  expect(await feed(author)).toMatchObject([{ hidden: true }]);
  const [flagged] = (await coach.get('/moderation')).items;
  expect([flagged.hidden, flagged.reasons.sort()]).toEqual([true, ['spam', 'spam', 'unkind']]);
});

test('reports that race still hide it, and once restored only new people can hide it again', async () => {
  const { coach, members, id, feed } = await community(7);
  const [author, ...others] = members;
  const post = await addPost(author, id);
  const reportAll = (people) => Promise.all(people.map((member) => report(member, post)));
  await reportAll(others.slice(0, 3));
  expect((await coach.get('/moderation?view=hidden')).items).toHaveLength(1);
  await coach.put(`/posts/${post.id}/hidden`, { hidden: false });
  expect((await coach.get('/moderation')).items).toEqual([]);
  await reportAll(others.slice(0, 5));
  expect(await feed(others[0])).toHaveLength(1);
  await report(others[5], post);
  expect(await feed(others[0])).toEqual([]);
});

test('a photo is seen only by those who see its post, and goes with the community', async () => {
  const { server, admin, coach, members, id, photo } = await community();
  const [ann, bea] = members;
  const imageKey = await photo(ann);
  const post = await addPost(ann, id, { imageKey });
  const outsider = await server.member();
  const statuses = () =>
    Promise.all(
      [ann, bea, coach, outsider].map(async (who) => (await who.call('GET', `/media/${imageKey}`)).status),
    );
  expect(await statuses()).toEqual([200, 200, 200, 404]);
  await coach.put(`/posts/${post.id}/hidden`, { hidden: true });
  expect(await statuses()).toEqual([200, 404, 200, 404]);
  await admin.ok('DELETE', `/communities/${id}`);
  await server.settle();
  expect(await server.db.selectFrom('media').selectAll().execute()).toEqual([]);
});

test('leaving closes the feed to her, and two communities cannot share a name', async () => {
  const { admin, members, id } = await community();
  await members[0].put(`/communities/${id}/membership`, { joined: false });
  expect((await members[0].get('/communities')).items).toMatchObject([{ joined: false, members: 1 }]);
  expect(await outcome(members[0].call('GET', `/communities/${id}/posts`))).toBe('forbidden');
  expect(await outcome(admin.call('PUT', `/communities/${randomUUID()}`, { name: 'WALKERS' }))).toBe(
    'communityNameTaken',
  );
});
