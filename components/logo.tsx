import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '@/context/theme';

/** A scale's dial, with its needle eased back. `assets/mark.svg` is the same drawing. */
export function Logo({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  const line = { stroke: colors.onAccent, strokeWidth: 5, strokeLinecap: 'round', fill: 'none' } as const;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={16} fill={colors.accent} />
        <Path d="M13 38a19 19 0 0 1 38 0" {...line} />
        <Path d="M32 42l-7-12" {...line} />
        <Circle cx={32} cy={42} r={5.5} fill={colors.onAccent} />
      </Svg>
    </View>
  );
}
