import { MUSCLES, type Muscle } from '@/domain/training/exercise';
import { BACK, FRONT, HALF_BODY } from './muscle-shapes';
import type { Box, Shape } from './shape';

/** How hard each muscle works, from 0 to 1. */
export type Levels = Partial<Record<Muscle, number>>;

export const MUSCLE_BOX: Box = { x: -92, y: 0, width: 184, height: 200 };

/** The lightest work still has to show. */
const FAINTEST = 0.25;

export function drawMuscles(levels: Levels): Shape[] {
  return [FRONT, BACK].flatMap((regions) => {
    const half: Shape[] = [
      { d: HALF_BODY, ink: 'borderStrong' },
      { d: Object.values(regions).join(''), ink: 'outline', opacity: 0.4 },
      ...MUSCLES.flatMap((muscle): Shape[] => {
        const d = regions[muscle];
        const level = Math.min(levels[muscle] ?? 0, 1);
        return d && level > 0 ? [{ d, ink: 'accent', opacity: FAINTEST + (1 - FAINTEST) * level }] : [];
      }),
    ];
    const x = regions === FRONT ? -47 : 47;
    return half.flatMap((shape) =>
      [1, -1].map((flip) => ({ ...shape, transform: `matrix(${flip} 0 0 1 ${x} 0)` })),
    );
  });
}
