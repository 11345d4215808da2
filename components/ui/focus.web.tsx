import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode, type RefObject } from 'react';
import type { View } from 'react-native';

const isReachable = (element: unknown): element is HTMLElement =>
  element instanceof HTMLElement &&
  element !== document.body &&
  !element.closest('[inert]') &&
  element.getClientRects().length > 0;

/** When whatever had the focus has gone or is hidden, gives it to `target`, or else to the screen's title. */
function rescueFocus(target: unknown): void {
  if (isReachable(document.activeElement)) return;
  if (isReachable(target)) return target.focus({ preventScroll: true });
  const title = [...document.querySelectorAll('h1')].find(isReachable);
  title?.setAttribute('tabindex', '-1');
  title?.focus({ preventScroll: true });
}

const FILLING = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 } as const;
// The browser then spends nothing on its styles and layout, and still keeps its scroll position.
const SKIPPED = { ...FILLING, contentVisibility: 'hidden' } as const;

/** Screens that are tabbed away stay in the page. This keeps Tab out of them, and keeps her place for her return. */
export function ScreenFocus({ children }: { children: ReactNode }): ReactNode {
  const isShown = useIsFocused();
  const place = useRef<Element>(null);
  useEffect(() => {
    if (isShown) rescueFocus(place.current);
  }, [isShown]);

  return (
    <div
      inert={!isShown}
      style={isShown ? FILLING : SKIPPED}
      onFocus={({ target, currentTarget }) => {
        // A dialog's events bubble here too, and going back to a text box would raise a phone's keyboard.
        if (currentTarget.contains(target) && !target.matches('input, textarea')) place.current = target;
      }}
    >
      {children}
    </div>
  );
}

/** Gives the focus back when this view goes. It is noted while rendering, before a field can take it. */
export function useReturnFocus(): void {
  const [opener] = useState(() => document.activeElement);
  useEffect(() => () => rescueFocus(opener), [opener]);
}

/** Takes the focus if nothing has it, at first and whenever `when` changes. */
export function useCatchFocus(target: RefObject<View | null>, when?: unknown): void {
  useEffect(() => rescueFocus(target.current), [target, when]);
}

const CONTROLS = '[tabindex="0"], input, textarea';

/** A ScrollView's ref. Safari's keys scroll only around the focus, so one with nothing to focus takes it itself. */
export function scrollableByKeys(node: unknown): void {
  if (!(node instanceof HTMLElement)) return;
  const update = (): void => {
    if (!node.querySelector(CONTROLS) && node.scrollHeight > node.clientHeight) node.tabIndex = 0;
    else node.removeAttribute('tabindex');
  };
  new MutationObserver(update).observe(node, { childList: true, subtree: true });
  new ResizeObserver(update).observe(node);
}
