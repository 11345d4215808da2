import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { WaitingReports } from '../moderation/waiting-reports';

const PLACES = [
  { name: 'Exercises', icon: 'barbell-outline' },
  { name: 'Communities', icon: 'chatbox-ellipses-outline' },
  { name: 'Settings', icon: 'settings-outline' },
] as const;

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('tabs.More')}>
      <ListCard>
        {PLACES.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconDisc name={icon} />}
            title={t(name === 'Settings' ? 'account.settings' : `tabs.${name}`)}
            detail={t(`more.${name}`)}
            trailing={name === 'Communities' && <WaitingReports />}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
