import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ChooseMany } from '@/components/ui/choices';
import { Section } from '@/components/ui/section';
import { Row } from '@/components/ui/stack';
import { Input } from '@/components/ui/text-field';
import { needsPlan } from '@/domain/people/attention';
import { matching } from '@/domain/people/search';
import type { RosterEntry } from '@/domain/training/assignment';
import { facts } from '@/locales/prescription';
import { caution, planLine } from '../members/roster';

interface Props {
  members: RosterEntry[];
  value: string[];
  onChange(memberIds: string[]): void;
}

export function MemberChoice({ members, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const shortcuts = { everyone: members, withoutPlan: members.filter(needsPlan), nobody: [] };
  return (
    <Section title={t('tabs.Members')}>
      <Row wrap gap="sm">
        {(['everyone', 'withoutPlan', 'nobody'] as const).map((name) => (
          <Button
            key={name}
            compact
            variant="secondary"
            title={t(`coach.select.${name}`)}
            onPress={() => onChange(shortcuts[name].map(({ id }) => id))}
          />
        ))}
      </Row>
      <Input
        icon="search"
        label={t('coach.search')}
        placeholder={t('coach.search')}
        value={search}
        onChangeText={setSearch}
      />
      <ChooseMany
        hideLabel
        label={t('tabs.Members')}
        value={value}
        onChange={onChange}
        options={matching(members, search).map((member) => ({
          value: member.id,
          title: member.name,
          detail: facts(caution(member), planLine(member)),
        }))}
      />
    </Section>
  );
}
