import { exerciseDetailsSchema, type Exercise, type ExerciseDetails } from '@/domain/training/exercise';

type Chosen = 'kind' | 'pattern' | 'muscleGroup';
type Typed = 'cues' | 'aliases';

/** An exercise as its form holds it: some choices not yet made, and two lists as text. */
export type ExerciseValues = Omit<ExerciseDetails, Chosen | Typed> & {
  [Name in Chosen]: ExerciseDetails[Name] | null;
} & Record<Typed, string>;

const BLANK: ExerciseValues = {
  title: '',
  kind: null,
  pattern: null,
  muscleGroup: null,
  cues: '',
  level: 'beginner',
  perSide: false,
  equipment: [],
  joints: [],
  otherMuscles: [],
  aliases: '',
  easierId: null,
  harderId: null,
};

export function valuesOf(saved: Exercise | undefined): ExerciseValues {
  if (!saved) return BLANK;
  return {
    ...exerciseDetailsSchema.parse(saved),
    cues: saved.cues.join('\n'),
    aliases: saved.aliases.join(', '),
  };
}

const listIn = (text: string, separator: string): string[] =>
  text.split(separator).filter((part) => part.trim());

export const detailsIn = (values: ExerciseValues): unknown => ({
  ...values,
  cues: listIn(values.cues, '\n'),
  aliases: listIn(values.aliases, ','),
});
