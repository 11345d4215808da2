import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '@/constants/theme';
import { themedStyles } from '@/context/theme';
import { Icon } from './icon';
import { Column } from './stack';
import { Hint, Text } from './text';
import { hasLargeText } from './text-size';
import { Touchable } from './touchable';

interface Props {
  title: string;
  detail?: string;
  leading?: ReactNode;
  /** Text and marks only. A control of its own goes in `action`. */
  trailing?: ReactNode;
  /** Sits beside the pressable part, since one control cannot hold another. */
  action?: ReactNode;
  children?: ReactNode;
  selected?: boolean;
  /** Leaves out the arrow, where the row's end is already full. */
  plain?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  detail,
  leading,
  trailing,
  action,
  children,
  selected,
  plain,
  onPress,
}: Props): ReactNode {
  const styles = useStyles();
  const stacked = hasLargeText();
  const content = (
    <>
      {leading}
      <Column grow gap="none">
        <Text bold>{title}</Text>
        {detail ? <Hint>{detail}</Hint> : null}
        {children}
        {stacked && <View style={styles.under}>{trailing}</View>}
      </Column>
      {!stacked && trailing}
      {onPress && !action && !plain && <Icon name="chevron-forward" size={18} />}
    </>
  );
  return (
    <View style={[styles.outer, Boolean(action) && styles.withAction, selected && styles.selected]}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {action}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  outer: { flexDirection: 'row', alignItems: 'center' },
  under: { alignItems: 'flex-start' },
  withAction: { paddingRight: space.sm },
  selected: { backgroundColor: colors.accentWash },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
}));
