import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress';
import { Column, Row } from '@/components/ui/stack';
import { Hint, Text } from '@/components/ui/text';
import { useExercises } from '@/context/catalogues';
import { sum } from '@/domain/collections';
import { isEasierWeek, markEasier } from '@/domain/training/building/days';
import { weekOf, workoutsIn } from '@/domain/training/building/draft';
import { estimateMinutes, weeklySetsPerMuscle } from '@/domain/training/estimate';
import { MUSCLES } from '@/domain/training/exercise';
import { facts } from '@/locales/prescription';
import { Toggle } from './toggle';
import { useEditor } from './use-editor';

// Bars share a scale up to here, so that two sets do not look like plenty.
const FULL_BAR_SETS = 12;

export function WeekSummary(): ReactNode {
  const { t } = useTranslation();
  const exercises = useExercises();
  const { draft, day, change, source } = useEditor();
  const week = weekOf(day);
  const workouts = workoutsIn(draft, week);
  if (workouts.length === 0) return null;
  const minutes = sum(workouts.map(({ items }) => estimateMinutes(items, exercises)));
  const sets = weeklySetsPerMuscle(workouts, exercises);
  const worked = MUSCLES.filter((muscle) => sets[muscle] > 0).sort((a, b) => sets[b] - sets[a]);
  const fullBar = Math.max(FULL_BAR_SETS, ...Object.values(sets));

  return (
    <Card>
      <Column gap="none">
        <Text bold role="heading" aria-level={2}>
          {t('builder.summary', { week })}
        </Text>
        <Hint>
          {facts(t('training.workouts', { count: workouts.length }), t('builder.weekTotal', { minutes }))}
        </Hint>
      </Column>
      {worked.length > 0 && (
        <Column gap="xs">
          <Hint>{t('builder.muscles')}</Hint>
          {worked.map((muscle) => (
            <Row key={muscle}>
              <Text grow variant="small">
                {t(`training.muscle.${muscle}`)}
              </Text>
              <Column grow aria-hidden>
                <ProgressBar
                  color="teal"
                  label={t(`training.muscle.${muscle}`)}
                  percent={(sets[muscle] / fullBar) * 100}
                />
              </Column>
              <Text bold tabular variant="small" style={{ minWidth: 34, textAlign: 'right' }}>
                {sets[muscle]}
              </Text>
            </Row>
          ))}
        </Column>
      )}
      {workouts.some(({ dayIndex }) => !source.live?.locks.has(dayIndex)) && (
        <Toggle
          title={t('training.easierWeek')}
          detail={t('builder.easierText')}
          value={isEasierWeek(draft, week)}
          onChange={(easier) => change((held) => markEasier(held, week, easier), { day })}
        />
      )}
    </Card>
  );
}
