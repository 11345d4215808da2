import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { retry } from '@/scripts/retry';
import { runCli } from '../built-process';
import { clientOf, introduce, ONBOARDING, signUp } from '../client';
import { linkIn } from '../mail';
import { plainPicture } from '../photos';
import { upTo } from '../records';
import { upload } from '../videos';

const MEMBERS = 4;
const KINDS = ['meals', 'messages', 'photos'];
const today = () => new Date().toISOString().slice(0, 10);

export const inviteCoach = async (env) =>
  linkIn(await runCli(env, 'invite', 'coach', 'cora@example.test')).token;

/** Over a socket of its own. Resolves on the ack. */
async function sendMessage({ url }, { accessToken: token }, clientId) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/ws`);
  await new Promise((resolve, reject) => {
    socket.on('error', reject).on('close', () => reject(new Error('The socket closed.')));
    socket.on('open', () => {
      socket.send(JSON.stringify({ type: 'auth', token }));
      socket.send(JSON.stringify({ type: 'message.send', clientId, body: clientId }));
    });
    socket.on('message', (data) => {
      const { type, error } = JSON.parse(data);
      if (type === 'message.ack') resolve();
      if (type === 'error') reject(new Error(`message.send: ${error.code}`));
    });
  }).finally(() => socket.terminate());
}

const newWrite = (type, value, id = randomUUID()) => ({
  writeId: randomUUID(),
  id,
  type,
  value,
  editedAt: Date.now(),
});

/**
 * Members who log meals, chat and add photos as fast as they are answered. Like the app, each sends a thing again,
 * unchanged, until it is acknowledged. What was acknowledged is in each member's `acked`.
 */
export async function startLoad(service, invite) {
  const token = invite ?? (await inviteCoach(service.env));
  const coach = await introduce(clientOf(service, await clientOf(service).post('/auth/magic', { token })));
  const members = await Promise.all(
    upTo(MEMBERS).map(async () => {
      const member = await signUp(service);
      await member.post('/me/onboarding', { ...ONBOARDING, timeZone: 'UTC' });
      return Object.assign(member, { acked: { meals: [], messages: [], photos: [] } });
    }),
  );
  const picture = await plainPicture(600, 800).jpeg().toBuffer();
  const failures = [];
  let [stopping, abandoned] = [false, false];
  onTestFinished(() => void (stopping = abandoned = true));

  async function insist(attempt) {
    while (!abandoned) {
      try {
        return await attempt();
      } catch (error) {
        failures.push(error.message);
        await sleep(50);
      }
    }
    return new Promise(() => undefined);
  }

  async function save(member, write) {
    const [verdict] = (await insist(() => member.sync([write], { cursor: Number.MAX_SAFE_INTEGER }))).results;
    expect(verdict).toMatchObject({ status: 'applied' });
    return { write, seq: verdict.row.seq };
  }

  async function sendPicture(member) {
    const { status, body } = await upload(service, member, picture);
    if (status !== 200) throw new Error(`POST /media: ${status} ${body.error.code}`);
    return body;
  }

  async function addPhoto(member) {
    const { key, bytes } = await insist(() => sendPicture(member));
    const value = { date: today(), pose: 'front', storageKey: key };
    return { ...(await save(member, newWrite('progressPhoto', value))), bytes };
  }

  const actions = {
    meals: (member) =>
      save(member, newWrite('mealEntry', { date: today(), slot: 'lunch', name: 'Soup', kcal: 1 })),
    async messages(member) {
      const clientId = randomUUID();
      await insist(() => sendMessage(service, member, clientId));
      return clientId;
    },
    // One is deleted for each that is kept, so that files also go while a backup runs.
    async photos(member) {
      await save(member, newWrite('progressPhoto', null, (await addPhoto(member)).write.id));
      return addPhoto(member);
    },
  };
  const loops = Promise.all(
    members.flatMap((member) =>
      KINDS.map(async (kind) => {
        while (!stopping) member.acked[kind].push(await actions[kind](member));
      }),
    ),
  );
  const count = (kind) => members.reduce((sum, { acked }) => sum + acked[kind].length, 0);

  return {
    coach,
    members,
    failures,
    count,
    sendPicture,
    /** Waits until more of each kind has been acknowledged than can already be on its way. Gives the seconds taken. */
    async flows(kinds = KINDS) {
      const [started, before] = [Date.now(), kinds.map(count)];
      const check = () =>
        kinds.forEach((kind, index) => expect(count(kind), kind).toBeGreaterThan(before[index] + MEMBERS));
      await Promise.race([retry(check), loops]);
      return ((Date.now() - started) / 1000).toFixed(1);
    },
    async stop() {
      stopping = true;
      await loops;
    },
  };
}

/** A message sent to one server reaches the coach's socket on the last. */
export async function expectLiveChat({ servers }, { coach, members: [member] }) {
  await retry(async () => {
    const socket = new WebSocket(`${servers.at(-1).url.replace('http', 'ws')}/ws`);
    const clientId = randomUUID();
    let heard = '';
    socket.on('message', (data) => (heard += data));
    try {
      await once(socket, 'open');
      socket.send(JSON.stringify({ type: 'auth', token: coach.accessToken }));
      await once(socket, 'message');
      await sendMessage(servers[0], member, clientId);
      member.acked.messages.push(clientId);
      await retry(() => expect(heard).toContain(clientId), 3000);
    } finally {
      socket.terminate();
    }
  });
}
