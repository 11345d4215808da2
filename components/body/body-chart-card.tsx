import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { STONE_STEPS } from '@/components/charts/axis';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/context/theme';
import { measurementsOf, type MeasurementKind } from '@/domain/body/measurement';
import { trendOf, type Fit } from '@/domain/body/trend';
import { dateOfDay, dayNumber } from '@/domain/calendar';
import { fromMetric, toMetric } from '@/domain/units/convert';
import { useDailyWeights } from '@/hooks/use-goals';
import { useRecords, useUnits } from '@/hooks/use-history';
import { useToday } from '@/hooks/use-today';
import { formatDate } from '@/locales/dates';
import { formatMeasurement } from '@/locales/goals';
import { Chart } from '../charts/chart';
import type { ChartPoint } from '../charts/kit-chart';
import { PeriodSwitch } from '../charts/period-switch';
import { thin } from '../charts/thin';
import { Card } from '../ui/card';
import { Row } from '../ui/stack';
import { Hint, Text } from '../ui/text';

interface Props {
  kind: MeasurementKind;
  /** A goal's target, in metric. */
  target?: number;
  /** How far either side of the target is in range, in metric. */
  band?: number;
  /** The pace to carry forward, and for at most how many weeks. */
  forecast?: { fit: Fit; weeks: number };
}

function Key({ color, width, text }: { color: ColorName; width: number; text: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap="xs">
      <View
        style={{ width, height: width > 6 ? 3 : width, borderRadius: 3, backgroundColor: colors[color] }}
      />
      <Text variant="caption" color="secondary">
        {text}
      </Text>
    </Row>
  );
}

export function BodyChartCard({ kind, target, band, forecast }: Props): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const today = dayNumber(useToday());
  const weights = useDailyWeights();
  const measurements = useRecords('measurement');
  const [weeks, setWeeks] = useState(12);
  const unit = kind === 'weight' ? units.body : units.length;
  const scale = (metric: number): number => fromMetric(metric, unit);
  const format = (value: number): string => formatMeasurement(toMetric(value, unit), kind, units);

  const trend = useMemo(() => (kind === 'weight' ? trendOf(weights) : []), [kind, weights]);
  const all =
    kind === 'weight'
      ? weights
      : [...new Map(measurementsOf(measurements, kind).map((entry) => [entry.date, entry.valueMetric]))].map(
          ([date, kg]) => ({ day: dayNumber(date), kg }),
        );
  const inPeriod = all
    .map(({ day, kg }, index) => ({ day, kg, smooth: trend[index] }))
    .filter(({ day }) => day >= today - weeks * 7);
  const points: ChartPoint[] = thin(inPeriod, ({ day }) => day).map(({ day, kg, smooth }) => ({
    date: dateOfDay(day),
    value: scale(kg),
    trend: smooth && scale(smooth.kg),
  }));
  const [first, last] = [points[0], points.at(-1)];
  const ahead =
    forecast &&
    last &&
    projected(
      forecast,
      last,
      today,
      Math.min(weeks * 7, today - dayNumber(first?.date ?? last.date)) / 2,
      scale,
    );
  const words = {
    from: format(first?.value ?? 0),
    fromDate: first && formatDate(first.date, 'withYear'),
    to: format(last?.value ?? 0),
    toDate: last && formatDate(last.date, 'withYear'),
  };

  return (
    <Card>
      <Text variant="heading">{t('body.overTime', { kind: t(`body.kind.${kind}`) })}</Text>
      <PeriodSwitch allTime weeks={weeks} onChange={setWeeks} />
      {points.length > 1 && (
        <>
          <Chart
            name={t(`body.kind.${kind}`)}
            height={220}
            points={ahead ? [...points.slice(0, -1), ...ahead] : points}
            target={target === undefined ? undefined : scale(target)}
            band={band && scale(band)}
            steps={unit === 'st' ? STONE_STEPS : undefined}
            formatValue={format}
          />
          <Row wrap justify="center">
            {kind === 'weight' && <Key color="secondary" width={6} text={t('body.weighIns')} />}
            {kind === 'weight' && (
              <Key color="accentText" width={16} text={t(ahead ? 'body.trendAndForecast' : 'body.trend')} />
            )}
            {target !== undefined && (
              <Key color="teal" width={16} text={t(band ? 'goals.targetAndRange' : 'goals.target')} />
            )}
          </Row>
        </>
      )}
      <Hint>
        {t(
          points.length > 1 ? 'body.chartSummary' : first ? 'body.onePoint' : 'history.nothingInPeriod',
          words,
        )}
      </Hint>
    </Card>
  );
}

/** The latest point, and one further on along the fitted line. It runs no further than `mostDays`, so the past stays readable. */
function projected(
  { fit, weeks }: NonNullable<Props['forecast']>,
  last: ChartPoint,
  today: number,
  mostDays: number,
  scale: (kg: number) => number,
): ChartPoint[] {
  const end = today + Math.max(1, Math.round(Math.min(weeks * 7, mostDays)));
  return [
    { ...last, forecast: scale(fit.kgOn(dayNumber(last.date))) },
    { date: dateOfDay(end), forecast: scale(fit.kgOn(end)) },
  ];
}
