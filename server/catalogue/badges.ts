import type { Badge, Measure } from '@/domain/badges/badge';
import { builtInId } from './built-in-id';

function badge(code: string, title: string, measure: Measure, atLeast: number): Badge {
  return { id: builtInId('badge', code), code, title, rule: { measure, atLeast } };
}

export const builtInBadges = [
  badge('workouts-1', 'First workout', 'workouts', 1),
  badge('workouts-10', '10 workouts', 'workouts', 10),
  badge('workouts-50', '50 workouts', 'workouts', 50),
  badge('workouts-100', '100 workouts', 'workouts', 100),
  badge('habit-streak-7', '7-day streak', 'habitStreak', 7),
  badge('habit-streak-30', '30-day streak', 'habitStreak', 30),
  badge('personal-best', 'Personal best', 'loadRecords', 1),
  badge('weight-lost-5', '5% lighter', 'weightLostPercent', 5),
];
