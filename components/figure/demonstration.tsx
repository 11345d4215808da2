import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Exercise } from '@/domain/training/exercise';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { Icon } from '../ui/icon';
import { Row } from '../ui/stack';
import { Touchable } from '../ui/touchable';
import { frameOf, samplesOf, shapesAt, tellingPosition } from './draw-move';
import { Loop } from './loop';
import type { Move } from './move';
import { MOVES } from './moves';
import { Picture } from './picture';
import type { Box } from './shape';

interface Drawing {
  move: Move;
  box: Box;
  height: number;
}

function Still({ move, box, height, position }: Drawing & { position: number }): ReactNode {
  return <Picture shapes={shapesAt(move, position, box)} box={box} width="100%" height={height} />;
}

function Animated({ move, height, title }: Omit<Drawing, 'box'> & { title: string }): ReactNode {
  const { t } = useTranslation();
  const [playing, setPlaying] = useState(true);
  const drawing = { move, height, box: frameOf(move, samplesOf(move)) };

  if (useReducedMotion()) {
    return (
      <Row
        accessible
        gap="none"
        role="img"
        aria-label={t('figure.poses', { title })}
        style={{ alignSelf: 'stretch' }}
      >
        {[0, move.cyclic ? 0.5 : 1].map((position) => (
          <View key={position} style={{ flex: 1 }}>
            <Still {...drawing} position={position} />
          </View>
        ))}
      </Row>
    );
  }
  return (
    <Touchable
      label={t(playing ? 'figure.pause' : 'figure.play', { title })}
      onPress={() => setPlaying(!playing)}
      style={{ alignSelf: 'stretch' }}
    >
      <Loop {...drawing} playing={playing} />
      <View style={{ position: 'absolute', top: 0, left: 0 }}>
        <Icon name={playing ? 'pause' : 'play'} size={14} color="outline" />
      </View>
    </Touchable>
  );
}

/** An exercise drawn by the jointed figure, in a loop. `still` gives its one most telling pose. */
export function Demonstration({
  exercise,
  height,
  still,
}: {
  exercise: Exercise;
  height: number;
  still?: boolean;
}): ReactNode {
  const move = MOVES.get(exercise.slug);
  if (!move) return null;
  if (!still) return <Animated key={exercise.id} move={move} height={height} title={exercise.title} />;
  const position = tellingPosition(move);
  return <Still move={move} height={height} position={position} box={frameOf(move, [position])} />;
}
