import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TransferProgress } from '@/components/library/transfer-progress';
import { Button } from '@/components/ui/button';
import { ConfirmAction } from '@/components/ui/confirm-action';
import { Notice } from '@/components/ui/notice';
import { Column, Row } from '@/components/ui/stack';
import { Hint, Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { describeProblem } from '@/locales/describe-problem';
import { useVideoUpload, type VideoTarget } from './use-video-upload';

interface Props extends VideoTarget {
  hasVideo: boolean;
  summary?: string;
  limits: { megabytes: number; minutes: number };
  removalText: string;
}

/** Uploads, replaces or removes the one video that something has. */
export function VideoUploader({ hasVideo, summary, limits, removalText, ...target }: Props): ReactNode {
  const { t } = useTranslation();
  const { percent, failure, choose, cancel } = useVideoUpload(target);
  const picking = useAction();
  const [confirming, setConfirming] = useState(false);

  return (
    <Column>
      <Column gap="none">
        {summary ? <Text bold>{summary}</Text> : null}
        <Hint>{t('library.videoRules', limits)}</Hint>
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
            title={t(hasVideo ? 'library.replaceVideo' : 'library.upload')}
            onPress={() => picking.run(choose)}
          />
          {hasVideo && (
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
        <ConfirmAction
          destructive
          title={t('library.removeVideoTitle')}
          text={removalText}
          confirmTitle={t('library.remove')}
          task={() => target.setKey(null)}
          onClose={() => setConfirming(false)}
        />
      )}
    </Column>
  );
}
