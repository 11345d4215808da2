import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/theme';
import { daysOf, weekOf, weeksUpTo, type PlanDraft } from '@/domain/training/building/draft';
import { withReading } from '@/domain/training/building/numbers';
import { MAX_WEEKS } from '@/domain/training/plan';
import { useClashes } from './clash-list';
import { DayCell } from './day-cell';
import { useEditor } from './use-editor';
import { dateOf, dayName } from './wording';

const WEEK_COLUMN = { width: 40 };

/** Days of the week that are always rest days stay narrow, which leaves room for the others' titles. */
const flexOfDays = ({ workouts }: PlanDraft): number[] =>
  daysOf(1).map((day) => (workouts.some(({ dayIndex }) => dayIndex % 7 === day) ? 3 : 1));

const WeekLabel = memo(function WeekLabel({
  week,
  easier,
  current,
}: {
  week: number;
  easier: boolean;
  current: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="none" justify="center" style={WEEK_COLUMN}>
      <Text bold center tabular variant="small" color={current ? 'accentText' : 'secondary'}>
        {week}
      </Text>
      {easier && (
        <Text center variant="caption" color="secondary">
          {t('builder.easier')}
        </Text>
      )}
    </Column>
  );
});

export function GridHeadings(): ReactNode {
  const { t } = useTranslation();
  const { draft, source, day } = useEditor();
  const flexes = flexOfDays(draft);
  return (
    <Row aria-hidden gap="xs">
      <Text center variant="caption" color="secondary" style={WEEK_COLUMN}>
        {t('builder.week')}
      </Text>
      {daysOf(weekOf(day)).map((other) => (
        <Text
          key={other}
          center
          variant="caption"
          color="secondary"
          style={{ flex: flexes[other % 7], minWidth: layout.touchTarget }}
        >
          {dayName(other, dateOf(source, other), 'shortWeekday')}
        </Text>
      ))}
    </Row>
  );
}

export function PlanGrid(): ReactNode {
  const { t } = useTranslation();
  const { draft, source, day: selected, select, change } = useEditor();
  const clashDays = new Set(useClashes().flatMap(({ dayIndexes }) => dayIndexes));
  const flexes = flexOfDays(draft);
  const onDay = new Map(draft.workouts.map((workout) => [workout.dayIndex, workout]));
  return (
    <Column>
      <Column gap="xs" role="group" aria-label={t('builder.grid')}>
        {weeksUpTo(draft.weeks).map((week) => (
          <Row key={week} gap="xs" align="stretch">
            <WeekLabel
              week={week}
              easier={daysOf(week).some((day) => onDay.get(day)?.easier)}
              current={week === weekOf(selected)}
            />
            {daysOf(week).map((day) => (
              <DayCell
                key={day}
                day={day}
                date={dateOf(source, day)}
                workout={onDay.get(day)}
                lock={source.live?.locks.get(day)}
                clashes={clashDays.has(day)}
                selected={day === selected}
                flex={flexes[day % 7] ?? 1}
                onSelect={select}
              />
            ))}
          </Row>
        ))}
      </Column>
      {draft.weeks < MAX_WEEKS && (
        <Button
          compact
          variant="quiet"
          icon="add"
          title={t('builder.addWeek')}
          onPress={() => change((held) => withReading(held, 'weeks', { value: held.weeks + 1 }))}
        />
      )}
    </Column>
  );
}
