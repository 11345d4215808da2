import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { CELL_ID, type Shortcuts } from './shortcuts';

const GRID_STEPS: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowRight: 1,
  ArrowUp: -7,
  ArrowDown: 7,
};

function shortcutOf({
  key,
  ctrlKey,
  metaKey,
  shiftKey,
  altKey,
  target,
}: KeyboardEvent): keyof Shortcuts | undefined {
  if (altKey && key === 'ArrowDown') return 'nextDay';
  if (altKey && key === 'ArrowUp') return 'previousDay';
  // AltGr, which types letters such as ż and ś, arrives as Ctrl with Alt.
  if (altKey || !(ctrlKey || metaKey)) return undefined;
  const letter = key.toLowerCase();
  if (letter === 's') return 'save';
  // A search is not part of the plan, so the browser undoes that.
  if (target instanceof HTMLInputElement && target.inputMode === 'search' && target.value) return undefined;
  if (letter === 'y') return 'redo';
  if (letter === 'z') return shiftKey ? 'redo' : 'undo';
  return undefined;
}

/** The grid is one stop for Tab, and the arrow keys move within it. */
function moveInGrid(event: KeyboardEvent): void {
  const step = GRID_STEPS[event.key];
  const id = document.activeElement?.id;
  if (!step || event.altKey || !id?.startsWith(CELL_ID)) return;
  event.preventDefault();
  document.getElementById(CELL_ID + (Number(id.slice(CELL_ID.length)) + step))?.focus();
}

export function useShortcuts(shortcuts: Shortcuts): void {
  const isFocused = useIsFocused();
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (document.querySelector('[aria-modal="true"]')) return;
    const name = shortcutOf(event);
    if (!name) return moveInGrid(event);
    event.preventDefault();
    shortcuts[name]?.();
  });

  useEffect(() => {
    if (!isFocused) return undefined;
    const listener = (event: KeyboardEvent): void => onKeyDown(event);
    // Text inputs stop their key events, so these are caught on the way down.
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, [isFocused]);
}
