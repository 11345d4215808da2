import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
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
import { useMe } from '@/context/account';
import { addDays } from '@/domain/calendar';
import { mostPressingFirst, type Reason } from '@/domain/people/attention';
import { matching } from '@/domain/people/search';
import type { RosterEntry } from '@/domain/training/assignment';
import { useIsWide } from '@/hooks/use-is-wide';
import { useToday } from '@/hooks/use-today';
import { ReasonChips, useAssessed, type Assessed } from './attention';
import { MemberPage } from './member-page';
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

function MemberList({
  roster,
  selected,
}: {
  roster: RosterEntry[];
  selected: string | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const { acceptingMembers } = useMe();
  const members = useAssessed(roster);
  const weekAgo = addDays(useToday(), -7);
  const [filter, setFilter] = useState<Filter>('all');
  const [search, setSearch] = useState('');
  if (members.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title={t('coach.noMembers')}
        text={t(acceptingMembers ? 'coach.noMembersText' : 'coach.notAcceptingText')}
      />
    );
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
      <Input
        icon="search"
        label={t('coach.search')}
        placeholder={t('coach.search')}
        value={search}
        onChangeText={setSearch}
      />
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
      header={header}
      empty={<EmptyState icon="search" title={t('admin.noMatch')} />}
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
    >
      <QueryState query={roster}>
        {(members) => <MemberList roster={members} selected={selected} />}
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
