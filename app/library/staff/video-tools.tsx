import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TransferProgress } from '@/components/library/transfer-progress';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Notice } from '@/components/ui/notice';
import { Column, Row } from '@/components/ui/stack';
import { Hint, Text } from '@/components/ui/text';
import { MAX_VIDEO_MB, MAX_VIDEO_MINUTES } from '@/domain/media';
import type { Exercise } from '@/domain/training/exercise';
import { useAction } from '@/hooks/use-action';
import { formatDuration } from '@/locales/amounts';
import { describeProblem } from '@/locales/describe-problem';
import { formatBytes } from '@/locales/library';
import { facts } from '@/locales/prescription';
import { useSaveExercise } from './use-save-exercise';
import { useVideoUpload } from './use-video-upload';

export function VideoTools({ exercise }: { exercise: Exercise }): ReactNode {
  const { t } = useTranslation();
  const { id, videoUrl, videoBytes, durationSec } = exercise;
  const { percent, failure, choose, cancel } = useVideoUpload(id);
  const save = useSaveExercise();
  const picking = useAction();
  const removing = useAction();
  const [confirming, setConfirming] = useState(false);
  const remove = (): Promise<unknown> =>
    save('PUT', `/${id}/video`, { key: null }).finally(() => setConfirming(false));

  return (
    <Column>
      <Column gap="none">
        <Text bold>
          {videoUrl
            ? facts(t('library.video'), formatDuration(durationSec ?? 0), formatBytes(videoBytes ?? 0))
            : t('library.noVideo')}
        </Text>
        <Hint>{t('library.videoRules', { megabytes: MAX_VIDEO_MB, minutes: MAX_VIDEO_MINUTES })}</Hint>
      </Column>
      {failure && (
        <Notice
          tone="danger"
          title={failure.fileName}
          text={describeProblem(failure.problem)}
          action={failure.retry && { title: t('common.retry'), onPress: failure.retry }}
        />
      )}
      {percent === undefined ? (
        <Row wrap gap="sm">
          <Button
            compact
            variant="secondary"
            icon="cloud-upload-outline"
            title={t(videoUrl ? 'library.replaceVideo' : 'library.upload')}
            onPress={() => picking.run(choose)}
          />
          {videoUrl !== null && (
            <Button
              compact
              variant="quiet"
              title={t('library.removeVideo')}
              onPress={() => setConfirming(true)}
            />
          )}
        </Row>
      ) : (
        <TransferProgress label={t('library.uploading')} percent={percent} onCancel={cancel} />
      )}
      {confirming && (
        <ConfirmDialog
          destructive
          title={t('library.removeVideoTitle')}
          text={t('library.removeVideoText')}
          confirmTitle={t('library.remove')}
          busy={removing.busy}
          onConfirm={() => removing.run(remove)}
          onCancel={() => setConfirming(false)}
        />
      )}
    </Column>
  );
}
