import { formatCount, withUnit } from './amounts';
import { en } from './en';
import { t } from './i18n';

export const formatKcal = (kcal: number): string => withUnit(formatCount(Math.round(kcal)), 'kcal');
export const formatGrams = (grams: number): string => withUnit(Math.round(grams), 'g');

const isNamed = (provider: string): provider is keyof typeof en.meals.source =>
  Object.hasOwn(en.meals.source, provider);

export const sourceOfMeal = (provider: string | null): string =>
  t(provider && isNamed(provider) ? `meals.source.${provider}` : 'meals.imported');
