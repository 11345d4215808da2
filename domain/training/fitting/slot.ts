import { isStrength, type ItemWithExercise } from '../estimate';

/** An item on its way through fitting. */
export interface Slot extends ItemWithExercise {
  /** Its place in the template's workout. */
  position: number;
  /** The exercise that the template had there. */
  originalId: string;
  restCut: boolean;
}

const FEWEST_STRENGTH_EXERCISES = 3;

export const isMainStrength = ({ item, exercise }: Slot): boolean =>
  item.section === 'main' && exercise !== undefined && isStrength(exercise);

export const countStrength = (slots: readonly Slot[]): number =>
  new Set(slots.filter(isMainStrength).map(({ exercise }) => exercise)).size;

/** Three, unless the coach wrote fewer. */
export const strengthToKeep = (slots: readonly Slot[]): number =>
  Math.min(FEWEST_STRENGTH_EXERCISES, countStrength(slots));
