import type { SharedRoutes } from '@/constants/routes';
import type { ScreenTable } from '../navigation/route-table';
import { BadgeScreen } from './badge/badge-screen';
import { ExerciseHistoryScreen } from './exercise-history/exercise-history-screen';
import { PhotosScreen } from './photos/photos-screen';
import { GoalScreen } from './goal/goal-screen';
import { HabitsScreen } from './habits/habits-screen';
import { PlanScreen } from './plan/plan-screen';
import { RecordBoardScreen } from './record-board/record-board-screen';
import { ReviewScreen } from './review/review-screen';
import { WorkoutLogScreen } from './workout-log/workout-log-screen';
import { WorkoutScreen } from './workout/workout-screen';

/** Screens about one member, which she and her coach both open. */
export const SHARED_SCREENS: ScreenTable<keyof SharedRoutes> = {
  Goal: { path: 'goals/:goalId', component: GoalScreen },
  Review: { path: 'review', component: ReviewScreen },
  Habits: { path: 'habits', component: HabitsScreen },
  Plan: { path: 'plans/:planId', component: PlanScreen },
  Workout: { path: 'workouts/:workoutId', component: WorkoutScreen },
  WorkoutLog: { path: 'history/:logId', component: WorkoutLogScreen },
  ExerciseHistory: { path: 'records/:exerciseId', component: ExerciseHistoryScreen },
  Photos: { path: 'photos', component: PhotosScreen },
  Badge: { path: 'badges/:badgeId', component: BadgeScreen },
  RecordBoard: { path: 'records', component: RecordBoardScreen },
};
