import { groupBy } from '../collections';
import type { Exercise, ExerciseKind } from '../training/exercise';
import { wordsOf } from '../training/search-words';
import type { LoggedSet } from '../training/workout-log';
import { measuredAlike } from './own-exercise';

/** Ignores case, accents, punctuation and plurals, and reads "Row (Band)" as "Band row". */
export function nameKey(name: string): string {
  const open = name.lastIndexOf('(');
  const ordered = open > 0 && name.endsWith(')') ? `${name.slice(open)} ${name.slice(0, open)}` : name;
  return wordsOf(ordered).join('') || name;
}

// The library lists these so that a search finds something close. They are other lifts, with other loads.
const ONLY_CLOSE = new Set(
  [
    'Bicep Curl (Machine)',
    'Boxing',
    'Bridge',
    'Cycling',
    'EZ Bar Biceps Curl',
    'Hiking',
    'Iso-Lateral Row (Machine)',
    'Landmine Row',
    'Lat Pulldown - Wide Grip (Cable)',
    'Leg Press Horizontal (Machine)',
    'Quarter squat',
    'Seated Calf Raise (Machine)',
    'Stiff Leg Deadlift (Barbell)',
    'Stiff Leg Deadlift (Dumbbell)',
    'Triceps Extension (Cable)',
    'Triceps Rope Pushdown',
    'Walking Lunge (Dumbbell)',
    'Wide Pull Up',
  ].map(nameKey),
);

type Measures = Pick<LoggedSet, 'reps' | 'weightKg' | 'durationSec' | 'distanceM'>;

/** How an exercise is measured, going by its sets. Undefined when none of them holds anything. */
export function kindOfSets(name: string, sets: readonly Measures[]): ExerciseKind | undefined {
  if (sets.some(({ reps }) => reps)) {
    if (/assist|unterstützt|asistid/i.test(name)) return 'assisted';
    return sets.some(({ weightKg }) => weightKg) ? 'load' : 'bodyweight';
  }
  if (sets.some(({ distanceM }) => distanceM)) return 'distance';
  return sets.some(({ durationSec }) => durationSec) ? 'timed' : undefined;
}

/** A match is certain when the name is that of exactly one exercise, and its sets are measured the same way. */
export function createMatcher(
  library: readonly Exercise[],
): (name: string, kind: ExerciseKind | undefined) => Exercise | undefined {
  const names = library.flatMap((exercise) => {
    const aliases = exercise.aliases.map(nameKey).filter((key) => !ONLY_CLOSE.has(key));
    return [...new Set([nameKey(exercise.title), ...aliases])].map((key) => ({ key, exercise }));
  });
  const index = groupBy(names, ({ key }) => key);
  return (name, kind) => {
    const [only, another] = index.get(nameKey(name)) ?? [];
    return only && !another && (!kind || measuredAlike(kind, only.exercise.kind)) ? only.exercise : undefined;
  };
}
