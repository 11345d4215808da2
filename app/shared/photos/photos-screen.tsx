import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhotos } from '@/components/photos/use-photos';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Segmented } from '@/components/ui/segmented';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useSubject } from '@/context/subject';
import { POSES, type Pose } from '@/domain/body/photo';
import { useProfile } from '@/hooks/use-history';
import { useToday } from '@/hooks/use-today';
import { AddPhotoDialog } from './add-photo-dialog';
import { Comparison } from './comparison';
import { PhotoViewer } from './photo-viewer';
import { Timeline } from './timeline';

export function PhotosScreen(): ReactNode {
  const { t } = useTranslation();
  const { isOwn } = useSubject();
  const { name } = useProfile();
  const today = useToday();
  const all = usePhotos();
  const [pose, setPose] = useState<Pose>();
  const [adding, setAdding] = useState(false);
  const [viewingId, setViewingId] = useState<string>();
  const [chosen, setChosen] = useState<string[]>();
  const shown = all.filter((photo) => !pose || photo.pose === pose);
  const viewing = shown.find(({ id }) => id === viewingId);
  const [after, before] = all.filter(({ id }) => chosen?.includes(id));
  if (before && after)
    return <Comparison before={before} after={after} onBack={() => setChosen(undefined)} />;

  function press(id: string): void {
    if (chosen) setChosen(chosen.includes(id) ? [] : [...chosen, id]);
    else setViewingId(id);
  }

  function showAdded(added: Pose): void {
    setAdding(false);
    if (added !== pose) setPose(undefined);
  }

  const nextPose = POSES.find((one) => !all.some((photo) => photo.date === today && photo.pose === one));
  const options = [undefined, ...POSES].map((value) => ({
    value,
    title: t(value ? `photos.pose.${value}` : 'photos.all'),
  }));
  const footer = chosen ? (
    <>
      <Text grow role="status" style={{ alignSelf: 'center' }}>
        {t(after ? 'photos.chooseSecond' : 'photos.choose')}
      </Text>
      <Button variant="secondary" title={t('common.cancel')} onPress={() => setChosen(undefined)} />
    </>
  ) : (
    <>
      {all.length > 1 && (
        <Button grow variant="secondary" title={t('photos.compare')} onPress={() => setChosen([])} />
      )}
      {isOwn && <Button grow icon="add" title={t('photos.add')} onPress={() => setAdding(true)} />}
    </>
  );
  const empty = (
    <EmptyState
      icon="camera-outline"
      title={t(all.length > 0 ? 'photos.noneInPose' : 'photos.none')}
      text={t(isOwn ? 'photos.invitation' : 'photos.noneForCoach')}
    />
  );

  return (
    <Screen
      title={t('photos.title')}
      subtitle={isOwn ? t('photos.private') : name}
      scrolls={false}
      pinned={
        all.length > 0 && (
          <Segmented label={t('fields.pose')} options={options} value={pose} onChange={setPose} />
        )
      }
      footer={(isOwn || all.length > 1) && footer}
    >
      <Timeline photos={shown} empty={empty} chosen={chosen} onPress={press} />
      {viewing && <PhotoViewer photo={viewing} among={shown} onShow={setViewingId} />}
      {adding && (
        <AddPhotoDialog
          pose={pose ?? nextPose ?? 'front'}
          onAdded={showAdded}
          onClose={() => setAdding(false)}
        />
      )}
    </Screen>
  );
}
