import { useIsFocused } from '@react-navigation/native';
import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { radius } from '@/constants/theme';

interface Props {
  uri: string;
  label: string;
  height: number;
  /** For something to sit and watch: it waits for Play, and runs once. */
  withSound?: boolean;
  onError(): void;
}

/** Loops in silence, so that her own music plays on. Its controls seek, unmute and fill the screen. */
export function VideoPlayer({ uri, label, height, withSound, onError }: Props): ReactNode {
  const player = useVideoPlayer(uri, (created) => {
    created.muted = !withSound;
    created.loop = !withSound;
    created.audioMixingMode = 'auto';
  });
  const isFocused = useIsFocused();
  const [ready, setReady] = useState(player.status === 'readyToPlay');

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'readyToPlay') setReady(true);
    if (status === 'error') onError();
  });

  useEffect(() => {
    if (!ready) return;
    if (!isFocused) return player.pause();
    let wanted = true;
    void AccessibilityInfo.isReduceMotionEnabled().then(
      (still) => wanted && !still && player.muted && player.play(),
    );
    return () => void (wanted = false);
  }, [player, ready, isFocused]);

  return (
    <View
      role="group"
      aria-label={label}
      style={{ borderRadius: radius.card, overflow: 'hidden', backgroundColor: 'black' }}
    >
      <VideoView
        player={player}
        playsInline
        contentFit="contain"
        // Android's default surface ignores rounded corners.
        surfaceType="textureView"
        fullscreenOptions={{ enable: true }}
        style={{ width: '100%', height }}
      />
    </View>
  );
}
