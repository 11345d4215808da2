import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/context/theme';
import type { Tier } from '@/domain/badges/badge';
import type { BadgeStanding } from '@/domain/badges/evaluate';
import type { Measure } from '@/domain/badges/rule';
import { shareDone } from '@/domain/badges/standings';
import { earnedMedal, lockedMedal, MEDAL_BOX } from './medal-art';

interface Props {
  badge: { tier: Tier; rule: { measure: Measure } };
  size: number;
  /** From 0 to 1, for a medal that is not yet earned. */
  lockedAt?: number;
}

/** Decoration: say what it is in text beside it. */
export function Medal({ badge: { tier, rule }, size, lockedAt }: Props): ReactNode {
  const { colors } = useTheme();
  const layers =
    lockedAt === undefined
      ? earnedMedal(rule.measure, tier)
      : lockedMedal(rule.measure, tier, lockedAt, colors);
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={MEDAL_BOX}>
        {layers.map((layer, index) => (
          <Path key={index} strokeLinecap="round" strokeLinejoin="round" {...layer} />
        ))}
      </Svg>
    </View>
  );
}

export function StandingMedal({ standing, size }: { standing: BadgeStanding; size: number }): ReactNode {
  return (
    <Medal badge={standing.badge} size={size} lockedAt={standing.award ? undefined : shareDone(standing)} />
  );
}
