import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/context/account';
import { useExercises } from '@/context/catalogues';
import { useAction } from '@/hooks/use-action';
import { describeProblem } from '@/locales/describe-problem';
import { formatBytes } from '@/locales/library';
import { facts } from '@/locales/prescription';
import { bytesOf, copyStatus, hasVideo, type Filmed } from '@/store/videos';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { IconDisc } from '../ui/icon';
import { Notice } from '../ui/notice';
import { Column, Row } from '../ui/stack';
import { Hint, Text } from '../ui/text';
import { TransferProgress } from './transfer-progress';

function VideosCard({ filmed }: { filmed: Filmed[] }): ReactNode {
  const { t } = useTranslation();
  const { videos } = useAccount();
  const { copies, percent, problem } = useSyncExternalStore(videos.subscribe, videos.get);
  const { run, busy } = useAction();
  const statuses = filmed.map((exercise) => copyStatus(copies, exercise));
  const wanted = filmed.filter((_, index) => statuses[index] !== 'saved');
  const replaced = statuses.filter((status) => status === 'replaced').length;
  const holdsAny = statuses.some((status) => status !== 'missing');
  const complete = wanted.length === 0;

  function standing(): string {
    if (complete) return t('library.allSaved');
    if (replaced > 0) return t('library.replaced', { count: replaced });
    return holdsAny ? t('library.someMissing', { count: wanted.length }) : t('library.noneSaved');
  }

  return (
    <Card>
      <Row>
        <IconDisc
          name={complete ? 'checkmark-circle' : 'videocam'}
          color={complete ? 'success' : 'accentText'}
        />
        <Column grow gap="none">
          <Text bold>
            {facts(t('library.videos', { count: filmed.length }), formatBytes(bytesOf(filmed)))}
          </Text>
          <Hint aria-live="polite">{standing()}</Hint>
        </Column>
      </Row>
      {problem && !complete && <Notice tone="danger" text={describeProblem(problem)} />}
      {percent === undefined ? (
        <Row wrap gap="sm">
          {!complete && (
            <Button
              compact
              variant="secondary"
              icon="download-outline"
              title={t('library.download', { size: formatBytes(bytesOf(wanted)) })}
              onPress={() => void videos.download(wanted)}
            />
          )}
          {holdsAny && (
            <Button
              compact
              variant={complete ? 'secondary' : 'quiet'}
              title={t('library.removeDownloads')}
              busy={busy}
              onPress={() => run(() => videos.remove(filmed.map(({ id }) => id)))}
            />
          )}
        </Row>
      ) : (
        <TransferProgress label={t('library.downloading')} percent={percent} onCancel={videos.cancel} />
      )}
    </Card>
  );
}

/** Keeps a plan's videos on this device. Shows nothing when none of its exercises has one. */
export function PlanVideos({ exerciseIds }: { exerciseIds: Iterable<string> }): ReactNode {
  const { videos } = useAccount();
  const exercises = useExercises();
  // What cannot be tidied now is tried again on the next visit.
  useEffect(() => void videos.tidy(exercises).catch(() => undefined), [videos, exercises]);
  const filmed = [...new Set(exerciseIds)].map((id) => exercises.get(id)).filter(hasVideo);
  return filmed.length > 0 && <VideosCard filmed={filmed} />;
}
