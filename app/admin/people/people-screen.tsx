import { useDeferredValue, useState, type ReactNode } from 'react';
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
import { Row } from '@/components/ui/stack';
import { EmptyState, QueryState } from '@/components/ui/states';
import { Input } from '@/components/ui/text-field';
import type { ScreenProps } from '@/constants/routes';
import { space } from '@/constants/theme';
import { byId, groupBy } from '@/domain/collections';
import type { Person } from '@/domain/people/account';
import { plain } from '@/domain/plain-text';
import { useIsWide } from '@/hooks/use-is-wide';
import { InviteDialog } from './invite-dialog';
import { PersonDetail } from './person-screen';
import { useOpenPerson } from './use-open-person';
import { coachLine, inOrder, nameOf, usePeople } from './use-people';

type Group = 'team' | 'members';
const groupOf = (person: Person | undefined): Group => (person?.role === 'member' ? 'members' : 'team');

function lackOfCoaches(people: Person[]): 'needsFirstCoach' | 'needsCoach' | undefined {
  const coaches = people.filter(({ role }) => role === 'coach');
  if (coaches.length === 0) return 'needsFirstCoach';
  return coaches.some(({ acceptingMembers }) => acceptingMembers) ? undefined : 'needsCoach';
}

interface ListProps {
  people: Person[];
  shown: Person[];
  isSearch: boolean;
  scrollKey: string;
  selected: string | undefined;
}

function PeopleList({ people, shown, isSearch, scrollKey, selected }: ListProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const open = useOpenPerson();
  const everyone = byId(people);
  const membersOf = groupBy(people, ({ coachId }) => coachId);
  const lack = lackOfCoaches(people);

  function detailOf({ id, role, coachId, name, specialty }: Person): string {
    if (role === 'admin') return t('people.role.admin');
    if (role === 'coach') return coachLine(specialty, membersOf.get(id)?.length ?? 0);
    const coach = everyone.get(coachId ?? '');
    if (coach) return t('admin.coachedBy', { name: nameOf(coach) });
    return t(name ? 'admin.waitingForCoach' : 'admin.notOnboarded');
  }

  return (
    <LongList
      items={shown}
      scrollKey={scrollKey}
      header={lack && <Notice tone="accent" text={t(`admin.${lack}`)} />}
      empty={
        <EmptyState
          icon="people-outline"
          title={t(isSearch ? 'admin.noMatch' : 'admin.noMembers')}
          text={isSearch ? undefined : t('admin.noMembersText')}
        />
      }
      renderItem={(person) => (
        <ListRow
          leading={<Avatar name={nameOf(person)} />}
          title={nameOf(person)}
          detail={detailOf(person)}
          selected={isWide && person.id === selected}
          onPress={() => open(person.id)}
        >
          {!(person.active && person.hasSignedIn) && (
            <Row style={{ marginTop: space.xs }}>
              <Chip
                tone={person.active ? 'accent' : 'neutral'}
                text={t(person.active ? 'admin.invited' : 'admin.deactivated')}
              />
            </Row>
          )}
        </ListRow>
      )}
    />
  );
}

export function PeopleScreen({ route }: ScreenProps<'People'>): ReactNode {
  const { t } = useTranslation();
  const query = usePeople();
  const selected = route.params?.selected;
  const [chosenGroup, setGroup] = useState<Group>();
  const [search, setSearch] = useState('');
  const [inviting, setInviting] = useState(false);
  const wanted = plain(useDeferredValue(search).trim());
  const group = chosenGroup ?? groupOf(query.data?.find(({ id }) => id === selected));
  // Both counts follow the search, which shows when the match is in the other group.
  const groups = groupBy(
    inOrder(query.data ?? []).filter(({ name, email }) => plain(`${name ?? ''} ${email}`).includes(wanted)),
    groupOf,
  );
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
        {(people) => (
          <PeopleList
            people={people}
            shown={groups.get(group) ?? []}
            isSearch={wanted !== ''}
            scrollKey={`${group} ${wanted}`}
            selected={selected}
          />
        )}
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
