import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { badgeSchema, TIERS } from '@/domain/badges/badge';
import { checkBadge } from '@/domain/badges/editing';
import { MEASURES } from '@/domain/badges/rule';
import { earnedOf } from '@/domain/badges/standings';
import { addDays, daysBetween } from '@/domain/calendar';
import { planFor } from '@/domain/training/assignment';
import { estimateMinutes } from '@/domain/training/estimate';
import { standings } from '@/test/badges';
import { stored, upTo } from '@/test/records';
import { seededRandom, simulateWorkout } from '../demo/simulate';
import { builtInBadges } from './badges';
import { builtInId } from './built-in-id';
import { starterTemplates } from './templates';
import { intakeOf, library } from './templates/examples';

test('the catalogue is broad, valid by the admin’s own rules, and finer with each rung', () => {
  expect(builtInBadges.length).toBeGreaterThanOrEqual(45);
  for (const badge of builtInBadges)
    checkBadge(
      badgeSchema.parse(badge),
      builtInBadges.filter((other) => other !== badge),
    );
  for (const measure of MEASURES) {
    const tiers = builtInBadges
      .filter(({ rule }) => rule.measure === measure)
      .sort((a, b) => a.rule.atLeast - b.rule.atLeast)
      .map(({ tier }) => TIERS.indexOf(tier));
    expect(tiers, measure).not.toEqual([]);
    expect(tiers, measure).toEqual(tiers.toSorted());
  }
});

const START = '2027-01-04';
const DAYS = 26 * 7;

/** She starts the next plan as one ends, misses a workout in most weeks, and logs nothing else. */
function sixMonths(slugs, answers, random) {
  const records = { plan: [], planWorkout: [], workoutLog: [] };
  const lifter = { exercises: library, weightsKg: [], unit: 'kg', practice: new Map(), random };
  for (let offset = 0, index = 0; offset < DAYS; index++) {
    const template = starterTemplates.find(
      ({ id }) => id === builtInId('template', slugs[index] ?? slugs.at(-1)),
    );
    const startDate = addDays(START, offset);
    const { title, weeks, workouts } = planFor(template, intakeOf(answers), startDate, library).outline;
    const plan = stored('plan', { title, weeks, startDate });
    records.plan.push(plan);
    let missedIn;
    for (const outline of workouts) {
      const workout = { ...outline, id: randomUUID(), planId: plan.id };
      records.planWorkout.push(workout);
      const week = Math.floor(outline.dayIndex / 7);
      const misses = missedIn !== week && random() < 0.25;
      if (misses) missedIn = week;
      if (misses || offset + outline.dayIndex >= DAYS) continue;
      const minutes = estimateMinutes(outline.items, library);
      const { id, value } = simulateWorkout(workout, addDays(startDate, outline.dayIndex), minutes, lifter);
      records.workoutLog.push({ ...value, id });
    }
    offset += weeks * 7;
  }
  return records;
}

test.each([
  [['first-month', 'bodyweight'], { minutes: 30, equipment: [] }],
  [['chair-strength'], { minutes: 20, equipment: ['chair'] }],
  [['low-impact'], { minutes: 45, equipment: [] }],
])(
  'a bodyweight beginner on %j who sometimes misses never waits over three weeks for a badge',
  (slugs, answers) => {
    const waits = upTo(30).map((seed) => {
      const earned = earnedOf(standings(sixMonths(slugs, answers, seededRandom(seed))));
      const days = [DAYS, ...earned.map(({ award }) => daysBetween(START, award.date)), 0];
      return Math.max(...days.slice(1).map((day, index) => days[index] - day));
    });
    expect(waits.filter((wait) => wait > 21)).toEqual([]);
  },
);
