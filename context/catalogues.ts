import { createContext } from 'react';
import type { Badge } from '@/domain/badges/badge';
import type { ExerciseLookup } from '@/domain/training/exercise';
import { useRequired } from './required';

export const ExercisesContext = createContext<ExerciseLookup | undefined>(undefined);
export const BadgesContext = createContext<Badge[] | undefined>(undefined);

/** Both are loaded, or read from the device, before any role's screens are shown. */
export const useExercises = (): ExerciseLookup => useRequired(ExercisesContext);
export const useBadges = (): Badge[] => useRequired(BadgesContext);
