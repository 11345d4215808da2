import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExercisePicker } from '@/components/library/exercise-picker';
import { IconButton } from '@/components/ui/button';
import { Field, useBoxStyles, type FieldProps } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useExercises } from '@/context/catalogues';

interface Props extends FieldProps {
  value: string | null;
  onChange(exerciseId: string | null): void;
}

export function VariationField({ value, onChange, ...field }: Props): ReactNode {
  const { t } = useTranslation();
  const boxes = useBoxStyles();
  const [picking, setPicking] = useState(false);
  const title = useExercises().get(value ?? '')?.title ?? t('library.noVariation');
  const { label, error } = field;
  return (
    <Field {...field}>
      <Row gap="xs">
        <Touchable
          label={t('common.labelled', { label, value: title })}
          style={[boxes.box, { flex: 1 }, Boolean(error) && boxes.invalid]}
          onPress={() => setPicking(true)}
        >
          <Text grow color={value ? 'text' : 'secondary'}>
            {title}
          </Text>
          <Icon name="search" />
        </Touchable>
        {value !== null && (
          <IconButton
            icon="close"
            label={t('library.clearVariation', { label })}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
      {picking && (
        <ExercisePicker
          title={label}
          onClose={() => setPicking(false)}
          onPick={({ id }) => {
            setPicking(false);
            onChange(id);
          }}
        />
      )}
    </Field>
  );
}
