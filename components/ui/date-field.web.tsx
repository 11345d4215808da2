import type { CSSProperties, ReactNode } from 'react';
import { View } from 'react-native';
import { fonts } from '@/constants/fonts';
import { typeScale } from '@/constants/theme';
import { useTheme } from '@/context/theme';
import { isoDate } from '@/domain/fields';
import { formatDate } from '@/locales/dates';
import type { DateFieldProps } from './date-field-props';
import { Field, useBoxStyles } from './field';
import { Hint } from './text';

export function DateField({ value, onChange, min, max, ...field }: DateFieldProps): ReactNode {
  const { scheme, colors } = useTheme();
  const boxes = useBoxStyles();
  const style: CSSProperties = {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    border: 0,
    padding: 0,
    background: 'none',
    color: colors.text,
    colorScheme: scheme,
    fontFamily: fonts.regular.fontFamily,
    fontSize: typeScale.body.fontSize,
    outline: 'none',
  };
  return (
    <Field {...field}>
      <View style={[boxes.box, Boolean(field.error) && boxes.invalid]}>
        <input
          type="date"
          aria-label={field.label}
          aria-invalid={Boolean(field.error)}
          {...{ value, min, max, style }}
          onChange={(event) => onChange(event.target.value)}
        />
      </View>
      {/* The browser orders the digits by its own language, so 06/02 could be February or June. */}
      {isoDate.safeParse(value).success && <Hint>{formatDate(value, 'longWithYear')}</Hint>}
    </Field>
  );
}
