import { randomUUID } from 'node:crypto';
import { keyedId } from '@/domain/records/admit';
import { RECORD_TYPES, RECORDS } from '@/domain/records/registry';
import { builtInBadges } from '@/server/catalogue/badges';
import { builtInExercises } from '@/server/catalogue/exercises';
import { ONBOARDING } from './client';
import { TODAY as date } from './server';

export const LIFT_ID = builtInExercises.find(({ kind }) => kind === 'load').id;
const [startedAt, endedAt] = [`${date}T07:00:00.000Z`, `${date}T07:30:00.000Z`];

/** One valid value of each record type. `ids` holds the id of the owner's sample of each earlier type. */
export const SAMPLES = {
  profile: () => ({ name: ONBOARDING.name, timeZone: ONBOARDING.timeZone }),
  intake: () => ({ experience: 'beginner', weekdays: [1, 4], minutes: 30 }),
  reminderPref: () => ({ habits: false, quietStart: '21:30' }),
  measurement: () => ({ date, kind: 'weight', valueMetric: 89.81, takenAt: startedAt }),
  progressPhoto: () => ({ date, pose: 'front', storageKey: '7d0c1f0e-5b1a-4c56-9a53-0d6f2b8e4a11' }),
  stepCount: () => ({ date, source: 'manual', steps: 6000 }),
  mealEntry: () => ({ date, slot: 'lunch', name: 'Crème de tomate 🍅', kcal: 320.5 }),
  savedFood: () => ({ name: 'Porridge', portion: '1 bowl', kcal: 280, proteinG: 11 }),
  nutritionAnswers: () => ({ date, activity: 'light', cautions: [] }),
  targetBasis: () => ({ date, sex: 'female', heightCm: 165, hasLossGoal: true, isPregnant: false }),
  coachTarget: () => ({ date, kcal: 1700, authorName: 'Cora' }),
  mealTip: () => ({ date, body: 'Add some beans', authorName: 'Cora' }),
  habit: () => ({ name: 'Water', targetPerDay: 8 }),
  habitLog: (ids) => ({ habitId: ids.habit, date, count: 8, target: 8 }),
  plan: () => ({ title: 'First month', startDate: date, weeks: 4 }),
  planWorkout: (ids) => ({
    planId: ids.plan,
    dayIndex: 0,
    title: 'A',
    items: [{ exerciseId: LIFT_ID, sets: 3 }],
  }),
  planPause: (ids) => ({ planId: ids.plan, startDate: date }),
  workoutChange: (ids) => ({ planWorkoutId: ids.planWorkout, movedToDay: 1 }),
  ownExercise: () => ({ title: 'Sled push', kind: 'load' }),
  workoutLog: (ids) => ({ planWorkoutId: ids?.planWorkout, date, startedAt, endedAt }),
  workoutComment: (ids) => ({ workoutLogId: ids.workoutLog, body: 'Well done', authorName: 'Cora', date }),
  goal: (ids) => ({
    type: 'habitStreak',
    habitId: ids.habit,
    startMeasurementId: ids.measurement,
    target: 7,
    unit: 'days',
    startValue: 0,
    startDate: date,
  }),
  goalEntry: (ids) => ({ goalId: ids.goal, date, value: 3 }),
  userBadge: (ids) => ({ badgeId: builtInBadges[0].id, earnedAt: endedAt, date, evidenceId: ids.workoutLog }),
  badgeSeen: () => ({ badgeId: builtInBadges[0].id }),
};

/** Gives a member one record of every type, and returns their rows by type. */
export async function putSamples(server, member) {
  const ids = {};
  const changes = RECORD_TYPES.map((type) => {
    if (!SAMPLES[type]) throw new Error(`Add a sample of ${type} to test/samples.ts.`);
    const value = RECORDS[type].schema.parse(SAMPLES[type](ids));
    ids[type] = keyedId(type, member.id, value) ?? randomUUID();
    return { type, id: ids[type], value };
  });
  return Object.fromEntries((await server.put(member, changes)).map((row) => [row.type, row]));
}
