import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { nameOf, usePhotoUri } from '@/components/photos/use-photos';
import { Button, IconButton } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Notice } from '@/components/ui/notice';
import { Column, Row } from '@/components/ui/stack';
import { QueryState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { useAccount } from '@/context/account';
import { useSubject } from '@/context/subject';
import { useTheme } from '@/context/theme';
import { useRun } from '@/hooks/use-action';
import { describeProblem } from '@/locales/describe-problem';
import type { Photo } from '@/store/photo-queue';
import { FullScreen } from './full-screen';

interface Props {
  photo: Photo;
  among: readonly Photo[];
  /** With no id, it closes. */
  onShow(id?: string): void;
}

export function PhotoViewer({ photo, among, onShow }: Props): ReactNode {
  const { t } = useTranslation();
  const { photos } = useAccount();
  const { isOwn } = useSubject();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const run = useRun();
  const picture = usePhotoUri(photo);
  const [deleting, setDeleting] = useState(false);
  const index = among.indexOf(photo);
  const [previous, next] = [among[index - 1], among[index + 1]];
  const bar = { padding: space.md, backgroundColor: colors.page };

  function remove(): void {
    onShow();
    run(() => photos.remove(photo.id));
  }

  const header = (
    <Column style={[bar, { paddingTop: insets.top + space.md }]}>
      <Row>
        <Text grow variant="heading" role="heading" aria-level={2}>
          {nameOf(photo)}
        </Text>
        <IconButton icon="close" label={t('common.close')} onPress={onShow} />
      </Row>
      {photo.problem && (
        <Notice
          tone="danger"
          text={describeProblem(photo.problem)}
          action={{ title: t('common.retry'), onPress: () => run(() => photos.retry(photo.id)) }}
        />
      )}
      <QueryState query={picture}>{() => null}</QueryState>
    </Column>
  );
  const footer = (
    <Row justify="center" gap="xxl" style={[bar, { paddingBottom: insets.bottom + space.md }]}>
      <IconButton
        outlined
        icon="chevron-back"
        label={t('photos.previous')}
        disabled={!previous}
        onPress={() => onShow(previous?.id)}
      />
      {isOwn && (
        <Button compact variant="danger" title={t('photos.delete')} onPress={() => setDeleting(true)} />
      )}
      <IconButton
        outlined
        icon="chevron-forward"
        label={t('photos.next')}
        disabled={!next}
        onPress={() => onShow(next?.id)}
      />
      {deleting && (
        <ConfirmDialog
          destructive
          title={t('photos.deleteTitle')}
          text={t('photos.deleteText')}
          confirmTitle={t('common.delete')}
          onConfirm={remove}
          onCancel={() => setDeleting(false)}
        />
      )}
    </Row>
  );
  return (
    <FullScreen
      uri={picture.data}
      label={nameOf(photo)}
      header={header}
      footer={footer}
      onClose={() => onShow()}
    />
  );
}
