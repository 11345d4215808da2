import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AfterPaint } from '@/components/ui/after-paint';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { LongList } from '@/components/ui/long-list';
import { Section } from '@/components/ui/section';
import { Column, Row } from '@/components/ui/stack';
import { EmptyState } from '@/components/ui/states';
import { Hint, Text } from '@/components/ui/text';
import { Input } from '@/components/ui/text-field';
import { Touchable } from '@/components/ui/touchable';
import { space } from '@/constants/theme';
import { needsPlan } from '@/domain/people/attention';
import { matching } from '@/domain/people/search';
import type { RosterEntry } from '@/domain/training/assignment';
import { facts } from '@/locales/prescription';
import { caution, planLine } from '../members/roster';
import { FitButton, type Terms } from './member-fit';

interface RowProps {
  member: RosterEntry;
  terms: Terms;
  ticked: boolean;
  onPress(): void;
}

function MemberRow({ member, terms, ticked, onPress }: RowProps): ReactNode {
  return (
    <Row gap="none" style={styles.row}>
      <Touchable role="checkbox" aria-checked={ticked} onPress={onPress} style={styles.tick}>
        <Icon
          name={ticked ? 'checkbox' : 'square-outline'}
          size={24}
          color={ticked ? 'accentText' : 'outline'}
        />
        <Column grow gap="none">
          <Text bold>{member.name}</Text>
          <Hint>{facts(caution(member), planLine(member))}</Hint>
        </Column>
      </Touchable>
      {ticked && (
        <AfterPaint>
          <FitButton member={member} terms={terms} />
        </AfterPaint>
      )}
    </Row>
  );
}

interface Props {
  members: RosterEntry[];
  terms: Terms;
  value: string[];
  onChange(memberIds: string[]): void;
  /** Scrolls away above the members. */
  header: ReactNode;
}

/** Each member who is ticked shows what she would get. */
export function MemberChoice({ members, terms, value, onChange, header }: Props): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const shortcuts = { everyone: members, withoutPlan: members.filter(needsPlan), nobody: [] };
  const toggle = (id: string): void =>
    onChange(value.includes(id) ? value.filter((held) => held !== id) : [...value, id]);

  const tools = (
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
    </Section>
  );
  return (
    <LongList
      items={matching(members, search)}
      header={
        <>
          {header}
          {tools}
        </>
      }
      empty={<EmptyState icon="search" title={t('admin.noMatch')} />}
      renderItem={(member) => (
        <MemberRow
          member={member}
          terms={terms}
          ticked={value.includes(member.id)}
          onPress={() => toggle(member.id)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: space.sm },
  tick: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
});
