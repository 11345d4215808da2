import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { radius, space, type ColorName } from '@/constants/theme';
import { themedStyles, useTheme } from '@/context/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const INK = {
  primary: 'onAccent',
  secondary: 'text',
  quiet: 'accentText',
  danger: 'danger',
  /** The dashed row that adds something to a list. */
  add: 'accentText',
} satisfies Record<string, ColorName>;

interface Props extends TouchableProps {
  title: string;
  variant?: keyof typeof INK;
  icon?: IconName;
  busy?: boolean;
  compact?: boolean;
  grow?: boolean;
}

export function Button({
  title,
  variant = 'primary',
  icon,
  busy,
  compact,
  grow,
  onPress,
  style,
  ...rest
}: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const glyph = icon ?? (variant === 'add' ? 'add' : undefined);
  return (
    <Touchable
      {...rest}
      aria-busy={busy}
      onPress={() => !busy && onPress()}
      style={[styles.base, styles[variant], compact && styles.compact, grow && styles.grow, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[INK[variant]]} />
      ) : (
        glyph && <Icon name={glyph} color={INK[variant]} />
      )}
      <Text bold center variant={compact ? 'small' : 'body'} color={INK[variant]}>
        {title}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  outlined?: boolean;
}

export function IconButton({ icon, color = 'text', outlined, style, ...rest }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable {...rest} style={[styles.icon, outlined && styles.secondary, style]}>
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  compact: { minHeight: 44, paddingHorizontal: space.md },
  grow: { flex: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.borderStrong },
  quiet: { minHeight: 44 },
  danger: { borderWidth: 1, borderColor: colors.danger },
  add: { minHeight: 48, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.accentText },
  icon: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.card },
}));
