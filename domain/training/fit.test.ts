import { describe, expect, it } from 'vitest';
import {
  exercise,
  intakeOf,
  itemOf,
  library,
  slugOf,
  workoutOf,
} from '@/server/catalogue/templates/examples';
import { homeDumbbells } from '@/server/catalogue/templates/home-dumbbells';
import { walking } from '@/server/catalogue/templates/walking';
import { byId } from '../collections';
import { estimateMinutes } from './estimate';
import { fitPlan } from './fit';
import type { Intake } from './intake';
import type { PlanItem, WorkoutOutline } from './plan';
import type { PlanOutline } from './template';

const MONDAY = '2027-01-04';
const planOf = (...workouts: WorkoutOutline[]): PlanOutline => ({
  title: 'Plan',
  description: '',
  weeks: 52,
  workouts,
});
const lifts = (...slugs: string[]) => slugs.map((slug) => itemOf(slug, { reps: 10 }));
const fit = (outline: PlanOutline, answers: Partial<Intake>, start = MONDAY) =>
  fitPlan(outline, intakeOf(answers), start, library);
const fitItems = (items: PlanItem[], answers: Partial<Intake>) => fit(planOf(workoutOf(items)), answers);
const slugsIn = (outline: PlanOutline) =>
  outline.workouts[0]?.items.map(({ exerciseId }) => slugOf(exerciseId));
const withDumbbells: Partial<Intake> = { equipment: ['dumbbells'] };

describe('fitting to her days', () => {
  it('changes nothing in a plan that already fits', () => {
    expect(fit(homeDumbbells, withDumbbells)).toMatchObject({
      outline: { workouts: homeDumbbells.workouts },
      changes: [],
      shortfalls: [],
    });
  });

  it('counts from a start on any weekday, and spreads the workouts', () => {
    const { outline, changes } = fit(
      homeDumbbells,
      { ...withDumbbells, weekdays: [1, 2, 3, 4, 5] },
      '2027-01-07',
    );
    expect(outline.workouts.slice(0, 4).map(({ dayIndex }) => dayIndex)).toEqual([1, 4, 6, 8]);
    expect(changes).toEqual([{ type: 'movedDays', weekdays: [1, 3, 5] }]);
  });

  it.each([[[2]], [[2, 5]]])('keeps A and B in turn on only the days %j, and says so', (weekdays) => {
    const { outline, changes } = fit(homeDumbbells, { ...withDumbbells, weekdays });
    expect(outline.workouts.map(({ title }) => title.at(-1)).join('')).toBe('AB'.repeat(6 * weekdays.length));
    expect(changes).toContainEqual({
      type: 'fewerDays',
      planned: 3,
      available: weekdays.length,
      workoutsLeftOut: 36 - 12 * weekdays.length,
    });
  });

  it('takes turns even when every workout has its own title', () => {
    const days = ['half-squat', 'wall-push-up', 'glute-bridge'];
    const workouts = [0, 1, 2].flatMap((week) =>
      days.map((slug, day) => workoutOf(lifts(slug), week * 7 + day, [week, day].join())),
    );
    expect(fit(planOf(...workouts), { weekdays: [1] }).outline.workouts.map(({ title }) => title)).toEqual([
      '0,0',
      '1,1',
      '2,2',
    ]);
  });

  it('keeps a walking plan to walks on two days, and keeps its strength day on three', () => {
    const strengthDays = (weekdays: number[]) =>
      fit(walking, { weekdays }).outline.workouts.filter(({ title }) => title.startsWith('Strength')).length;
    expect([strengthDays([2, 6]), strengthDays([2, 4, 6])]).toEqual([0, 12]);
  });
});

describe('fitting to her body and equipment', () => {
  it('lists a swap once, with its reason, however many weeks it runs', () => {
    const goblet = exercise('goblet-squat').id;
    expect(
      fit(homeDumbbells, {}).changes.filter(
        (change) => change.type === 'swapped' && change.fromId === goblet,
      ),
    ).toEqual([
      {
        type: 'swapped',
        fromId: goblet,
        toId: exercise('bodyweight-squat').id,
        samePattern: true,
        reasons: [{ type: 'equipment', equipment: 'dumbbells' }],
      },
    ]);
  });

  it('turns to a related pattern when a sore knee rules out every squat, and says so', () => {
    const { outline, changes } = fitItems(lifts('bodyweight-squat', 'wall-push-up', 'hip-hinge'), {
      soreJoints: ['knee'],
    });
    expect(slugsIn(outline)).toEqual(['glute-bridge', 'wall-push-up', 'hip-hinge']);
    expect(changes).toMatchObject([{ type: 'swapped', samePattern: false }]);
  });

  it('removes what has no stand-in, and ends the superset that it was in', () => {
    const pair = lifts('wall-push-up', 'half-squat').map((item) => ({ ...item, supersetGroup: 1 }));
    const { outline, changes } = fitItems([...pair, ...lifts('glute-bridge', 'calf-raise')], {
      soreJoints: ['shoulder', 'wrist'],
    });
    expect(outline.workouts[0]?.items).toEqual(lifts('half-squat', 'glute-bridge', 'calf-raise'));
    expect(changes).toMatchObject([{ type: 'removed', exerciseId: exercise('wall-push-up').id }]);
  });

  it('replaces a retired exercise', () => {
    const exercises = byId([...library.values(), { ...exercise('push-up'), retired: true }]);
    const { changes } = fitPlan(planOf(workoutOf(lifts('push-up'))), intakeOf(), MONDAY, exercises);
    expect(changes).toMatchObject([{ type: 'swapped', reasons: [{ type: 'retired' }] }]);
  });
});

describe('fitting to her time', () => {
  it('keeps the big movements and a warm-up, and drops the same exercises every week', () => {
    const { workouts } = fit(homeDumbbells, { ...withDumbbells, minutes: 15 }).outline;
    const versions = workouts
      .filter(({ title }) => title === 'Dumbbells A')
      .map(({ items }) =>
        items
          .slice(0, -1)
          .map(({ exerciseId }) => slugOf(exerciseId))
          .join(),
      );
    expect(new Set(versions)).toEqual(
      new Set(['march-on-the-spot,goblet-squat,one-arm-dumbbell-row,dumbbell-floor-press']),
    );
  });

  it('keeps an easier week easier', () => {
    const walks = fit(walking, { minutes: 20, weekdays: [1, 3, 4, 6] }).outline.workouts.filter(
      ({ title }) => title === 'Longer walk',
    );
    const [peak, easier] = walks.slice(-2).map(({ items }) => estimateMinutes(items, library));
    expect(easier).toBeLessThan(Number(peak) - 2);
  });
});

describe('a plan that cannot be fitted', () => {
  it('says that it runs over, and does not take away the rests of heavy lifts', () => {
    const heavy = lifts('half-squat', 'push-up', 'hip-hinge').map((item) => ({ ...item, restSec: 900 }));
    const { outline, shortfalls } = fitItems(heavy, { minutes: 10 });
    expect(shortfalls).toEqual([{ type: 'overTime', title: 'Workout', minutes: 22 }]);
    expect(outline.workouts[0]?.items.map(({ restSec }) => restSec)).toEqual([600, 600, 600]);
  });

  it('says that too few exercises are left', () => {
    const slugs = ['goblet-squat', 'wall-push-up', 'glute-bridge'];
    const { shortfalls } = fitPlan(
      planOf(workoutOf(lifts(...slugs))),
      intakeOf(),
      MONDAY,
      byId(slugs.map(exercise)),
    );
    expect(shortfalls).toEqual([{ type: 'tooFewExercises', title: 'Workout', count: 2 }]);
  });

  it('leaves out a workout with nothing that she can do', () => {
    const { outline, shortfalls } = fit(walking, { soreJoints: ['ankle', 'shoulder'] });
    expect(new Set(outline.workouts.map(({ title }) => title))).toEqual(new Set(['Strength for walking']));
    expect(shortfalls.map(({ type }) => type)).toEqual(Array(3).fill('nothingSuitable'));
  });

  it('says that it could not check an unknown exercise', () => {
    const { shortfalls } = fitPlan(planOf(workoutOf(lifts('push-up'))), intakeOf(), MONDAY, new Map());
    expect(shortfalls).toEqual([{ type: 'unknownExercise', exerciseId: exercise('push-up').id }]);
  });
});
