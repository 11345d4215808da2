import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ConfirmAction } from '@/components/ui/confirm-action';
import { Row } from '@/components/ui/stack';
import type { ScreenProps } from '@/constants/routes';
import { useMe } from '@/context/account';
import { MAX_RECORDING_MB, MAX_RECORDING_MINUTES } from '@/domain/media';
import type { ClassStatus, LiveClass } from '@/domain/meetings/live-class';
import { VideoUploader } from '../../library/staff/video-uploader';
import { ClassScreen } from '../../shared/meetings/class-screen';
import { useClassWrites } from '../../shared/meetings/use-meetings';
import { ClassDialog } from './class-dialog';

function HostTools({ liveClass, status }: { liveClass: LiveClass; status: ClassStatus }): ReactNode {
  const { t } = useTranslation();
  const send = useClassWrites();
  const [dialog, setDialog] = useState<'edit' | 'cancel'>();
  const close = (): void => setDialog(undefined);
  const path = `/classes/${liveClass.id}`;
  if (useMe().id !== liveClass.host.id || status === 'cancelled') return null;

  if (status === 'ended') {
    return (
      <VideoUploader
        purpose="replay"
        hasVideo={liveClass.replayUrl !== null}
        summary={liveClass.replayUrl ? undefined : t('classes.noReplay')}
        limits={{ megabytes: MAX_RECORDING_MB, minutes: MAX_RECORDING_MINUTES }}
        uploadedText={t('classes.replayAdded')}
        removalText={t('classes.removeReplayText')}
        setKey={(key) => send('PUT', `${path}/replay`, { key })}
      />
    );
  }
  return (
    <Row>
      <Button grow variant="danger" title={t('classes.cancel')} onPress={() => setDialog('cancel')} />
      {status === 'scheduled' && (
        <Button grow variant="secondary" title={t('classes.edit')} onPress={() => setDialog('edit')} />
      )}
      {dialog === 'edit' && <ClassDialog liveClass={liveClass} onClose={close} />}
      {dialog === 'cancel' && (
        <ConfirmAction
          destructive
          title={t('classes.cancelTitle')}
          text={t('classes.cancelText')}
          confirmTitle={t('classes.cancel')}
          cancelTitle={t('sessions.keep')}
          task={() => send('POST', `${path}/cancel`)}
          onClose={close}
        />
      )}
    </Row>
  );
}

export function HostClassScreen({ route }: ScreenProps<'Class'>): ReactNode {
  return (
    <ClassScreen route={route} tools={(liveClass, status) => <HostTools {...{ liveClass, status }} />} />
  );
}
