import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoImage } from '@/components/photos/photo-image';
import { nameOf } from '@/components/photos/use-photos';
import { SaveChip, SaveMark } from '@/components/sync/save-mark';
import { Icon } from '@/components/ui/icon';
import { LongList } from '@/components/ui/long-list';
import { Column, Row } from '@/components/ui/stack';
import { Hint, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { space } from '@/constants/theme';
import { groupBy } from '@/domain/collections';
import { formatDate } from '@/locales/dates';
import type { Photo } from '@/store/photo-queue';

interface Choosing {
  /** Given while photos are being chosen for a comparison. */
  chosen: readonly string[] | undefined;
  onPress(id: string): void;
}

function Tile({ photo, chosen, onPress }: Choosing & { photo: Photo }): ReactNode {
  const { t } = useTranslation();
  const checked = chosen?.includes(photo.id);
  return (
    <Column gap="xs" style={{ width: '33.33%', padding: space.xs }}>
      <Touchable
        role={chosen ? 'checkbox' : 'button'}
        aria-checked={checked}
        label={nameOf(photo)}
        onPress={() => onPress(photo.id)}
        style={{ gap: space.xs }}
      >
        <PhotoImage photo={photo} />
        <Row gap="xs">
          {chosen && (
            <Icon name={checked ? 'checkbox' : 'square-outline'} color={checked ? 'accentText' : 'outline'} />
          )}
          <Hint>{t(`photos.pose.${photo.pose}`)}</Hint>
        </Row>
      </Touchable>
      {photo.storageKey ? (
        <SaveMark id={photo.id} />
      ) : (
        <SaveChip state={photo.problem ? 'failed' : 'pending'} />
      )}
    </Column>
  );
}

export function Timeline({
  photos,
  empty,
  ...choosing
}: Choosing & { photos: readonly Photo[]; empty: ReactElement }): ReactNode {
  const days = [...groupBy(photos, ({ date }) => date)].map(([id, taken]) => ({ id, taken }));
  return (
    <LongList
      items={days}
      empty={empty}
      renderItem={({ id, taken }) => (
        <Column style={{ padding: space.lg }}>
          <Text bold role="heading" aria-level={2}>
            {formatDate(id, 'full')}
          </Text>
          <Row wrap gap="none" align="flex-start" style={{ margin: -space.xs }}>
            {taken.map((photo) => (
              <Tile key={photo.id} photo={photo} {...choosing} />
            ))}
          </Row>
        </Column>
      )}
    />
  );
}
