import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Bar } from '@/components/ui/bar';
import { useAccountState } from '@/context/account';

export function ResumeBar(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = useAccountState(({ drafts }) => drafts.workout?.title);
  if (useRoute().name === 'Player' || title === undefined) return null;
  const resume = {
    title: t('plans.resumeWorkout'),
    onPress: () => navigation.navigate('Player', undefined, { pop: true }),
  };
  return <Bar icon="barbell" color="accentText" text={t('player.inProgress', { title })} action={resume} />;
}
