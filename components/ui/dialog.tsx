import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '@/constants/theme';
import { themedStyles } from '@/context/theme';
import { Backdrop } from './backdrop';
import { IconButton } from './button';
import { scrollableByKeys, useReturnFocus } from './focus';
import { useCountAsOpen } from './open-dialogs';
import { Column, Row } from './stack';
import { Text } from './text';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Stays in view below the content. */
  footer?: ReactNode;
  /** Fills the height, for content that scrolls by itself, such as a searchable list. */
  tall?: boolean;
  /** Ignores a tap outside, so that typed text is not lost to a slip. */
  holdsInput?: boolean;
}

/** Open while it is rendered. iOS shows one at a time, so a dialog that opens another renders it inside itself. */
export function Dialog({ title, onClose, children, footer, tall, holdsInput }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useCountAsOpen();
  useReturnFocus();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Backdrop onPress={holdsInput ? undefined : onClose} />
        <View
          style={[
            styles.panel,
            tall && styles.tall,
            { marginTop: insets.top + space.lg, marginBottom: insets.bottom + space.lg },
          ]}
        >
          <Row style={styles.header}>
            <Text grow variant="heading" role="heading" aria-level={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" color="secondary" label={t('common.close')} onPress={onClose} />
          </Row>
          {tall ? (
            <Column grow style={[styles.content, Boolean(footer) && styles.aboveFooter]}>
              {children}
            </Column>
          ) : (
            <ScrollView
              ref={scrollableByKeys}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, Boolean(footer) && styles.aboveFooter]}
            >
              {children}
            </ScrollView>
          )}
          {footer && (
            <Row align="stretch" style={styles.footer}>
              {footer}
            </Row>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    backgroundColor: colors.scrim,
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 440,
    borderRadius: radius.large,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  tall: { flex: 1, maxWidth: 600, maxHeight: 820 },
  header: { paddingLeft: space.xl, paddingRight: space.sm, paddingTop: space.sm },
  title: { paddingVertical: space.sm },
  content: { gap: space.lg, padding: space.xl, paddingTop: space.sm },
  // Part of the gap is the footer's, so that scrolled content never touches its buttons.
  aboveFooter: { paddingBottom: space.sm },
  footer: { padding: space.xl, paddingTop: space.md },
}));
