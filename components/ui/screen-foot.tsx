import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { use, useCallback, useRef, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { layout } from '@/constants/theme';
import { ScreenChrome } from '@/context/screen-chrome';
import { ToastFloorContext } from '@/context/toast';

/** The bars and buttons at the foot of a screen. While it is on show, toasts stay above them. */
export function ScreenFoot({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const setFloor = use(ToastFloorContext);
  const below = use(ScreenChrome).hasTabBar ? layout.tabBar : 0;
  const height = useRef(0);
  const report = useCallback(() => setFloor(below + height.current), [below, setFloor]);
  useFocusEffect(report);

  function measure({ nativeEvent }: LayoutChangeEvent): void {
    height.current = nativeEvent.layout.height;
    if (navigation.isFocused()) report();
  }

  return <View onLayout={measure}>{children}</View>;
}
