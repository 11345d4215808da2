import { compareText, type IsoDate } from '@/domain/calendar';
import { basisFrom, TARGET_EVIDENCE, targetOn, type Target } from '@/domain/nutrition/targets';
import type { Stored } from '@/domain/records/history';
import { useGoals } from './use-goals';
import { useHistory, useProfile, useRecords } from './use-history';
import { useToday } from './use-today';

export function useMealsOn(date: IsoDate): Stored<'mealEntry'>[] {
  return useRecords('mealEntry')
    .filter((entry) => entry.date === date)
    .sort((a, b) => compareText(a.name, b.name) || compareText(a.id, b.id));
}

export function useTargetOn(date: IsoDate): Target | undefined {
  const [intake] = useRecords('intake');
  const present = basisFrom(useProfile(), useGoals(), intake, useToday());
  return targetOn(date, useHistory(TARGET_EVIDENCE), present);
}
