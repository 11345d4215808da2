import { createContext, type ReactNode } from 'react';

/** What the navigator adds to whichever Screen is inside it. */
export const ScreenChrome = createContext<{
  onBack?(): void;
  /** Bars at the foot, such as "You're offline." */
  status?: ReactNode;
  /** The tab bar already clears the home indicator. */
  hasTabBar?: boolean;
}>({});
