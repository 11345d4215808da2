import { z } from 'zod';
import { id, instant, isoDate } from '../fields';
import { MEGABYTE } from '../media';
import { refuse } from '../problem';
import { LOAD_UNITS } from '../units/convert';

export const MAX_FILE_MB = 50;
export const MAX_FILE_LINES = 750_000;
export const MAX_FILE_ACTIVITIES = 10_000;
export const MAX_SKIPS_LISTED = 1000;

/** Each format, and the one type of record that it holds. */
export const FILE_FORMATS = {
  strong: 'workoutLog',
  hevy: 'workoutLog',
  fit: 'workoutLog',
  tcx: 'workoutLog',
  weights: 'measurement',
  myfitnesspal: 'mealEntry',
  cronometer: 'mealEntry',
} as const;
export type FileFormat = keyof typeof FILE_FORMATS;
const format = z.enum(Object.keys(FILE_FORMATS) as FileFormat[]);

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** Her answers count only where the file leaves the question open. */
export const fileAnswersSchema = z.object({
  unit: z.enum(LOAD_UNITS).optional(),
  dateOrder: z.enum(DATE_ORDERS).optional(),
});
export type FileAnswers = z.output<typeof fileAnswersSchema>;

export function checkFileSize(bytes: number): void {
  if (bytes > MAX_FILE_MB * MEGABYTE) refuse('fileTooLarge', 'file', { max: MAX_FILE_MB });
}

/** Parts of rows that were read, for which our logs have no place. */
export const OMISSIONS = [
  'rpe',
  'supersets',
  'workoutNotes',
  'longNotes',
  'longTimers',
  'mealNotes',
] as const;
export type Omission = (typeof OMISSIONS)[number];

export const fileReportSchema = z.object({
  format,
  added: z.number(),
  updated: z.number(),
  ignored: z.number().describe('Already there, or edited or deleted since it was imported.'),
  skipped: z
    .array(z.object({ line: z.number(), reason: z.string() }))
    .describe(`The first ${MAX_SKIPS_LISTED}.`),
  skippedCount: z.number(),
  omitted: z.array(z.enum(OMISSIONS)).describe('What the file holds that is not brought in.'),
  sets: z.number(),
  from: isoDate.nullable(),
  to: isoDate.nullable(),
  ownExercises: z.array(z.string()).describe('The names that become exercises of her own.'),
  importId: id.nullable().describe('For Undo. Null for a preview, or when nothing changed.'),
});
export type FileReport = z.output<typeof fileReportSchema>;

export const fileImportSchema = z.object({
  id,
  format,
  importedAt: instant,
  added: z.number(),
  updated: z.number(),
  progress: z.number().describe('From 0 to 1. It stays below 1 if the server stopped part of the way.'),
});
export type FileImport = z.output<typeof fileImportSchema>;
