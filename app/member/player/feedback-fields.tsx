import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChooseMany, ChooseOne } from '@/components/ui/choices';
import { Notice } from '@/components/ui/notice';
import { useExercises } from '@/context/catalogues';
import { EFFORTS, type WorkoutLog } from '@/domain/training/workout-log';
import { titleOf } from '@/locales/prescription';

export type Feedback = Pick<WorkoutLog, 'effort' | 'painIn'>;

export function FeedbackFields({
  exerciseIds,
  value,
  onChange,
}: {
  exerciseIds: string[];
  value: Feedback;
  onChange(value: Feedback): void;
}): ReactNode {
  const { t } = useTranslation();
  const exercises = useExercises();
  return (
    <>
      <ChooseOne<number>
        look="pills"
        label={t('player.effortLabel')}
        options={EFFORTS.map((effort, index) => ({ value: index + 1, title: t(`player.effort.${effort}`) }))}
        value={value.effort ?? undefined}
        onChange={(effort) => onChange({ ...value, effort: effort === value.effort ? null : effort })}
      />
      {exerciseIds.length > 0 && (
        <ChooseMany
          look="pills"
          label={t('player.painLabel')}
          hint={t('player.painHint')}
          options={[...new Set(exerciseIds)].map((id) => ({ value: id, title: titleOf(exercises.get(id)) }))}
          value={value.painIn}
          onChange={(painIn) => onChange({ ...value, painIn })}
        />
      )}
      {value.painIn.length > 0 && <Notice tone="accent" icon="bandage" text={t('player.painText')} />}
    </>
  );
}
