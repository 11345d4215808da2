import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '@/domain/calendar';
import { SOCKET_UNAUTHORIZED } from '@/domain/sync';
import { PASSWORD, signUp } from '@/test/client';
import { linkIn } from '@/test/mail';
import { startServer } from '@/test/server';
import { listenAs } from '@/test/socket';
import { createLink } from './links';

async function askForLink(server, { email }) {
  await server.anonymous.post('/auth/magic', { email });
  return (await server.mailTo(email)).findLast(({ subject }) => subject === 'Your sign-in link');
}

const redeem = (client, { token }) => client.call('POST', '/auth/magic', { token });
const canLogIn = async (server, { email }) =>
  (await server.anonymous.call('POST', '/auth/login', { email, password: PASSWORD })).status === 200;

test('known and unknown addresses get the same answer, and only the known one a link', async () => {
  const server = await startServer({ env: { PUBLIC_URL: 'https://coaching.example.test' } });
  const ann = await server.member();
  for (const email of [ann.email, 'nobody@example.test']) {
    const { status, body } = await server.anonymous.call('POST', '/auth/magic', { email });
    expect({ status, body }).toEqual({ status: 202, body: {} });
  }
  const [{ link, token }] = await server.mailTo(ann.email);
  expect(link).toBe(`https://coaching.example.test/app/link#token=${token}`);
  expect(await server.mailTo('nobody@example.test')).toEqual([]);
  expect((await server.anonymous.get('/service')).sendsMail).toBe(false);
});

test('a link signs in once, even when it is opened twice at the same moment', async () => {
  const server = await startServer();
  const ann = await server.member();
  const mail = await askForLink(server, ann);
  const replies = await Promise.all([redeem(server.anonymous, mail), redeem(server.anonymous, mail)]);
  expect(replies.map(({ body }) => body.userId ?? body.error.code)).toEqual(
    expect.arrayContaining([ann.id, 'linkExpired']),
  );
});

test('changing the password ends the links that are still unopened', async () => {
  const server = await startServer();
  const ann = await server.member();
  const mail = await askForLink(server, ann);
  await ann.put('/me/password', { password: PASSWORD });
  expect((await redeem(server.anonymous, mail)).status).toBe(401);
});

test.each([
  [9, 200],
  [10, 401],
])('a link that is %i minutes old gets a %i', async (minutes, status) => {
  const server = await startServer();
  const mail = await askForLink(server, await server.member());
  server.advance(minutes * MINUTE_MS + (status === 200 ? 0 : 1));
  expect((await redeem(server.anonymous, mail)).status).toBe(status);
});

test('with SMTP a link is mailed, and tried again after a refusal', async () => {
  const received = [];
  let refusals = 1;
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: (_address, _session, done) => done(refusals-- > 0 ? new Error('Try later') : undefined),
    async onData(stream, { envelope }, done) {
      const body = (await text(stream)).replaceAll('=\r\n', '').replaceAll('=3D', '=');
      received.push({ to: envelope.rcptTo[0].address, ...linkIn(body) });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)));
  const server = await startServer({ env: { SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` } });
  const ann = await server.member();

  expect(await askForLink(server, ann)).toBeUndefined();
  await server.settle();
  expect(server.errors.splice(0)).toEqual([expect.stringContaining('Try later')]);
  expect(received).toMatchObject([{ to: ann.email }]);
  expect((await redeem(server.anonymous, received[0])).body.userId).toBe(ann.id);
  expect((await server.anonymous.get('/service')).sendsMail).toBe(true);
});

test('the sign-up link, opened while signed in, only confirms the address', async () => {
  const server = await startServer();
  const ann = await signUp(server);
  expect((await ann.get('/me')).emailConfirmed).toBe(false);
  await redeem(ann, (await server.mailTo(ann.email))[0]);
  expect((await ann.get('/me')).emailConfirmed).toBe(true);

  await redeem(server.anonymous, await askForLink(server, ann));
  expect(await canLogIn(server, ann)).toBe(true);
});

test.each(['signed out', 'signed in as someone else'])(
  'the owner of an address, %s, takes it back from whoever signed up with it',
  async (state) => {
    const server = await startServer();
    const squatter = await signUp(server);
    const socket = await listenAs(server, squatter);
    const owner = state === 'signed out' ? server.anonymous : await server.member();
    expect((await redeem(owner, await askForLink(server, squatter))).status).toBe(200);
    expect(await socket.closed).toBe(SOCKET_UNAUTHORIZED);
    expect((await squatter.call('GET', '/me')).status).toBe(401);
    expect(await canLogIn(server, squatter)).toBe(false);
  },
);

test('a link opened with a lapsed token is left unspent, so that its owner keeps her password', async () => {
  const server = await startServer();
  const ann = await signUp(server);
  server.advance(HOUR_MS);
  const mail = await askForLink(server, ann);
  expect((await redeem(ann, mail)).body.error.code).toBe('unauthorized');
  await ann.refresh();
  expect((await redeem(ann, mail)).status).toBe(200);
  expect(await canLogIn(server, ann)).toBe(true);
});

test('first-admin links make one admin between them, and no other link makes any', async () => {
  const server = await startServer();
  const newLink = async () =>
    linkIn(await server.services.transact((tx) => createLink(tx, server.url, 'firstAdmin', null)));
  const claim = ({ token }, email) =>
    server.anonymous.call('POST', '/auth/first-admin', { token, email, password: PASSWORD });
  const [first, second] = [await newLink(), await newLink()];

  expect((await claim(await askForLink(server, await server.member()), 'c@example.test')).status).toBe(401);
  expect((await redeem(server.anonymous, first)).status).toBe(401);
  const replies = await Promise.all([claim(first, 'a@example.test'), claim(second, 'b@example.test')]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);
  expect(
    await server.db.selectFrom('account').select('id').where('role', '=', 'admin').execute(),
  ).toHaveLength(1);
});
