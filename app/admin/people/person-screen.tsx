import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/avatar';
import { Card, ListCard } from '@/components/ui/card';
import { Chip, Chips } from '@/components/ui/chip';
import { ChooseOne } from '@/components/ui/choices';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Column, Row } from '@/components/ui/stack';
import { ErrorState, QueryState } from '@/components/ui/states';
import { Hint, Text } from '@/components/ui/text';
import type { ScreenProps } from '@/constants/routes';
import { useAccount } from '@/context/account';
import type { Person } from '@/domain/people/account';
import { useAction } from '@/hooks/use-action';
import { formatDate } from '@/locales/dates';
import { facts } from '@/locales/prescription';
import { StaffTools } from './staff-tools';
import { useOpenPerson } from './use-open-person';
import { coachLine, inOrder, nameOf, PEOPLE_KEY, usePeople } from './use-people';

function CoachChoice({ member, people }: { member: Person; people: Person[] }): ReactNode {
  const { t } = useTranslation();
  const { api, queries } = useAccount();
  const { run, busy } = useAction();
  const [chosen, setChosen] = useState<Person>();
  const coaches = inOrder(people).filter(
    ({ role, hasSignedIn, active }) => role === 'coach' && hasSignedIn && active,
  );
  if (coaches.length === 0) return <Notice tone="accent" text={t('admin.noCoaches')} />;

  async function reassign(coachId: string): Promise<void> {
    await api
      .request('PUT', `/admin/members/${member.id}/coach`, { coachId })
      .finally(() => setChosen(undefined));
    await queries.invalidateQueries({ queryKey: PEOPLE_KEY });
  }

  return (
    <>
      <ChooseOne
        label={t('people.role.coach')}
        value={member.coachId ?? undefined}
        onChange={(id) => id !== member.coachId && setChosen(coaches.find((coach) => coach.id === id))}
        options={coaches.map((coach) => ({
          value: coach.id,
          title: nameOf(coach),
          detail: facts(
            coachLine(coach.specialty, people.filter(({ coachId }) => coachId === coach.id).length),
            !coach.acceptingMembers && t('admin.notAccepting'),
          ),
        }))}
      />
      {chosen && (
        <ConfirmDialog
          title={t('admin.reassignTitle')}
          text={t(member.coachId ? 'admin.reassignText' : 'admin.assignText', {
            member: nameOf(member),
            coach: nameOf(chosen),
          })}
          confirmTitle={t('admin.reassign')}
          busy={busy}
          onConfirm={() => run(() => reassign(chosen.id))}
          onCancel={() => setChosen(undefined)}
        />
      )}
    </>
  );
}

/** The way to hand some of them to another coach. */
function HerMembers({ members }: { members: Person[] }): ReactNode {
  const { t } = useTranslation();
  const open = useOpenPerson();
  if (members.length === 0) return null;
  return (
    <Section title={t('admin.members', { total: members.length })}>
      <ListCard>
        {inOrder(members).map((member) => (
          <ListRow key={member.id} title={nameOf(member)} onPress={() => open(member.id)} />
        ))}
      </ListCard>
    </Section>
  );
}

function PersonCards({ person, people }: { person: Person; people: Person[] }): ReactNode {
  const { t } = useTranslation();
  const { role, email, specialty, acceptingMembers, hasSignedIn, active, createdAt } = person;
  return (
    <>
      <Card>
        <Row gap="lg">
          <Avatar name={nameOf(person)} size={64} />
          <Column grow gap="none">
            <Text bold>{email}</Text>
            <Hint>{t('admin.since', { date: formatDate(createdAt.slice(0, 10), 'full') })}</Hint>
          </Column>
        </Row>
        <Chips>
          <Chip text={t(`people.role.${role}`)} />
          {specialty && <Chip text={t(`people.specialty.${specialty}`)} />}
          {role === 'coach' && hasSignedIn && active && (
            <Chip
              tone={acceptingMembers ? 'success' : 'neutral'}
              text={t(acceptingMembers ? 'admin.accepting' : 'admin.notAccepting')}
            />
          )}
        </Chips>
      </Card>
      {role === 'member' ? (
        <CoachChoice member={person} people={people} />
      ) : (
        <StaffTools {...{ person, role, people }} />
      )}
      <HerMembers members={people.filter(({ coachId }) => coachId === person.id)} />
    </>
  );
}

export function PersonDetail({ personId }: { personId: string }): ReactNode {
  const query = usePeople();
  const person = query.data?.find(({ id }) => id === personId);
  return (
    <Screen title={person && nameOf(person)}>
      <QueryState query={query}>
        {(people) =>
          person ? (
            <PersonCards person={person} people={people} />
          ) : (
            <ErrorState problem={{ code: 'notFound' }} />
          )
        }
      </QueryState>
    </Screen>
  );
}

export function PersonScreen({ route }: ScreenProps<'Person'>): ReactNode {
  return <PersonDetail personId={route.params.personId} />;
}
