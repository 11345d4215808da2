import type { Exercise } from './exercise';

const WITH_ONE: ReadonlySet<string | null> = new Set([
  'concentration-curl',
  'dumbbell-glute-bridge',
  'dumbbell-hip-thrust',
  'dumbbell-pullover',
  'dumbbell-sumo-squat',
  'goblet-carry',
  'goblet-squat',
  'one-arm-dumbbell-row',
  'overhead-triceps-extension',
  'suitcase-carry',
  'triceps-kickback',
]);

/** Its load is then that of each dumbbell. An exercise that staff add is taken to use two. */
export const usesTwoDumbbells = ({ equipment, slug }: Exercise): boolean =>
  equipment.includes('dumbbells') && !WITH_ONE.has(slug);
