import { dailySteps } from '../../body/steps';
import { compareText } from '../../calendar';
import { ownProgress } from '../../goals/progress';
import { GOAL_EVIDENCE } from '../../goals/readings';
import { standingStreak, streaksByHabit } from '../../habits/streak';
import { reader, tally, type Log, type Step } from './course';
import { BADGE_WEEK_START } from './weeks';

const inOrder = (a: Log, b: Log): number => compareText(a.date, b.date) || compareText(a.id, b.id);

export const habitStreak = reader(['habitLog', 'today'], ({ habitLog, today }) => {
  const habits = [...streaksByHabit(habitLog).values()];
  const steps: Step[] = [];
  for (const days of habits) {
    // Only a habit's longest streak so far can be her longest.
    let longest = 0;
    for (const { log, streak } of days) if (streak > longest) steps.push({ value: (longest = streak), log });
  }
  return {
    steps: steps.sort((a, b) => inOrder(a.log, b.log)),
    now: Math.max(0, ...habits.map((days) => standingStreak(days.at(-1), today))),
  };
});

export const stepsInDay = reader(['stepCount', 'today'], ({ stepCount, today }) => {
  const steps = dailySteps(stepCount).map(({ value, count }) => ({ value, log: count }));
  return { steps, now: steps.findLast(({ log }) => log.date === today)?.value ?? 0 };
});

export const stepsTotal = reader(['stepCount'], ({ stepCount }) =>
  tally(
    dailySteps(stepCount).map(({ count }) => count),
    ({ steps }) => steps,
  ),
);

export const goalsReached = reader(['goal', 'today', ...GOAL_EVIDENCE], ({ goal, today, ...facts }) => {
  const evidence = {
    ...facts,
    profile: facts.profile.map((own) => ({ ...own, weekStart: BADGE_WEEK_START })),
  };
  const reached = goal.flatMap((each) => {
    const date = ownProgress(each, evidence, today).achievedOn;
    return date ? { id: each.id, date } : [];
  });
  return tally(reached.sort(inOrder));
});
