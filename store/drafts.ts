import type { PhotoDetails } from '@/domain/body/photo';
import type { Onboarding } from '@/domain/people/onboarding';
import type { Problem } from '@/domain/problem';
import type { ActiveWorkout } from '@/domain/training/active/workout';
import type { KeptDraft } from '@/domain/training/building/packing';
import type { QueuedMessage } from './chat/queue';

/** Unfinished work that stays on this device, and survives a restart. */
export interface Drafts {
  onboarding: Partial<Onboarding>;
  workout: ActiveWorkout;
  /** The reminders that she has opened or dismissed inside the app. */
  seenReminders: string[];
  [plan: `builder/${string}`]: KeptDraft;
  [message: `message/${string}`]: QueuedMessage;
  /** A photo whose file has yet to be uploaded. With a `problem`, it was refused. */
  [photo: `photo/${string}`]: PhotoDetails & { problem?: Problem };
}
