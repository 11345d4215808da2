import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, typeScale, type ColorName } from '@/constants/theme';
import { useTheme } from '@/context/theme';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Row } from './stack';
import { Text } from './text';
import { withTextSize } from './text-size';

interface Props {
  label: string;
  value: string;
  detail?: string;
  edge?: ColorName;
  icon?: IconName;
  onPress?(): void;
}

export function StatTile({ label, value, detail, edge = 'accent', icon, onPress }: Props): ReactNode {
  const { colors } = useTheme();
  const shape = {
    flex: 1,
    minWidth: withTextSize(92),
    padding: space.md,
    paddingRight: space.sm,
    paddingLeft: space.md + 2,
    borderRadius: radius.card,
  };
  return (
    <Card gap="xs" onPress={onPress} style={[shape, { overflow: 'hidden' }]}>
      <View
        style={{ position: 'absolute', left: 0, top: 0, bottom: 0, width: 4, backgroundColor: colors[edge] }}
      />
      <Row gap="xs">
        <Text grow variant="caption" color="secondary">
          {label}
        </Text>
        {icon && <Icon name={icon} size={16} color={edge === 'accent' ? 'accentText' : edge} />}
      </Row>
      <Text
        bold
        variant={value.length > 12 ? 'small' : value.length > 9 ? 'body' : 'figure'}
        style={{ lineHeight: typeScale.figure.lineHeight, letterSpacing: -0.4 }}
      >
        {value}
      </Text>
      {detail ? (
        <Text variant="caption" bold={Boolean(onPress)} color={onPress ? 'accentText' : 'secondary'}>
          {detail}
        </Text>
      ) : null}
    </Card>
  );
}

export function StatTiles({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row wrap gap="sm" align="stretch">
      {children}
    </Row>
  );
}
