import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExercisePicker } from '@/components/library/exercise-picker';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Column, Row } from '@/components/ui/stack';
import { Hint, Text } from '@/components/ui/text';
import { useExercises } from '@/context/catalogues';
import { replaceExercise } from '@/domain/training/building/days';
import { keptWorkouts } from '@/domain/training/building/draft';
import type { Exercise } from '@/domain/training/exercise';
import { planClashes, type PlanClash } from '@/domain/training/suitability';
import { describeClash } from '@/locales/library';
import { facts, titleOf } from '@/locales/prescription';
import { useEditor } from './use-editor';

const SHOWN_AT_FIRST = 3;

/** Only on days that can still be changed. */
export function useClashes(): PlanClash[] {
  const exercises = useExercises();
  const { draft, source } = useEditor();
  const intake = source.member?.intake;
  if (!intake) return [];
  const workouts = keptWorkouts(draft).filter(({ dayIndex }) => !source.live?.locks.has(dayIndex));
  return planClashes({ workouts }, intake, exercises);
}

/** Warns, and offers a way out. The coach may still know better, so nothing here stops a save. */
export function ClashList(): ReactNode {
  const { t } = useTranslation();
  const exercises = useExercises();
  const { change, source } = useEditor();
  const clashes = useClashes();
  const [replacing, setReplacing] = useState<Exercise>();
  const [showsAll, setShowsAll] = useState(false);
  if (!source.member) return null;
  const { name, intake } = source.member;
  if (!intake) return <Notice text={t('builder.noIntake', { name })} />;
  if (clashes.length === 0) return null;

  return (
    <Card gap="sm">
      <Row gap="sm">
        <Icon name="warning" color="accentText" />
        <Text bold grow aria-live="polite">
          {t('builder.clashes', { count: clashes.length, name })}
        </Text>
      </Row>
      {(showsAll ? clashes : clashes.slice(0, SHOWN_AT_FIRST)).map((clash) => {
        const exercise = exercises.get(clash.exerciseId);
        const title = titleOf(exercise);
        return (
          <Row key={clash.exerciseId}>
            <Column grow gap="none">
              <Text bold variant="small">
                {title}
              </Text>
              <Hint>
                {facts(
                  ...clash.clashes.map(describeClash),
                  t('training.workouts', { count: clash.dayIndexes.length }),
                )}
              </Hint>
            </Column>
            <Button
              compact
              variant="secondary"
              title={t('builder.replace')}
              label={t('builder.replaceTitle', { title })}
              onPress={() => setReplacing(exercise)}
            />
          </Row>
        );
      })}
      {!showsAll && clashes.length > SHOWN_AT_FIRST && (
        <Button compact variant="quiet" title={t('common.seeAll')} onPress={() => setShowsAll(true)} />
      )}
      {replacing && (
        <ExercisePicker
          title={t('builder.replaceTitle', { title: replacing.title })}
          intake={intake}
          onClose={() => setReplacing(undefined)}
          onPick={(exercise) => {
            setReplacing(undefined);
            change((draft) => replaceExercise(draft, replacing, exercise));
          }}
        />
      )}
    </Card>
  );
}
