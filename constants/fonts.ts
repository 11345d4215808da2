import type { TextStyle } from 'react-native';

export const fonts: Record<'regular' | 'bold', TextStyle> = {
  regular: { fontFamily: 'Inter_400Regular' },
  bold: { fontFamily: 'Inter_600SemiBold' },
};
