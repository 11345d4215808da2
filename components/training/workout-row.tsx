import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useExercises } from '@/context/catalogues';
import type { IsoDate } from '@/domain/calendar';
import type { Stored } from '@/domain/records/history';
import { itemsToDo } from '@/domain/training/agenda';
import { estimateMinutes } from '@/domain/training/estimate';
import type { ScheduledWorkout } from '@/domain/training/schedule';
import { wasDone, workoutMinutes } from '@/domain/training/workout-log';
import { useRecords } from '@/hooks/use-history';
import { useOpen } from '@/hooks/use-open';
import { formatMinutes } from '@/locales/amounts';
import { formatDate } from '@/locales/dates';
import { t as translate } from '@/locales/i18n';
import { facts } from '@/locales/prescription';
import { SaveMark } from '../sync/save-mark';
import { Chip } from '../ui/chip';
import { ListRow } from '../ui/list-row';
import { Column } from '../ui/stack';
import { Text } from '../ui/text';
import { WorkoutStatusChip } from './status-chip';

export function DateMark({ date, current }: { date: IsoDate | null; current?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="none" align="center" style={{ minWidth: 36 }}>
      <Text bold variant="caption" color={current ? 'accentText' : 'secondary'}>
        {date ? formatDate(date, 'shortWeekday') : ''}
      </Text>
      <Text variant="heading" color={current ? 'accentText' : 'text'}>
        {date ? formatDate(date, 'day') : t('common.none')}
      </Text>
    </Column>
  );
}

export const logTitle = (log: Stored<'workoutLog'>): string =>
  log.title || translate('training.untitledWorkout');

export function logFacts(log: Stored<'workoutLog'>): string {
  const sets = log.sets.filter(wasDone).length;
  // An import whose timer was left running has no length.
  const minutes = workoutMinutes(log);
  return facts(
    minutes > 0 && formatMinutes(minutes),
    sets > 0 && translate('training.sets', { count: sets }),
  );
}

function LogMarks({ log }: { log: Stored<'workoutLog'> }): ReactNode {
  const { t } = useTranslation();
  const hasComment = useRecords('workoutComment').some(({ workoutLogId }) => workoutLogId === log.id);
  return (
    <>
      {log.painIn.length > 0 && <Chip tone="danger" text={t('history.pain')} />}
      {hasComment && <Chip tone="accent" icon="chatbubble-ellipses" text={t('history.hasComment')} />}
      <SaveMark id={log.id} />
    </>
  );
}

export function LogRow({
  log,
  leading,
  date,
}: {
  log: Stored<'workoutLog'>;
  leading?: ReactNode;
  date?: string;
}): ReactNode {
  const open = useOpen();
  return (
    <ListRow
      leading={leading}
      title={logTitle(log)}
      detail={facts(date, logFacts(log))}
      trailing={
        <Column gap="xs" align="flex-end">
          <LogMarks log={log} />
        </Column>
      }
      onPress={() => open('WorkoutLog', { logId: log.id })}
    />
  );
}

/** A planned workout. Once it is done, it opens its log. */
export function WorkoutRow({
  scheduled,
  leading,
}: {
  scheduled: ScheduledWorkout;
  leading?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const open = useOpen();
  const exercises = useExercises();
  const { workout, log, change, status } = scheduled;
  const minutes = t('training.about', {
    minutes: estimateMinutes(itemsToDo(scheduled, exercises), exercises),
  });
  const skipped = status === 'skipped' && change?.skipReason && t(`plans.skipReason.${change.skipReason}`);
  return (
    <ListRow
      leading={leading}
      title={workout.title}
      detail={log ? logFacts(log) : skipped || minutes}
      trailing={
        <Column gap="xs" align="flex-end">
          <WorkoutStatusChip scheduled={scheduled} />
          {log ? <LogMarks log={log} /> : <SaveMark id={`${workout.id}:change`} />}
        </Column>
      }
      onPress={() =>
        log ? open('WorkoutLog', { logId: log.id }) : open('Workout', { workoutId: workout.id })
      }
    />
  );
}
