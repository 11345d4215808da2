import { CommonActions, useNavigation } from '@react-navigation/native';
import { use, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ScreenChrome } from '@/context/screen-chrome';
import { useTheme } from '@/context/theme';
import { useIsWide } from '@/hooks/use-is-wide';
import { LeaveDialog } from './leave-dialog';
import { ReportUnsaved } from './leave-guard';
import { Screen } from './screen';
import { Row } from './stack';

interface Props {
  /** The route's parameter of that name. */
  selected: string | undefined;
  /** Each of these is a Screen. */
  list: ReactNode;
  detail(id: string): ReactNode;
  /** Fills the detail's place on a wide screen, until something is chosen. */
  placeholder: ReactNode;
}

/**
 * Side by side on a wide screen. A phone shows the list alone, and opens the detail as a screen of its own.
 * A detail whose LeaveGuard has unsaved answers stays until she agrees to leave it, even if the screen turns narrow.
 */
export function ListAndDetail({ selected, list, detail, placeholder }: Props): ReactNode {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const chrome = use(ScreenChrome);
  const isWide = useIsWide();
  const [shown, setShown] = useState(selected);
  const [unsaved, setUnsaved] = useState(false);
  if (shown !== selected && !unsaved) setShown(selected);
  if (!isWide && !unsaved) return list;

  const select = (id: string | undefined): void =>
    navigation.dispatch(CommonActions.setParams({ selected: id }));
  // Coming back to the tab chooses nothing, and she should find her form as she left it.
  const isLeaving = shown !== selected && (selected !== undefined || !isWide);
  return (
    <Row grow gap="none" align="stretch">
      {isWide && (
        <View style={{ width: 360, borderRightWidth: 1, borderRightColor: colors.border }}>
          <ScreenChrome value={{ onBack: chrome.onBack }}>{list}</ScreenChrome>
        </View>
      )}
      <ScreenChrome
        value={isWide ? { status: chrome.status } : { ...chrome, onBack: () => select(undefined) }}
      >
        <ReportUnsaved key={shown} value={setUnsaved}>
          {(shown && detail(shown)) || <Screen centered>{placeholder}</Screen>}
        </ReportUnsaved>
      </ScreenChrome>
      {isLeaving && <LeaveDialog onLeave={() => setShown(selected)} onStay={() => select(shown)} />}
    </Row>
  );
}
