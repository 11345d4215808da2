import { useEffect, useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, radius, space } from '@/constants/theme';
import { themedStyles } from '@/context/theme';
import { ToastContext, ToastFloorContext, type Toast } from '@/context/toast';
import { Button } from './button';
import { useCatchFocus, useReturnFocus } from './focus';
import { Icon } from './icon';
import { Row } from './stack';
import { Text } from './text';

const BRIEF_MS = 3000;
const LONG_MS = 8000;
// Clears a pinned button, on a screen that gives no floor.
const LEAST_LIFT = 92;

/** Deleting a row takes the keyboard's place with it, and Undo would be a whole page of Tabs away. */
function ToastAction(action: { title: string; onPress(): void }): ReactNode {
  const button = useRef<View>(null);
  useCatchFocus(button);
  useReturnFocus();
  return <Button {...action} compact variant="quiet" ref={button} />;
}

export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast>();
  const [floor, setFloor] = useState(0);
  const bottom = insets.bottom + Math.max(LEAST_LIFT, floor + space.md);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => setToast(undefined), toast.action || toast.failed ? LONG_MS : BRIEF_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function act(): void {
    setToast(undefined);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      <ToastFloorContext value={setFloor}>{children}</ToastFloorContext>
      <View role="status" style={[styles.dock, { bottom }]}>
        {toast && (
          <Row style={[styles.toast, !toast.action && styles.untouchable]}>
            <Icon
              name={toast.failed ? 'alert-circle' : 'checkmark-circle'}
              color={toast.failed ? 'danger' : 'success'}
            />
            <Text variant="small" style={styles.text}>
              {toast.text}
            </Text>
            {toast.action && <ToastAction title={toast.action.title} onPress={act} />}
          </Row>
        )}
      </View>
    </ToastContext>
  );
}

const useStyles = themedStyles((colors) => ({
  dock: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: layout.narrowColumn,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  untouchable: { pointerEvents: 'none' },
  text: { paddingVertical: space.md },
}));
