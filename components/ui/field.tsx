import type { ReactNode } from 'react';
import { radius, space } from '@/constants/theme';
import { themedStyles } from '@/context/theme';
import { Column } from './stack';
import { Hint, Text } from './text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only, where a column heading or a placeholder already shows it. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  grow?: boolean;
}

/** A control with its label above, and its hint or error below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  grow,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="sm" grow={grow}>
      {!hideLabel && (
        <Text bold variant="small">
          {label}
        </Text>
      )}
      {children}
      {error ? <FieldError text={error} /> : hint ? <Hint>{hint}</Hint> : null}
    </Column>
  );
}

export function FieldError({ text }: { text: string }): ReactNode {
  return (
    <Text role="alert" aria-live="polite" variant="small" color="danger">
      {text}
    </Text>
  );
}

export const useBoxStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 50,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.input,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accentText, boxShadow: `0 0 0 1px ${colors.accentText}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
}));
