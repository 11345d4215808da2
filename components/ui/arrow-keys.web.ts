import type { KeyboardEvent } from 'react';

const STEPS: Partial<Record<string, number>> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/** Arrows move round the group. They choose a radio button as they reach it, while a tab waits for Enter. */
export const arrowKeys: object = {
  onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    const step = STEPS[event.key];
    const options = [...event.currentTarget.querySelectorAll<HTMLElement>('[role=tab], [role=radio]')];
    const at = options.indexOf(event.target as HTMLElement);
    if (!step || at < 0 || event.altKey || event.metaKey || event.ctrlKey) return;
    event.preventDefault();
    const next = options.at((at + step) % options.length);
    next?.focus();
    if (next?.getAttribute('role') === 'radio') next.click();
  },
};
