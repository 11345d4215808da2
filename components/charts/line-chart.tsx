import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { LineChart as KitChart } from 'react-native-chart-kit/v2';
import { fonts } from '@/constants/fonts';
import { useTheme } from '@/context/theme';
import type { IsoDate } from '@/domain/calendar';
import { formatDate } from '@/locales/dates';

export interface LineChartProps {
  /** Oldest first. They are placed by date, so a gap stays a gap. */
  points: { date: IsoDate; value: number }[];
  name: string;
  height: number;
  formatValue(value: number): string;
}

// The library slows sharply past this many points.
const MOST_POINTS = 180;
const MOST_DOTS = 40;

/** The only module that imports chart-kit. Reach it through `./chart`, which keeps it out of the first bundle. */
export function LineChart({ points, name, height, formatValue }: LineChartProps): ReactNode {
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

  return (
    <View aria-hidden style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <KitChart
          {...{ data, width, height, theme }}
          xKey="at"
          series={[
            { yKey: 'value', label: name, strokeWidth: 2.5, area: true, dot: data.length <= MOST_DOTS },
          ]}
          yDomain={{ min: Math.floor(Math.min(...values) - 0.5), max: Math.ceil(Math.max(...values) + 0.5) }}
          formatXLabel={(at) => formatDate(new Date(at).toISOString().slice(0, 10), 'short')}
          formatYLabel={formatValue}
          labelStrategy="skip"
          labelMinGap={24}
          showHorizontalGridLines
          legend={false}
          interaction="tap"
          tooltip
        />
      )}
    </View>
  );
}
