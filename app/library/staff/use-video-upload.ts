import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/context/account';
import { useToast } from '@/context/toast';
import type { MediaPurpose } from '@/domain/media';
import { isPassing, problemIn, type Problem } from '@/domain/problem';
import { describeProblem } from '@/locales/describe-problem';
import { pickVideo, uploadVideo, type PickedVideo } from '@/services/video-upload';

export interface VideoTarget {
  purpose: MediaPurpose;
  uploadedText: string;
  /** Puts an upload to use, or with null removes the video. */
  setKey(key: string | null): Promise<unknown>;
}

interface VideoUpload {
  /** Set while it runs. */
  percent?: number;
  failure?: { fileName: string; problem: Problem; retry?(): void };
  choose(): Promise<void>;
  cancel(): void;
}

/** An upload carries on when she opens another screen, so a toast says how it ended. */
export function useVideoUpload({ purpose, uploadedText, setKey }: VideoTarget): VideoUpload {
  const { t } = useTranslation();
  const { api } = useAccount();
  const toast = useToast();
  const running = useRef<AbortController>(undefined);
  const [state, setState] = useState<Pick<VideoUpload, 'percent' | 'failure'>>({});
  const shown = useRef(false);

  useEffect(() => {
    shown.current = true;
    return () => void (shown.current = false);
  }, []);

  async function send(video: PickedVideo): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    running.current = controller;
    setState({ percent: 0 });
    try {
      const onProgress = (fraction: number): void => setState({ percent: 100 * fraction });
      const { key } = await uploadVideo(api, video, { signal, onProgress }, purpose);
      await setKey(key);
      setState({});
      toast({ text: uploadedText });
    } catch (error) {
      if (signal.aborted) return setState({});
      const problem = problemIn(error);
      const retry = isPassing(problem) ? () => void send(video) : undefined;
      setState({ failure: { fileName: video.name, problem, retry } });
      if (!shown.current)
        toast({
          failed: true,
          text: t('common.labelled', { label: video.name, value: describeProblem(problem) }),
        });
    }
  }

  return {
    ...state,
    async choose() {
      const video = await pickVideo();
      if (video) await send(video);
    },
    cancel: () => running.current?.abort(),
  };
}
