import type { ReactNode, Ref, RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

// A phone's system looks after the focus. The web twin says what each of these does.

export function ScreenFocus({ children }: { children: ReactNode }): ReactNode {
  return children;
}

export const useReturnFocus: () => void = () => undefined;

export const useCatchFocus: (target: RefObject<View | null>, when?: unknown) => void = () => undefined;

export const scrollableByKeys: Ref<ScrollView> | undefined = undefined;
