import type { Shortcuts } from './shortcuts';

/** A phone has no keys to listen to. */
export const useShortcuts: (shortcuts: Shortcuts) => void = () => undefined;
