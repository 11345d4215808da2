import type { Badge, Tier } from '@/domain/badges/badge';
import type { Measure } from '@/domain/badges/rule';
import { builtInId } from './built-in-id';

type Rungs = Partial<Record<Tier, Record<number, string>>>;

/** Titles by tier and threshold. A code is the prefix and the threshold, and never changes. */
const ladder = (measure: Measure, prefix: string, rungs: Rungs): Badge[] =>
  Object.entries(rungs).flatMap(([tier, titles]) =>
    Object.entries(titles).map(([threshold, title]) => {
      const code = measure === 'loadRecords' && threshold === '1' ? prefix : `${prefix}-${threshold}`;
      const rule = { measure, atLeast: Number(threshold) };
      return {
        id: builtInId('badge', code),
        code,
        title,
        rule,
        tier: tier as Tier,
        builtIn: true,
        retired: false,
      };
    }),
  );

const counted = (things: string, ...thresholds: number[]): Record<number, string> =>
  Object.fromEntries(thresholds.map((count) => [count, `${count} ${things}`]));

// The early rungs are close, so that a beginner always has one within three weeks.
export const builtInBadges = [
  ...ladder('workouts', 'workouts', {
    bronze: { 1: 'First workout', ...counted('workouts', 5, 10, 15, 20) },
    silver: counted('workouts', 25, 30, 35, 40, 45),
    gold: counted('workouts', 50, 55, 60, 65, 70, 75, 100),
    platinum: counted('workouts', 150, 200, 250, 500),
  }),
  ...ladder('activeWeeks', 'active-weeks', {
    bronze: counted('active weeks', 3, 6, 9),
    silver: counted('active weeks', 12, 15, 18),
    gold: counted('active weeks', 21, 24, 36),
    platinum: counted('active weeks', 52),
  }),
  ...ladder('weekStreak', 'week-streak', {
    bronze: { 4: '4 weeks in a row' },
    silver: { 8: '8 weeks in a row', 13: '13 weeks in a row' },
    gold: { 18: '18 weeks in a row', 26: '26 weeks in a row' },
    platinum: { 52: 'A year in a row' },
  }),
  ...ladder('planWeeks', 'plan-weeks', {
    bronze: { 1: 'Full week' },
    silver: counted('full weeks', 4, 8),
    gold: counted('full weeks', 12, 16),
  }),
  ...ladder('plansFinished', 'plans-finished', {
    silver: { 1: 'Plan finished' },
    gold: { 3: '3 plans finished' },
    platinum: { 10: '10 plans finished' },
  }),
  ...ladder('loadRecords', 'personal-best', {
    bronze: { 1: 'Personal best' },
    silver: { 10: '10 heavier lifts' },
    gold: { 50: '50 heavier lifts' },
  }),
  ...ladder('repsRecords', 'reps-best', {
    bronze: { 1: 'One more rep' },
    silver: { 25: '25 rep bests' },
    gold: { 100: '100 rep bests' },
  }),
  ...ladder('holdRecords', 'hold-best', {
    bronze: { 1: 'Held longer' },
    silver: { 10: '10 longer holds' },
    gold: { 25: '25 longer holds' },
  }),
  ...ladder('liftedKg', 'lifted', {
    bronze: { 1000: 'Lifted a small car' },
    silver: { 12_000: 'Lifted a bus' },
    gold: { 150_000: 'Lifted a blue whale' },
    platinum: { 400_000: 'Lifted a jumbo jet' },
  }),
  ...ladder('minutesMoved', 'minutes', {
    bronze: { 180: '3 hours moved', 360: '6 hours moved' },
    silver: { 600: '10 hours moved', 900: '15 hours moved', 1200: '20 hours moved' },
    gold: { 1440: 'A whole day moved', 1800: '30 hours moved', 3000: '50 hours moved' },
    platinum: { 6000: '100 hours moved' },
  }),
  ...ladder('habitStreak', 'habit-streak', {
    bronze: { 7: '7-day streak', 14: '14-day streak' },
    silver: { 30: '30-day streak' },
    gold: { 66: '66-day streak', 100: '100-day streak' },
    platinum: { 365: '365-day streak' },
  }),
  ...ladder('stepsInDay', 'steps-day', {
    bronze: { 5000: '5,000-step day' },
    silver: { 10_000: '10,000-step day' },
    gold: { 15_000: '15,000-step day' },
  }),
  ...ladder('stepsTotal', 'steps', {
    bronze: { 100_000: '100,000 steps' },
    silver: { 500_000: '500,000 steps' },
    gold: { 1_000_000: 'A million steps' },
  }),
  ...ladder('weighInWeeks', 'weigh-in-weeks', {
    bronze: { 4: '4 weeks of weigh-ins' },
    silver: { 12: '12 weeks of weigh-ins' },
    gold: { 24: '24 weeks of weigh-ins' },
  }),
  ...ladder('weightLostPercent', 'weight-lost', {
    bronze: { 5: '5% lighter' },
    silver: { 10: '10% lighter' },
    gold: { 15: '15% lighter', 20: '20% lighter' },
    platinum: { 25: '25% lighter', 30: '30% lighter' },
  }),
  ...ladder('waistLostCm', 'waist', {
    bronze: { 2.5: 'One notch in' },
    silver: { 5: 'Two notches in' },
    gold: { 10: 'Four notches in' },
  }),
  ...ladder('goalsReached', 'goals', {
    bronze: { 1: 'Goal reached' },
    silver: { 3: '3 goals reached' },
    gold: { 10: '10 goals reached' },
  }),
  ...ladder('maintenanceWeeks', 'maintenance', {
    silver: { 4: '4 weeks steady' },
    gold: { 12: '12 weeks steady' },
    platinum: { 52: 'A year steady' },
  }),
  ...ladder('comebacks', 'comeback', { gold: { 1: 'Welcome back' } }),
];
