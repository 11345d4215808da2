import type {
  Equipment,
  Exercise,
  ExerciseKind,
  Joint,
  Level,
  Muscle,
  Pattern,
} from '@/domain/training/exercise';
import { builtInId } from '../built-in-id';

interface Entry {
  title: string;
  /** Reps with no weight to record, unless given. Band exercises are of this kind too. */
  kind?: ExerciseKind;
  perSide?: true;
  level?: Level;
  /** The main muscle comes first. */
  muscles: [Muscle, ...Muscle[]];
  equipment?: Equipment[];
  /** Joints that bear real load or move near their limit. Fitting relies on these, so they are never implied. */
  joints: Joint[];
  easier?: string;
  harder?: string;
  aliases?: string[];
  cues: string[];
}

const linkTo = (slug: string | undefined): string | null => (slug ? builtInId('exercise', slug) : null);

/** The exercises of one movement pattern, keyed by slug. A slug makes the id, so it never changes. */
export function family(pattern: Pattern, entries: Record<string, Entry>): Exercise[] {
  return Object.entries(entries).map(([slug, { muscles, easier, harder, ...details }]) => {
    const [muscleGroup, ...otherMuscles] = muscles;
    return {
      id: builtInId('exercise', slug),
      slug,
      pattern,
      kind: 'bodyweight',
      perSide: false,
      level: 'beginner',
      equipment: [],
      aliases: [],
      ...details,
      muscleGroup,
      otherMuscles,
      easierId: linkTo(easier),
      harderId: linkTo(harder),
      videoUrl: null,
      videoBytes: null,
      durationSec: null,
      createdBy: null,
      retired: false,
    };
  });
}
