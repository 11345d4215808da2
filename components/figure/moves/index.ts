import type { Exercise } from '@/domain/training/exercise';
import type { Move } from '../move';
import { CARDIO_MOVES } from './cardio';
import { LEG_MOVES } from './legs';
import { STEADY_MOVES } from './steady';
import { UPPER_BODY_MOVES } from './upper-body';

/** By the exercise's slug. */
export const MOVES: ReadonlyMap<string | null, Move> = new Map(
  Object.entries({ ...LEG_MOVES, ...UPPER_BODY_MOVES, ...STEADY_MOVES, ...CARDIO_MOVES }),
);

export const hasDemonstration = ({ slug }: Pick<Exercise, 'slug'>): boolean => MOVES.has(slug);
