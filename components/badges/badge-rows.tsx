import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BadgeStanding } from '@/domain/badges/evaluate';
import { useUnits } from '@/hooks/use-history';
import { useOpen } from '@/hooks/use-open';
import { describeProgress, describeRule } from '@/locales/badges';
import { formatDate } from '@/locales/dates';
import { ListCard } from '../ui/card';
import { ListRow } from '../ui/list-row';
import { Text } from '../ui/text';
import { StandingMedal } from './medal';

export function BadgeRows({ standings }: { standings: readonly BadgeStanding[] }): ReactNode {
  const { t } = useTranslation();
  const open = useOpen();
  const units = useUnits();
  return (
    <ListCard>
      {standings.map((standing) => {
        const { badge, award } = standing;
        return (
          <ListRow
            key={badge.id}
            leading={<StandingMedal standing={standing} size={56} />}
            title={badge.title}
            detail={
              award
                ? t('badges.earnedOn', { date: formatDate(award.date, 'withYear') })
                : describeRule(badge.rule, units)
            }
            onPress={() => open('Badge', { badgeId: badge.id })}
          >
            {!award && (
              <Text bold variant="small" color="accentText">
                {describeProgress(standing, units)}
              </Text>
            )}
          </ListRow>
        );
      })}
    </ListCard>
  );
}
