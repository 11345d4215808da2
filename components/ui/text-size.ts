import { PixelRatio } from 'react-native';

/** A width that holds text, grown by her phone's text size. A browser zooms the whole page instead. */
export const withTextSize = (width: number): number => width * Math.max(1, PixelRatio.getFontScale());

/** From here, what sits beside a row's words goes under them. */
export const hasLargeText = (): boolean => PixelRatio.getFontScale() >= 1.5;
