import { badgeSeen, userBadge } from '../badges/badge';
import { measurement } from '../body/measurement';
import { progressPhoto } from '../body/photo';
import { stepCount } from '../body/steps';
import { goalEntry } from '../goals/entry';
import { goal } from '../goals/record';
import { habit, habitLog } from '../habits/habit';
import { ownExercise } from '../imports/own-exercise';
import { savedFood } from '../nutrition/food';
import { mealEntry } from '../nutrition/meal-entry';
import { coachTarget, mealTip, nutritionAnswers, targetBasis } from '../nutrition/target-records';
import { profile } from '../people/profile';
import { reminderPref } from '../reminders/prefs';
import { planPause, workoutChange } from '../training/adjustments';
import { intake } from '../training/intake';
import { plan, planWorkout } from '../training/plan';
import { workoutComment } from '../training/workout-comment';
import { workoutLog } from '../training/workout-log';
import type { RecordDefinition } from './definition';
import type { History, RecordType, RecordValues } from './history';

/**
 * Every kind of record that a person owns. Sync, storage, access checks and their tests all walk this list.
 * A type comes after those that it refers to.
 */
export const RECORDS: { [T in RecordType]: RecordDefinition<unknown, RecordValues[T], History> } = {
  profile,
  intake,
  reminderPref,
  measurement,
  progressPhoto,
  stepCount,
  mealEntry,
  savedFood,
  nutritionAnswers,
  targetBasis,
  coachTarget,
  mealTip,
  habit,
  habitLog,
  plan,
  planWorkout,
  planPause,
  workoutChange,
  ownExercise,
  workoutLog,
  workoutComment,
  goal,
  goalEntry,
  userBadge,
  badgeSeen,
};

export const RECORD_TYPES = Object.keys(RECORDS) as RecordType[];

export function isRecordType(name: string): name is RecordType {
  return Object.hasOwn(RECORDS, name);
}

export function typesReadBy(type: RecordType, subject: unknown): RecordType[] {
  const { reads = [] } = RECORDS[type];
  return (typeof reads === 'function' ? reads(subject) : reads).filter(isRecordType);
}
