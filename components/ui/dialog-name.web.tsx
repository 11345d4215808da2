import type { ReactNode } from 'react';

/** Names the modal around it, for one that a library draws. */
export function DialogName({ name }: { name: string }): ReactNode {
  return <span ref={(node) => node?.closest('[aria-modal]')?.setAttribute('aria-label', name)} />;
}
