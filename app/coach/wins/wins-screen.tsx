import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Medal } from '@/components/badges/medal';
import { Avatar } from '@/components/ui/avatar';
import { IconDisc } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { LongList } from '@/components/ui/long-list';
import { Screen } from '@/components/ui/screen';
import { EmptyState, QueryState } from '@/components/ui/states';
import { useAccount } from '@/context/account';
import { useBadges, useExercises } from '@/context/catalogues';
import type { Wins } from '@/domain/badges/wins';
import { compareText } from '@/domain/calendar';
import { byId } from '@/domain/collections';
import { useUnits } from '@/hooks/use-history';
import { formatDate } from '@/locales/dates';
import { facts, titleOf } from '@/locales/prescription';
import { formatRecord } from '@/locales/records';

const MOST_BADGES = 4;
const MOST_RECORDS = 2;

const latestOf = ({ badges, records }: Wins): string =>
  [badges[0]?.date ?? '', records[0]?.date ?? ''].sort().at(-1) ?? '';

function MemberWins({ id: memberId, name, badges, records }: Wins): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useUnits();
  const catalogue = byId(useBadges());
  const exercises = useExercises();
  return (
    <>
      <ListRow
        selected
        leading={<Avatar name={name} size={36} />}
        title={name}
        detail={facts(
          badges.length > 0 && t('badges.wins.badges', { count: badges.length }),
          records.length > 0 && t('records.count', { count: records.length }),
        )}
        onPress={() => navigation.navigate('Member', { memberId })}
      />
      {badges.slice(0, MOST_BADGES).map(({ badgeId, date }) => {
        const badge = catalogue.get(badgeId);
        return (
          badge && (
            <ListRow
              key={badgeId}
              leading={<Medal badge={badge} size={36} />}
              title={badge.title}
              detail={formatDate(date, 'medium')}
              onPress={() => navigation.navigate('Badge', { badgeId, memberId })}
            />
          )
        );
      })}
      {records.slice(0, MOST_RECORDS).map(({ logId, date, kind, set }) => (
        <ListRow
          key={`${logId} ${set.exerciseId} ${kind}`}
          leading={<IconDisc name="trophy" size={36} />}
          title={titleOf(exercises.get(set.exerciseId))}
          detail={facts(
            t('common.labelled', { label: t(`records.kind.${kind}`), value: formatRecord(kind, set, units) }),
            formatDate(date, 'medium'),
          )}
          onPress={() => navigation.navigate('RecordBoard', { memberId })}
        />
      ))}
    </>
  );
}

export function WinsScreen(): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const query = useQuery({
    queryKey: ['wins'],
    queryFn: () => api.list<Wins>('/wins'),
    refetchOnMount: 'always',
  });
  return (
    <Screen title={t('badges.wins.title')} subtitle={t('badges.wins.period')} scrolls={false}>
      <QueryState query={query}>
        {(wins) => (
          <LongList
            items={[...wins].sort((a, b) => compareText(latestOf(b), latestOf(a)))}
            renderItem={(member) => <MemberWins {...member} />}
            empty={
              <EmptyState
                icon="ribbon-outline"
                title={t('badges.wins.none')}
                text={t('badges.wins.noneText')}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
