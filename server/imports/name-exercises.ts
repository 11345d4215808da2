import { byId } from '@/domain/collections';
import { createMatcher, kindOfSets, nameKey } from '@/domain/imports/match-exercise';
import { MAX_OWN_EXERCISES, ownExerciseSchema } from '@/domain/imports/own-exercise';
import { check, refuse } from '@/domain/problem';
import type { ExerciseKind } from '@/domain/training/exercise';
import { idFromName } from '../catalogue/built-in-id';
import { readExercises } from '../catalogue/queries';
import type { Db } from '../db/schema';
import { readAll } from '../records/read';
import type { Found, NamedSet } from './entries';
import { eachPaced } from './pace';

export interface Named {
  id: string;
  kind: ExerciseKind;
  /** Given when it is an exercise of her own that does not exist yet. */
  newTitle?: string;
}

async function setsByName(found: readonly Found[]): Promise<Map<string, NamedSet[]>> {
  const names = new Map<string, NamedSet[]>();
  function setsOf(name: string): NamedSet[] {
    const sets = names.get(name) ?? [];
    names.set(name, sets);
    return sets;
  }
  await eachPaced(found, ({ entry }) => {
    if (entry.type !== 'workoutLog') return;
    for (const set of entry.sets) setsOf(set.exercise).push(set);
    for (const note of entry.notes) setsOf(note.exercise);
  });
  return names;
}

/** Finds the exercise for each name in a file: one that she already has, or the library's, or a new one of her own. */
export async function nameExercises(
  db: Db,
  userId: string,
  found: readonly Found[],
): Promise<Map<string, Named>> {
  const names = await setsByName(found);
  const named = new Map<string, Named>();
  if (names.size === 0) return named;
  const exercises = await readExercises(db);
  const [library, match] = [byId(exercises), createMatcher(exercises)];
  const own = byId(await readAll(db, userId, 'ownExercise'));
  const ownIds = new Set(own.keys());

  await eachPaced(names, ([name, sets]) => {
    const id = idFromName(`ownExercise:${userId}:${nameKey(name)}`);
    const held = own.get(id);
    const kind = kindOfSets(name, sets);
    const known = held ? (library.get(held.mergedInto ?? '') ?? held) : match(name, kind);
    if (known) return void named.set(name, { id: known.id, kind: known.kind });
    if (ownIds.add(id).size > MAX_OWN_EXERCISES)
      refuse('tooManyExercises', 'file', { max: MAX_OWN_EXERCISES });
    const fresh = check(ownExerciseSchema, { title: name, kind: kind ?? 'load' });
    // A name that cannot be stored is left out, which skips the workouts that use it.
    if (fresh.ok) named.set(name, { id, kind: fresh.value.kind, newTitle: fresh.value.title });
  });
  return named;
}
