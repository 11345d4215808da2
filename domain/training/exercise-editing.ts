import type { Role } from '../people/account';
import { refuse } from '../problem';
import type { Exercise, ExerciseDetails, ExerciseLookup } from './exercise';

interface Editor {
  id: string;
  role: Role;
}

/** An admin may retire or restore any exercise, and a coach those that she added. */
export const mayRetire = ({ id, role }: Editor, { createdBy }: Exercise): boolean =>
  role === 'admin' || (role === 'coach' && createdBy === id);

/** Every release writes the built-in details afresh, so an edit to them would be lost. */
export const isBuiltIn = ({ slug }: Exercise): boolean => slug !== null;

const unique = <T>(values: readonly T[]): T[] => [...new Set(values)];

/** Checks details against the rest of the library, and gives them without repeats. `saved` is what they replace. */
export function admitDetails(
  details: ExerciseDetails,
  library: ExerciseLookup,
  saved?: Exercise,
): ExerciseDetails {
  if (saved && saved.kind !== details.kind) refuse('kindFixed', 'kind');
  const sameTitle = ({ title }: Exercise): boolean => title.toLowerCase() === details.title.toLowerCase();
  if (!(saved && sameTitle(saved)) && [...library.values()].some(sameTitle))
    refuse('exerciseTitleTaken', 'title');
  for (const field of ['easierId', 'harderId'] as const) {
    const id = details[field];
    if (id !== null && !library.has(id)) refuse('notFound', field);
    if (id === saved?.id) refuse('ownVariation', field);
  }
  if (details.harderId !== null && details.harderId === details.easierId) refuse('ownVariation', 'harderId');
  return {
    ...details,
    otherMuscles: unique(details.otherMuscles).filter((muscle) => muscle !== details.muscleGroup),
    equipment: unique(details.equipment),
    joints: unique(details.joints),
    aliases: unique(details.aliases),
  };
}
