import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/theme';
import type { Badge } from '@/domain/badges/badge';
import { Medal } from './medal';

const SIZE = 128;
const REACH = 100;
const SPARKS = Array.from({ length: 16 }, (_, index) => index);
const INKS = ['accent', 'teal', 'coral', 'yellow'] as const;

/** The medal springs in among sparks. With reduced motion it is simply there. */
export function MedalBurst({ badge }: { badge: Badge }): ReactNode {
  const { colors } = useTheme();
  const [time] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const burst = Animated.timing(time, {
      toValue: 1,
      duration: 1100,
      easing: Easing.out(Easing.quad),
      useNativeDriver: Platform.OS !== 'web',
    });
    // Asked before anything moves, which a hook's first answer cannot promise.
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) =>
      reduced ? time.setValue(1) : burst.start(),
    );
    return () => burst.stop();
  }, [time]);

  const over = (inputRange: number[], outputRange: number[]) => time.interpolate({ inputRange, outputRange });
  return (
    <View aria-hidden style={styles.stage}>
      {SPARKS.map((index) => (
        <Animated.View
          key={index}
          style={[
            styles.spark,
            {
              backgroundColor: colors[INKS[index % INKS.length] ?? 'accent'],
              opacity: over([0, 0.2, 0.75, 1], [0, 1, 1, 0]),
              transform: [
                { rotate: `${(index / SPARKS.length) * 360}deg` },
                { translateY: over([0, 1], [SIZE / 5, index % 2 ? REACH : REACH * 0.8]) },
              ],
            },
          ]}
        />
      ))}
      <Animated.View style={{ transform: [{ scale: over([0, 0.45, 0.7, 1], [0, 1.14, 1, 1]) }] }}>
        <Medal badge={badge} size={SIZE} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { height: SIZE + 56, alignItems: 'center', justifyContent: 'center' },
  spark: { position: 'absolute', width: 6, height: 14, borderRadius: 3 },
});
