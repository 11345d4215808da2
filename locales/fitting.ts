import { groupBy } from '@/domain/collections';
import type { ExerciseLookup } from '@/domain/training/exercise';
import type { FitChange, Shortfall, SwapReason } from '@/domain/training/fit';
import type { PlanOutline } from '@/domain/training/template';
import { weekdayName } from './dates';
import { t } from './i18n';
import { facts, titleOf } from './prescription';

export const listed = (parts: readonly string[]): string => parts.join(', ');

/** "12 weeks · 3 days a week" */
export function outlineFacts({ weeks, workouts }: Pick<PlanOutline, 'weeks' | 'workouts'>): string {
  const perWeek = [...groupBy(workouts, ({ dayIndex }) => Math.floor(dayIndex / 7)).values()].map(
    (week) => week.length,
  );
  return facts(
    t('training.weeks', { count: weeks }),
    t('training.daysAWeek', { count: Math.max(0, ...perWeek) }),
  );
}

export function describeReason(reason: SwapReason): string {
  if (reason.type === 'retired') return t('fitting.retired');
  return reason.type === 'joint'
    ? t('fitting.soreJoint', { joint: t(`training.joint.${reason.joint}`).toLowerCase() })
    : t('fitting.lacks', { equipment: t(`training.equipment.${reason.equipment}`).toLowerCase() });
}

/** What changed, and why. The words suit both the member and her coach. */
export function describeChange(
  change: FitChange,
  exercises: ExerciseLookup,
): { title: string; detail: string } {
  const name = (id: string): string => titleOf(exercises.get(id));
  switch (change.type) {
    case 'movedDays':
      return {
        title: t('fitting.movedDays', {
          days: listed(change.weekdays.map((day) => weekdayName(day, 'short'))),
        }),
        detail: t('fitting.movedDaysWhy'),
      };
    case 'fewerDays':
      return {
        title: t('fitting.fewerDays', { count: change.available, planned: change.planned }),
        detail: t('fitting.fewerDaysWhy', { count: change.workoutsLeftOut }),
      };
    case 'swapped':
      return {
        title: name(change.toId),
        detail: facts(
          t('fitting.inPlaceOf', { title: name(change.fromId) }),
          ...change.reasons.map(describeReason),
          !change.samePattern && t('fitting.otherMovement'),
        ),
      };
    case 'removed':
      return {
        title: t('fitting.removed', { title: name(change.exerciseId) }),
        detail: facts(...change.reasons.map(describeReason), t('fitting.noStandIn')),
      };
    case 'trimmed':
      return {
        title: t(`fitting.trim.${change.trim}`, { minutes: change.minutes }),
        detail: listed(change.exerciseIds.map(name)),
      };
  }
}

export function describeShortfall(shortfall: Shortfall): string {
  switch (shortfall.type) {
    case 'tooFewExercises':
      return t('fitting.tooFewExercises', {
        title: shortfall.title,
        exercises: t('training.exercises', { count: shortfall.count }),
      });
    case 'overTime':
      return t('fitting.overTime', { title: shortfall.title, minutes: shortfall.minutes });
    case 'nothingSuitable':
      return t('fitting.nothingSuitable', { title: shortfall.title });
    case 'unknownExercise':
      return t('fitting.unknownExercise');
  }
}
