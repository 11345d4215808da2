import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Segmented } from '@/components/ui/segmented';
import { QueryState } from '@/components/ui/states';
import type { ScreenProps } from '@/constants/routes';
import { useMe } from '@/context/account';
import { MODERATION_VIEWS, type Community } from '@/domain/community';
import { usePages } from '@/hooks/use-pages';
import { CommunityRows } from '../shared/communities/community-list';
import { useCommunities } from '../shared/communities/use-posts';
import { CommunityDialog } from './community-dialog';
import { Queue } from './queue';

function Groups(): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useMe().role === 'admin';
  const [editing, setEditing] = useState<{ community?: Community }>();
  const editButton = (community: Community): ReactNode => (
    <IconButton
      icon="create-outline"
      color="secondary"
      label={t('common.labelled', { label: t('common.edit'), value: community.name })}
      onPress={() => setEditing({ community })}
    />
  );
  return (
    <>
      {isAdmin && <Button variant="add" title={t('moderation.add')} onPress={() => setEditing({})} />}
      <QueryState query={useCommunities()}>
        {(all) => <CommunityRows communities={all} actionFor={isAdmin ? editButton : undefined} />}
      </QueryState>
      {editing && <CommunityDialog {...editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}

/** An admin's tab, and a screen under a coach's More. */
export function CommunitiesScreen({ route }: ScreenProps<'Communities'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const view = MODERATION_VIEWS.find((name) => name === route.params?.view);
  const reported = usePages('/moderation', { filter: { view: 'reported' } });
  const waiting = reported.data?.length;
  const options = [
    { value: undefined, title: t('moderation.groups') },
    {
      value: 'reported',
      title: waiting
        ? t(reported.more ? 'moderation.waitingOver' : 'moderation.waiting', { total: waiting })
        : t('moderation.reported'),
    },
    { value: 'hidden', title: t('moderation.hidden') },
  ] as const;

  return (
    <Screen
      title={t('tabs.Communities')}
      scrolls={!view}
      pinned={
        <Segmented
          label={t('tabs.Communities')}
          options={options}
          value={view}
          onChange={(next) => navigation.dispatch(CommonActions.setParams({ view: next }))}
        />
      }
    >
      {view ? <Queue view={view} /> : <Groups />}
    </Screen>
  );
}
