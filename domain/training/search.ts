import { compareText } from '../calendar';
import { groupBy } from '../collections';
import type { Equipment, Exercise, Muscle } from './exercise';
import { nearestWords, wordsOf } from './search-words';

export interface ExerciseFilter {
  muscle?: Muscle;
  /** `none` finds what needs no equipment. */
  equipment?: Equipment | 'none';
}

export type ExerciseSearch = (query: string, filter?: ExerciseFilter) => Exercise[];

const MOST_WORDS = 8;

/** Each word, and each run together with the next, so that "pushup" finds "Push-up". */
const termsOf = (words: string[]): string[] => [
  ...words,
  ...words.slice(1).map((word, index) => words[index] + word),
];

function entryOf(exercise: Exercise) {
  const title = wordsOf(exercise.title);
  const aliases = exercise.aliases.map(wordsOf);
  const traits = [exercise.muscleGroup, ...exercise.equipment].flatMap((trait) =>
    wordsOf(trait.replace(/[A-Z]/g, ' $&')),
  );
  return {
    exercise,
    words: [...title, ...aliases.flat(), ...traits],
    title: title.join(''),
    titleWords: title,
    titleTerms: termsOf(title),
    aliases: aliases.map((words) => words.join('')),
    terms: [...termsOf(title), ...aliases.flatMap(termsOf), ...traits],
  };
}
type Entry = ReturnType<typeof entryOf>;

/** Lower is better. `meanings` holds, for each word typed, the terms that it may stand for. */
function rankOf(entry: Entry, words: string[], meanings: Set<string>[]): number {
  const typed = words.join('');
  if (entry.title === typed) return 0;
  if (entry.aliases.includes(typed)) return 1;
  const hasWholeWords = words.every((word) => entry.titleTerms.includes(word));
  if (entry.title.startsWith(typed)) return hasWholeWords ? 2 : 4;
  if (hasWholeWords) return 3;
  return meanings.every((terms) => entry.titleTerms.some((term) => terms.has(term))) ? 5 : 6;
}

function passes(
  { muscleGroup, otherMuscles, equipment: needed }: Exercise,
  { muscle, equipment }: ExerciseFilter,
): boolean {
  if (muscle && muscleGroup !== muscle && !otherMuscles.includes(muscle)) return false;
  return !equipment || (equipment === 'none' ? needed.length === 0 : needed.includes(equipment));
}

/** Indexes the library once. Every word typed must match, in any order. */
export function createExerciseSearch(exercises: readonly Exercise[]): ExerciseSearch {
  const entries = exercises
    .filter(({ retired }) => !retired)
    .sort((a, b) => compareText(a.title.toLowerCase(), b.title.toLowerCase()))
    .map(entryOf);
  const knownWords = new Set(entries.flatMap(({ words }) => words));
  const entriesOfTerm = new Map<string, Set<Entry>>();
  for (const entry of entries)
    for (const term of entry.terms)
      entriesOfTerm.set(term, (entriesOfTerm.get(term) ?? new Set<Entry>()).add(entry));
  const termsByInitial = groupBy(entriesOfTerm.keys(), (term) => term[0]);
  // "psuhup" is worth a guess, but every pair of words would be too many to try.
  const guessable = [...entriesOfTerm.keys()].filter((term) => knownWords.has(term) || term.endsWith('up'));

  function meaningsOf(word: string): Set<string> {
    const begun = (termsByInitial.get(word[0]) ?? []).filter((term) => term.startsWith(word));
    return new Set(begun.length > 0 ? begun : nearestWords(word, guessable));
  }

  /** Mends a word typed in two halves, such as "dead lift". */
  function joinHalves(words: string[]): string[] {
    const [first, second, ...rest] = words;
    if (first === undefined || second === undefined) return words;
    return knownWords.has(first + second)
      ? [first + second, ...joinHalves(rest)]
      : [first, ...joinHalves([second, ...rest])];
  }

  return (query, filter = {}) => {
    const words = joinHalves(wordsOf(query).slice(0, MOST_WORDS));
    const meanings = words.map(meaningsOf);
    let found = entries;
    for (const terms of meanings) {
      const matching = new Set<Entry>();
      for (const term of terms) entriesOfTerm.get(term)?.forEach((entry) => matching.add(entry));
      found = found.filter((entry) => matching.has(entry));
    }
    found = found.filter(({ exercise }) => passes(exercise, filter));
    if (words.length === 0) return found.map(({ exercise }) => exercise);
    // Within a rank the plainest title comes first, and the sort keeps A to Z among equals.
    return found
      .map((entry) => ({
        exercise: entry.exercise,
        order: rankOf(entry, words, meanings) * 100 + entry.titleWords.length,
      }))
      .sort((a, b) => a.order - b.order)
      .map(({ exercise }) => exercise);
  };
}
