import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SECOND_STEPS } from '@/components/charts/axis';
import { Chart } from '@/components/charts/chart';
import { Card } from '@/components/ui/card';
import { Segmented } from '@/components/ui/segmented';
import { Hint, Text } from '@/components/ui/text';
import type { ExerciseKind } from '@/domain/training/exercise';
import { exerciseTrend, MEASURES_FOR, type TrendMeasure } from '@/domain/training/exercise-trend';
import type { Session } from '@/domain/training/sessions';
import { fromMetric, round, type Units } from '@/domain/units/convert';
import { useUnits } from '@/hooks/use-history';
import { formatDistance, formatDuration, withUnit } from '@/locales/amounts';
import { formatDate } from '@/locales/dates';

/** Loads are drawn in her own unit, so that the axis falls on round numbers. */
function axisFor(
  measure: TrendMeasure,
  units: Units,
): { scale(value: number): number; format(value: number): string } {
  const same = (value: number): number => value;
  if (measure === 'reps') return { scale: same, format: (reps) => String(round(reps, 1)) };
  if (measure === 'hold') return { scale: same, format: formatDuration };
  if (measure === 'distance') return { scale: same, format: (metres) => formatDistance(metres, units) };
  return {
    scale: (kg) => round(fromMetric(kg, units.load), 2),
    format: (load) => withUnit(round(load, 1), units.load),
  };
}

export function TrendCard({ sessions, kind }: { sessions: Session[]; kind: ExerciseKind }): ReactNode {
  const { t } = useTranslation();
  const measures = MEASURES_FOR[kind];
  const [measure, setMeasure] = useState(measures[0]);
  const { scale, format } = axisFor(measure, useUnits());
  const points = exerciseTrend(sessions, measure).map(({ date, value }) => ({ date, value: scale(value) }));
  const [first, last] = [points[0], points.at(-1)];
  const name = t(`records.trend.${measure}`);

  return (
    <Card>
      <Text variant="heading">{name}</Text>
      {measures.length > 1 && (
        <Segmented
          quiet
          label={t('records.chart')}
          options={measures.map((value) => ({ value, title: t(`records.short.${value}`) }))}
          value={measure}
          onChange={setMeasure}
        />
      )}
      {first && last && first !== last ? (
        <>
          <Chart
            name={name}
            height={180}
            points={points}
            steps={measure === 'hold' ? SECOND_STEPS : undefined}
            formatValue={format}
          />
          <Hint>
            {t('body.chartSummary', {
              from: format(first.value),
              fromDate: formatDate(first.date, 'withYear'),
              to: format(last.value),
              toDate: formatDate(last.date, 'withYear'),
            })}
          </Hint>
        </>
      ) : (
        <Hint>{t('records.chartNeedsTwo')}</Hint>
      )}
      {measure === 'single' && <Hint>{t('records.singleText')}</Hint>}
    </Card>
  );
}
