import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Card, Divider } from '@/components/ui/card';
import { Row } from '@/components/ui/stack';
import { Hint } from '@/components/ui/text';
import { useMe } from '@/context/account';
import { useToast } from '@/context/toast';
import type { Exercise } from '@/domain/training/exercise';
import { isBuiltIn, mayRetire } from '@/domain/training/exercise-editing';
import { useAction } from '@/hooks/use-action';
import { ExerciseDialog } from './exercise-dialog';
import { useSaveExercise } from './use-save-exercise';
import { VideoTools } from './video-tools';

export function ExerciseTools({ exercise }: { exercise: Exercise }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const save = useSaveExercise();
  const { run, busy } = useAction();
  const [editing, setEditing] = useState(false);
  const manages = mayRetire(useMe(), exercise);
  const editable = manages && !isBuiltIn(exercise);

  async function toggleRetired(): Promise<void> {
    const { retired } = await save('PUT', `/${exercise.id}/retired`, { retired: !exercise.retired });
    toast({ text: t(retired ? 'library.retiredToast' : 'library.restoredToast') });
  }

  return (
    <Card>
      <VideoTools exercise={exercise} />
      <Divider />
      {!editable && <Hint>{t(isBuiltIn(exercise) ? 'library.builtIn' : 'library.someoneElses')}</Hint>}
      {manages && (
        <Row wrap gap="sm">
          {editable && (
            <Button
              compact
              variant="secondary"
              icon="create-outline"
              title={t('common.edit')}
              onPress={() => setEditing(true)}
            />
          )}
          <Button
            compact
            variant="secondary"
            icon={exercise.retired ? 'arrow-undo-outline' : 'archive-outline'}
            title={t(exercise.retired ? 'library.restore' : 'library.retire')}
            busy={busy}
            onPress={() => run(toggleRetired)}
          />
        </Row>
      )}
      {editing && <ExerciseDialog saved={exercise} onClose={() => setEditing(false)} />}
    </Card>
  );
}
