import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { wasDone, workoutMinutes, type WorkoutLog } from '@/domain/training/workout-log';
import { formatMinutes } from '@/locales/amounts';
import { StatTile, StatTiles } from '../ui/stat-tile';

export function LogFigures({ log }: { log: WorkoutLog }): ReactNode {
  const { t } = useTranslation();
  const sets = log.sets.filter(wasDone);
  return (
    <StatTiles>
      <StatTile icon="time-outline" label={t('plans.time')} value={formatMinutes(workoutMinutes(log))} />
      <StatTile edge="teal" icon="checkmark-done" label={t('plans.setsDone')} value={String(sets.length)} />
      <StatTile
        edge="coral"
        icon="barbell-outline"
        label={t('plans.exercisesDone')}
        value={String(new Set(sets.map(({ exerciseId }) => exerciseId)).size)}
      />
    </StatTiles>
  );
}
