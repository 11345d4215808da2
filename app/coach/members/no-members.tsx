import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/states';
import { useMe } from '@/context/account';

export function NoMembers(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { acceptingMembers } = useMe();
  const openSettings = { title: t('account.settings'), onPress: () => navigation.navigate('Settings') };
  return (
    <EmptyState
      icon="people-outline"
      title={t('coach.noMembers')}
      text={t(acceptingMembers ? 'coach.noMembersText' : 'coach.notAcceptingText')}
      action={acceptingMembers ? undefined : openSettings}
    />
  );
}
