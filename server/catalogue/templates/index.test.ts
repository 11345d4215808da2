import { describe, expect, it } from 'vitest';
import { byId, groupBy } from '@/domain/collections';
import { estimateMinutes } from '@/domain/training/estimate';
import { usesReps } from '@/domain/training/exercise';
import type { WorkoutOutline } from '@/domain/training/plan';
import { templateSchema } from '@/domain/training/template';
import { builtInExercises } from '../exercises';
import { starterTemplates } from '.';
import { firstMonth } from './first-month';

const exercises = byId(builtInExercises);
const minutesOf = (workout?: WorkoutOutline) => estimateMinutes(workout?.items ?? [], exercises);
const exercisesOf = (workouts: WorkoutOutline[]) =>
  workouts.flatMap(({ items }) => items.map(({ exerciseId }) => exercises.get(exerciseId)));

describe('the starter plans', () => {
  it('have their own ids, and include at least two of 12 weeks', () => {
    expect(byId(starterTemplates).size).toBe(starterTemplates.length);
    expect(starterTemplates.filter(({ weeks }) => weeks === 12).length).toBeGreaterThanOrEqual(2);
  });

  it('use few enough exercises for each to be drawn', () => {
    expect(
      new Set(exercisesOf(starterTemplates.flatMap(({ workouts }) => workouts))).size,
    ).toBeLessThanOrEqual(65);
  });

  it('include a first month that needs no equipment', () => {
    expect(exercisesOf(firstMonth.workouts).flatMap((exercise) => exercise?.equipment)).toEqual([]);
  });

  it('keep to beginner exercises where they are called gentle', () => {
    const gentle = starterTemplates.filter((template) => template.gentle).flatMap(({ workouts }) => workouts);
    expect(new Set(exercisesOf(gentle).map((exercise) => exercise?.level))).toEqual(new Set(['beginner']));
  });
});

describe.each(starterTemplates)('$title', (template) => {
  const sessions = [...groupBy(template.workouts, ({ title }) => title).values()];

  it('passes the schema, and fills each of its weeks', () => {
    expect(templateSchema.parse(template)).toEqual(template);
    expect([...groupBy(template.workouts, ({ dayIndex }) => Math.floor(dayIndex / 7)).keys()]).toEqual([
      ...Array(template.weeks).keys(),
    ]);
  });

  it('warms up and cools down every time, and repeats no exercise within a workout', () => {
    for (const { items } of template.workouts) {
      expect([items[0]?.section, items.at(-1)?.section]).toEqual(['warmup', 'cooldown']);
      expect(new Set(items.map(({ exerciseId }) => exerciseId)).size).toBe(items.length);
    }
  });

  it('prescribes each exercise in its own measure, with no load', () => {
    for (const item of template.workouts.flatMap(({ items }) => items)) {
      const kind = exercises.get(item.exerciseId)?.kind;
      expect([item.reps !== null, item.durationSec !== null, item.distanceM !== null, item.loadKg]).toEqual([
        kind && usesReps(kind),
        kind === 'timed',
        kind === 'distance',
        null,
      ]);
    }
  });

  it('asks for more at the end than at the start', () => {
    for (const session of sessions) {
      const ordinary = session.filter(({ easier }) => !easier);
      expect(minutesOf(ordinary.at(-1))).toBeGreaterThan(minutesOf(ordinary[0]));
    }
  });

  it('has easier weeks that are shorter than the week before', () => {
    for (const session of sessions) {
      const firstEasier = session.findIndex(({ easier }) => easier);
      expect(firstEasier).toBeGreaterThan(0);
      expect(minutesOf(session[firstEasier])).toBeLessThan(minutesOf(session[firstEasier - 1]));
    }
  });
});
