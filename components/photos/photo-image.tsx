import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius } from '@/constants/theme';
import { themedStyles, useTheme } from '@/context/theme';
import type { Photo } from '@/store/photo-queue';
import { Icon } from '../ui/icon';
import { Column } from '../ui/stack';
import { Hint } from '../ui/text';
import { nameOf, usePhotoUri } from './use-photos';

/** Fills the width that it is given. `whole` shows all of a photo of any shape. */
export function PhotoImage({ photo, whole }: { photo: Photo; whole?: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { data: uri, isFetching } = usePhotoUri(photo);
  return (
    <Column gap="xs" align="center" justify="center" style={styles.frame}>
      {uri && (
        // Its disk cache would outlive signing out.
        <Image
          source={{ uri }}
          cachePolicy="none"
          contentFit={whole ? 'contain' : 'cover'}
          accessibilityLabel={nameOf(photo)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {!uri && isFetching && <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />}
      {!uri && !isFetching && (
        <>
          <Icon name="cloud-offline-outline" />
          <Hint center>{t('photos.unavailable')}</Hint>
        </>
      )}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    width: '100%',
    aspectRatio: 3 / 4,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.raised,
  },
}));
