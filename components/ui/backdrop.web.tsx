import type { ReactNode } from 'react';

/** A Pressable can always be focused, so the dialog would open with its focus on nothing visible. */
export function Backdrop({ onPress }: { onPress?(): void }): ReactNode {
  return <div aria-hidden style={{ position: 'absolute', inset: 0 }} onClick={onPress} />;
}
