import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { BarChart, LineChart } from 'react-native-chart-kit/v2';
import { fonts } from '@/constants/fonts';
import { useTheme } from '@/context/theme';
import type { IsoDate } from '@/domain/calendar';
import { formatDate } from '@/locales/dates';

export interface ChartProps {
  /** Oldest first. A line places them by date, so a gap stays a gap. */
  points: { date: IsoDate; value: number }[];
  /** Bars rise from zero, and need evenly spaced dates. */
  bars?: boolean;
  name: string;
  height: number;
  formatValue(value: number): string;
}

// The library slows sharply past this many points.
const MOST_POINTS = 180;
const MOST_DOTS = 40;

/** The only module that imports chart-kit. Reach it through `./chart`, which keeps it out of the first bundle. */
export function KitChart({ points, bars, name, height, formatValue }: ChartProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const stride = Math.ceil(points.length / MOST_POINTS);
  const data = points
    .filter((_, index) => (points.length - 1 - index) % stride === 0)
    .map(({ date, value }) => ({ at: new Date(date), value }));
  const values = data.map(({ value }) => value);
  const theme = {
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
  };
  const common = {
    ...{ data, width, height, theme },
    xKey: 'at',
    formatXLabel: (at: string | number | Date) =>
      formatDate(new Date(at).toISOString().slice(0, 10), 'short'),
    formatYLabel: formatValue,
    showHorizontalGridLines: true,
    legend: false,
    interaction: 'tap',
    tooltip: true,
  } as const;

  return (
    <View aria-hidden style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && bars && (
        <BarChart
          {...common}
          series={[{ yKey: 'value', label: name }]}
          barRadius={3}
          yDomain={{ min: 0, max: Math.max(1, ...values) }}
        />
      )}
      {width > 0 && !bars && (
        <LineChart
          {...common}
          series={[
            { yKey: 'value', label: name, strokeWidth: 2.5, area: true, dot: data.length <= MOST_DOTS },
          ]}
          yDomain={{
            min: Math.max(0, Math.floor(Math.min(...values) - 0.5)),
            max: Math.ceil(Math.max(...values) + 0.5),
          }}
          labelStrategy="skip"
          labelMinGap={24}
        />
      )}
    </View>
  );
}
