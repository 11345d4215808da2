import type { BadgeSeen, UserBadge } from '../badges/badge';
import type { Measurement } from '../body/measurement';
import type { ProgressPhoto } from '../body/photo';
import type { StepCount } from '../body/steps';
import type { GoalEntry } from '../goals/entry';
import type { Goal } from '../goals/goal';
import type { Habit, HabitLog } from '../habits/habit';
import type { OwnExercise } from '../imports/own-exercise';
import type { Food } from '../nutrition/food';
import type { MealEntry } from '../nutrition/meal-entry';
import type { CoachTarget, MealTip, NutritionAnswers, TargetBasis } from '../nutrition/target-records';
import type { Profile } from '../people/profile';
import type { ReminderPref } from '../reminders/prefs';
import type { PlanPause, WorkoutChange } from '../training/adjustments';
import type { Intake } from '../training/intake';
import type { Plan, PlanWorkout } from '../training/plan';
import type { WorkoutComment } from '../training/workout-comment';
import type { WorkoutLog } from '../training/workout-log';
import type { WithId } from './definition';

export interface RecordValues {
  profile: Profile;
  intake: Intake;
  reminderPref: ReminderPref;
  measurement: Measurement;
  progressPhoto: ProgressPhoto;
  stepCount: StepCount;
  mealEntry: MealEntry;
  savedFood: Food;
  nutritionAnswers: NutritionAnswers;
  targetBasis: TargetBasis;
  coachTarget: CoachTarget;
  mealTip: MealTip;
  habit: Habit;
  habitLog: HabitLog;
  plan: Plan;
  planWorkout: PlanWorkout;
  planPause: PlanPause;
  workoutChange: WorkoutChange;
  ownExercise: OwnExercise;
  workoutLog: WorkoutLog;
  workoutComment: WorkoutComment;
  goal: Goal;
  goalEntry: GoalEntry;
  userBadge: UserBadge;
  badgeSeen: BadgeSeen;
}

export type RecordType = keyof RecordValues;
export type RecordValue = RecordValues[RecordType];
export type Stored<T extends RecordType> = WithId<RecordValues[T]>;

/** One person's live records, in no particular order. */
export type History = { readonly [T in RecordType]: readonly Stored<T>[] };
