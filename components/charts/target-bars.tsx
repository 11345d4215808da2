import type { ReactNode } from 'react';
import { G, Line, Rect } from 'react-native-svg';

interface Bar {
  dataIndex: number;
  value: number;
  x: number;
  y: number;
  width: number;
  height: number;
  baselineY: number;
}

interface Look {
  missed: string;
  line: { color: string; strokeWidth: number; strokeDasharray: number[] };
}

/**
 * Draws the bars, with those that were not met muted. The library's bar chart has no reference line and does not
 * share its scale, so the line is placed from the bars and drawn with the last.
 */
export function targetBars(
  target: number,
  points: readonly { date: string; met?: boolean }[],
  { missed, line }: Look,
): (props: { bar: Bar; fill: string; radius: number }) => ReactNode {
  const bars: Bar[] = [];
  return function renderBar({ bar, fill, radius }) {
    bars[bar.dataIndex] = bar;
    const { x, y, width, height, baselineY } = bar;
    const tallest = bars.reduce((best, each) => (each.value > best.value ? each : best));
    const lineY = baselineY - (tallest.height / tallest.value) * target;
    return (
      <G>
        <Rect {...{ x, y, width, height }} rx={radius} fill={points[bar.dataIndex]?.met ? fill : missed} />
        {bar.dataIndex === points.length - 1 && tallest.value > 0 && (
          <Line
            x1={bars[0]?.x}
            x2={x + width}
            y1={lineY}
            y2={lineY}
            stroke={line.color}
            strokeWidth={line.strokeWidth}
            strokeDasharray={line.strokeDasharray}
          />
        )}
      </G>
    );
  };
}
