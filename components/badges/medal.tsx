import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/context/theme';
import type { Measure } from '@/domain/badges/badge';
import type { BadgeStanding } from '@/domain/badges/evaluate';
import { Icon, type IconName } from '../ui/icon';
import { ProgressRing } from '../ui/progress';

const FAMILIES: Record<Measure, { icon: IconName; color: ColorName }> = {
  workouts: { icon: 'barbell', color: 'accent' },
  habitStreak: { icon: 'flame', color: 'coral' },
  loadRecords: { icon: 'trophy', color: 'yellow' },
  weightLostPercent: { icon: 'leaf', color: 'teal' },
};

/** In colour once earned. Until then it is dimmed, inside a ring that shows how near it is. */
export function Medal({
  standing: { badge, award, best },
  size,
}: {
  standing: BadgeStanding;
  size: number;
}): ReactNode {
  const { colors } = useTheme();
  const { icon, color } = FAMILIES[badge.rule.measure];
  const face = size - 16;
  return (
    <ProgressRing size={size} color={color} percent={award ? 100 : (best / badge.rule.atLeast) * 100}>
      <View
        style={{
          width: face,
          height: face,
          borderRadius: face,
          alignItems: 'center',
          justifyContent: 'center',
          backgroundColor: colors[award ? color : 'raised'],
        }}
      >
        <Icon name={icon} size={face / 2} color={award ? 'onAccent' : 'outline'} />
      </View>
    </ProgressRing>
  );
}
