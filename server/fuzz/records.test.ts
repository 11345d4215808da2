import { expect, test } from 'vitest';
import { RECORD_TYPES, RECORDS } from '@/domain/records/registry';
import { SEEDS } from '@/test/fuzz/dice';
import { fuzzWorld } from '@/test/fuzz/world';
import { upTo } from '@/test/records';

test.each(SEEDS)(
  'every write of every type gets a verdict, and what is kept can be read (seed %i)',
  async (seed) => {
    const { server, member, dice, writeOf, expectSound, expectReadable } = await fuzzWorld(seed);
    const applied = new Set();
    for (const type of RECORD_TYPES) {
      const writes = upTo(RECORDS[type].writer === 'owner' ? 40 : 3).map((index) => ({
        ...writeOf(type),
        writeId: `${type}-${index}`,
        editedAt: dice.chance(80) ? server.now() : dice.pick([0, Number.MAX_SAFE_INTEGER]),
      }));
      const reply = await member.call('POST', '/sync', { version: 1, writes });
      expectSound(reply, writes);
      if (reply.body.results?.some(({ status }) => status === 'applied')) applied.add(type);
    }
    await expectReadable();
    expect(applied.size, 'types that were not merely refused').toBeGreaterThan(10);
  },
);
