import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { MissingScreen } from '@/components/ui/missing-screen';
import { Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/constants/routes';
import { useAccount } from '@/context/account';
import { useRun } from '@/hooks/use-action';
import { useRecords } from '@/hooks/use-history';
import { FeedbackFields } from './feedback-fields';

/** The workout is saved before this is asked, and each answer as it is given, so leaving loses nothing. */
export function FeedbackScreen({ route }: ScreenProps<'WorkoutFeedback'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useAccount();
  const run = useRun();
  const { logId } = route.params;
  const log = useRecords('workoutLog').find(({ id }) => id === logId);
  if (!log) return <MissingScreen />;

  const answered = log.effort !== null || log.painIn.length > 0;
  const goOn = (): void => navigation.dispatch(StackActions.replace('WorkoutSummary', { logId }));
  return (
    <Screen
      title={t('player.feedbackTitle')}
      subtitle={t('player.feedbackText')}
      footer={
        <Button
          grow
          variant={answered ? 'primary' : 'secondary'}
          title={t(answered ? 'common.continue' : 'player.skipFeedback')}
          onPress={goOn}
        />
      }
    >
      <FeedbackFields
        exerciseIds={[...log.prescribed, ...log.sets].map(({ exerciseId }) => exerciseId)}
        value={log}
        onChange={({ effort, painIn }) =>
          run(() => store.save({ type: 'workoutLog', id: logId, value: { ...log, effort, painIn } }))
        }
      />
    </Screen>
  );
}
