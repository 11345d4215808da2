import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { clientFrameSchema } from '@/domain/chat/frames';
import { outgoingSchema } from '@/domain/chat/message';
import { socketAuthSchema } from '@/domain/sync';
import { SEEDS } from '@/test/fuzz/dice';
import { fuzzWorld } from '@/test/fuzz/world';
import { upTo } from '@/test/records';
import { listenAs, openSocket } from '@/test/socket';

const ROUNDS = 20;

test.each(SEEDS)('every frame is taken, refused or ends its socket as documented (seed %i)', async (seed) => {
  const { server, member, coach, dice, values, expectReadable } = await fuzzWorld(seed);
  const text = (frame) => JSON.stringify(frame) ?? '';

  for (let round = 0; round < ROUNDS; round++) {
    const socket = await openSocket(server, text(values.spoil(values.valid(socketAuthSchema))));
    expect([1008, 4401]).toContain(await socket.closed);
  }

  let acks = 0;
  for (let round = 0; round < ROUNDS; round++) {
    const socket = await listenAs(server, dice.pick([member, coach]));
    const frames = upTo(12).map(() => {
      const message = { ...values.valid(outgoingSchema), clientId: randomUUID() };
      return text(values.maybeSpoil({ ...message, ...values.valid(clientFrameSchema) }));
    });
    // The last is sure to close it, once all before it have been dealt with.
    [...frames, 'not JSON'].forEach(socket.send);
    expect([await socket.closed, server.errors], frames.join('\n')).toEqual([1008, []]);
    acks += socket.ofType('message.ack').length;
  }
  await expectReadable();
  expect(acks).toBeGreaterThan(0);
});
