import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { Column } from '@/components/ui/stack';
import { useTheme } from '@/context/theme';

export interface FullScreenProps {
  uri: string | undefined;
  label: string;
  header: ReactNode;
  footer: ReactNode;
  onClose(): void;
}

export function PlainFullScreen({ uri, label, header, footer, onClose }: FullScreenProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Modal supportedOrientations={['portrait', 'landscape']} aria-label={label} onRequestClose={onClose}>
      <Column grow gap="none" style={{ backgroundColor: colors.page }}>
        {header}
        <Image
          source={uri}
          cachePolicy="none"
          contentFit="contain"
          accessibilityLabel={label}
          style={{ flex: 1 }}
        />
        {footer}
      </Column>
    </Modal>
  );
}
