import { Children, Fragment, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, type Space } from '@/constants/theme';
import { themedStyles } from '@/context/theme';
import { Touchable } from './touchable';

interface Props {
  children: ReactNode;
  /** Marks the current item with an amber border. */
  current?: boolean;
  gap?: Space;
  onPress?(): void;
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, current, gap = 'md', onPress, label, style }: Props): ReactNode {
  const styles = useStyles();
  const all = [styles.surface, styles.padded, { gap: space[gap] }, current && styles.current, style];
  if (!onPress) return <View style={all}>{children}</View>;
  return (
    <Touchable onPress={onPress} label={label} style={all}>
      {children}
    </Touchable>
  );
}

/** A card of rows, with a line between each. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.surface, styles.clipped]}>
      {Children.map(Children.toArray(children), (child, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles((colors) => ({
  surface: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.large,
  },
  padded: { padding: space.lg },
  clipped: { overflow: 'hidden' },
  current: { borderWidth: 2, borderColor: colors.accent, padding: space.lg - 1 },
  divider: { height: 1, backgroundColor: colors.border },
}));
