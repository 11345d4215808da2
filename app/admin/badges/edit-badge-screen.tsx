import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/screen';
import { QueryState } from '@/components/ui/states';
import type { ScreenProps } from '@/constants/routes';
import { BadgeForm } from './badge-form';
import { useManagedBadges } from './use-managed-badges';

export function EditBadgeScreen({ route }: ScreenProps<'EditBadge'>): ReactNode {
  const query = useManagedBadges();
  const { badgeId } = route.params;
  if (query.data) return <BadgeForm key={badgeId} id={badgeId} all={query.data} />;
  return (
    <Screen centered>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
