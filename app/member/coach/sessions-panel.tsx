import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/section';
import { Select } from '@/components/ui/select';
import { Column } from '@/components/ui/stack';
import { EmptyState, QueryState } from '@/components/ui/states';
import { space } from '@/constants/theme';
import { useMe } from '@/context/account';
import type { Expert } from '@/domain/meetings/meeting';
import { useList } from '@/hooks/use-server-data';
import { specialtyOf } from '@/locales/meetings';
import { facts } from '@/locales/prescription';
import { SessionList } from '../../shared/meetings/session-list';
import { OpenTimes } from './open-times';

function Booking({ experts }: { experts: Expert[] }): ReactNode {
  const { t } = useTranslation();
  const { coachId } = useMe();
  const [chosenId, setChosenId] = useState(coachId);
  const expert =
    experts.find(({ id }) => id === chosenId) ?? experts.find(({ id }) => id === coachId) ?? experts[0];
  if (!expert)
    return (
      <EmptyState icon="calendar-outline" title={t('sessions.noExperts')} text={t('sessions.noTimesText')} />
    );
  return (
    <>
      <Select
        label={t('sessions.with')}
        hint={expert.id === coachId ? t('sessions.yourCoach') : undefined}
        options={experts.map((each) => ({ value: each.id, title: facts(each.name, specialtyOf(each)) }))}
        value={expert.id}
        onChange={setChosenId}
      />
      <OpenTimes key={expert.id} expert={expert} />
    </>
  );
}

export function SessionsPanel(): ReactNode {
  const { t } = useTranslation();
  const experts = useList<Expert>('/experts', { keep: true });
  return (
    <SessionList
      footer={
        <Column style={{ paddingTop: space.sm }}>
          <Section title={t('sessions.book')}>
            <QueryState query={experts}>{(all) => <Booking experts={all} />}</QueryState>
          </Section>
        </Column>
      }
    />
  );
}
