import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { PixelRatio } from 'react-native';
import type { Colors } from '@/constants/theme';
import { useTheme } from '@/context/theme';
import { shapesAt } from './draw-move';
import type { Box, Shape } from './shape';
import { useFrames, type LoopProps } from './use-frames';

function draw(canvas: HTMLCanvasElement | null, shapes: Shape[], box: Box, colors: Colors): void {
  const pen = canvas?.getContext('2d');
  if (!pen) return;
  const scale = pen.canvas.height / box.height;
  pen.setTransform(scale, 0, 0, scale, -box.x * scale, -box.y * scale);
  pen.clearRect(box.x, box.y, box.width, box.height);
  pen.lineCap = pen.lineJoin = 'round';
  for (const { d, ink, width, opacity = 1 } of shapes) {
    pen.globalAlpha = opacity;
    pen[width ? 'strokeStyle' : 'fillStyle'] = colors[ink];
    pen.lineWidth = width ?? 1;
    pen[width ? 'stroke' : 'fill'](new Path2D(d));
  }
}

/** On a canvas, since a moving SVG has the page laid out again for every frame, and her presses wait behind that. */
export function Loop(props: LoopProps): ReactNode {
  const { move, box, height } = props;
  const { colors } = useTheme();
  const canvas = useRef<HTMLCanvasElement>(null);
  const position = useRef(0);
  function advance(step: number): void {
    position.current += step;
    draw(canvas.current, shapesAt(move, position.current, box), box, colors);
  }
  useLayoutEffect(() => advance(0));
  useFrames(props, advance);

  const pixels = PixelRatio.getPixelSizeForLayoutSize(height);
  return (
    <canvas
      ref={canvas}
      aria-hidden
      width={Math.floor((pixels * box.width) / box.height)}
      height={pixels}
      style={{ width: '100%', height, objectFit: 'contain' }}
    />
  );
}
