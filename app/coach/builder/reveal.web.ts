import type { View } from 'react-native';

/** Scrolls just far enough to show it. On the web a View is its element. */
export function reveal(view: View | null): void {
  if (view instanceof HTMLElement) view.scrollIntoView({ block: 'nearest' });
}
