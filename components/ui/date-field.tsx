import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { useTheme } from '@/context/theme';
import type { IsoDate } from '@/domain/calendar';
import { formatDate } from '@/locales/dates';
import type { DateFieldProps } from './date-field-props';
import { Field, useBoxStyles } from './field';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

// The picker works in the device's zone.
const toDate = (date?: IsoDate): Date | undefined => (date ? DateTime.fromISO(date).toJSDate() : undefined);

export function DateField({ value, onChange, min, max, ...field }: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  const boxes = useBoxStyles();
  const [open, setOpen] = useState(false);
  const shown = value ? formatDate(value, 'full') : t('common.choose');
  const picker = {
    mode: 'date' as const,
    value: toDate(value || min || max) ?? new Date(),
    minimumDate: toDate(min),
    maximumDate: toDate(max),
    onValueChange: (_event: unknown, date: Date) => onChange(DateTime.fromJSDate(date).toISODate() ?? value),
  };

  return (
    <Field {...field}>
      <Touchable
        label={t('common.labelled', { label: field.label, value: shown })}
        style={[boxes.box, Boolean(field.error) && boxes.invalid]}
        onPress={() => {
          Keyboard.dismiss();
          // As a component, Android's dialog would go back to `value` whenever the form is drawn again.
          if (Platform.OS === 'android') DateTimePickerAndroid.open(picker);
          else setOpen(!open);
        }}
      >
        <Text grow>{shown}</Text>
        <Icon name="calendar-outline" />
      </Touchable>
      {/* It stays open, since iOS reports each turn of the month and year wheels as a choice. */}
      {open && (
        <DateTimePicker {...picker} display="inline" themeVariant={scheme} accentColor={colors.accentText} />
      )}
    </Field>
  );
}
