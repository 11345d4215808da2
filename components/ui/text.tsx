import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { fonts } from '@/constants/fonts';
import { typeScale, type ColorName } from '@/constants/theme';
import { useTheme } from '@/context/theme';

type Variant = keyof typeof typeScale;
const BOLD_VARIANTS: Variant[] = ['display', 'title', 'figure', 'heading'];

interface Props extends TextProps {
  variant?: Variant;
  color?: ColorName;
  bold?: boolean;
  center?: boolean;
  /** Takes the rest of a row, and wraps inside it. */
  grow?: boolean;
  /** Gives digits equal widths, for numbers that change or line up. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  bold,
  center,
  grow,
  tabular,
  style,
  ...rest
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      {...rest}
      style={[
        typeScale[variant],
        (bold ?? BOLD_VARIANTS.includes(variant)) ? fonts.bold : fonts.regular,
        { color: colors[color], flexShrink: 1 },
        center && { textAlign: 'center' },
        grow && { flex: 1 },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}

/** Supporting text. */
export function Hint(props: Props): ReactNode {
  return <Text variant="small" color="secondary" {...props} />;
}
