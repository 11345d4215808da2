import { z } from 'zod';
import { clockTime, orNull, text } from '../fields';
import { defineRecord } from '../records/definition';
import type { Intake } from '../training/intake';

export const REMINDER_KINDS = ['workouts', 'sessions', 'habits'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export const reminderPrefSchema = z.object({
  workouts: z.boolean().default(true),
  habits: z.boolean().default(true),
  sessions: z.boolean().default(true).describe('Covers classes too.'),
  quietStart: clockTime.default('22:00'),
  quietEnd: clockTime.default('06:00').describe('The same as `quietStart` for no quiet hours.'),
  habitTime: clockTime.default('19:00'),
  workoutTime: orNull(clockTime).describe('Null follows her training answers.'),
});
export type ReminderPref = z.output<typeof reminderPrefSchema>;

export const DEFAULT_PREFS: ReminderPref = reminderPrefSchema.parse({});

export const reminderPref = defineRecord<ReminderPref>({
  schema: reminderPrefSchema,
  writer: 'owner',
  sharedWithCoach: false,
  key: ['userId', 'reminders'],
  shard: () => 'all',
  settle: (input) => input,
});

const USUAL_WORKOUT_TIME = '18:00';

/** A plan gives a workout only a date, so its reminder needs a time of day to come before. */
export const workoutTimeOf = (prefs: ReminderPref, intake: Intake | undefined): string =>
  prefs.workoutTime ?? intake?.preferredTime ?? USUAL_WORKOUT_TIME;

/** Quiet hours include their start but not their end, and may cross midnight. */
export function isQuietAt(time: string, { quietStart, quietEnd }: ReminderPref): boolean {
  return quietStart <= quietEnd
    ? time >= quietStart && time < quietEnd
    : time >= quietStart || time < quietEnd;
}

export const pushTokenSchema = z.object({ token: text(1024), platform: z.enum(['ios', 'android']) });
export type PushToken = z.output<typeof pushTokenSchema>;
