import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryRow } from '@/components/body/entry-row';
import { MeasurementDialog } from '@/components/body/measurement-dialog';
import { Chart } from '@/components/charts/chart';
import { Card, ListCard } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Hint } from '@/components/ui/text';
import { useShowMore } from '@/components/ui/use-show-more';
import { compareText } from '@/domain/calendar';
import { isDaily, periodsOf } from '@/domain/goals/progress';
import { GOAL_EVIDENCE, readingsFor } from '@/domain/goals/readings';
import type { TrackedGoal } from '@/hooks/use-goals';
import { useHistory, useUnits } from '@/hooks/use-history';
import { useToday } from '@/hooks/use-today';
import { formatCount } from '@/locales/amounts';
import { formatDate } from '@/locales/dates';
import { formatGoalValue } from '@/locales/goals';
import { CountDialog } from './count-dialog';
import { useEntries, valueOf, type Entry } from './use-entries';

const MOST_ROWS = 14;
const MOST_BARS = 28;

/** The chart of a goal that is not about her body. */
export function GoalChart({ goal }: { goal: TrackedGoal }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const today = useToday();
  const evidence = useHistory(GOAL_EVIDENCE);
  const bars = goal.type === 'steps' || goal.type === 'workoutsPerWeek';
  const readings = readingsFor(goal, evidence, today).past.filter(({ date }) => date >= goal.startDate);
  const daily = [
    ...new Map(
      [{ date: goal.startDate, value: goal.start }, ...readings].map(({ date, value }) => [
        date,
        { date, value },
      ]),
    ).values(),
  ];
  const points = bars ? periodsOf(goal, evidence, today).slice(-MOST_BARS) : daily;
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || first === last) return <Hint center>{t('goals.chartLater')}</Hint>;

  const most = points.reduce((best, point) => (point.value > best.value ? point : best));
  const format = (value: number): string => formatGoalValue(goal, value, units);
  return (
    <Card>
      <Chart
        bars={bars}
        name={t(`goals.series.${goal.type}`)}
        height={180}
        points={points}
        target={goal.target}
        formatValue={formatCount}
      />
      <Hint>
        {t(bars ? 'goals.barsSummary' : 'body.chartSummary', {
          best: format(most.value),
          bestDate: formatDate(most.date, 'short'),
          from: format(first.value),
          fromDate: formatDate(first.date, 'short'),
          to: format(last.value),
          toDate: formatDate(last.date, 'short'),
        })}
      </Hint>
    </Card>
  );
}

/** Each week or day of an ongoing goal, met or not. */
export function PeriodList({ goal }: { goal: TrackedGoal }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const periods = periodsOf(goal, useHistory(GOAL_EVIDENCE), useToday()).slice(-MOST_ROWS).reverse();
  if (periods.length === 0) return null;
  return (
    <Section title={t(isDaily(goal) ? 'goals.dayByDay' : 'history.weekByWeek')}>
      <ListCard>
        {periods.map(({ date, value, met }, index) => {
          const unmet = goal.maintains
            ? 'goals.outOfRange'
            : index === 0
              ? 'goals.stillOpen'
              : 'goals.notMet';
          // Today's "0 days" would look like a broken streak.
          const isAwaited = goal.type === 'habitStreak' && index === 0 && !met;
          return (
            <ListRow
              key={date}
              title={isAwaited ? t('habits.notYet') : formatGoalValue(goal, value, units)}
              detail={
                isDaily(goal)
                  ? formatDate(date, 'medium')
                  : t('goals.weekOf', { date: formatDate(date, 'short') })
              }
              trailing={
                <Chip
                  tone={met ? 'success' : 'neutral'}
                  text={t(met ? (goal.maintains ? 'goals.inRange' : 'goals.met') : unmet)}
                />
              }
            />
          );
        })}
      </ListCard>
    </Section>
  );
}

/** The latest of what she has entered towards a goal, each of which she can correct. */
export function EntryList({ goal }: { goal: TrackedGoal }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const all = useEntries(goal);
  const [editing, setEditing] = useState<Entry>();
  const { shown, moreButton } = useShowMore(all.length, MOST_ROWS);
  const kind = goal.type === 'weight' ? 'weight' : goal.girth;
  const type = kind ? 'measurement' : goal.type === 'steps' ? 'stepCount' : 'goalEntry';
  const entries = [...all]
    .sort((a, b) => compareText(a.date, b.date))
    .slice(-shown)
    .reverse();
  const close = (): void => setEditing(undefined);
  if (entries.length === 0) return null;

  return (
    <Section title={t('goals.latestEntries')}>
      <ListCard>
        {entries.map((entry) => (
          <EntryRow
            key={entry.id}
            type={type}
            entry={entry}
            value={formatGoalValue(goal, valueOf(entry), units)}
            onEdit={() => setEditing(entry)}
          />
        ))}
      </ListCard>
      {moreButton}
      {editing &&
        ('valueMetric' in editing ? (
          <MeasurementDialog kind={editing.kind} entry={editing} onClose={close} />
        ) : (
          <CountDialog goal={type === 'goalEntry' ? goal : undefined} entry={editing} onClose={close} />
        ))}
    </Section>
  );
}
