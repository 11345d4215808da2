import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/context/theme';
import { paint, viewBoxOf, type Box, type Shape } from './shape';

interface Props {
  shapes: Shape[];
  box: Box;
  width: number | '100%';
  height: number;
}

/** Decoration only: whatever holds it carries the label. */
export function Picture({ shapes, box, width, height }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={width} height={height} viewBox={viewBoxOf(box)}>
      {shapes.map((shape, index) => (
        <Path key={index} {...paint(shape, colors)} />
      ))}
    </Svg>
  );
}
