import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { ScreenChrome } from '@/context/screen-chrome';
import { useTheme } from '@/context/theme';
import { useIsWide } from '@/hooks/use-is-wide';
import { Screen } from './screen';
import { Row } from './stack';

interface Props {
  /** Each of these is a Screen. */
  list: ReactNode;
  detail: ReactNode | undefined;
  /** Fills the detail's place on a wide screen, until something is chosen. */
  placeholder: ReactNode;
}

/** Side by side on a wide screen. A phone shows the list alone, and opens the detail as a screen of its own. */
export function ListAndDetail({ list, detail, placeholder }: Props): ReactNode {
  const { colors } = useTheme();
  const chrome = use(ScreenChrome);
  if (!useIsWide()) return list;
  return (
    <Row grow gap="none" align="stretch">
      <View style={{ width: 360, borderRightWidth: 1, borderRightColor: colors.border }}>
        <ScreenChrome value={{}}>{list}</ScreenChrome>
      </View>
      <ScreenChrome value={{ status: chrome.status }}>
        {detail ?? <Screen centered>{placeholder}</Screen>}
      </ScreenChrome>
    </Row>
  );
}
