import type { ReactNode } from 'react';
import { radius, space, type ColorName } from '@/constants/theme';
import { useTheme } from '@/context/theme';
import { Icon, type IconName } from './icon';
import { Row } from './stack';
import { Text } from './text';

export const TONES = {
  neutral: { ink: 'secondary', fill: 'raised' },
  accent: { ink: 'accentText', fill: 'accentWash' },
  success: { ink: 'success', fill: 'successWash' },
  danger: { ink: 'danger', fill: 'dangerWash' },
} satisfies Record<string, { ink: ColorName; fill: ColorName }>;
export type Tone = keyof typeof TONES;

export function Chip({
  text,
  tone = 'neutral',
  icon,
}: {
  text: string;
  tone?: Tone;
  icon?: IconName;
}): ReactNode {
  const { colors } = useTheme();
  const { ink, fill } = TONES[tone];
  const shape = {
    borderRadius: radius.pill,
    paddingHorizontal: space.sm + 2,
    paddingVertical: space.xs,
    maxWidth: '100%',
  } as const;
  return (
    <Row gap="xs" style={[shape, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text bold variant="caption" color={ink}>
        {text}
      </Text>
    </Row>
  );
}

export function Chips({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row wrap gap="sm">
      {children}
    </Row>
  );
}
