import { describe, expect, it } from 'vitest';
import { builtInExercises } from '@/server/catalogue/exercises';
import { exercise } from '@/server/catalogue/templates/examples';
import { createExerciseSearch, type ExerciseFilter } from './search';

const search = createExerciseSearch(builtInExercises);
const slugs = (query: string, filter?: ExerciseFilter) => search(query, filter).map(({ slug }) => slug);

describe('exercise search', () => {
  it.each([
    ['pushup', 'push-up'],
    ['Push Ups', 'push-up'],
    ['psuhup', 'push-up'],
    ['press up', 'push-up'],
    ['db row', 'one-arm-dumbbell-row'],
    ['lat pull down', 'lat-pulldown'],
    ['bridge glute', 'glute-bridge'],
    ['dumbell romainan dedlift', 'dumbbell-romanian-deadlift'],
    ['farmers carries', 'farmers-carry'],
    ['plie', 'sumo-squat'],
    ['gobl', 'goblet-carry'],
    ['crunches', 'crunch'],
  ])('puts first what "%s" means', (query, slug) => {
    expect(slugs(query)[0]).toBe(slug);
  });

  it('finds the same exercises with a typo as without', () => {
    expect(slugs('sqaut')).toContain('bodyweight-squat');
    expect(slugs('sqaut').sort()).toEqual(slugs('squat').sort());
    expect(slugs('rdl')).toContain('dumbbell-romanian-deadlift');
  });

  it('puts every exercise first for its own title, and for each of its aliases', () => {
    for (const { title, aliases, slug } of builtInExercises)
      for (const name of [title, ...aliases]) expect([name, slugs(name)[0]]).toEqual([name, slug]);
  });

  it('ranks a title that starts with the words above one that only holds them', () => {
    expect(slugs('plank').slice(0, 3)).toEqual(['plank', 'plank-shoulder-tap', 'knee-plank']);
  });

  it('finds nothing for nonsense', () => {
    expect(slugs('xyzzy')).toEqual([]);
    expect(slugs('squat xyzzy')).toEqual([]);
  });

  it('filters by muscle and equipment', () => {
    expect(slugs('curl', { muscle: 'biceps', equipment: 'band' })).toEqual(['band-biceps-curl']);
    expect(slugs('curl', { muscle: 'hamstrings', equipment: 'none' })).toEqual(['standing-hamstring-curl']);
  });

  it('lists A to Z for a blank query, leaves out retired exercises, and reads any script', () => {
    const base = exercise('plank');
    const own = createExerciseSearch([
      { ...base, title: 'Zercher' },
      { ...base, title: 'Присед' },
      { ...base, title: 'apple pick' },
      { ...base, title: 'Old', retired: true },
    ]);
    expect(own('  ').map(({ title }) => title)).toEqual(['apple pick', 'Zercher', 'Присед']);
    expect(own('old')).toEqual([]);
    expect(own('прис').map(({ title }) => title)).toEqual(['Присед']);
  });
});
