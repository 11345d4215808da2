import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { ActiveSet } from '@/domain/training/active/workout';
import type { SetField } from './set-fields';

interface Props {
  field: SetField;
  /** The value in the next set to do. */
  value: number | null;
  onChange(change: (set: ActiveSet) => Partial<ActiveSet>): void;
}

/** Steps one value of the next set. It stays in one place, so that rows do not move under her thumb. */
export function FieldStepper({ field, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { name, caption, show, step } = field;
  const label = t(`fields.${name}`);

  const button = (direction: 1 | -1): ReactNode => (
    <IconButton
      outlined
      icon={direction > 0 ? 'add' : 'remove'}
      label={t(direction > 0 ? 'player.stepUp' : 'player.stepDown', { field: label })}
      disabled={step(value, direction) === undefined}
      onPress={() => {
        // A box that still had the keyboard would go on showing its old text.
        Keyboard.dismiss();
        onChange((set) => ({
          [name]: step(set[name], direction) ?? set[name],
          mistyped: { ...set.mistyped, [name]: undefined },
        }));
      }}
    />
  );
  return (
    <Row grow gap="none" justify="center">
      {button(-1)}
      <Column grow gap="none" style={{ maxWidth: 112 }}>
        <Text bold center tabular>
          {value === null ? t('common.none') : show(value)}
        </Text>
        <Text center variant="caption" color="secondary">
          {caption}
        </Text>
      </Column>
      {button(1)}
    </Row>
  );
}
