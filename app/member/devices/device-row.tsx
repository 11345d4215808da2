import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { IconDisc, type IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Column } from '@/components/ui/stack';
import { Hint } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { useAccount } from '@/context/account';
import { useToast } from '@/context/toast';
import { localDate, localTime } from '@/domain/calendar';
import type { DeviceLink, DeviceProvider, NewDeviceLink } from '@/domain/imports/providers';
import { useAction } from '@/hooks/use-action';
import { useProfile } from '@/hooks/use-history';
import { formatDate } from '@/locales/dates';
import { readsFromSource, syncFrom } from '@/services/health-source';
import { KeyDialog } from './key-dialog';
import type { Health } from './use-health-source';

const ICONS: Record<DeviceProvider, IconName> = {
  watch: 'watch-outline',
  healthPlatform: 'heart-outline',
  wearable: 'fitness-outline',
  scale: 'scale-outline',
  nutritionApp: 'restaurant-outline',
};

function LastSync({ lastSyncAt }: DeviceLink): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useProfile();
  if (!lastSyncAt) return <Hint>{t('devices.neverSynced')}</Hint>;
  const at = Date.parse(lastSyncAt);
  const date = formatDate(localDate(at, timeZone), 'withYear');
  return <Hint>{t('devices.lastSync', { date, time: localTime(at, timeZone) })}</Hint>;
}

interface Props {
  provider: DeviceProvider;
  /** Undefined while it is not linked. */
  link: DeviceLink | undefined;
  health: Health;
}

export function DeviceRow({ provider, link, health }: Props): ReactNode {
  const { t } = useTranslation();
  const { api, queries } = useAccount();
  const toast = useToast();
  const [linking, syncing] = [useAction(), useAction()];
  const [issued, setIssued] = useState<NewDeviceLink>();
  const [confirming, setConfirming] = useState(false);
  const title = t(`devices.provider.${provider}.title`);
  const hasSource = readsFromSource(provider) && health.access !== 'unavailable';
  const isDenied = hasSource && health.access === 'denied';
  const path = `/me/devices/${provider}`;
  const refresh = (): Promise<void> => queries.invalidateQueries({ queryKey: ['me', 'devices'] });

  async function sync(): Promise<void> {
    if ((await health.requestAccess()) !== 'granted') return;
    const count = await syncFrom(health.source, provider, api).finally(refresh);
    toast({ text: t('devices.synced', { count }) });
  }

  async function connect(): Promise<void> {
    const access = hasSource ? await health.requestAccess() : 'unavailable';
    if (access === 'denied') return;
    const made = await api.request<NewDeviceLink>('POST', path);
    if (access === 'granted') return sync();
    setIssued(made);
    await refresh();
  }

  async function disconnect(): Promise<void> {
    setConfirming(false);
    await api.request('DELETE', path);
    await refresh();
  }

  const action = link ? 'unlink' : 'link';
  return (
    <>
      <ListRow
        leading={<IconDisc name={ICONS[provider]} />}
        title={title}
        detail={link ? undefined : t(`devices.provider.${provider}.sends`)}
        action={
          <Button
            compact
            variant={link ? 'quiet' : 'secondary'}
            title={t(`devices.${action}`)}
            label={t(`devices.${action}Named`, { title })}
            busy={linking.busy}
            onPress={() => (link ? setConfirming(true) : linking.run(connect))}
          />
        }
      >
        {link && <LastSync {...link} />}
        {(link || isDenied) && (
          <Column gap="xs" align="flex-start" style={{ marginTop: space.xs }}>
            <Chip
              tone={isDenied || link?.error ? 'danger' : 'success'}
              text={t(`devices.status.${isDenied ? 'denied' : link?.error ? 'error' : 'linked'}`)}
            />
            {(isDenied || link?.error) && <Hint>{isDenied ? t('devices.deniedText') : link?.error}</Hint>}
            {link && hasSource && (
              <Button
                compact
                variant="secondary"
                icon="sync"
                title={t('devices.syncNow')}
                label={t('common.labelled', { label: t('devices.syncNow'), value: title })}
                busy={syncing.busy}
                onPress={() => syncing.run(sync)}
                style={{ marginTop: space.xs }}
              />
            )}
          </Column>
        )}
      </ListRow>
      {issued && <KeyDialog link={issued} onClose={() => setIssued(undefined)} />}
      {confirming && (
        <ConfirmDialog
          destructive
          title={t('devices.unlinkNamed', { title })}
          text={t('devices.unlinkText')}
          confirmTitle={t('devices.unlink')}
          onConfirm={() => linking.run(disconnect)}
          onCancel={() => setConfirming(false)}
        />
      )}
    </>
  );
}
