import { GOAL_EVIDENCE } from '@/domain/goals/readings';
import { suggestGoal, type GoalDraft, type GoalKind } from '@/domain/goals/suggestions';
import { useHistory, useUnits } from '@/hooks/use-history';
import { useToday } from '@/hooks/use-today';

const EVIDENCE = [...GOAL_EVIDENCE, 'habit'] as const;

export function useSuggestGoal(): (kind: GoalKind) => GoalDraft {
  const history = useHistory(EVIDENCE);
  const units = useUnits();
  const today = useToday();
  return (kind) => suggestGoal(kind, history, units, today);
}
