import type { ReactNode } from 'react';
import { Column } from './stack';

/** The landmark to which a screen reader skips. There is one on show at a time. */
export function Main({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column grow gap="none" role="main">
      {children}
    </Column>
  );
}
