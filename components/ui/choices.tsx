import type { ReactNode } from 'react';
import { radius, space } from '@/constants/theme';
import { themedStyles } from '@/context/theme';
import { arrowKeys } from './arrow-keys';
import { Field, type FieldProps } from './field';
import { Icon } from './icon';
import { Column, Row } from './stack';
import { Hint, Text } from './text';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  title: string;
  detail?: string;
}

interface GroupProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  /** Pills wrap along a row, and suit short titles. Cards stack. */
  look?: 'cards' | 'pills';
}

interface ChoiceProps<Value> extends GroupProps<Value> {
  role: 'radio' | 'checkbox';
  isChosen(value: Value): boolean;
  onPress(value: Value): void;
}

const MARKS = {
  radio: ['radio-button-off', 'checkmark-circle'],
  checkbox: ['square-outline', 'checkbox'],
} as const;

function Group<Value>({
  options,
  look = 'cards',
  role,
  isChosen,
  onPress,
  ...field
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  const Layout = look === 'pills' ? Row : Column;
  return (
    <Field {...field}>
      <Layout
        {...arrowKeys}
        gap="sm"
        role={role === 'radio' ? 'radiogroup' : 'group'}
        aria-label={field.label}
        style={look === 'pills' && styles.wrap}
      >
        {options.map(({ value, title, detail }) => {
          const chosen = isChosen(value);
          const control = { role, 'aria-checked': chosen, onPress: () => onPress(value) };
          return look === 'pills' ? (
            <Touchable key={String(value)} {...control} style={[styles.pill, chosen && styles.chosenPill]}>
              <Text bold center variant="small" color={chosen ? 'onAccent' : 'text'}>
                {title}
              </Text>
            </Touchable>
          ) : (
            <Touchable key={String(value)} {...control} style={[styles.card, chosen && styles.chosenCard]}>
              <Column grow gap="none">
                <Text bold={role === 'radio'}>{title}</Text>
                {detail ? <Hint>{detail}</Hint> : null}
              </Column>
              <Icon name={MARKS[role][chosen ? 1 : 0]} size={24} color={chosen ? 'accentText' : 'outline'} />
            </Touchable>
          );
        })}
      </Layout>
    </Field>
  );
}

export function ChooseOne<Value>(
  props: GroupProps<Value> & { value: Value | undefined; onChange(value: Value): void },
): ReactNode {
  const { value, onChange, ...group } = props;
  return <Group {...group} role="radio" isChosen={(option) => option === value} onPress={onChange} />;
}

export function ChooseMany<Value>(
  props: GroupProps<Value> & { value: readonly Value[]; onChange(value: Value[]): void },
): ReactNode {
  const { value, onChange, ...group } = props;
  const toggle = (option: Value): void =>
    onChange(value.includes(option) ? value.filter((held) => held !== option) : [...value, option]);
  return <Group {...group} role="checkbox" isChosen={(option) => value.includes(option)} onPress={toggle} />;
}

const useStyles = themedStyles((colors) => {
  const outlined = { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.borderStrong };
  return {
    wrap: { flexWrap: 'wrap' },
    card: {
      ...outlined,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      minHeight: 54,
      paddingHorizontal: space.lg,
      paddingVertical: space.md,
      borderRadius: radius.card,
    },
    chosenCard: { borderColor: colors.accent, boxShadow: `inset 0 0 0 1px ${colors.accent}` },
    pill: {
      ...outlined,
      justifyContent: 'center',
      maxWidth: '100%',
      paddingHorizontal: space.lg,
      borderRadius: radius.pill,
    },
    chosenPill: { backgroundColor: colors.accent, borderColor: colors.accent },
  };
});
