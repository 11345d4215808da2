import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { fonts } from '@/constants/fonts';
import { typeScale, type ColorName } from '@/constants/theme';
import { themedStyles } from '@/context/theme';
import { fromKeys } from '@/domain/collections';
import { keepTogether } from '@/locales/line-breaks';

type Variant = keyof typeof typeScale;
const BOLD_VARIANTS: Variant[] = ['display', 'title', 'figure', 'heading'];
// As in the phones' own styles, large type grows less, or one word would not fit a line.
const MOST_GROWTH: Partial<Record<Variant, number>> = { display: 1.4, title: 1.5, figure: 1.6, heading: 1.8 };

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
  children,
  ...rest
}: Props): ReactNode {
  const inks = useInks();
  const weight = (bold ?? BOLD_VARIANTS.includes(variant)) ? styles.bold : styles.regular;
  const extras = [center && styles.center, grow ? styles.grow : styles.shrink, tabular && styles.tabular];
  return (
    <NativeText
      maxFontSizeMultiplier={MOST_GROWTH[variant]}
      {...rest}
      style={[styles[variant], weight, inks[color], extras, style]}
    >
      {/* What can be copied stays exactly as it was written. */}
      {typeof children === 'string' && !rest.selectable ? keepTogether(children) : children}
    </NativeText>
  );
}

/** Supporting text. */
export function Hint(props: Props): ReactNode {
  return <Text variant="small" color="secondary" {...props} />;
}

// Sheets rather than inline objects, which the web would convert again on every render.
const styles = StyleSheet.create({
  ...typeScale,
  ...fonts,
  center: { textAlign: 'center' },
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
});

const useInks = themedStyles((colors) =>
  fromKeys(Object.keys(colors) as ColorName[], (name) => ({ color: colors[name] })),
);
