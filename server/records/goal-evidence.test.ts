import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '@/domain/calendar';
import { goalProgress } from '@/domain/goals/progress';
import { GOAL_EVIDENCE } from '@/domain/goals/readings';
import { anyLife } from '@/test/lives';
import { admitted, problemFrom, upTo, weighIn } from '@/test/records';
import { startServer, TODAY } from '@/test/server';
import { readGoalEvidence } from './goal-evidence';
import { readHistory } from './read';

async function* members(server, numRuns) {
  for (const life of fc.sample(anyLife(TODAY), { seed: 11, numRuns })) {
    const member = await server.member();
    await server.put(member, life(member.id));
    yield { member, history: await readHistory(server.db, member.id, ['goal', ...GOAL_EVIDENCE]) };
  }
}

test('the logs that are read for goals give the progress that all of them give', async () => {
  const server = await startServer();
  for await (const { member, history } of members(server, 25)) {
    for (const goals of [history.goal, ...history.goal.map((goal) => [goal])]) {
      const evidence = await readGoalEvidence(server.db, member.id, { goals, today: TODAY });
      const progressBy = (logs) => goals.map((goal) => goalProgress(goal, { ...logs, goal: goals }, TODAY));
      expect(progressBy(evidence)).toEqual(progressBy(history));
    }
  }
});

test('an edit to a goal gets the verdict that her whole history gives', async () => {
  const server = await startServer();
  for await (const { member, history } of members(server, 5)) {
    for (const { id } of history.goal) {
      for (const edit of [{ status: 'active' }, { target: 83 }, { repeats: false }]) {
        const { goal } = await readHistory(server.db, member.id, ['goal']);
        const current = goal.find((each) => each.id === id);
        const input = { ...current, ...edit };
        const write = {
          at: `${TODAY}T09:00:00Z`,
          current,
          related: { ...history, goal },
          ...history.profile[0],
        };
        let value;
        const problem = problemFrom(() => (value = admitted('goal', input, { ...write, id })));
        const { error, row } = await member.write('goal', input, { id });
        expect(error?.code ?? row.value).toEqual(problem?.code ?? value);
      }
    }
  }
});

test('of a year of weigh-ins, a weight goal needs its first, its latest and the one that reached it', async () => {
  const server = await startServer();
  const ann = await server.member();
  const year = upTo(365).map((day) => weighIn(addDays(TODAY, day - 364), 90 - day / 20));
  await server.put(
    ann,
    year.map(({ id, ...value }) => ({ type: 'measurement', id, value })),
  );
  const goal = {
    type: 'weight',
    startValue: 90,
    target: 80,
    startDate: year[0].date,
    startMeasurementId: year[0].id,
  };
  const { measurement } = await readGoalEvidence(server.db, ann.id, { goals: [goal], today: TODAY });
  // Onboarding's weigh-in shares the last day.
  expect(measurement.map(({ date }) => date).sort()).toEqual([year[0].date, year[200].date, TODAY, TODAY]);
});
