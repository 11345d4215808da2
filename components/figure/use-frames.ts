import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import type { Move } from './move';
import type { Box } from './shape';

const FRAME_MS = 1000 / 24;
const USUAL_SECONDS = 1.3;

export interface LoopProps {
  move: Move;
  box: Box;
  height: number;
  playing: boolean;
}

/** While the move plays on the screen in view, says for each frame how far it has gone on. */
export function useFrames({ move, playing }: LoopProps, advance: (step: number) => void): void {
  const navigation = use(NavigationContext);
  const onFrame = useEffectEvent(() => {
    if (navigation?.isFocused() ?? true) advance(FRAME_MS / 1000 / (move.seconds ?? USUAL_SECONDS));
  });
  useEffect(() => {
    if (!playing) return;
    const timer = setInterval(() => onFrame(), FRAME_MS);
    return () => clearInterval(timer);
  }, [playing]);
}
