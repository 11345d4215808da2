import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { space } from '@/constants/theme';
import { useTheme } from '@/context/theme';
import { Icon } from '../ui/icon';

const REVEAL = 110;

/** The only module that imports gesture-handler and reanimated. Load it lazily: together they are large. */
export function SwipeToDelete({
  onDelete,
  children,
}: {
  onDelete(): void;
  /** A browser ends a drag with a click, which the row should ignore. */
  children(isDragged: boolean): ReactNode;
}): ReactNode {
  const { colors } = useTheme();
  const [isDragged, setDragged] = useState(false);
  const behind = (): ReactNode => (
    <View
      style={{
        width: REVEAL,
        alignItems: 'flex-end',
        justifyContent: 'center',
        paddingRight: space.xl,
        backgroundColor: colors.danger,
      }}
    >
      <Icon name="trash" size={24} color="page" />
    </View>
  );
  return (
    <GestureHandlerRootView style={{}}>
      <Swipeable
        renderRightActions={behind}
        rightThreshold={REVEAL * 0.7}
        overshootRight={false}
        onSwipeableWillOpen={onDelete}
        onSwipeableOpenStartDrag={() => setDragged(true)}
        onSwipeableClose={() => setDragged(false)}
        childrenContainerStyle={{ backgroundColor: colors.card }}
      >
        {children(isDragged)}
      </Swipeable>
    </GestureHandlerRootView>
  );
}
