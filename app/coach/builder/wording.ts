import type { IsoDate } from '@/domain/calendar';
import { check, type Problem } from '@/domain/problem';
import { placeOf, weekOf, type PlanDraft } from '@/domain/training/building/draft';
import type { ExerciseLookup } from '@/domain/training/exercise';
import { planOutlineSchema } from '@/domain/training/template';
import type { Units } from '@/domain/units/convert';
import { formatDate } from '@/locales/dates';
import { describeProblem } from '@/locales/describe-problem';
import { t } from '@/locales/i18n';
import { facts, titleOf } from '@/locales/prescription';
import type { Source } from './source';

/** Only a member's plan has dates, and none beyond an open pause. */
export const dateOf = ({ live }: Source, day: number): IsoDate | undefined =>
  live?.calendar.dateOf(day) ?? undefined;

export const dayName = (day: number, date?: IsoDate, style: 'medium' | 'shortWeekday' = 'medium'): string =>
  date ? formatDate(date, style) : t('training.day', { day: (day % 7) + 1 });

export const fullDayName = (day: number, date?: IsoDate): string =>
  t('builder.weekAndDay', { week: weekOf(day), day: dayName(day, date) });

/** A workout's title has the same limits as a plan's. */
export function textError(field: 'title' | 'description', text: string): string | undefined {
  const result = check(planOutlineSchema.shape[field], text);
  return result.ok ? undefined : describeProblem({ ...result.problems[0], field });
}

/** Says where a problem from `checkDraft` is, as well as what it is. */
export function describeInPlan(
  problem: Problem,
  { source, draft }: { source: Source; draft: PlanDraft },
  exercises: ExerciseLookup,
  units: Units,
): string {
  if (problem.field === 'workouts') return t('builder.needsWorkout');
  const { workout, item } = placeOf(problem, draft);
  const value = describeProblem(problem, units);
  if (!workout) return value;
  const { dayIndex } = workout;
  const label = facts(
    fullDayName(dayIndex, dateOf(source, dayIndex)),
    item && titleOf(exercises.get(item.exerciseId)),
  );
  return t('common.labelled', { label, value });
}
