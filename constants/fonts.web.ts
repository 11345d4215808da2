import type { TextStyle } from 'react-native';

// The first paint does not wait for Inter, so each weight names a stand-in.
export const fonts: Record<'regular' | 'bold', TextStyle> = {
  regular: { fontFamily: 'Inter_400Regular, system-ui, sans-serif' },
  bold: { fontFamily: 'Inter_600SemiBold, system-ui, sans-serif', fontWeight: '600' },
};
