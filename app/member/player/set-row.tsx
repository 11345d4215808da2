import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldError } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Hint, Text } from '@/components/ui/text';
import { Input } from '@/components/ui/text-field';
import { Touchable } from '@/components/ui/touchable';
import { fonts } from '@/constants/fonts';
import { radius, space } from '@/constants/theme';
import { themedStyles } from '@/context/theme';
import type { Problem } from '@/domain/problem';
import type { ActiveSet, SetValues } from '@/domain/training/active-workout';
import { useUnits } from '@/hooks/use-history';
import { describeProblem } from '@/locales/describe-problem';
import { formatSet } from '@/locales/prescription';
import { readField, type SetField } from './set-fields';

export function SetHeadings({ fields }: { fields: SetField[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const heading = { variant: 'caption', color: 'secondary', bold: true } as const;
  return (
    <Row aria-hidden gap="sm" style={styles.headings}>
      <Text {...heading} center style={styles.number}>
        {t('player.set')}
      </Text>
      <Text {...heading} grow>
        {t('player.lastTime')}
      </Text>
      {fields.map(({ name, unit }) => (
        <Text key={name} {...heading} center style={styles.cell}>
          {unit ? t(`units.symbol.${unit}`) : t('fields.reps')}
        </Text>
      ))}
      <View style={styles.tickSpace} />
    </Row>
  );
}

interface Props {
  number: number;
  set: ActiveSet;
  last: SetValues | undefined;
  fields: SetField[];
  isNext: boolean;
  onChange(changes: Partial<ActiveSet>): void;
  onTick(values: Partial<SetValues>): void;
}

export function SetRow({ number, set, last, fields, isNext, onChange, onTick }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const units = useUnits();
  // Holds a box's text only while it is being typed, or while it is wrong.
  const [typed, setTyped] = useState<Partial<Record<SetField['name'], string>>>({});
  const [problem, setProblem] = useState<Problem>();
  const done = set.doneAt !== null;

  function textOf(field: SetField): string {
    const value = set[field.name];
    return typed[field.name] ?? (value === null ? '' : field.show(value));
  }

  /** Gives the row's values, or shows what is wrong with them. A box that she has not typed in keeps its exact value. */
  function read(wanted: SetField[]): Partial<SetValues> | undefined {
    const values: Partial<SetValues> = {};
    for (const field of wanted) {
      const result = readField(field, textOf(field));
      if ('problem' in result) return void setProblem(result.problem);
      if (typed[field.name] !== undefined) values[field.name] = result.value;
    }
    setProblem(undefined);
    return values;
  }

  function commit(field: SetField): void {
    const values = typed[field.name] === undefined ? undefined : read([field]);
    if (!values) return;
    onChange(values);
    setTyped((texts) => ({ ...texts, [field.name]: undefined }));
  }

  function toggle(): void {
    if (done) return onChange({ doneAt: null });
    const values = read(fields);
    if (values) onTick(values);
  }

  return (
    <Column gap="xs" style={[styles.row, done && styles.done, isNext && styles.next]}>
      <Row gap="sm">
        <Text bold center style={styles.number}>
          {number}
        </Text>
        <Hint grow>{last ? formatSet(last, units) : t('common.none')}</Hint>
        {fields.map((field) => (
          <Input
            key={field.name}
            label={t('player.fieldOfSet', { field: t(`fields.${field.name}`), number })}
            value={textOf(field)}
            placeholder={t('common.none')}
            inputMode={field.name === 'reps' ? 'numeric' : 'decimal'}
            selectTextOnFocus
            invalid={problem?.field === field.name}
            onChangeText={(text) => setTyped({ ...typed, [field.name]: text })}
            onBlur={() => commit(field)}
            boxStyle={[styles.cell, styles.box]}
            style={styles.input}
          />
        ))}
        <Touchable
          role="checkbox"
          aria-checked={done}
          label={t('player.logSet', { number })}
          onPress={toggle}
          style={[styles.tick, isNext && styles.nextTick, done && styles.doneTick]}
        >
          <Icon name="checkmark" size={26} color={done ? 'page' : isNext ? 'onAccent' : 'secondary'} />
        </Touchable>
      </Row>
      {problem && <FieldError text={describeProblem(problem, units)} />}
    </Column>
  );
}

const TICK = 48;

const useStyles = themedStyles((colors) => ({
  headings: { paddingHorizontal: space.sm + 1 },
  row: {
    padding: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  done: { backgroundColor: colors.successWash },
  next: { borderColor: colors.accent },
  number: { width: 28 },
  cell: { width: 68 },
  box: { minHeight: TICK, paddingHorizontal: space.xs, backgroundColor: colors.page },
  input: { ...fonts.bold, textAlign: 'center' },
  tickSpace: { width: TICK },
  tick: {
    width: TICK,
    height: TICK,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.raised,
  },
  nextTick: { backgroundColor: colors.accent },
  doneTick: { backgroundColor: colors.success },
}));
