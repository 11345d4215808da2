import { measurementsOf } from '@/domain/body/measurement';
import { GOAL_EVIDENCE } from '@/domain/goals/readings';
import type { Stored } from '@/domain/records/history';
import { useHistory } from '@/hooks/use-history';

export type Entry = Stored<'measurement' | 'stepCount' | 'goalEntry'>;

export const valueOf = (entry: Entry): number =>
  'valueMetric' in entry ? entry.valueMetric : 'steps' in entry ? entry.steps : entry.value;

/** What she has entered by hand towards a goal. */
export function useEntries({ id, type, girth }: Partial<Stored<'goal'>>): readonly Entry[] {
  const { measurement, stepCount, goalEntry } = useHistory(GOAL_EVIDENCE);
  const kind = type === 'weight' ? 'weight' : girth;
  if (kind) return measurementsOf(measurement, kind);
  return type === 'steps'
    ? stepCount.filter(({ source }) => source === 'manual')
    : goalEntry.filter(({ goalId }) => goalId === id);
}
