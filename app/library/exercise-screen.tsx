import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ExerciseGuide } from '@/components/library/exercise-guide';
import { Screen } from '@/components/ui/screen';
import { ErrorState } from '@/components/ui/states';
import type { ScreenProps } from '@/constants/routes';
import { useExercises } from '@/context/catalogues';
import type { Exercise } from '@/domain/training/exercise';

interface Props {
  exerciseId: string;
  /** Staff tools, which a member's app does not carry. */
  tools?(exercise: Exercise): ReactNode;
  /** By default a variation opens over this page. */
  onOpen?(variation: Exercise): void;
}

export function ExercisePage({ exerciseId, tools, onOpen }: Props): ReactNode {
  const navigation = useNavigation();
  const exercise = useExercises().get(exerciseId);
  const push = ({ id }: Exercise): void =>
    navigation.dispatch(StackActions.push('Exercise', { exerciseId: id }));
  return (
    <Screen title={exercise?.title}>
      {exercise ? (
        <ExerciseGuide exercise={exercise} onOpen={onOpen ?? push}>
          {tools?.(exercise)}
        </ExerciseGuide>
      ) : (
        <ErrorState problem={{ code: 'notFound' }} />
      )}
    </Screen>
  );
}

export function ExerciseScreen({ route }: ScreenProps<'Exercise'>): ReactNode {
  return <ExercisePage exerciseId={route.params.exerciseId} />;
}
