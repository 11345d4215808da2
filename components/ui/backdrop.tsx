import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

/** Catches a tap outside a dialog. */
export function Backdrop({ onPress }: { onPress?(): void }): ReactNode {
  return <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onPress} />;
}
