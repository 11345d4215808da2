import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Unit } from '@/domain/units/convert';
import { TWO_PART_UNITS, type TypedAmount } from '@/domain/units/typing';
import type { UnitSymbol } from '@/locales/amounts';
import { Field, type FieldProps } from './field';
import { Row } from './stack';
import { Input } from './text-field';

interface Props extends FieldProps {
  unit: Unit;
  value: TypedAmount;
  onChange(value: TypedAmount): void;
  placeholder?: TypedAmount;
  /** One box even in inches, as for a waist. */
  single?: boolean;
  autoFocus?: boolean;
  onSubmitEditing?(): void;
}

/** A body weight or a height: one box, or two for stone and pounds or feet and inches. */
export function AmountField({
  unit,
  value,
  onChange,
  placeholder,
  single,
  autoFocus,
  onSubmitEditing,
  ...field
}: Props): ReactNode {
  const { t } = useTranslation();
  const parts = single ? undefined : TWO_PART_UNITS[unit];

  const box = (part: keyof TypedAmount, symbol: UnitSymbol, label: string): ReactNode => (
    <Input
      label={label}
      suffix={t(`units.symbol.${symbol}`)}
      inputMode="decimal"
      value={value[part]}
      placeholder={placeholder?.[part]}
      onChangeText={(text) => onChange({ ...value, [part]: text })}
      onSubmitEditing={onSubmitEditing}
      autoFocus={autoFocus && part === 'large'}
      selectTextOnFocus
      invalid={Boolean(field.error)}
      boxStyle={{ flex: 1 }}
    />
  );
  const partLabel = (name: 'st' | 'lb' | 'ft' | 'in'): string =>
    t('common.inUnit', { label: field.label, unit: t(`units.name.${name}`) });

  return (
    <Field {...field}>
      <Row>
        {parts ? box('large', parts.large, partLabel(parts.large)) : box('large', unit, field.label)}
        {parts && box('small', parts.small, partLabel(parts.small))}
      </Row>
    </Field>
  );
}
