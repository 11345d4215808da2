import { memo, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radius, space } from '@/constants/theme';
import { useExercises } from '@/context/catalogues';
import { themedStyles } from '@/context/theme';
import type { IsoDate } from '@/domain/calendar';
import type { DraftWorkout } from '@/domain/training/building/draft';
import type { Lock } from '@/domain/training/building/live';
import { estimateMinutes } from '@/domain/training/estimate';
import { facts } from '@/locales/prescription';
import { reveal } from './reveal';
import { CELL_ID } from './shortcuts';
import { fullDayName } from './wording';

interface Props {
  day: number;
  date: IsoDate | undefined;
  workout: DraftWorkout | undefined;
  lock: Lock | undefined;
  clashes: boolean;
  selected: boolean;
  /** Its share of the row's width. */
  flex: number;
  onSelect(day: number): void;
}

/** There may be 364 of these. An edit keeps the other workouts' identities, so only its own cell is drawn again. */
export const DayCell = memo(function DayCell({
  day,
  date,
  workout,
  lock,
  clashes,
  selected,
  flex,
  onSelect,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const exercises = useExercises();
  const cell = useRef<View>(null);
  // A live plan opens on its next workout, which may be far down the grid.
  useEffect(() => {
    if (selected) reveal(cell.current);
  }, [selected]);
  const minutes = workout && t('builder.minutes', { minutes: estimateMinutes(workout.items, exercises) });
  const value = facts(
    workout?.title ?? t('builder.restDay'),
    minutes,
    lock && t(`builder.lock.${lock}`),
    clashes && t('builder.hasClash'),
  );
  const mark = lock ? (
    <Icon
      size={12}
      name={lock === 'done' ? 'checkmark-circle' : 'lock-closed'}
      color={lock === 'done' ? 'success' : 'secondary'}
    />
  ) : (
    clashes && <Icon size={12} name="warning" color="accentText" />
  );

  return (
    <Touchable
      ref={cell}
      id={CELL_ID + day}
      tabIndex={selected ? 0 : -1}
      aria-current={selected}
      label={t('common.labelled', { label: fullDayName(day, date), value })}
      onPress={() => onSelect(day)}
      style={[
        styles.cell,
        { flex },
        workout ? styles.workout : styles.rest,
        lock && styles.locked,
        selected && styles.selected,
      ]}
    >
      {workout ? (
        <>
          <Text bold center variant="caption" numberOfLines={2} color={lock ? 'secondary' : 'text'}>
            {workout.title}
          </Text>
          <Row gap="xs">
            {mark}
            <Text variant="caption" color="secondary" numberOfLines={1}>
              {minutes}
            </Text>
          </Row>
        </>
      ) : (
        !lock && <Icon name="add" size={16} color={selected ? 'accentText' : 'outline'} />
      )}
    </Touchable>
  );
});

const useStyles = themedStyles((colors) => ({
  cell: {
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.input,
    overflow: 'hidden',
  },
  workout: { backgroundColor: colors.card, borderColor: colors.outline },
  rest: { borderStyle: 'dashed', borderColor: colors.borderStrong },
  locked: { backgroundColor: 'transparent', borderStyle: 'solid', borderColor: colors.border },
  selected: {
    borderStyle: 'solid',
    borderColor: colors.accent,
    backgroundColor: colors.accentWash,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  },
}));
