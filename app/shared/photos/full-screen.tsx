import { createContext, use, type ReactNode } from 'react';
import { Platform } from 'react-native';
import ImageView from 'react-native-image-viewing';
import { useCountAsOpen } from '@/components/ui/open-dialogs';
import { useTheme } from '@/context/theme';
import { PlainFullScreen, type FullScreenProps } from './plain-full-screen';

// The viewer takes components, and new ones on each render would lose their state.
const Bars = createContext<Partial<FullScreenProps>>({});
const Header = (): ReactNode => use(Bars).header;
const Footer = (): ReactNode => use(Bars).footer;

export function FullScreen(props: FullScreenProps): ReactNode {
  const { uri, header, footer, onClose } = props;
  const { colors } = useTheme();
  useCountAsOpen();
  // The viewer measures a photo first, which Android may fail to do for one that is held in memory.
  if (Platform.OS === 'android' && !uri?.startsWith('file:')) return <PlainFullScreen {...props} />;
  return (
    <Bars value={{ header, footer }}>
      <ImageView
        visible
        images={uri ? [{ uri }] : []}
        imageIndex={0}
        backgroundColor={colors.page}
        HeaderComponent={Header}
        FooterComponent={Footer}
        onRequestClose={onClose}
      />
    </Bars>
  );
}
