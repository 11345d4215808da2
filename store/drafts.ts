import type { ActiveWorkout } from '@/domain/training/active-workout';

/** Unfinished work that stays on this device, and survives a restart. */
export interface Drafts {
  workout: ActiveWorkout;
}
