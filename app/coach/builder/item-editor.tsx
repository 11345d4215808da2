import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/button';
import { Chip, Chips } from '@/components/ui/chip';
import { FieldError } from '@/components/ui/field';
import type { IconName } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Hint, Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { useExercises } from '@/context/catalogues';
import { themedStyles } from '@/context/theme';
import { problemsOf } from '@/domain/training/building/draft';
import { changeItem, moveItem, removeItem } from '@/domain/training/building/items';
import { withReading } from '@/domain/training/building/numbers';
import { clashesOf } from '@/domain/training/suitability';
import { useUnits } from '@/hooks/use-history';
import { useIsWide } from '@/hooks/use-is-wide';
import { describeProblem } from '@/locales/describe-problem';
import { describeClash } from '@/locales/library';
import { facts, titleOf } from '@/locales/prescription';
import { ItemNumbers } from './item-numbers';
import { ItemOptions, type ItemProps } from './item-options';

export const ItemEditor = memo(function ItemEditor({
  autoFocus,
  onEnter,
  ...props
}: ItemProps & { autoFocus: boolean; onEnter(): void }): ReactNode {
  const { item, index, above, below, intake, onChange } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const exercises = useExercises();
  const units = useUnits();
  const isWide = useIsWide();
  const [isOpen, setIsOpen] = useState(false);
  const exercise = exercises.get(item.exerciseId);
  const title = titleOf(exercise);
  const problems = problemsOf(item, exercises);
  const clashes = exercise && intake ? clashesOf(exercise, intake) : [];
  const inSuperset = above === 'partner' || below === 'partner';
  const remark = facts(inSuperset && t('training.superset'), exercise?.perSide && t('library.eachSide'));

  const tool = (icon: IconName, name: 'moveUp' | 'moveDown' | 'options' | 'remove') =>
    ({
      icon,
      color: 'secondary',
      label: t('builder.ofItem', { label: t(`builder.${name}`), title }),
    }) as const;
  const move = (step: -1 | 1) => ({
    disabled: (step < 0 ? above : below) === 'edge',
    onPress: () => onChange((all) => moveItem(all, index, step)),
  });

  return (
    <Column gap="sm" role="group" aria-label={title} style={[styles.item, inSuperset && styles.superset]}>
      <Row gap="none" style={styles.header}>
        <Column grow gap="none">
          <Text bold>{title}</Text>
          {remark ? (
            <Text variant="caption" color={inSuperset ? 'accentText' : 'secondary'}>
              {remark}
            </Text>
          ) : null}
        </Column>
        <IconButton {...tool('arrow-up', 'moveUp')} {...move(-1)} />
        <IconButton {...tool('arrow-down', 'moveDown')} {...move(1)} />
        <IconButton
          {...tool(isOpen ? 'chevron-up' : 'ellipsis-horizontal', 'options')}
          aria-expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
        />
        {isWide && (
          <IconButton
            {...tool('trash-outline', 'remove')}
            onPress={() => onChange((all) => removeItem(all, index))}
          />
        )}
      </Row>
      {clashes.length > 0 && (
        <Chips>
          {clashes.map(describeClash).map((text) => (
            <Chip key={text} tone="accent" icon="warning" text={text} />
          ))}
        </Chips>
      )}
      <ItemNumbers
        {...{ item, exercise, autoFocus, onEnter }}
        invalid={problems.map(({ field }) => field)}
        onRead={(field, reading) =>
          onChange(
            (all) => changeItem(all, index, (held) => withReading(held, field, reading)),
            `${index} ${field}`,
          )
        }
      />
      {problems.map((problem) => (
        <FieldError key={problem.field} text={describeProblem(problem, units)} />
      ))}
      {isOpen ? <ItemOptions {...props} /> : item.note ? <Hint>{item.note}</Hint> : null}
    </Column>
  );
});

const useStyles = themedStyles((colors) => ({
  item: { paddingTop: space.xs, paddingBottom: space.md, borderTopWidth: 1, borderTopColor: colors.border },
  superset: { borderLeftWidth: 3, borderLeftColor: colors.accent, paddingLeft: space.sm },
  header: { marginRight: -space.sm, marginBottom: -space.xs },
}));
