import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { space } from '@/constants/theme';
import { themedStyles } from '@/context/theme';
import { addDays, daysBetween, startOfMonth, startOfWeek, type IsoDate } from '@/domain/calendar';
import { useProfile } from '@/hooks/use-history';
import { useToday } from '@/hooks/use-today';
import { formatDate, weekdayName } from '@/locales/dates';
import { facts } from '@/locales/prescription';
import { Card } from '../ui/card';
import { Row } from '../ui/stack';
import { Stepper } from '../ui/stepper';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

interface Props {
  /** The date of every workout. */
  dates: readonly IsoDate[];
  selected: IsoDate | undefined;
  onSelect(date: IsoDate | undefined): void;
}

export function MonthCalendar({ dates, selected, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const { weekStart } = useProfile();
  const [month, setMonth] = useState(startOfMonth(today));
  const nextMonth = startOfMonth(addDays(month, 31));
  const trained = dates.filter((date) => date >= month && date < nextMonth);
  const first = startOfWeek(month, weekStart);
  const days = Array.from({ length: daysBetween(first, nextMonth) }, (_, index) => addDays(first, index));

  function cell(date: IsoDate): ReactNode {
    const count = trained.filter((other) => other === date).length;
    const face = date >= month && (
      <View
        style={[
          styles.face,
          date === today && styles.today,
          count > 0 && styles.trained,
          date === selected && styles.selected,
        ]}
      >
        <Text
          variant="small"
          bold={count > 0}
          color={count > 0 ? 'onAccent' : 'secondary'}
          maxFontSizeMultiplier={1.3}
        >
          {Number(date.slice(8))}
        </Text>
      </View>
    );
    return count > 0 ? (
      <Touchable
        key={date}
        role="checkbox"
        aria-checked={date === selected}
        label={facts(formatDate(date, 'long'), t('training.workouts', { count }))}
        onPress={() => onSelect(date === selected ? undefined : date)}
        style={styles.cell}
      >
        {face}
      </Touchable>
    ) : (
      <View key={date} aria-hidden style={styles.cell}>
        {face}
      </View>
    );
  }

  return (
    <Card gap="sm" style={{ padding: space.sm }}>
      <Stepper
        title={formatDate(month, 'fullMonth')}
        detail={t('training.workouts', { count: trained.length })}
        previous={{
          label: t('history.previousMonth'),
          onPress: () => setMonth(startOfMonth(addDays(month, -1))),
        }}
        next={{
          label: t('history.nextMonth'),
          disabled: nextMonth > today,
          onPress: () => setMonth(nextMonth),
        }}
      />
      <Row wrap gap="none">
        {Array.from({ length: 7 }, (_, index) => (
          <Text
            key={index}
            aria-hidden
            center
            variant="caption"
            color="secondary"
            maxFontSizeMultiplier={1.3}
            style={styles.weekday}
          >
            {weekdayName(((weekStart + index - 1) % 7) + 1, 'short')}
          </Text>
        ))}
        {days.map(cell)}
      </Row>
    </Card>
  );
}

const SEVENTH = '14.28%';

const useStyles = themedStyles((colors) => ({
  weekday: { width: SEVENTH },
  cell: { width: SEVENTH, minWidth: 0, height: 44, alignItems: 'center', justifyContent: 'center' },
  face: { width: 36, height: 36, borderRadius: 18, alignItems: 'center', justifyContent: 'center' },
  today: { borderWidth: 1, borderColor: colors.outline },
  trained: { backgroundColor: colors.accent, borderWidth: 0 },
  selected: { borderWidth: 3, borderColor: colors.text },
}));
