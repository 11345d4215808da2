import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Notice } from '@/components/ui/notice';
import { problemIn, type Problem } from '@/domain/problem';
import { describeProblem } from '@/locales/describe-problem';
import { pickPhoto, type PhotoSource } from '@/services/photo-picker';
import { CameraDenied } from './camera-denied';

interface Props {
  onPicked(uri: string): void;
  onClose(): void;
}

export function PhotoSourceDialog({ onPicked, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [failure, setFailure] = useState<Problem | 'denied'>();

  function pick(source: PhotoSource): void {
    pickPhoto(source).then(
      (picked) => (picked === 'denied' ? setFailure(picked) : picked && onPicked(picked.uri)),
      (error: unknown) => setFailure(problemIn(error)),
    );
  }

  return (
    <Dialog title={t('chat.addPhoto')} onClose={onClose}>
      <Button
        variant="secondary"
        icon="images-outline"
        title={t('photos.library')}
        onPress={() => pick('library')}
      />
      <Button
        variant="secondary"
        icon="camera-outline"
        title={t('photos.camera')}
        onPress={() => pick('camera')}
      />
      {failure === 'denied' ? (
        <CameraDenied />
      ) : (
        failure && <Notice tone="danger" text={describeProblem(failure)} />
      )}
    </Dialog>
  );
}
