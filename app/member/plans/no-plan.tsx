import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SuggestionCard } from '@/components/training/suggestion-card';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { Column, Row } from '@/components/ui/stack';
import { Hint, Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { useMe } from '@/context/account';
import { isCurrent } from '@/domain/training/schedule';
import { useRecords } from '@/hooks/use-history';
import { useSchedule } from '@/hooks/use-schedule';
import { useSuggestions } from './use-suggestions';

export function NoPlan(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { coach } = useMe();
  return (
    <Card>
      <Row align="flex-start">
        <IconDisc name="clipboard" />
        <Column grow gap="xs">
          <Text variant="heading">{t('today.noPlan')}</Text>
          <Hint>
            {coach
              ? t('today.coachWillAssign', { name: coach.name ?? t('today.yourCoach') })
              : t('today.noCoach')}
          </Hint>
        </Column>
      </Row>
      <Button
        compact
        variant="secondary"
        icon="chatbubble-outline"
        title={t('chat.open')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Coach', params: { view: 'chat' } })}
      />
    </Card>
  );
}

/** The way out of an empty week. */
export function ChoosePlanButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useSchedule().some(isCurrent)) return null;
  return (
    <Button variant="add" title={t('plans.suggestions')} onPress={() => navigation.navigate('Suggestions')} />
  );
}

/** Invites her to answer the intake, or repeats its advice to see a doctor. */
export function IntakeNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [intake] = useRecords('intake');
  if (intake)
    return (
      intake.healthFlags.length > 0 && (
        <Notice tone="accent" icon="medkit" title={t('intake.doctorTitle')} text={t('intake.gentleOnly')} />
      )
    );
  const answer = { title: t('intake.answer'), onPress: () => navigation.navigate('Intake') };
  return (
    <Notice
      tone="accent"
      icon="options"
      title={t('intake.unansweredTitle')}
      text={t('intake.unansweredText')}
      action={answer}
    />
  );
}

export function TopSuggestion(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const best = useSuggestions().data?.[0];
  if (!best) return null;
  return (
    <Column style={{ marginTop: space.sm }}>
      <Section
        title={t('plans.suggested')}
        action={{
          title: t('common.seeAll'),
          label: t('plans.suggestions'),
          onPress: () => navigation.navigate('Suggestions'),
        }}
      >
        <SuggestionCard
          suggestion={best}
          onPress={() => navigation.navigate('Suggestion', { templateId: best.template.id })}
        />
        <IntakeNotice />
      </Section>
    </Column>
  );
}
