import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { BarChart, LineChart, type LineChartSeries } from 'react-native-chart-kit/v2';
import { fonts } from '@/constants/fonts';
import { useTheme } from '@/context/theme';
import { dayNumber, daysBetween, type IsoDate } from '@/domain/calendar';
import { formatDate } from '@/locales/dates';
import { t } from '@/locales/i18n';
import { axisFor, DECIMAL_STEPS, type Axis } from './axis';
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
  /** Shades this far either side of a line's target. */
  band?: number;
  /** The gaps that a line's axis may be marked in, smallest first. */
  steps?: readonly number[];
  name: string;
  height: number;
  formatValue(value: number): string;
}

const MOST_DOTS = 40;
const MOST_BAR_TICKS = 4;
const BAND_OPACITY = 0.16;
// With nothing outside it, a band would look like a background.
const BAND_ROOM = 1.25;
const LETTER_WIDTH = 6.5;

/** The library's own estimate gives a third of a small phone's chart to "12 st 12 lb". */
function labelWidth({ step, min, max }: Axis, format: ChartProps['formatValue']): number {
  let letters = 0;
  for (let tick = Math.ceil(min); tick <= max; tick++)
    letters = Math.max(letters, format(tick * step).length);
  return letters * LETTER_WIDTH;
}

/** The only module that imports chart-kit. Reach it through `./chart`, which keeps it out of the first bundle. */
export function KitChart({
  points,
  bars,
  target,
  band = 0,
  steps = DECIMAL_STEPS,
  name,
  height,
  formatValue,
}: ChartProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const shown = thin(points, ({ date }) => dayNumber(date));
  const values = [
    ...shown.flatMap(({ value, trend, forecast }) => [value, trend, forecast]),
    ...(target === undefined ? [] : [target - band * BAND_ROOM, target + band * BAND_ROOM]),
  ].filter((value) => value !== undefined);
  const axis = bars ? { step: 1, min: 0, max: Math.max(2, ...values) } : axisFor(values, steps);
  const drawn = (value?: number): number | null => (value === undefined ? null : value / axis.step);
  const data = shown.map(({ date, value, trend, forecast }) => ({
    at: new Date(date),
    value: drawn(value),
    trend: drawn(trend),
    forecast: drawn(forecast),
  }));
  const has = (key: 'trend' | 'forecast'): boolean => data.some((point) => point[key] !== null);

  const isLong = daysBetween(points[0]?.date ?? '', points.at(-1)?.date ?? '') > 400;
  const [goal, reach] = [drawn(target), band / axis.step];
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
    formatYLabel: (value: number) => formatValue(value * axis.step),
    yDomain: { min: axis.min, max: axis.max },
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
          // No more ticks than whole numbers, since nobody does half a workout.
          yTickCount={Math.min(axis.max, MOST_BAR_TICKS)}
        />
      )}
      {width > 0 && !bars && (
        <LineChart
          {...common}
          series={series}
          referenceLines={goal === null ? [] : [{ ...targetLine, y: goal, opacity: 1 }]}
          referenceBands={
            goal === null || reach === 0
              ? []
              : [{ y1: goal - reach, y2: goal + reach, color: colors.teal, opacity: BAND_OPACITY }]
          }
          yAxisLabelWidth={labelWidth(axis, formatValue)}
          labelStrategy="skip"
          labelMinGap={24}
        />
      )}
    </View>
  );
}
