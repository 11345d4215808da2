import type { IsoDate } from '../calendar';
import { BODY_WEIGHT_KG, isWithin } from '../fields';
import { refuse } from '../problem';
import { defineRecord, type WithId } from '../records/definition';
import { goalSchema, type Goal, type GoalInput } from './goal';
import { GOAL_EVIDENCE, goalProgress, type GoalEvidence } from './progress';
import { checkTargetWeight, judgeDeadline } from './safety';

type Related = GoalEvidence & { goal: readonly WithId<Goal>[] };

const EDITABLE = ['target', 'deadline', 'title', 'habitId'] as const;

function checkWeightGoal(
  goal: Goal,
  from: { date: IsoDate; weightKg: number },
  heightCm: number | null,
): void {
  for (const field of ['startValue', 'target'] as const) {
    if (!isWithin(goal[field], BODY_WEIGHT_KG)) refuse('outOfRange', field, BODY_WEIGHT_KG);
  }
  checkTargetWeight({ startKg: goal.startValue, targetKg: goal.target, heightCm }, 'target');
  if (!goal.deadline) return;
  const { pace, nearestSafeDate } = judgeDeadline(goal.target - from.weightKg, from.date, goal.deadline);
  if (pace === 'unsafe') refuse('deadlineTooSoon', 'deadline', { date: nearestSafeDate });
}

export const goal = defineRecord<GoalInput, Goal, Related>({
  schema: goalSchema,
  writer: 'owner',
  sharedWithCoach: true,
  references: { habitId: 'habit', startMeasurementId: 'measurement' },
  reads: ['goal', ...GOAL_EVIDENCE],
  shard: () => 'all',
  settle(input, { id, current, related, today, heightCm }) {
    const { type, startValue, startMeasurementId, startDate = today } = current ?? input;
    const value: Goal = { ...input, type, startValue, startMeasurementId, startDate };
    const before = current && goalProgress(current, related, today);

    const edited = EDITABLE.find((field) => value[field] !== current?.[field]);
    if (before?.achievedOn && edited) refuse('goalAchieved', edited);

    if (value.target !== current?.target || value.deadline !== current.deadline) {
      const from = before
        ? { date: today, weightKg: before.current }
        : { date: startDate, weightKg: startValue };
      if (type === 'weight') checkWeightGoal(value, from, heightCm);
      else if (value.target === startValue) refuse('targetEqualsStart', 'target');
    }

    const { status } = goalProgress(value, related, today);
    const isRival = (other: WithId<Goal>): boolean =>
      other.id !== id && other.type === 'weight' && goalProgress(other, related, today).status === 'active';
    if (
      type === 'weight' &&
      status === 'active' &&
      before?.status !== 'active' &&
      related.goal.some(isRival)
    ) {
      refuse('oneWeightGoal', 'type');
    }
    return { ...value, status };
  },
});
