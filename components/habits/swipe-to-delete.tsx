import { useState, type ReactNode } from 'react';
import { Animated, Platform } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { space } from '@/constants/theme';
import { themedStyles } from '@/context/theme';
import { Icon } from '../ui/icon';
import { Row } from '../ui/stack';

const REVEAL = 110;
const DELETES_FROM = 80;
const SLOP = 10;

/** The only module that imports gesture-handler, which is large. Load it lazily. */
export function SwipeToDelete({
  onDelete,
  children,
}: {
  onDelete(): void;
  /** A browser ends a drag with a click, which the row should ignore. */
  children(isDragged: boolean): ReactNode;
}): ReactNode {
  const styles = useStyles();
  const [isDragged, setDragged] = useState(false);
  // Reanimated would be the app's largest library, for this one movement.
  const [shift] = useState(() => new Animated.Value(0));
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(-SLOP)
    .failOffsetY([-SLOP * 2, SLOP * 2])
    .onStart(() => setDragged(true))
    .onUpdate(({ translationX }) => shift.setValue(Math.max(-REVEAL, Math.min(0, translationX))))
    .onEnd(({ translationX }, wasReleased) => {
      if (wasReleased && translationX <= -DELETES_FROM) onDelete();
      Animated.timing(shift, { toValue: 0, duration: 150, useNativeDriver: Platform.OS !== 'web' }).start(
        ({ finished }) => setDragged(!finished),
      );
    });

  return (
    <GestureHandlerRootView style={styles.frame}>
      {isDragged && (
        <Row justify="flex-end" style={styles.behind}>
          <Icon name="trash" size={24} color="page" />
        </Row>
      )}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[styles.row, { transform: [{ translateX: shift }] }]}>
          {children(isDragged)}
        </Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { overflow: 'hidden' },
  behind: { position: 'absolute', inset: 0, paddingRight: space.xl, backgroundColor: colors.danger },
  row: { backgroundColor: colors.card },
}));
