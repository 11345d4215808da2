import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { ListAndDetail } from '@/components/ui/list-and-detail';
import { ListRow } from '@/components/ui/list-row';
import { LongList } from '@/components/ui/long-list';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Segmented } from '@/components/ui/segmented';
import { EmptyState, QueryState } from '@/components/ui/states';
import { Input } from '@/components/ui/text-field';
import type { ScreenProps } from '@/constants/routes';
import { byId, groupBy } from '@/domain/collections';
import type { Person } from '@/domain/people/account';
import { plain } from '@/domain/people/search';
import { useIsWide } from '@/hooks/use-is-wide';
import { InviteDialog } from './invite-dialog';
import { PersonDetail } from './person-screen';
import { coachLine, nameOf, usePeople } from './use-people';

type Group = 'team' | 'members';
const groupOf = ({ role }: Person): Group => (role === 'member' ? 'members' : 'team');

function lackOfCoaches(people: Person[]): 'needsFirstCoach' | 'needsCoach' | undefined {
  const coaches = people.filter(({ role }) => role === 'coach');
  if (coaches.length === 0) return 'needsFirstCoach';
  return coaches.some(({ acceptingMembers }) => acceptingMembers) ? undefined : 'needsCoach';
}

interface ListProps {
  people: Person[];
  group: Group;
  search: string;
  selected: string | undefined;
}

function PeopleList({ people, group, search, selected }: ListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const everyone = byId(people);
  const membersOf = groupBy(people, ({ coachId }) => coachId);
  const wanted = plain(search.trim());
  const shown = people
    .filter(
      (person) => groupOf(person) === group && plain(`${person.name ?? ''} ${person.email}`).includes(wanted),
    )
    .sort((a, b) => Number(b.active) - Number(a.active) || nameOf(a).localeCompare(nameOf(b)));

  const lack = lackOfCoaches(people);

  function detailOf({ id, role, coachId, name, specialty }: Person): string {
    if (role === 'admin') return t('people.role.admin');
    if (role === 'coach') return coachLine(specialty, membersOf.get(id)?.length ?? 0);
    const coach = everyone.get(coachId ?? '');
    if (coach) return t('admin.coachedBy', { name: nameOf(coach) });
    return t(name ? 'admin.waitingForCoach' : 'admin.notOnboarded');
  }

  const open = (personId: string): void =>
    isWide
      ? navigation.navigate('Tabs', { screen: 'People', params: { selected: personId } })
      : navigation.navigate('Person', { personId });

  return (
    <LongList
      items={shown}
      header={lack && <Notice tone="accent" text={t(`admin.${lack}`)} />}
      empty={
        <EmptyState
          icon="people-outline"
          title={t(wanted ? 'admin.noMatch' : 'admin.noMembers')}
          text={wanted ? undefined : t('admin.noMembersText')}
        />
      }
      renderItem={(person) => (
        <ListRow
          leading={<Avatar name={nameOf(person)} />}
          title={nameOf(person)}
          detail={detailOf(person)}
          trailing={
            person.active ? (
              !person.hasSignedIn && <Chip tone="accent" text={t('admin.invited')} />
            ) : (
              <Chip text={t('admin.deactivated')} />
            )
          }
          selected={isWide && person.id === selected}
          onPress={() => open(person.id)}
        />
      )}
    />
  );
}

export function PeopleScreen({ route }: ScreenProps<'People'>): ReactNode {
  const { t } = useTranslation();
  const query = usePeople();
  const selected = route.params?.selected;
  const [group, setGroup] = useState<Group>('team');
  const [search, setSearch] = useState('');
  const [inviting, setInviting] = useState(false);
  const groups = groupBy(query.data ?? [], groupOf);
  const options = (['team', 'members'] as const).map((value) => ({
    value,
    title: t(`admin.${value}`, { total: groups.get(value)?.length ?? 0 }),
  }));

  const list = (
    <Screen
      title={t('tabs.People')}
      scrolls={false}
      actions={
        <Button compact icon="person-add" title={t('admin.invite')} onPress={() => setInviting(true)} />
      }
      pinned={
        <>
          <Segmented label={t('tabs.People')} options={options} value={group} onChange={setGroup} />
          <Input
            icon="search"
            label={t('admin.search')}
            placeholder={t('admin.search')}
            value={search}
            onChangeText={setSearch}
            autoCapitalize="none"
          />
        </>
      }
    >
      <QueryState query={query}>
        {(people) => <PeopleList {...{ people, group, search, selected }} />}
      </QueryState>
      {inviting && <InviteDialog onClose={() => setInviting(false)} />}
    </Screen>
  );
  return (
    <ListAndDetail
      list={list}
      selected={selected}
      detail={(id) => <PersonDetail personId={id} />}
      placeholder={
        <EmptyState icon="person-outline" title={t('admin.choosePerson')} text={t('admin.privacy')} />
      }
    />
  );
}
