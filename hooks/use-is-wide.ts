import { useWindowDimensions } from 'react-native';
import { layout } from '@/constants/theme';

export const useIsWide = (): boolean => useWindowDimensions().width >= layout.wideFrom;
