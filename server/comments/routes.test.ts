import { expect, test } from 'vitest';
import { SAMPLES } from '@/test/samples';
import { startServer, TODAY } from '@/test/server';

test('a coach’s comment reaches the member, outlasts her edit of the workout, and can be removed', async () => {
  const server = await startServer();
  const coach = await server.coach();
  const member = await server.member();
  const log = await member.save('workoutLog', SAMPLES.workoutLog());
  const path = `/members/${member.id}/workouts/${log.id}/comment`;
  const comments = async () =>
    (await member.sync()).changes.filter(({ type }) => type === 'workoutComment').map(({ value }) => value);

  await coach.put(path, { body: ' <b>Well</b> done ' });
  await member.save('workoutLog', { ...log.value, effort: 3 }, { id: log.id });
  expect(await comments()).toEqual([
    { workoutLogId: log.id, body: '<b>Well</b> done', authorName: 'Cora Coleman', date: TODAY },
  ]);

  expect((await coach.call('PUT', path, { body: 'x'.repeat(1001) })).body.error).toMatchObject({
    code: 'tooLong',
    field: 'body',
  });
  await coach.put(path, { body: '' });
  expect(await comments()).toEqual([null]);
});
