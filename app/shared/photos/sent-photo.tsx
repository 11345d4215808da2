import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { LoadingState } from '@/components/ui/states';
import { Hint } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { layout, radius, space } from '@/constants/theme';
import { useAccount } from '@/context/account';
import { themedStyles } from '@/context/theme';
import { MINUTE_MS } from '@/domain/calendar';
import { FullScreen } from './full-screen';

interface Props {
  id: string;
  storageKey: string | undefined;
  /** Keeps a copy on the device. */
  isOwn?: boolean;
}

/** A photo in a message or a post. Opens full screen when pressed, or tries again if it did not load. */
export function SentPhoto({ id, storageKey, isOwn = false }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { photos } = useAccount();
  const [opened, setOpened] = useState(false);
  const {
    data: uri,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['photo', id],
    queryFn: () => photos.open({ id, storageKey }, { isOwn }),
    staleTime: 'static',
    gcTime: MINUTE_MS,
  });
  const close = (): void => setOpened(false);
  const header = (
    <Row justify="flex-end" style={{ padding: space.md, paddingTop: top + space.md }}>
      <IconButton outlined icon="close" label={t('common.close')} onPress={close} />
    </Row>
  );

  return (
    <>
      <Touchable
        label={t('chat.openPhoto')}
        onPress={() => (uri ? setOpened(true) : void refetch())}
        style={styles.frame}
      >
        {uri && (
          <Image
            source={{ uri }}
            cachePolicy="none"
            accessibilityLabel={t('chat.photo')}
            style={StyleSheet.absoluteFill}
          />
        )}
        {!uri && isFetching && <LoadingState />}
        {!uri && !isFetching && (
          <>
            <Icon name="cloud-offline-outline" />
            <Hint center>{t('photos.unavailable')}</Hint>
          </>
        )}
      </Touchable>
      {opened && (
        <FullScreen uri={uri} label={t('chat.photo')} header={header} footer={null} onClose={close} />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    width: '100%',
    // Any larger, and a post would not fit a laptop's screen.
    maxWidth: layout.narrowColumn,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.raised,
  },
}));
