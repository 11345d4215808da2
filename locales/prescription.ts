import type { SetValues } from '@/domain/training/progression';
import type { Exercise } from '@/domain/training/exercise';
import type { PlanItem } from '@/domain/training/plan';
import type { Units } from '@/domain/units/convert';
import { formatDistance, formatDuration, formatLoad } from './amounts';
import { t } from './i18n';

export const titleOf = (exercise: Exercise | undefined): string =>
  exercise?.title ?? t('training.unknownExercise');

/** Joins short facts into one line, leaving out those that do not apply. */
export const facts = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

type Effort = Omit<SetValues, 'weightKg'> & { repsMax?: number | null };

function formatEffort({ reps, repsMax, durationSec, distanceM }: Effort, units: Units): string {
  if (distanceM !== null) return formatDistance(distanceM, units);
  if (durationSec !== null) return formatDuration(durationSec);
  return reps && repsMax && repsMax > reps
    ? t('training.repRange', { min: reps, max: repsMax })
    : t('training.reps', { count: reps ?? 0 });
}

/** What a plan asks for, as chips: "3 sets", "8–12 reps", "10 kg". */
export function prescriptionOf(item: PlanItem, exercise: Exercise | undefined, units: Units): string[] {
  const effort = formatEffort(item, units);
  const load = item.loadKg === null ? undefined : formatLoad(item.loadKg, units);
  return [
    item.sets > 1 && t('training.sets', { count: item.sets }),
    exercise?.perSide ? t('training.eachSide', { amount: effort }) : effort,
    exercise?.kind === 'assisted' && load ? t('training.ofHelp', { amount: load }) : load,
  ].filter((part) => typeof part === 'string');
}

/** One set as it was done: "10 kg × 12", "12 reps" or "30 s". */
export function formatSet(set: SetValues, units: Units): string {
  if (set.weightKg && set.reps !== null)
    return t('training.loadTimesReps', { load: formatLoad(set.weightKg, units), reps: set.reps });
  return formatEffort(set, units);
}
