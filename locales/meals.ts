import { formatCount, withUnit } from './amounts';

export const formatKcal = (kcal: number): string => withUnit(formatCount(Math.round(kcal)), 'kcal');
export const formatGrams = (grams: number): string => withUnit(Math.round(grams), 'g');
