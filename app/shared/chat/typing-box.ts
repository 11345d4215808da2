import type { TextInputProps } from 'react-native';

/** On a phone the box grows by itself, and Return starts a new line. */
export const typingBox = (_onSend: () => void): TextInputProps => ({});
