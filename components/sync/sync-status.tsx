import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useAccountState } from '@/context/account';
import { describeProblem } from '@/locales/describe-problem';
import { selectPending, selectRejected } from '@/store/selectors';
import { Bar } from '../ui/bar';

/** Says when changes are waiting or were refused, and is otherwise silent. */
export function SyncStatus(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const { store } = useAccount();
  const problem = useAccountState((state) => state.syncProblem);
  const pending = useAccountState((state) => (state.syncProblem ? selectPending(state).length : 0));
  const rejected = useAccountState((state) => selectRejected(state).length);

  if (rejected > 0 && route.name !== 'Unsaved') {
    const review = { title: t('sync.review'), onPress: () => navigation.navigate('Unsaved') };
    return (
      <Bar
        icon="alert-circle"
        color="danger"
        text={t('sync.rejected', { count: rejected })}
        action={review}
      />
    );
  }
  // A workout in progress needs no connection, and the player needs the room.
  if (!problem || route.name === 'Player') return null;
  const text = [describeProblem(problem), pending > 0 && t('sync.waiting', { count: pending })]
    .filter(Boolean)
    .join(' ');
  return (
    <Bar
      icon="cloud-offline-outline"
      text={text}
      action={{ title: t('common.retry'), onPress: () => void store.sync() }}
    />
  );
}
