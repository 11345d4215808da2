import { MAX_STEPS } from '../body/steps';
import type { IsoDate } from '../calendar';
import { BODY_WEIGHT_KG, GIRTH_CM, isWithin, type Limits } from '../fields';
import { refuse } from '../problem';
import { defineRecord, type WithId } from '../records/definition';
import { goalSchema, type Goal, type GoalInput } from './goal';
import { isOngoing, otherActiveWeightGoals, ownProgress } from './progress';
import { EVIDENCE_FOR, type AnyGoal, type GoalEvidence } from './readings';
import { checkTargetWeight, judgeDeadline } from './safety';

type Related = GoalEvidence & { goal: readonly WithId<Goal>[] };

const typeOnly = goalSchema.pick({ type: true });

/** Each is worked out afresh from her whole history after every log. */
export const MAX_GOALS = 500;

const EDITABLE = ['target', 'deadline', 'title', 'habitId', 'repeats'] as const;

const COUNT_LIMITS: Partial<Record<Goal['type'], Limits>> = {
  workoutsPerWeek: { min: 1, max: 21 },
  habitStreak: { min: 1, max: 1000 },
  steps: { min: 1, max: MAX_STEPS },
};

function checkTarget(goal: Goal, heightCm: number | null): void {
  const { type, target, startValue, girth, maintains } = goal;
  const counted = COUNT_LIMITS[type];
  if (counted && !isWithin(target, counted)) refuse('outOfRange', 'target', counted);
  if (counted && !Number.isInteger(target)) refuse('notWhole', 'target');
  const measured = type === 'weight' ? BODY_WEIGHT_KG : girth && GIRTH_CM;
  for (const field of ['startValue', 'target'] as const) {
    if (measured && !isWithin(goal[field], measured)) refuse('outOfRange', field, measured);
  }
  // Staying put is the point of maintenance, so it has no start to differ from.
  if (type === 'weight')
    checkTargetWeight({ startKg: maintains ? NaN : startValue, targetKg: target, heightCm }, 'target');
  else if (target === startValue) refuse('targetEqualsStart', 'target');
}

function checkDeadline({ type, target, deadline }: Goal, from: { date: IsoDate; value: number }): void {
  if (!deadline) return;
  const { pace, nearestSafeDate } = judgeDeadline(target - from.value, from.date, deadline);
  if (type === 'weight' && pace === 'unsafe')
    refuse('deadlineTooSoon', 'deadline', { date: nearestSafeDate });
  if (deadline < from.date) refuse('pastDate', 'deadline');
}

/** A second change in one day adds nothing, as the target between the two never judged a period. */
function earlierTargetsOf(current: Goal | undefined, target: number, today: IsoDate): Goal['earlierTargets'] {
  const kept = current?.earlierTargets ?? [];
  if (!current || !isOngoing(current) || current.target === target || kept.at(-1)?.changedOn === today)
    return kept;
  return [...kept, { target: current.target, changedOn: today }];
}

/** What a goal is, and where it began, never change. */
function asEdited(input: GoalInput, current: Goal | undefined, today: IsoDate): Goal {
  const { type, startValue, startMeasurementId, startDate = today, maintains, girth } = current ?? input;
  return {
    ...{ ...input, type, startValue, startMeasurementId, startDate },
    repeats: input.repeats && (type === 'workoutsPerWeek' || type === 'steps'),
    maintains: maintains && type === 'weight',
    earlierTargets: earlierTargetsOf(current, input.target, today),
    girth: type === 'custom' ? girth : null,
  };
}

/** The goals whose progress `settle` looks at for a write: its own before and after, and any that it may clash with. */
export function goalsJudgedFor(id: string, input: unknown, held: Related['goal'], today: IsoDate): AnyGoal[] {
  const { data } = goalSchema.safeParse(input);
  if (!data) return [];
  const current = held.find((each) => each.id === id);
  const edited = { ...asEdited(data, current, today), id };
  const mayClash = ({ type, status }: Goal): boolean =>
    edited.type === 'weight' && type === 'weight' && status !== 'archived';
  return [edited, ...held.filter((each) => each === current || mayClash(each))];
}

export const goal = defineRecord<GoalInput, Goal, Related>({
  schema: goalSchema,
  writer: 'owner',
  sharedWithCoach: true,
  references: { habitId: 'habit', startMeasurementId: 'measurement' },
  reads(subject) {
    const { data } = typeOnly.safeParse(subject);
    return ['goal', ...(data ? EVIDENCE_FOR[data.type] : [])];
  },
  shard: () => 'all',
  settle(input, { id, current, related, today, heightCm }) {
    if (!current && related.goal.length >= MAX_GOALS) refuse('tooManyGoals', undefined, { max: MAX_GOALS });
    const value = asEdited(input, current, today);
    const before = current && ownProgress({ ...current, id }, related, today);

    const edited = EDITABLE.find((field) => value[field] !== current?.[field]);
    if (before?.achievedOn && edited) refuse('goalAchieved', edited);

    if (value.target !== current?.target || value.deadline !== current.deadline) {
      checkTarget(value, heightCm);
      checkDeadline(
        value,
        before ? { date: today, value: before.current } : { date: value.startDate, value: value.startValue },
      );
    }

    const { status, achievedOn } = ownProgress({ ...value, id }, related, today);
    // An achieved goal is locked, so a mistyped edit that achieved it could never be put right.
    if (before && achievedOn && edited) refuse('goalAchieved', edited);
    if (
      value.type === 'weight' &&
      status === 'active' &&
      before?.status !== 'active' &&
      otherActiveWeightGoals({ ...value, id }, related, today).length > 0
    ) {
      refuse('oneWeightGoal', 'type');
    }
    return { ...value, status };
  },
});
