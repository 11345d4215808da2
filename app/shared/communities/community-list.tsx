import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { EmptyState, QueryState } from '@/components/ui/states';
import { Hint } from '@/components/ui/text';
import { useMe } from '@/context/account';
import type { Community } from '@/domain/community';
import { useAction } from '@/hooks/use-action';
import { useSend } from '@/hooks/use-send';
import { useCommunities } from './use-posts';

export function JoinCommunityButton({ community: { id, name } }: { community: Community }): ReactNode {
  const { t } = useTranslation();
  const { run, busy } = useAction();
  const send = useSend('communities');
  return (
    <Button
      compact
      title={t('communities.join')}
      label={t('common.labelled', { label: t('communities.join'), value: name })}
      busy={busy}
      onPress={() => run(() => send('PUT', `/communities/${id}/membership`, { joined: true }))}
    />
  );
}

interface Props {
  communities: Community[];
  actionFor?(community: Community): ReactNode;
}

export function CommunityRows({ communities, actionFor }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMe();
  if (communities.length === 0)
    return (
      <EmptyState
        icon="people-outline"
        title={t('communities.none')}
        text={t('communities.noneText', { context: role })}
      />
    );
  return (
    <ListCard>
      {communities.map((community) => (
        <ListRow
          key={community.id}
          title={community.name}
          detail={community.description}
          action={actionFor?.(community)}
          onPress={() => navigation.navigate('Community', { communityId: community.id })}
        >
          <Hint variant="caption">{t('communities.members', { count: community.members })}</Hint>
        </ListRow>
      ))}
    </ListCard>
  );
}

/** The member's list: hers first, then those that she could join. */
export function CommunitiesPanel(): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryState query={useCommunities()}>
      {(all) => {
        const [hers, others] = [all.filter(({ joined }) => joined), all.filter(({ joined }) => !joined)];
        if (all.length === 0) return <CommunityRows communities={all} />;
        return (
          <>
            {hers.length > 0 && (
              <Section title={t('communities.yours')}>
                <CommunityRows communities={hers} />
              </Section>
            )}
            {others.length > 0 && (
              <Section title={t('communities.others')}>
                <CommunityRows
                  communities={others}
                  actionFor={(community) => <JoinCommunityButton community={community} />}
                />
              </Section>
            )}
            <Hint>{t('communities.privacy')}</Hint>
          </>
        );
      }}
    </QueryState>
  );
}
