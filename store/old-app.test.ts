import { expect, test, vi } from 'vitest';
import { describeProblem } from '@/locales/describe-problem';
import { openDevice } from '@/test/device';
import { SAMPLES } from '@/test/samples';
import { startServer } from '@/test/server';

test('an app too old for the server is told to update, and its queue is sent once it has', async () => {
  const server = await startServer();
  const ann = await server.member();
  const phone = await openDevice(server, ann);
  await phone.sync();
  const { request } = phone.api;
  vi.spyOn(phone.api, 'request').mockImplementation((method, path, body) =>
    request(method, path, { ...body, version: body.version - 1 }),
  );

  await phone.save({ type: 'mealEntry', value: SAMPLES.mealEntry() });
  expect(describeProblem(phone.state().syncProblem)).toMatch(/update/);
  expect([phone.pending().length, phone.rejected(), phone.expired]).toEqual([1, [], false]);
  expect(await ann.list('meals')).toEqual([]);

  await phone.restart();
  await phone.sync();
  expect([(await ann.list('meals')).length, phone.state().outbox, phone.state().syncProblem]).toEqual([
    1,
    [],
    null,
  ]);
});
