import type { Exercise } from '@/domain/training/exercise';
import { arms } from './arms';
import { balance } from './balance';
import { cardio } from './cardio';
import { carries } from './carries';
import { core } from './core';
import { hinges } from './hinges';
import { horizontalPulls } from './horizontal-pulls';
import { horizontalPushes } from './horizontal-pushes';
import { legs } from './legs';
import { lunges } from './lunges';
import { squats } from './squats';
import { stretches } from './stretches';
import { verticalPulls } from './vertical-pulls';
import { verticalPushes } from './vertical-pushes';
import { warmUps } from './warm-ups';

export const builtInExercises: Exercise[] = [
  squats,
  hinges,
  lunges,
  horizontalPushes,
  verticalPushes,
  horizontalPulls,
  verticalPulls,
  arms,
  legs,
  core,
  carries,
  balance,
  cardio,
  warmUps,
  stretches,
].flat();

const idOfSlug = new Map(builtInExercises.map(({ slug, id }) => [slug, id]));

/** Throws on an unknown slug, so that a slip in built-in content shows at start-up. */
export function exerciseId(slug: string): string {
  const id = idOfSlug.get(slug);
  if (!id) throw new Error(`No built-in exercise has the slug "${slug}".`);
  return id;
}
