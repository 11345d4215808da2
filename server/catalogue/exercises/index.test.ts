import { describe, expect, it } from 'vitest';
import { byId } from '@/domain/collections';
import { usesTwoDumbbells } from '@/domain/training/dumbbells';
import { EXERCISE_KINDS, exerciseSchema, LEVELS, PATTERNS, type Exercise } from '@/domain/training/exercise';
import { builtInId } from '../built-in-id';
import { builtInExercises, exerciseId } from '.';

const library = byId(builtInExercises);
const repeatsIn = <T>(values: T[]): T[] => values.filter((value, index) => values.indexOf(value) !== index);
const slugsWhere = (isFaulty: (exercise: Exercise) => boolean) =>
  builtInExercises.filter(isFaulty).map(({ slug }) => slug);

/** Each link, as [easier id, harder id]. */
const steps = builtInExercises.flatMap(({ id, easierId, harderId }): [string, string][] => [
  ...(easierId ? [[easierId, id] as [string, string]] : []),
  ...(harderId ? [[id, harderId] as [string, string]] : []),
]);

describe('the built-in exercises', () => {
  it('pass the schema unchanged', () => {
    for (const exercise of builtInExercises) expect(exerciseSchema.parse(exercise)).toEqual(exercise);
  });

  it('number at least 160, and cover every kind and pattern', () => {
    expect(builtInExercises.length).toBeGreaterThanOrEqual(160);
    expect(new Set(builtInExercises.map(({ kind }) => kind))).toEqual(new Set(EXERCISE_KINDS));
    expect(new Set(builtInExercises.map(({ pattern }) => pattern))).toEqual(new Set(PATTERNS));
  });

  it('are mostly for beginners at home', () => {
    const atHome = ['chair', 'step', 'band', 'dumbbells'];
    const suitable = slugsWhere(
      ({ level, equipment }) => level === 'beginner' && equipment.every((piece) => atHome.includes(piece)),
    );
    expect(suitable.length).toBeGreaterThan(builtInExercises.length / 2);
  });

  it('share no slug, title or alias, even ignoring case and punctuation', () => {
    const names = builtInExercises.flatMap(({ title, aliases }) => [title, ...aliases]);
    expect(repeatsIn(builtInExercises.map(({ slug }) => slug))).toEqual([]);
    expect(repeatsIn(names.map((name) => name.toLowerCase().replace(/[^a-z]/g, '')))).toEqual([]);
  });

  it('each have two to four cues', () => {
    expect(slugsWhere(({ cues }) => cues.length < 2 || cues.length > 4)).toEqual([]);
  });

  it('need equipment whenever they record a weight', () => {
    expect(
      slugsWhere(({ kind, equipment }) => (kind === 'load' || kind === 'assisted') && equipment.length === 0),
    ).toEqual([]);
  });

  it('link only to exercises that exist, and never to a harder one of a lower level', () => {
    const rank = (id: string) => LEVELS.findIndex((level) => level === library.get(id)?.level);
    expect(steps.flat().filter((id) => !library.has(id))).toEqual([]);
    expect(
      steps.filter(([easier, harder]) => rank(easier) > rank(harder)).map(([id]) => library.get(id)?.slug),
    ).toEqual([]);
  });

  it('have no loop of easier and harder links', () => {
    let left = steps;
    for (let before = Infinity; left.length < before;) {
      before = left.length;
      const harderIds = new Set(left.map(([, harder]) => harder));
      left = left.filter(([easier]) => harderIds.has(easier));
    }
    expect(left.map(([id]) => library.get(id)?.slug)).toEqual([]);
  });

  it('use as many dumbbells as their cues say', () => {
    const says = (pattern: RegExp, { cues }: Exercise) => pattern.test(cues.join(' '));
    const contradiction = (exercise: Exercise) =>
      usesTwoDumbbells(exercise) ? /(one|the) dumbbell\b/ : /dumbbells|dumbbell at each/;
    expect(slugsWhere((exercise) => says(contradiction(exercise), exercise))).toEqual([]);
  });

  it('are found by slug, and an unknown slug is refused', () => {
    expect(exerciseId('goblet-squat')).toBe(builtInId('exercise', 'goblet-squat'));
    expect(() => exerciseId('goblin-squat')).toThrow('goblin-squat');
  });
});
