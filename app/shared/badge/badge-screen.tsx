import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BadgeTiles } from '@/components/badges/badge-tiles';
import { StandingMedal } from '@/components/badges/medal';
import { Button } from '@/components/ui/button';
import { Card, ListCard } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { MissingScreen } from '@/components/ui/missing-screen';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Column, Row } from '@/components/ui/stack';
import { Hint, Text } from '@/components/ui/text';
import type { ScreenProps } from '@/constants/routes';
import { useSubject } from '@/context/subject';
import type { BadgeStanding } from '@/domain/badges/evaluate';
import { VOCABULARY, type Measure } from '@/domain/badges/rule';
import { shareDone } from '@/domain/badges/standings';
import { useBadgeStandings } from '@/hooks/use-badge-standings';
import { useMemberName, useUnits } from '@/hooks/use-history';
import { describeProgress, describeRest, describeRule } from '@/locales/badges';
import { formatDate } from '@/locales/dates';
import { EvidenceRow } from './evidence-row';

/** For the measures whose logs are not on Today until she has set something up. */
function WayIn({ measure }: { measure: Measure }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { family } = VOCABULARY[measure];
  if (family !== 'habits' && family !== 'steps' && family !== 'goals') return null;
  const go = {
    habits: () => navigation.navigate('Habits'),
    steps: () => navigation.navigate('EditGoal', { kind: 'steps' }),
    goals: () => navigation.navigate('NewGoal'),
  }[family];
  return <Button variant="secondary" title={t(`badges.start.${family}`)} onPress={go} />;
}

function Progress({ standing }: { standing: BadgeStanding }): ReactNode {
  const units = useUnits();
  const { isOwn } = useSubject();
  const progress = describeProgress(standing, units);
  return (
    <Card>
      <Row wrap justify="space-between" align="baseline">
        <Text variant="figure">{progress}</Text>
        <Hint>{describeRest(standing, units)}</Hint>
      </Row>
      <ProgressBar percent={shareDone(standing) * 100} label={progress} />
      {isOwn && standing.progress === 0 && <WayIn measure={standing.badge.rule.measure} />}
    </Card>
  );
}

export function BadgeScreen({ route }: ScreenProps<'Badge'>): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const memberName = useMemberName();
  const standings = useBadgeStandings();
  const standing = standings.find(({ badge }) => badge.id === route.params.badgeId);
  if (!standing) return <MissingScreen />;

  const { badge, award } = standing;
  const { measure } = badge.rule;
  const ladder = standings.filter((other) => other !== standing && other.badge.rule.measure === measure);
  return (
    <Screen
      title={t(`badges.family.${VOCABULARY[measure].family}`)}
      subtitle={memberName}
      scrollKey={badge.id}
    >
      <Column align="center">
        <StandingMedal standing={standing} size={152} />
        <Text center variant="title" role="heading" aria-level={2}>
          {badge.title}
        </Text>
        <Row wrap gap="sm" justify="center">
          <Chip text={t(`badges.tier.${badge.tier}`)} />
          {award ? (
            <Chip
              tone="success"
              icon="checkmark"
              text={t('badges.earnedOn', { date: formatDate(award.date, 'full') })}
            />
          ) : (
            <Chip icon="lock-closed" text={t('badges.notYet')} />
          )}
        </Row>
        <Column gap="xs">
          <Text center>{describeRule(badge.rule, units)}</Text>
          <Hint center>{t(`badges.detail.${measure}`)}</Hint>
        </Column>
      </Column>
      {badge.retired && <Notice text={t('badges.retiredText')} />}
      {award ? (
        <Section title={t('badges.earnedBy')}>
          <ListCard>
            <EvidenceRow award={award} />
          </ListCard>
        </Section>
      ) : (
        measure !== 'comebacks' && <Progress standing={standing} />
      )}
      {ladder.length > 0 && (
        <Section title={t('badges.sameLadder')}>
          <BadgeTiles standings={ladder} />
        </Section>
      )}
    </Screen>
  );
}
