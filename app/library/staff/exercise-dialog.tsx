import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { FormProblem } from '@/components/ui/form-problem';
import { LeaveDialog } from '@/components/ui/leave-dialog';
import { Notice } from '@/components/ui/notice';
import { space } from '@/constants/theme';
import { useExercises } from '@/context/catalogues';
import { exerciseDetailsSchema, type Exercise } from '@/domain/training/exercise';
import { admitDetails } from '@/domain/training/exercise-editing';
import { useForm } from '@/hooks/use-form';
import { ExerciseFields } from './exercise-fields';
import { detailsIn, valuesOf, type ExerciseValues } from './exercise-values';
import { useSaveExercise } from './use-save-exercise';

interface Props {
  /** Without one, it adds an exercise. */
  saved?: Exercise;
  onSaved?(exercise: Exercise): void;
  onClose(): void;
}

export function ExerciseDialog({ saved, onSaved, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const library = useExercises();
  const save = useSaveExercise();
  const [leaving, setLeaving] = useState(false);
  const form = useForm({
    initialValues: valuesOf(saved),
    schema: exerciseDetailsSchema,
    prepare: (_input, values) => detailsIn(values),
    rules: (details) => admitDetails(details, library, saved),
    async onSubmit(details) {
      const exercise = await (saved ? save('PUT', `/${saved.id}`, details) : save('POST', '', details));
      onClose();
      onSaved?.(exercise);
    },
  });
  const close = (): void => (form.dirty ? setLeaving(true) : onClose());
  // The form is long, so the field at fault may be out of sight.
  const names = Object.keys(form.values) as (keyof ExerciseValues)[];
  const problem = names.map((name) => form.field(name).error).find(Boolean);

  const footer = (
    <>
      <Button grow variant="secondary" title={t('common.cancel')} onPress={close} />
      <Button grow title={t('common.save')} busy={form.busy} onPress={form.submit} />
    </>
  );
  return (
    <Dialog tall title={t(saved ? 'library.editTitle' : 'library.addTitle')} onClose={close} footer={footer}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ gap: space.lg, padding: 1 }}>
        <ExerciseFields form={form} isNew={!saved} />
      </ScrollView>
      {problem && <Notice tone="danger" text={t('library.mendAbove', { problem })} />}
      <FormProblem form={form} />
      {leaving && <LeaveDialog onLeave={onClose} onStay={() => setLeaving(false)} />}
    </Dialog>
  );
}
