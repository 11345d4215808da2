import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { space } from '@/constants/theme';
import { useTheme } from '@/context/theme';
import { Icon } from '../ui/icon';

const REVEAL = 110;

/** The only module that imports gesture-handler and reanimated. Load it lazily: together they are large. */
export function SwipeToDelete({ onDelete, children }: { onDelete(): void; children: ReactNode }): ReactNode {
  const { colors } = useTheme();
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
        childrenContainerStyle={{ backgroundColor: colors.card }}
      >
        {children}
      </Swipeable>
    </GestureHandlerRootView>
  );
}
