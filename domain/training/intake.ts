import { z } from 'zod';
import { amount, clockTime, LOAD_KG, orNull, whole } from '../fields';
import { defineRecord } from '../records/definition';
import { EQUIPMENT, JOINTS, LEVELS } from './exercise';

export const HEALTH_FLAGS = [
  'heart',
  'chestPain',
  'dizziness',
  'longTermCondition',
  'pregnancy',
  'toldToTakeCare',
] as const;
export const MENOPAUSE_STAGES = ['peri', 'menopause', 'post'] as const;

export const intakeSchema = z.object({
  experience: z.enum(LEVELS),
  weekdays: z.array(whole(1, 7)).min(1).max(7).describe('1 is Monday.'),
  minutes: whole(10, 180),
  preferredTime: orNull(clockTime),
  equipment: z.array(z.enum(EQUIPMENT)).max(EQUIPMENT.length).default([]),
  weightsKg: z
    .array(amount(LOAD_KG))
    .max(40)
    .default([])
    .describe('The dumbbells or kettlebells that she owns.'),
  soreJoints: z.array(z.enum(JOINTS)).max(JOINTS.length).default([]),
  healthFlags: z.array(z.enum(HEALTH_FLAGS)).max(HEALTH_FLAGS.length).default([]).describe('Answered yes.'),
  menopauseStage: orNull(z.enum(MENOPAUSE_STAGES)),
});
export type Intake = z.output<typeof intakeSchema>;

const ascending = (values: number[]): number[] => [...new Set(values)].sort((a, b) => a - b);

export const intake = defineRecord<Intake>({
  schema: intakeSchema,
  writer: 'owner',
  sharedWithCoach: true,
  key: ['userId', 'intake'],
  shard: () => 'all',
  settle: (input) => ({
    ...input,
    weekdays: ascending(input.weekdays),
    weightsKg: ascending(input.weightsKg),
  }),
});
