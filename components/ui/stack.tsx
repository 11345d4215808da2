import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space, type Space } from '@/constants/theme';
import { fromKeys } from '@/domain/collections';

const ALIGNS = ['flex-start', 'center', 'flex-end', 'stretch', 'baseline'] as const;
const JUSTIFIES = ['flex-start', 'center', 'flex-end', 'space-between'] as const;

const gaps = StyleSheet.create(fromKeys(Object.keys(space) as Space[], (name) => ({ gap: space[name] })));
const aligns = StyleSheet.create(fromKeys(ALIGNS, (alignItems) => ({ alignItems })));
const justifies = StyleSheet.create(fromKeys(JUSTIFIES, (justifyContent) => ({ justifyContent })));
const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});

interface Props extends ViewProps {
  gap?: Space;
  align?: keyof typeof aligns;
  justify?: keyof typeof justifies;
  grow?: boolean;
}

export function Column({ gap = 'md', align, justify, grow, style, ...rest }: Props): ReactNode {
  return (
    <View
      {...rest}
      style={[gaps[gap], align && aligns[align], justify && justifies[justify], grow && styles.grow, style]}
    />
  );
}

export function Row({ align = 'center', wrap, style, ...rest }: Props & { wrap?: boolean }): ReactNode {
  return <Column {...rest} align={align} style={[styles.row, wrap && styles.wrap, style]} />;
}
