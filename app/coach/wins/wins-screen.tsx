import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Medal } from '@/components/badges/medal';
import { IconButton } from '@/components/ui/button';
import { IconDisc } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { LongList } from '@/components/ui/long-list';
import { Screen } from '@/components/ui/screen';
import { Column, Row } from '@/components/ui/stack';
import { EmptyState, QueryState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { useAccount } from '@/context/account';
import { useBadges, useExercises } from '@/context/catalogues';
import type { Wins } from '@/domain/badges/wins';
import { compareText } from '@/domain/calendar';
import { byId } from '@/domain/collections';
import { useUnits } from '@/hooks/use-history';
import { formatDate } from '@/locales/dates';
import { facts, titleOf } from '@/locales/prescription';
import { formatRecord } from '@/locales/records';

const MOST_BADGES = 2;
const MARK = 28;

const latestOf = ({ badges, records }: Wins): string =>
  [badges[0]?.date ?? '', records[0]?.date ?? ''].sort().at(-1) ?? '';

function Win({ mark, title, detail }: { mark: ReactNode; title: string; detail: string }): ReactNode {
  return (
    <Row gap="sm" style={{ marginTop: space.sm }}>
      {mark}
      <Column grow gap="none">
        <Text variant="small">{title}</Text>
        <Text variant="caption" color="secondary">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}

function MemberWins({ id: memberId, name, badges, records }: Wins): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useUnits();
  const catalogue = byId(useBadges());
  const exercises = useExercises();
  const [record] = records;
  return (
    <ListRow
      title={name}
      detail={facts(
        badges.length > 0 && t('badges.wins.badges', { count: badges.length }),
        records.length > 0 && t('records.count', { count: records.length }),
      )}
      action={
        <IconButton
          icon="chatbubble-outline"
          label={t('chat.messageMember', { name })}
          onPress={() => navigation.navigate('Thread', { memberId })}
        />
      }
      onPress={() => navigation.navigate('Member', { memberId, view: 'badges' })}
    >
      {badges.slice(0, MOST_BADGES).map(({ badgeId, date }) => {
        const badge = catalogue.get(badgeId);
        return (
          badge && (
            <Win
              key={badgeId}
              mark={<Medal badge={badge} size={MARK} />}
              title={badge.title}
              detail={formatDate(date, 'short')}
            />
          )
        );
      })}
      {record && (
        <Win
          mark={<IconDisc name="trophy" size={MARK} />}
          title={titleOf(exercises.get(record.set.exerciseId))}
          detail={facts(formatRecord(record.kind, record.set, units), formatDate(record.date, 'short'))}
        />
      )}
    </ListRow>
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
