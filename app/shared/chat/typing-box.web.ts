import type { TextInputProps, TextStyle } from 'react-native';

/** Grows with its text. With a mouse and keyboard, Enter sends and Shift+Enter starts a new line. */
export const typingBox = (onSend: () => void): TextInputProps => ({
  numberOfLines: 1,
  style: { fieldSizing: 'content' } as TextStyle,
  onKeyPress(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing || matchMedia('(pointer: coarse)').matches) return;
    event.preventDefault();
    onSend();
  },
});
