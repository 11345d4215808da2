import { expect, test } from 'vitest';
import { builtInExercises, exerciseId } from '@/server/catalogue/exercises';
import { workout } from '@/test/records';
import { byId } from '../collections';
import { exerciseTrend } from './exercise-trend';
import { trainingOverview, volumeKg } from './overview';
import { sessionsOf } from './sessions';

const exercises = byId(builtInExercises);
const set = (slug, weightKg, reps, type) => ({ exerciseId: exerciseId(slug), weightKg, reps, type });

test('volume counts both sides of a per-side set, and neither warm-ups nor assistance', () => {
  const sets = [
    set('goblet-squat', 10, 10),
    set('goblet-squat', 4, 10, 'warmup'),
    set('one-arm-dumbbell-row', 5, 10),
    set('assisted-pull-up', 30, 5),
  ];
  expect(volumeKg(workout('2027-06-14', sets), exercises)).toBe(200);
});

test('weeks follow her week start, and averages count only from her first workout', () => {
  // 13 June 2027 is a Sunday.
  const logs = ['2027-06-07', '2027-06-13', '2027-06-14'].map((date) =>
    workout(date, [set('goblet-squat', 10, 10)]),
  );
  const overview = (weekStart) =>
    trainingOverview(logs, exercises, { today: '2027-06-20', weekStart, weekCount: 4 });
  expect(overview(1).weeks.map(({ workouts }) => workouts)).toEqual([0, 0, 2, 1]);
  expect(overview(7).weeks.map(({ workouts }) => workouts)).toEqual([0, 1, 2, 0]);
  expect(overview(1)).toMatchObject({
    average: { workouts: 1.5, minutes: 45, volumeKg: 150 },
    setsPerMuscle: { quads: 3, chest: 0 },
  });
});

test('an exercise’s chart has one point a day, and none where there is nothing to score', () => {
  const logs = [
    workout('2027-06-10', [set('goblet-squat', 30, 12)]),
    workout('2027-06-12', [set('goblet-squat', 30, 10), set('goblet-squat', 40, 2, 'warmup')]),
  ];
  const sessions = sessionsOf(logs, exerciseId('goblet-squat'));
  expect(exerciseTrend(sessions, 'load').map(({ value }) => value)).toEqual([30, 30]);
  expect(exerciseTrend(sessions, 'single')).toEqual([{ date: '2027-06-12', value: 40 }]);
});
