import type { PlanItem, WorkoutOutline } from '@/domain/training/plan';
import { reps, timed } from './items';

export type Session = Pick<WorkoutOutline, 'title' | 'items'>;

/** Wraps main exercises in a warm-up and a cool-down. Fitting cuts each from its end, so the best comes first. */
function between(warmUp: PlanItem[], coolDown: PlanItem[]) {
  const asSection = (items: PlanItem[], section: PlanItem['section']) =>
    items.map((item) => ({ ...item, section, restSec: 0 }));
  return (title: string, main: PlanItem[]): Session => ({
    title,
    items: [...asSection(warmUp, 'warmup'), ...main, ...asSection(coolDown, 'cooldown')],
  });
}

const stretch = (slug: string) => timed(slug, 1, 20);

export const strengthSession = between(
  [timed('march-on-the-spot', 1, 120), reps('arm-circle', 1, 10), reps('leg-swing', 1, 6)],
  [stretch('standing-hamstring-stretch'), stretch('chest-stretch'), stretch('hip-flexor-stretch')],
);

export const cardioSession = between(
  [timed('march-on-the-spot', 1, 120), reps('heel-dig', 1, 8)],
  [stretch('calf-stretch'), stretch('hip-flexor-stretch')],
);

export const chairSession = between(
  [timed('seated-march', 1, 120), reps('arm-circle', 1, 8)],
  [stretch('seated-hamstring-stretch'), stretch('upper-back-stretch')],
);

export const gymSession = between(
  [timed('exercise-bike', 1, 300), reps('arm-circle', 1, 10), reps('leg-swing', 1, 8)],
  [stretch('standing-hamstring-stretch'), stretch('chest-stretch'), stretch('hip-flexor-stretch')],
);
