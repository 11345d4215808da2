import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BadgeCelebration } from '@/components/badges/badge-celebration';
import { BadgeRows } from '@/components/badges/badge-rows';
import { LogFigures, LogRecords } from '@/components/training/log-figures';
import { logTitle } from '@/components/training/workout-row';
import { Button } from '@/components/ui/button';
import { IconDisc } from '@/components/ui/icon';
import { MissingScreen } from '@/components/ui/missing-screen';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { ScreenProps } from '@/constants/routes';
import { useBadgeStandings } from '@/hooks/use-badge-standings';
import { useRecords } from '@/hooks/use-history';

export function SummaryScreen({ route }: ScreenProps<'WorkoutSummary'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const log = useRecords('workoutLog').find(({ id }) => id === route.params.logId);
  const earned = useBadgeStandings().filter(({ award }) => award?.evidenceId === route.params.logId);
  if (!log) return <MissingScreen />;

  const toPlans = (): void =>
    navigation.navigate('Tabs', { screen: 'Plans', params: { view: 'week' } }, { pop: true });
  return (
    <Screen onBack={toPlans} footer={<Button grow title={t('common.done')} onPress={toPlans} />}>
      <Column align="center">
        <IconDisc name="checkmark" size={88} />
        <Column gap="xs">
          <Text center variant="display" role="heading" aria-level={1}>
            {t('player.summaryTitle')}
          </Text>
          <Text center color="secondary">
            {logTitle(log)}
          </Text>
        </Column>
      </Column>
      <LogFigures log={log} />
      {earned.length > 0 && (
        <Section title={t('badges.new')}>
          <BadgeRows standings={earned} />
        </Section>
      )}
      <LogRecords log={log} />
      <BadgeCelebration />
    </Screen>
  );
}
