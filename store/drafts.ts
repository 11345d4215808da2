import type { Onboarding } from '@/domain/people/onboarding';
import type { ActiveWorkout } from '@/domain/training/active/workout';

/** Unfinished work that stays on this device, and survives a restart. */
export interface Drafts {
  onboarding: Partial<Onboarding>;
  workout: ActiveWorkout;
}
