import { useState, type ReactNode } from 'react';
import { shapesAt } from './draw-move';
import { Picture } from './picture';
import { useFrames, type LoopProps } from './use-frames';

/** On its own, so that each frame draws nothing but the figure. */
export function Loop(props: LoopProps): ReactNode {
  const { move, box, height } = props;
  const [position, setPosition] = useState(0);
  useFrames(props, (step) => setPosition((before) => before + step));
  return <Picture shapes={shapesAt(move, position, box)} box={box} width="100%" height={height} />;
}
