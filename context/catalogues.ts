import { createSelector } from '@reduxjs/toolkit';
import { createContext } from 'react';
import type { Badge } from '@/domain/badges/badge';
import { withOwnExercises } from '@/domain/imports/own-exercise';
import type { ExerciseLookup } from '@/domain/training/exercise';
import { selectorOf } from '@/store/selectors';
import type { AccountState } from '@/store/state';
import { useRequired } from './required';
import { useSubjectState } from './subject';

export const ExercisesContext = createContext<ExerciseLookup | undefined>(undefined);
export const BadgesContext = createContext<Badge[] | undefined>(undefined);

const selectExercises = createSelector(
  [(_state: AccountState, library: ExerciseLookup) => library, selectorOf('ownExercise')],
  withOwnExercises,
);

/** The library, with the own exercises of whoever is on show. */
export function useExercises(): ExerciseLookup {
  const library = useRequired(ExercisesContext);
  return useSubjectState((state) => selectExercises(state, library));
}

/** Like the library, these are loaded, or read from the device, before any role's screens are shown. */
export const useBadges = (): Badge[] => useRequired(BadgesContext);
