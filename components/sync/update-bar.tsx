import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { watchUpdates } from '@/services/app-updates';
import { observable } from '@/services/observable';
import { Bar } from '../ui/bar';

const update = observable<(() => void) | undefined>(undefined);
watchUpdates(update.set);

/** Offers a newer version. Unsent changes and a workout in progress are on the device, so they outlast it. */
export function UpdateBar(): ReactNode {
  const { t } = useTranslation();
  const onPress = useSyncExternalStore(update.subscribe, update.get);
  return (
    onPress && (
      <Bar icon="sparkles" text={t('sync.updateReady')} action={{ title: t('sync.update'), onPress }} />
    )
  );
}
