import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { radius, type ColorName } from '@/constants/theme';
import { useTheme } from '@/context/theme';

interface Props {
  /** 0 to 100. */
  percent: number;
  color?: ColorName;
}

export function ProgressBar({
  percent,
  label,
  color = 'accent',
  height = 8,
}: Props & { label: string; height?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={{ height, borderRadius: radius.pill, backgroundColor: colors.raised, overflow: 'hidden' }}
    >
      <View
        style={{ width: `${percent}%`, height, borderRadius: radius.pill, backgroundColor: colors[color] }}
      />
    </View>
  );
}

/** Decoration around its children: say the figure in text beside it. */
export function ProgressRing(
  props: Props & { size: number; stroke?: number; children?: ReactNode },
): ReactNode {
  const { percent, size, stroke = 4, color = 'accent', children } = props;
  const { colors } = useTheme();
  const circle = { cx: size / 2, cy: size / 2, r: (size - stroke) / 2, strokeWidth: stroke, fill: 'none' };
  const length = 2 * Math.PI * circle.r;
  return (
    <View style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
      <View aria-hidden style={[StyleSheet.absoluteFill, { transform: [{ rotate: '-90deg' }] }]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.raised} />
          {percent > 0 && (
            <Circle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[(length * percent) / 100, length]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
