import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BadgeRows } from '@/components/badges/badge-rows';
import { Section } from '@/components/ui/section';
import type { IsoDate } from '@/domain/calendar';
import { earnedOf, nearestBadges } from '@/domain/badges/standings';
import { useBadgeStandings } from '@/hooks/use-badge-standings';
import { useGoals } from '@/hooks/use-goals';

const MOST_SHOWN = 3;

/** With none new, the nearest takes their place. */
export function NewBadges({ since }: { since: IsoDate }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const standings = useBadgeStandings();
  const goals = useGoals();
  const recent = earnedOf(standings).filter(({ award }) => award.date > since);
  const shown = recent.length > 0 ? recent.slice(0, MOST_SHOWN) : nearestBadges(standings, 1, goals);
  if (shown.length === 0) return null;

  const onPress = (): void => navigation.navigate('Tabs', { screen: 'Progress', params: { view: 'badges' } });
  return (
    <Section
      title={t(recent.length > 0 ? 'badges.new' : 'badges.next')}
      action={{ title: t('common.seeAll'), label: t('badges.all'), onPress }}
    >
      <BadgeRows standings={shown} />
    </Section>
  );
}
