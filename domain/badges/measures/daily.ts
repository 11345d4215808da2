import { dailySteps } from '../../body/steps';
import { compareText, daysBetween } from '../../calendar';
import { groupBy } from '../../collections';
import { ownProgress } from '../../goals/progress';
import { GOAL_EVIDENCE } from '../../goals/readings';
import { streakDays } from '../../habits/streak';
import { reader, tally, type Log } from './course';
import { BADGE_WEEK_START } from './weeks';

const inOrder = (a: Log, b: Log): number => compareText(a.date, b.date) || compareText(a.id, b.id);

export const habitStreak = reader(['habitLog', 'today'], ({ habitLog, today }) => {
  const habits = [...groupBy(habitLog, ({ habitId }) => habitId).values()].map(streakDays);
  const running = habits
    .flatMap((days) => days.slice(-1))
    .filter(({ log }) => daysBetween(log.date, today) <= 1);
  return {
    steps: habits
      .flat()
      .map(({ log, streak }) => ({ value: streak, log }))
      .sort((a, b) => inOrder(a.log, b.log)),
    now: Math.max(0, ...running.map(({ streak }) => streak)),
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
