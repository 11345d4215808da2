import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Dialog } from '@/components/ui/dialog';
import { ListRow } from '@/components/ui/list-row';
import { Hint, Text } from '@/components/ui/text';
import { addDays, type IsoDate } from '@/domain/calendar';
import { SKIP_REASONS, type SkipReason } from '@/domain/training/adjustments';
import { datesToMoveTo } from '@/domain/training/agenda';
import type { ScheduledPlan, ScheduledWorkout } from '@/domain/training/schedule';
import { useSchedule } from '@/hooks/use-schedule';
import { useToday } from '@/hooks/use-today';
import { formatDate } from '@/locales/dates';

interface ChoiceProps<Choice> {
  onChoose(choice: Choice): void;
  onClose(): void;
}

const DAYS_EITHER_SIDE = 6;

export function MoveDialog({
  scheduled,
  inPlan,
  onChoose,
  onClose,
}: ChoiceProps<IsoDate> & { scheduled: ScheduledWorkout; inPlan: ScheduledPlan }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const planned = useSchedule().flatMap(({ workouts }) => workouts);
  const earliest = addDays(scheduled.date ?? today, -DAYS_EITHER_SIDE);
  const dates = datesToMoveTo(inPlan, earliest > today ? earliest : today, 2 * DAYS_EITHER_SIDE + 1).filter(
    (date) => date !== scheduled.date,
  );
  return (
    <Dialog title={t('plans.moveTitle')} onClose={onClose}>
      {dates.length === 0 ? (
        <Hint>{t('plans.noDayFree')}</Hint>
      ) : (
        <ListCard>
          {dates.map((date) => {
            const other = planned.find(
              (candidate) => candidate.date === date && candidate.status !== 'skipped',
            );
            return (
              <ListRow
                key={date}
                title={formatDate(date, 'long')}
                detail={other && t('plans.alsoThatDay', { title: other.workout.title })}
                trailing={date === today && <Chip tone="accent" text={t('common.today')} />}
                onPress={() => onChoose(date)}
              />
            );
          })}
        </ListCard>
      )}
    </Dialog>
  );
}

export function SkipDialog({ onChoose, onClose }: ChoiceProps<SkipReason>): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog title={t('plans.skipTitle')} onClose={onClose}>
      <Text color="secondary">{t('plans.skipWhy')}</Text>
      <ListCard>
        {SKIP_REASONS.map((reason) => (
          <ListRow key={reason} title={t(`plans.skipReason.${reason}`)} onPress={() => onChoose(reason)} />
        ))}
      </ListCard>
      <Hint>{t('plans.skipHint')}</Hint>
    </Dialog>
  );
}
