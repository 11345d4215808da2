import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space, type Space } from '@/constants/theme';

interface Props extends ViewProps {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  grow?: boolean;
}

export function Column({ gap = 'md', align, justify, grow, style, ...rest }: Props): ReactNode {
  const own = { gap: space[gap], alignItems: align, justifyContent: justify };
  return <View {...rest} style={[own, grow && { flex: 1, minWidth: 0 }, style]} />;
}

export function Row({ align = 'center', wrap, style, ...rest }: Props & { wrap?: boolean }): ReactNode {
  return (
    <Column {...rest} align={align} style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]} />
  );
}
