import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Medal } from '@/components/badges/medal';
import { Button } from '@/components/ui/button';
import { ListAndDetail } from '@/components/ui/list-and-detail';
import { ListRow } from '@/components/ui/list-row';
import { LongList } from '@/components/ui/long-list';
import { Screen } from '@/components/ui/screen';
import { Segmented } from '@/components/ui/segmented';
import { EmptyState, QueryState } from '@/components/ui/states';
import { Input } from '@/components/ui/text-field';
import type { ScreenProps } from '@/constants/routes';
import type { Badge } from '@/domain/badges/badge';
import { compareRules } from '@/domain/badges/rule';
import { plain } from '@/domain/plain-text';
import { useUnits } from '@/hooks/use-history';
import { useIsWide } from '@/hooks/use-is-wide';
import { describeRule } from '@/locales/badges';
import { newId } from '@/services/ids';
import { BadgeForm } from './badge-form';
import { useManagedBadges } from './use-managed-badges';

const SHELVES = {
  all: ({ retired }: Badge) => !retired,
  custom: ({ retired, builtIn }: Badge) => !retired && !builtIn,
  retired: ({ retired }: Badge) => retired,
};
type Shelf = keyof typeof SHELVES;

export function BadgesScreen({ route }: ScreenProps<'Badges'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const units = useUnits();
  const query = useManagedBadges();
  const [shelf, setShelf] = useState<Shelf>('all');
  const [search, setSearch] = useState('');
  const wanted = plain(useDeferredValue(search).trim());
  const selected = route.params?.selected;

  const open = (badgeId: string): void =>
    isWide
      ? navigation.navigate('Tabs', { screen: 'Badges', params: { selected: badgeId } })
      : navigation.navigate('EditBadge', { badgeId });
  const matches = (badge: Badge): boolean =>
    SHELVES[shelf](badge) &&
    (!wanted || plain(`${badge.title} ${describeRule(badge.rule, units)}`).includes(wanted));

  const list = (
    <Screen
      title={t('tabs.Badges')}
      scrolls={false}
      actions={
        <Button
          compact
          icon="add"
          title={t('badges.admin.add')}
          label={t('badges.admin.addLabel')}
          onPress={() => open(newId())}
        />
      }
      pinned={
        <>
          <Segmented
            label={t('badges.admin.shelves')}
            options={(Object.keys(SHELVES) as Shelf[]).map((value) => ({
              value,
              title: t(`badges.admin.shelf.${value}`),
            }))}
            value={shelf}
            onChange={setShelf}
          />
          <Input
            icon="search"
            label={t('badges.admin.search')}
            placeholder={t('badges.admin.search')}
            value={search}
            onChangeText={setSearch}
          />
        </>
      }
    >
      <QueryState query={query}>
        {(badges) => (
          <LongList
            items={badges.filter(matches).sort((a, b) => compareRules(a.rule, b.rule))}
            scrollKey={`${shelf} ${wanted}`}
            empty={
              <EmptyState
                icon="ribbon-outline"
                title={t('badges.admin.none')}
                text={t('badges.admin.noneText')}
              />
            }
            renderItem={(badge) => (
              <ListRow
                leading={<Medal badge={badge} size={44} />}
                title={badge.title}
                detail={t('badges.admin.holders', { count: badge.holders })}
                selected={isWide && badge.id === selected}
                onPress={() => open(badge.id)}
              />
            )}
          />
        )}
      </QueryState>
    </Screen>
  );
  return (
    <ListAndDetail
      list={list}
      selected={selected}
      detail={(id) => query.data && <BadgeForm id={id} all={query.data} />}
      placeholder={
        <EmptyState
          icon="ribbon-outline"
          title={t('badges.admin.choose')}
          text={t('badges.admin.chooseText')}
        />
      }
    />
  );
}
