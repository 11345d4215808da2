import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VideoPlayer } from '@/components/library/video-player';
import { Notice } from '@/components/ui/notice';
import { QueryState } from '@/components/ui/states';
import { useAccount } from '@/context/account';
import type { MediaLink } from '@/domain/media';
import { useIsWide } from '@/hooks/use-is-wide';
import { serverUrl } from '@/services/server-url';

export function Replay({ url }: { url: string }): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const height = useIsWide() ? 380 : 220;
  const [attempt, setAttempt] = useState(0);
  const [failed, setFailed] = useState(false);
  const link = useQuery({
    queryKey: ['replay', url, attempt],
    queryFn: () => api.request<MediaLink>('GET', `${url}/link`),
    // A new link would start it again from the top, and an old one may have expired.
    staleTime: 'static',
    gcTime: 0,
  });

  function retry(): void {
    setFailed(false);
    setAttempt(attempt + 1);
  }

  if (failed)
    return <Notice text={t('classes.replayFailed')} action={{ title: t('common.retry'), onPress: retry }} />;
  return (
    <QueryState query={{ ...link, refetch: retry }}>
      {(signed) => (
        <VideoPlayer
          withSound
          uri={serverUrl + signed.url}
          label={t('classes.replay')}
          height={height}
          onError={() => setFailed(true)}
        />
      )}
    </QueryState>
  );
}
