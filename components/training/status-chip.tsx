import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScheduledPlan, ScheduledWorkout, WorkoutStatus } from '@/domain/training/schedule';
import { Chip, type Tone } from '../ui/chip';
import type { IconName } from '../ui/icon';

// A missed day is not shown in red: it is information, not a telling-off.
const LOOKS: Record<WorkoutStatus | 'moved', { tone?: Tone; icon?: IconName } | undefined> = {
  done: { tone: 'success', icon: 'checkmark' },
  due: { tone: 'accent' },
  moved: { icon: 'swap-horizontal' },
  missed: {},
  skipped: {},
  paused: { icon: 'pause' },
  upcoming: undefined,
};

export function WorkoutStatusChip({
  scheduled: { status, movedFrom },
}: {
  scheduled: ScheduledWorkout;
}): ReactNode {
  const { t } = useTranslation();
  const shown = status === 'upcoming' && movedFrom ? 'moved' : status;
  const look = LOOKS[shown];
  return look && <Chip {...look} text={t(`plans.status.${shown}`)} />;
}

const PLAN_TONES: Partial<Record<ScheduledPlan['state'], Tone>> = { running: 'accent', finished: 'success' };

export function PlanStateChip({ state }: Pick<ScheduledPlan, 'state'>): ReactNode {
  const { t } = useTranslation();
  return <Chip tone={PLAN_TONES[state]} text={t(`plans.state.${state}`)} />;
}
