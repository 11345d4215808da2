import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubject } from '@/context/subject';
import { useOpen } from '@/hooks/use-open';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Column, Row } from '../ui/stack';
import { Hint, Text } from '../ui/text';
import { PhotoImage } from './photo-image';
import { usePhotos } from './use-photos';

const THUMBNAILS = 3;

export function PhotosCard(): ReactNode {
  const { t } = useTranslation();
  const open = useOpen();
  const { isOwn } = useSubject();
  const latest = usePhotos().slice(0, THUMBNAILS);
  return (
    <Card label={t('photos.open')} onPress={() => open('Photos', {})}>
      <Row>
        <Text grow variant="heading">
          {t('photos.title')}
        </Text>
        <Icon name="chevron-forward" />
      </Row>
      {latest.length === 0 ? (
        <Hint>{t(isOwn ? 'photos.invitation' : 'photos.noneForCoach')}</Hint>
      ) : (
        <Row gap="sm">
          {latest.map((photo) => (
            <Column grow key={photo.id} style={{ maxWidth: 104 }}>
              <PhotoImage photo={photo} />
            </Column>
          ))}
        </Row>
      )}
    </Card>
  );
}
