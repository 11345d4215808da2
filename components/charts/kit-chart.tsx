import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { BarChart, LineChart, type LineChartSeries } from 'react-native-chart-kit/v2';
import { fonts } from '@/constants/fonts';
import { useTheme } from '@/context/theme';
import { dayNumber, daysBetween, type IsoDate } from '@/domain/calendar';
import { formatDate } from '@/locales/dates';
import { t } from '@/locales/i18n';
import { targetBars } from './target-bars';
import { thin } from './thin';

export type ChartPoint = { date: IsoDate; value?: number; trend?: number; forecast?: number; met?: boolean };

export interface ChartProps {
  /** Oldest first. A line places them by date, so a gap stays a gap. With a trend, values are drawn as dots around it. */
  points: ChartPoint[];
  /** Bars rise from zero, and need evenly spaced dates. */
  bars?: boolean;
  /** A dashed line, which the axis stretches to include. */
  target?: number;
  name: string;
  height: number;
  formatValue(value: number): string;
}

const MOST_DOTS = 40;

/** The only module that imports chart-kit. Reach it through `./chart`, which keeps it out of the first bundle. */
export function KitChart({ points, bars, target, name, height, formatValue }: ChartProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const shown = thin(points, ({ date }) => dayNumber(date));
  const data = shown.map(({ date, value = null, trend = null, forecast = null }) => ({
    at: new Date(date),
    value,
    trend,
    forecast,
  }));
  const has = (key: 'trend' | 'forecast'): boolean => data.some((point) => point[key] !== null);
  const values = [
    ...data.flatMap(({ value, trend, forecast }) => [value, trend, forecast]),
    target ?? null,
  ].filter((value) => value !== null);
  const isLong = daysBetween(points[0]?.date ?? '', points.at(-1)?.date ?? '') > 400;
  const labels = new Map<number, string>();

  const line = { color: colors.accentText, strokeWidth: 2.5, dot: false };
  const targetLine = { color: colors.teal, strokeWidth: 1.5, strokeDasharray: [6, 4] };
  const dots = {
    shape: 'circle',
    radius: data.length > MOST_DOTS ? 1.75 : 3,
    fill: colors.secondary,
    strokeWidth: 0,
  } as const;
  const series: LineChartSeries<(typeof data)[number]>[] = has('trend')
    ? [
        { yKey: 'value', label: name, color: colors.secondary, strokeWidth: 0, dot: dots },
        { ...line, yKey: 'trend', label: t('body.trend') },
      ]
    : [{ ...line, yKey: 'value', label: name, area: true, dot: data.length <= MOST_DOTS }];
  if (has('forecast'))
    series.push({
      ...line,
      yKey: 'forecast',
      label: t('goals.forecast'),
      strokeWidth: 2,
      strokeDasharray: [2, 6],
      strokeLinecap: 'round',
    });

  const common = {
    ...{ data, width, height },
    theme: {
      background: colors.card,
      plotBackground: colors.card,
      grid: colors.border,
      axis: colors.borderStrong,
      text: colors.text,
      mutedText: colors.secondary,
      series: [colors.accentText],
      tooltip: {
        background: colors.raised,
        border: colors.borderStrong,
        text: colors.text,
        mutedText: colors.secondary,
      },
      typography: { fontFamily: fonts.regular.fontFamily, axisLabelSize: 12 },
    },
    xKey: 'at' as const,
    // The library asks for every point's label, several times over.
    formatXLabel(at: string | number | Date): string {
      const time = new Date(at);
      const label =
        labels.get(+time) ?? formatDate(time.toISOString().slice(0, 10), isLong ? 'withYear' : 'short');
      labels.set(+time, label);
      return label;
    },
    formatYLabel: formatValue,
    showHorizontalGridLines: true,
    legend: false,
    // Without one, the library formats every point to write a summary that nobody hears.
    accessibilityLabel: name,
    interaction: 'tap' as const,
    tooltip: { fontFamily: fonts.regular.fontFamily },
  };

  return (
    <View aria-hidden style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && bars && (
        <BarChart
          {...common}
          series={[{ yKey: 'value', label: name }]}
          barRadius={3}
          renderBar={
            target === undefined
              ? undefined
              : targetBars(target, shown, { missed: colors.outline, line: targetLine })
          }
          yDomain={{ min: 0, max: Math.max(1, ...values) }}
        />
      )}
      {width > 0 && !bars && (
        <LineChart
          {...common}
          series={series}
          referenceLines={target === undefined ? [] : [{ ...targetLine, y: target, opacity: 1 }]}
          yDomain={{
            min: Math.floor(Math.min(...values) - (Math.min(...values) >= 1 ? 0.5 : 0)),
            max: Math.ceil(Math.max(...values) + 0.5),
          }}
          labelStrategy="skip"
          labelMinGap={24}
        />
      )}
    </View>
  );
}
