export type Shortcuts = Record<
  'undo' | 'redo' | 'save' | 'nextDay' | 'previousDay',
  (() => void) | undefined
>;

/** The id of a day's cell in the grid is this, then its index. */
export const CELL_ID = 'plan-day-';
