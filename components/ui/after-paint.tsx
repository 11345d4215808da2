import { useDeferredValue, type ReactNode } from 'react';

/** Draws its children just after the rest of the screen, so that what is out of sight does not delay what is in it. */
export function AfterPaint({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
