import { useEffect, useEffectEvent, useState } from 'react';
import { useAccount } from '@/context/account';
import { problemIn, type Problem } from '@/domain/problem';
import type { Filmed } from '@/store/videos';

/** Opens a video once, on mounting: a new link would start it again from the top. */
export function useVideoSource(exercise: Filmed): { uri?: string; problem?: Problem } {
  const { videos } = useAccount();
  const [state, setState] = useState<{ uri?: string; problem?: Problem }>({});
  const open = useEffectEvent(() => videos.open(exercise));

  useEffect(() => {
    let mounted = true;
    const opening = open().then(
      (source) => {
        if (mounted) setState({ uri: source.uri });
        return source;
      },
      (error: unknown) => void (mounted && setState({ problem: problemIn(error) })),
    );
    return () => {
      mounted = false;
      void opening.then((source) => source?.release?.());
    };
  }, []);

  return state;
}
