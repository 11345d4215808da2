import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { itemOf, library, workoutOf } from '@/server/catalogue/templates/examples';
import { workoutOutlineSchema, type PlanItem } from './plan';
import { repeatWeek, type Progression } from './progress-week';

const weeksOf = (item: PlanItem, times: number, progression: Progression) =>
  repeatWeek([workoutOf([item])], times, progression, library).flatMap(({ items }) => items);

describe('repeating a week', () => {
  it('makes a 3-day, 12-week plan from its first week', () => {
    const week = [0, 2, 4].map((day) => workoutOf([itemOf('push-up', { reps: 5 })], day));
    const plan = repeatWeek(week, 12, { reps: 1 }, library);
    expect(plan.slice(0, 3)).toEqual(week);
    expect(plan).toHaveLength(36);
    expect(plan.at(-1)).toMatchObject({ dayIndex: 81, items: [{ reps: 16 }] });
  });

  it('adds load every second week, and does not count an easier week', () => {
    const items = weeksOf(itemOf('goblet-squat', { reps: 8, loadKg: 10 }), 8, {
      loadKg: 2,
      everyWeeks: 2,
      easierEvery: 4,
    });
    expect(items.map(({ loadKg }) => loadKg)).toEqual([10, 10, 12, 12, 12, 14, 14, 14]);
    expect(items.map(({ sets }) => sets)).toEqual([3, 3, 3, 2, 3, 3, 3, 2]);
  });

  it('takes load off an assisted exercise, down to none', () => {
    expect(
      weeksOf(itemOf('assisted-pull-up', { reps: 5, loadKg: 8 }), 3, { loadKg: 5 }).map(
        ({ loadKg }) => loadKg,
      ),
    ).toEqual([8, 3, 0]);
  });

  it('shortens a single walk in an easier week', () => {
    const items = weeksOf(itemOf('brisk-walk', { sets: 1, durationSec: 900 }), 3, {
      seconds: 5,
      cardioSeconds: 300,
      easierEvery: 3,
    });
    expect(items.map(({ durationSec }) => durationSec)).toEqual([900, 1200, 840]);
  });

  it('moves a rep range unless asked to keep it, and leaves warm-ups and unset loads alone', () => {
    const range = itemOf('goblet-squat', { reps: 8, repsMax: 12 });
    expect(weeksOf(range, 2, { reps: 1, loadKg: 2 })[1]).toMatchObject({
      reps: 9,
      repsMax: 13,
      loadKg: null,
    });
    expect(weeksOf(range, 2, { reps: 1, keepRanges: true })[1]).toEqual(range);
    expect(weeksOf({ ...range, section: 'warmup' }, 2, { reps: 1 })[1]?.reps).toBe(8);
  });

  it('stays within the schema, however steep or long', () => {
    const step = (max: number) => fc.double({ min: -max, max, noNaN: true });
    const progression = fc.record({
      everyWeeks: fc.nat(4),
      easierEvery: fc.nat(6),
      reps: step(50),
      loadKg: step(200),
      seconds: step(9000),
      distanceM: step(90_000),
    });
    const items = [
      itemOf('goblet-squat', { reps: 8, repsMax: 12, loadKg: 10 }),
      itemOf('plank', { sets: 1, durationSec: 1 }),
      itemOf('walk-for-distance', { sets: 1, distanceM: 1 }),
    ];
    fc.assert(
      fc.property(progression, fc.nat(70), fc.nat(363), (steps, times, day) => {
        for (const workout of repeatWeek([workoutOf(items, day)], times, steps, library))
          workoutOutlineSchema.parse(workout);
      }),
      { seed: 1 },
    );
  });
});
