const MOST_STEPS = 200;

export interface UndoHistory<T> {
  past: readonly T[];
  present: T;
  future: readonly T[];
  /** The field that the last step typed into. */
  typingIn?: string;
}

export const startHistory = <T>(present: T): UndoHistory<T> => ({ past: [], present, future: [] });

/** Keystrokes that follow each other in one field are one step. */
export function record<T>(history: UndoHistory<T>, present: T, typingIn?: string): UndoHistory<T> {
  const continues = typingIn !== undefined && typingIn === history.typingIn;
  const past = continues ? history.past : [...history.past, history.present].slice(-MOST_STEPS);
  return { past, present, future: [], typingIn };
}

export function undo<T>(history: UndoHistory<T>): UndoHistory<T> {
  const { past, present, future } = history;
  const previous = past.at(-1);
  return previous === undefined
    ? history
    : { past: past.slice(0, -1), present: previous, future: [present, ...future] };
}

export function redo<T>(history: UndoHistory<T>): UndoHistory<T> {
  const [next, ...future] = history.future;
  return next === undefined ? history : { past: [...history.past, history.present], present: next, future };
}
