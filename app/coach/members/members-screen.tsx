import { CommonActions, useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { ChooseOne } from '@/components/ui/choices';
import { ListAndDetail } from '@/components/ui/list-and-detail';
import { ListRow } from '@/components/ui/list-row';
import { LongList } from '@/components/ui/long-list';
import { Screen } from '@/components/ui/screen';
import { StatTile, StatTiles } from '@/components/ui/stat-tile';
import { EmptyState, QueryState } from '@/components/ui/states';
import { Input } from '@/components/ui/text-field';
import type { ScreenProps } from '@/constants/routes';
import { addDays } from '@/domain/calendar';
import { mostPressingFirst, type Reason } from '@/domain/people/attention';
import { matching } from '@/domain/people/search';
import type { RosterEntry } from '@/domain/training/assignment';
import { useIsWide } from '@/hooks/use-is-wide';
import { useToday } from '@/hooks/use-today';
import { ReasonChips, useAssessed, type Assessed } from './attention';
import { MemberPage } from './member-page';
import { NoMembers } from './no-members';
import { hasHealthFlag, planLine, useRoster } from './roster';

const hasAny =
  (...wanted: Reason[]) =>
  ({ reasons }: Assessed): boolean =>
    reasons.some((reason) => wanted.includes(reason));

const FILTERS = {
  all: () => true,
  health: (member: Assessed) => hasAny('pain', 'rapidLoss')(member) || hasHealthFlag(member),
  unread: hasAny('unread'),
  slipping: hasAny('silent', 'lowAdherence'),
  needsPlan: hasAny('noPlan', 'planEnding'),
};
type Filter = keyof typeof FILTERS;

interface ListProps {
  roster: RosterEntry[];
  search: string;
  selected: string | undefined;
  onClearSearch(): void;
}

function MemberList({ roster, search, selected, onClearSearch }: ListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const members = useAssessed(roster);
  const weekAgo = addDays(useToday(), -7);
  const [filter, setFilter] = useState<Filter>('all');
  if (members.length === 0) return <NoMembers />;

  function showAll(): void {
    setFilter('all');
    onClearSearch();
  }
  const open = (memberId: string): void =>
    isWide
      ? navigation.dispatch(CommonActions.setParams({ selected: memberId }))
      : navigation.navigate('Member', { memberId });
  const filters = (Object.keys(FILTERS) as Filter[]).map((value) => ({
    value,
    title: t(`coach.filter.${value}`, { total: members.filter(FILTERS[value]).length }),
  }));
  const header = (
    <>
      <StatTiles>
        <StatTile
          label={t('coach.needAttention')}
          value={t('common.outOf', {
            part: members.filter(({ reasons }) => reasons.length > 0).length,
            total: members.length,
          })}
        />
        <StatTile
          edge="teal"
          label={t('coach.trainedLately')}
          value={t('common.outOf', {
            part: members.filter(({ lastWorkoutOn }) => (lastWorkoutOn ?? '') > weekAgo).length,
            total: members.length,
          })}
        />
      </StatTiles>
      <ChooseOne
        hideLabel
        look="pills"
        label={t('coach.show')}
        options={filters}
        value={filter}
        onChange={setFilter}
      />
    </>
  );

  return (
    <LongList
      items={matching(members.filter(FILTERS[filter]), search).sort(mostPressingFirst)}
      scrollKey={search}
      header={header}
      empty={
        <EmptyState
          icon="search"
          title={t('admin.noMatch')}
          action={{ title: t('coach.showAll'), onPress: showAll }}
        />
      }
      renderItem={(member) => (
        <ListRow
          leading={<Avatar name={member.name} />}
          title={member.name}
          detail={member.plan && member.plan.state !== 'archived' ? planLine(member) : undefined}
          selected={isWide && member.id === selected}
          onPress={() => open(member.id)}
        >
          <ReasonChips member={member} />
        </ListRow>
      )}
    />
  );
}

export function MembersScreen({ route }: ScreenProps<'Members'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const roster = useRoster();
  const [search, setSearch] = useState('');
  const wanted = useDeferredValue(search);
  const selected = route.params?.selected;
  const list = (
    <Screen
      title={t('tabs.Members')}
      scrolls={false}
      actions={
        <Button
          compact
          variant="secondary"
          icon="ribbon-outline"
          title={t('badges.wins.title')}
          onPress={() => navigation.navigate('Wins')}
        />
      }
      pinned={
        roster.data?.length !== 0 && (
          <Input
            icon="search"
            label={t('coach.search')}
            placeholder={t('coach.search')}
            value={search}
            onChangeText={setSearch}
          />
        )
      }
    >
      <QueryState query={roster}>
        {(members) => (
          <MemberList
            roster={members}
            search={wanted}
            selected={selected}
            onClearSearch={() => setSearch('')}
          />
        )}
      </QueryState>
    </Screen>
  );
  return (
    <ListAndDetail
      list={list}
      selected={selected}
      detail={(id) => <MemberPage memberId={id} view={route.params?.view} />}
      placeholder={
        <EmptyState
          icon="person-outline"
          title={t('coach.chooseMember')}
          text={t('coach.chooseMemberText')}
        />
      }
    />
  );
}
