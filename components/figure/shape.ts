import type { Colors } from '@/constants/theme';

/** One path. It is filled, or stroked with round ends where it has a width. */
export interface Shape {
  d: string;
  ink: keyof Colors;
  width?: number;
  opacity?: number;
  transform?: string;
}

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** The SVG attributes of a shape, as the app and the contact sheets both draw it. */
export function paint({ ink, width, ...rest }: Shape, colors: Colors) {
  if (!width) return { ...rest, fill: colors[ink] };
  const round = { strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return { ...rest, ...round, fill: 'none', stroke: colors[ink], strokeWidth: width };
}

export const viewBoxOf = ({ x, y, width, height }: Box): string => `${x} ${y} ${width} ${height}`;
