import { Fragment, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, space } from '@/constants/theme';
import { ScreenChrome } from '@/context/screen-chrome';
import { themedStyles } from '@/context/theme';
import { IconButton } from './button';
import { scrollableByKeys } from './focus';
import { ScreenFoot } from './screen-foot';
import { Column, Row } from './stack';
import { SystemBack } from './system-back';
import { Hint, Text } from './text';
import { hasLargeText } from './text-size';

interface Props {
  title?: string;
  subtitle?: string;
  /** Buttons at the end of the title row. */
  actions?: ReactNode;
  /** Replaces the navigator's way back, and Android's Back button. */
  onBack?(): void;
  /** Stays in view under the title. */
  pinned?: ReactNode;
  /** Stays in view at the foot, above the keyboard. */
  footer?: ReactNode;
  /** Runs from edge to edge and under the status bar, in place of a title. */
  hero?: ReactNode;
  width?: 'narrowColumn' | 'column' | 'wideColumn';
  centered?: boolean;
  /** False when the content is a list that scrolls by itself. */
  scrolls?: boolean;
  /** When it changes, the content is new and starts from the top. */
  scrollKey?: string | number;
  children: ReactNode;
}

/** The frame of every screen: safe areas, a readable column, scrolling, and room for the keyboard. */
export function Screen(props: Props): ReactNode {
  const {
    title,
    subtitle,
    actions,
    pinned,
    footer,
    hero,
    width = 'column',
    centered,
    scrolls = true,
    children,
  } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const chrome = use(ScreenChrome);
  const onBack = props.onBack ?? chrome.onBack;
  const column = [styles.column, { maxWidth: layout[width] }];
  const frame = { paddingTop: hero ? 0 : insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  // Only a navigator supplies bars, and some screens are shown outside one.
  const Foot = chrome.status ? ScreenFoot : Fragment;

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, frame]}>
      {props.onBack && <SystemBack onPress={props.onBack} />}
      {(title || onBack) && !hero ? (
        <Row wrap={hasLargeText()} gap="sm" style={[column, styles.header]}>
          {onBack && (
            <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} style={styles.back} />
          )}
          <Column grow gap="none" style={hasLargeText() && styles.wholeWords}>
            {title ? (
              <Text variant={onBack ? 'figure' : 'title'} role="heading" aria-level={1} numberOfLines={2}>
                {title}
              </Text>
            ) : null}
            {subtitle ? <Hint numberOfLines={hasLargeText() ? 3 : 2}>{subtitle}</Hint> : null}
          </Column>
          {actions}
        </Row>
      ) : null}
      {pinned && <Column style={[column, styles.pinned]}>{pinned}</Column>}
      {scrolls ? (
        <ScrollView
          key={props.scrollKey}
          ref={scrollableByKeys}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrolled}
        >
          {hero}
          <Column gap="xl" style={[column, styles.content, centered && styles.centered]}>
            {children}
          </Column>
        </ScrollView>
      ) : (
        <Column grow style={column}>
          {children}
        </Column>
      )}
      <Foot>
        {chrome.status}
        {footer && (
          <View style={styles.footer}>
            <Row align="stretch" style={column}>
              {footer}
            </Row>
          </View>
        )}
      </Foot>
      {!chrome.hasTabBar && <View style={{ height: insets.bottom }} />}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: space.lg },
  header: { minHeight: 68, paddingVertical: space.sm },
  // Sends the buttons to a second line, rather than break the title.
  wholeWords: { minWidth: 180 },
  back: { marginLeft: -space.sm },
  pinned: { paddingBottom: space.md },
  scrolled: { flexGrow: 1 },
  content: { flexGrow: 1, paddingTop: space.xs, paddingBottom: space.xxl },
  centered: { justifyContent: 'center' },
  footer: { paddingVertical: space.md, borderTopWidth: 1, borderTopColor: colors.border },
}));
