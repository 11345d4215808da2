import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { FieldError } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Hint, Text } from '@/components/ui/text';
import { Input } from '@/components/ui/text-field';
import { Touchable } from '@/components/ui/touchable';
import { fonts } from '@/constants/fonts';
import { radius, space } from '@/constants/theme';
import { themedStyles } from '@/context/theme';
import type { ActiveSet } from '@/domain/training/active/workout';
import type { SetValues } from '@/domain/training/progression';
import type { Units } from '@/domain/units/convert';
import { describeProblem } from '@/locales/describe-problem';
import { formatSet } from '@/locales/prescription';
import { problemOf, typedInto, type SetField } from './set-fields';
import { SetTick, TICK } from './set-tick';

export interface SetActions {
  change(index: number, change: (set: ActiveSet) => Partial<ActiveSet>): void;
  openMenu(index: number): void;
  /** Called when she leaves a box. */
  settle?(index: number): void;
  /** Without it, as when correcting a past workout, rows have no tick and no "last time". */
  toggle?(index: number, showAtOnce: () => void): void;
}

interface Props {
  index: number;
  set: ActiveSet;
  /** A number, or a letter for a warm-up, drop or failure set. */
  mark: string;
  last: SetValues | undefined;
  /** The records that it sets, in words. */
  record: string | undefined;
  isNext: boolean;
  fields: SetField[];
  units: Units;
  actions: SetActions;
}

export function SetHeadings({ fields, live }: { fields: SetField[]; live: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const heading = { variant: 'caption', color: 'secondary', bold: true } as const;
  return (
    <Row aria-hidden gap="xs" style={styles.headings}>
      <Text {...heading} center style={styles.mark}>
        {t('player.set')}
      </Text>
      <Text {...heading} grow>
        {live ? t('player.lastTime') : ''}
      </Text>
      {fields.map(({ name, caption }) => (
        <Text key={name} {...heading} center style={styles.cell}>
          {caption}
        </Text>
      ))}
      {live && <View style={styles.tickSpace} />}
    </Row>
  );
}

interface BoxProps extends Pick<Props, 'index' | 'actions'> {
  field: SetField;
  value: number | null;
  mistyped: string | undefined;
  invalid: boolean;
}

const SetBox = memo(function SetBox({
  index,
  field,
  value,
  mistyped,
  invalid,
  actions,
}: BoxProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  // Every keystroke is saved, but the box shows her own text until she leaves it, so that "2," keeps its comma.
  const [typing, setTyping] = useState<string>();
  return (
    <Input
      label={t('player.fieldOfSet', { field: t(`fields.${field.name}`), number: index + 1 })}
      value={typing ?? mistyped ?? (value === null ? '' : field.show(value))}
      placeholder={t('common.none')}
      inputMode={field.name === 'reps' ? 'numeric' : 'decimal'}
      returnKeyType="done"
      selectTextOnFocus
      invalid={invalid}
      onChangeText={(text) => {
        setTyping(text);
        actions.change(index, (latest) => typedInto(field, text, latest));
      }}
      onBlur={() => {
        setTyping(undefined);
        actions.settle?.(index);
      }}
      boxStyle={[styles.cell, styles.box]}
      style={styles.input}
    />
  );
});

export const SetRow = memo(function SetRow({
  index,
  set,
  mark,
  last,
  record,
  isNext,
  fields,
  units,
  actions,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const number = index + 1;
  const done = set.doneAt !== null && actions.toggle !== undefined;
  const problem = problemOf(set, fields);

  return (
    <Column gap="sm" style={[styles.row, done && styles.done, isNext && styles.next]}>
      <Row gap="xs">
        <Touchable
          label={t('player.setOptions', { number, type: t(`player.setType.${set.type}`) })}
          onPress={() => actions.openMenu(index)}
          style={[styles.mark, styles.centred]}
        >
          <Text bold color={Number(mark) ? 'text' : 'accentText'}>
            {mark}
          </Text>
          <Icon name="chevron-down" size={12} />
        </Touchable>
        <Hint grow>{!actions.toggle ? '' : last ? formatSet(last, units) : t('common.none')}</Hint>
        {fields.map((field) => (
          <SetBox
            key={field.name}
            {...{ index, field, actions }}
            value={set[field.name]}
            mistyped={set.mistyped?.[field.name]}
            invalid={problem?.field === field.name}
          />
        ))}
        {actions.toggle && (
          <SetTick
            {...{ number, done, isNext }}
            isMistyped={Boolean(problem)}
            onPress={(showAtOnce) => actions.toggle?.(index, showAtOnce)}
          />
        )}
      </Row>
      {problem && <FieldError text={describeProblem(problem, units)} />}
      {record ? (
        <Row role="status">
          <Chip tone="accent" icon="trophy" text={record} />
        </Row>
      ) : null}
    </Column>
  );
});

const useStyles = themedStyles((colors) => ({
  headings: { paddingHorizontal: space.sm - 1 },
  row: {
    padding: space.sm - 2,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  done: { backgroundColor: colors.successWash },
  next: { borderColor: colors.accent },
  centred: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 2 },
  mark: { width: 44 },
  cell: { width: 66 },
  box: { minHeight: TICK, paddingHorizontal: space.xs, backgroundColor: colors.page },
  input: { ...fonts.bold, textAlign: 'center' },
  tickSpace: { width: TICK + space.xs },
}));
