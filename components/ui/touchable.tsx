import type { ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { layout } from '@/constants/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** What a screen reader says. Leave it out only where the text inside says it all. */
  label?: string;
  onPress(): void;
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be pressed: big enough for a thumb, and dimmed while held. */
export function Touchable({
  label,
  role = 'button',
  style,
  disabled,
  onPress,
  ...rest
}: TouchableProps): ReactNode {
  // react-native-web presses only buttons with the space bar, but every choice control should answer to it.
  const spaceBar = Platform.OS === 'web' &&
    role !== 'button' && {
      onKeyDown(event: { key: string; preventDefault(): void }) {
        if (event.key !== ' ' || disabled) return;
        event.preventDefault();
        onPress();
      },
    };
  return (
    <Pressable
      {...rest}
      {...spaceBar}
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: layout.touchTarget, minWidth: layout.touchTarget },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
