import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Exercise } from '@/domain/training/exercise';
import { hasVideo, type Filmed } from '@/store/videos';
import { Demonstration } from '../figure/demonstration';
import { hasDemonstration } from '../figure/moves';
import { levelsOf, MuscleMap } from '../figure/muscle-map';
import { Notice } from '../ui/notice';
import { Column } from '../ui/stack';
import { useVideoSource } from './use-video-source';
import { VideoPlayer } from './video-player';

interface Props<Shown = Exercise> {
  exercise: Shown;
  height: number;
}

function Drawing({ exercise, height }: Props): ReactNode {
  return (
    <Column align="center">
      {hasDemonstration(exercise) ? (
        <Demonstration exercise={exercise} height={height} />
      ) : (
        <MuscleMap levels={levelsOf(exercise)} height={height} />
      )}
    </Column>
  );
}

function Video({ exercise, height, onRetry }: Props<Filmed> & { onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  const { uri, problem } = useVideoSource(exercise);
  const [failed, setFailed] = useState(false);

  if (uri && !failed) {
    const label = t('library.videoOf', { title: exercise.title });
    return <VideoPlayer uri={uri} label={label} height={height} onError={() => setFailed(true)} />;
  }
  // The drawing also fills the wait, which on a poor connection can be long.
  const offline = problem?.code === 'offline';
  return (
    <Column>
      <Drawing exercise={exercise} height={height} />
      {(failed || problem) && (
        <Notice
          icon={offline ? 'cloud-offline-outline' : 'videocam-off-outline'}
          text={t(offline ? 'library.videoOffline' : 'library.videoFailed')}
          action={{ title: t('common.retry'), onPress: onRetry }}
        />
      )}
    </Column>
  );
}

/** Shows how a move goes: its video, or else its demonstration, or else the muscles that it works. */
export function ExerciseMedia({ exercise, height }: Props): ReactNode {
  const [attempt, setAttempt] = useState(0);
  if (!hasVideo(exercise)) return <Drawing exercise={exercise} height={height} />;
  return (
    <Video
      key={`${exercise.videoUrl} ${attempt}`}
      exercise={exercise}
      height={height}
      onRetry={() => setAttempt(attempt + 1)}
    />
  );
}
