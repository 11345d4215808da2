import { describe, expect, it } from 'vitest';
import { itemOf, library, workoutOf } from '@/server/catalogue/templates/examples';
import { estimateMinutes, weeklySetsPerMuscle } from './estimate';

describe('estimated minutes', () => {
  it('count the top of the rep range and the rests between sets', () => {
    expect(estimateMinutes([itemOf('goblet-squat', { reps: 8, repsMax: 20, restSec: 120 })], library)).toBe(
      3 + 4,
    );
  });

  it('count both sides of a one-sided exercise', () => {
    expect(estimateMinutes([itemOf('side-plank', { durationSec: 60, restSec: 0 })], library)).toBe(6);
  });

  it('rest once a round in a superset', () => {
    const pair = ['goblet-squat', 'push-up'].map((slug) => itemOf(slug, { sets: 4, reps: 20, restSec: 120 }));
    expect(estimateMinutes(pair, library)).toBe(8 + 14 + 1);
    expect(
      estimateMinutes(
        pair.map((item) => ({ ...item, supersetGroup: 1 })),
        library,
      ),
    ).toBe(8 + 6 + 1);
  });

  it('take a run to be quicker than a walk, and nothing to take no time', () => {
    const over5k = (slug: string) => estimateMinutes([itemOf(slug, { sets: 1, distanceM: 5000 })], library);
    expect([over5k('walk-for-distance'), over5k('run-for-distance'), estimateMinutes([], library)]).toEqual([
      62, 37, 0,
    ]);
  });
});

describe('weekly sets per muscle', () => {
  it('count helpers as a half, and leave out warm-ups and cardio', () => {
    const workout = workoutOf([
      itemOf('half-squat', { reps: 8, section: 'warmup' }),
      itemOf('goblet-squat', { reps: 8 }),
      itemOf('brisk-walk', { durationSec: 600 }),
    ]);
    expect(weeklySetsPerMuscle([workout, workout], library)).toMatchObject({
      quads: 6,
      glutes: 3,
      calves: 0,
    });
  });
});
