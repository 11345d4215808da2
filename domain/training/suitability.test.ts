import { describe, expect, it } from 'vitest';
import {
  exercise,
  intakeOf,
  itemOf,
  library,
  slugOf,
  workoutOf,
} from '@/server/catalogue/templates/examples';
import { byId } from '../collections';
import type { Intake } from './intake';
import type { PlanItem } from './plan';
import { clashesOf, equivalentsOf, planClashes, retarget } from './suitability';

describe('clashes', () => {
  it('name the missing equipment and the sore joints', () => {
    expect(
      clashesOf(
        exercise('dumbbell-bench-press'),
        intakeOf({ equipment: ['dumbbells'], soreJoints: ['elbow', 'knee'] }),
      ),
    ).toEqual([
      { type: 'equipment', equipment: 'bench' },
      { type: 'joint', joint: 'elbow' },
    ]);
  });

  it('are listed once for a plan, with the days that they fall on', () => {
    const items = ['half-squat', 'half-squat', 'wall-push-up'].map((slug) => itemOf(slug, { reps: 8 }));
    const found = planClashes(
      { workouts: [workoutOf(items, 0), workoutOf(items, 7)] },
      intakeOf({ soreJoints: ['knee'] }),
      library,
    );
    expect(found.map(({ exerciseId, dayIndexes }) => [slugOf(exerciseId), dayIndexes])).toEqual([
      ['half-squat', [0, 7]],
    ]);
  });
});

describe('equivalents', () => {
  it.each<[string, Partial<Intake>, string]>([
    ['goblet-squat', {}, 'bodyweight-squat'],
    ['barbell-back-squat', { equipment: ['dumbbells'] }, 'goblet-squat'],
    ['seated-cable-row', { equipment: ['band'] }, 'band-row'],
    ['brisk-walk', { soreJoints: ['knee'] }, 'easy-walk'],
    [
      'dumbbell-romanian-deadlift',
      { equipment: ['dumbbells'], soreJoints: ['lowerBack'] },
      'dumbbell-glute-bridge',
    ],
    ['standing-hamstring-stretch', { soreJoints: ['lowerBack'] }, 'lying-hamstring-stretch'],
  ])('of %s for %j start with %s', (slug, answers, first) => {
    expect(equivalentsOf(exercise(slug), intakeOf(answers), library)[0]?.slug).toBe(first);
  });

  it("include a coach's own exercises, but not retired ones, other patterns or the exercise itself", () => {
    const squat = exercise('goblet-squat');
    const own = { ...squat, id: 'own', slug: null };
    expect(
      equivalentsOf(
        squat,
        undefined,
        byId([squat, own, { ...own, id: 'old', retired: true }, exercise('plank')]),
      ),
    ).toEqual([own]);
  });
});

describe('retargeting', () => {
  it.each<[string, Partial<PlanItem>, string, Partial<PlanItem>]>([
    [
      'barbell-back-squat',
      { reps: 5, repsMax: 8, loadKg: 60, note: 'Belt on' },
      'goblet-squat',
      { reps: 8, repsMax: 11 },
    ],
    ['lat-pulldown', { reps: 5, loadKg: 40 }, 'pull-up', { reps: 5 }],
    ['bodyweight-squat', { reps: 10 }, 'wall-sit', { durationSec: 30 }],
    ['plank', { durationSec: 120 }, 'dead-bug', { reps: 15 }],
    ['walk-for-distance', { distanceM: 2500 }, 'brisk-walk', { durationSec: 1800 }],
    ['brisk-walk', { durationSec: 1800 }, 'walk-for-distance', { distanceM: 2400 }],
    [
      'brisk-walk',
      { sets: 1, durationSec: 1800 },
      'shadow-boxing',
      { sets: 8, durationSec: 120, restSec: 45 },
    ],
  ])('turns %s %j into %s %j', (from, before, to, after) => {
    expect(retarget(itemOf(from, before), exercise(from), exercise(to))).toEqual(itemOf(to, after));
  });
});
