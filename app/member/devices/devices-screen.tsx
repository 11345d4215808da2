import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { QueryState } from '@/components/ui/states';
import { localDate } from '@/domain/calendar';
import { FILE_FORMATS, type FileImport } from '@/domain/imports/files';
import { DEVICE_PROVIDERS, type DeviceLink } from '@/domain/imports/providers';
import { useProfile, useRecords } from '@/hooks/use-history';
import { useList } from '@/hooks/use-server-data';
import { formatDate } from '@/locales/dates';
import { facts } from '@/locales/prescription';
import { FILE_IMPORTS_PATH } from '@/services/file-import';
import { DeviceRow } from './device-row';
import { UndoImportButton } from './undo-import-button';
import { useHealthSource } from './use-health-source';

function PastImport({ id, format, importedAt, added, updated, progress }: FileImport): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useProfile();
  return (
    <ListRow
      title={t(`devices.format.${format}`)}
      detail={facts(
        formatDate(localDate(Date.parse(importedAt), timeZone), 'withYear'),
        t(`devices.count.${FILE_FORMATS[format]}`, { count: added + updated }),
        progress < 1 && t('devices.unfinished'),
      )}
      action={<UndoImportButton compact importId={id} format={format} />}
    />
  );
}

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const health = useHealthSource();
  const links = useList<DeviceLink>('/me/devices', { keep: true });
  const imports = useList<FileImport>(FILE_IMPORTS_PATH, { keep: true }).data ?? [];
  const ownCount = useRecords('ownExercise').filter(({ mergedInto }) => !mergedInto).length;

  return (
    <Screen title={t('devices.title')}>
      <Section title={t('devices.history')}>
        <Button
          icon="document-outline"
          title={t('devices.importFile')}
          onPress={() => navigation.navigate('Import')}
        />
        {ownCount > 0 && (
          <ListCard>
            <ListRow
              leading={<Icon name="git-merge-outline" />}
              title={t('devices.own.title')}
              detail={t('devices.own.count', { count: ownCount })}
              onPress={() => navigation.navigate('OwnExercises')}
            />
          </ListCard>
        )}
      </Section>

      <Section title={t('devices.linked')}>
        {health.isFake && <Notice text={t('devices.demoSource')} />}
        {health.access === 'unavailable' && <Notice text={t('devices.noSource')} />}
        <QueryState query={links}>
          {(all) => (
            <ListCard>
              {DEVICE_PROVIDERS.map((provider) => (
                <DeviceRow
                  key={provider}
                  provider={provider}
                  link={all.find((link) => link.provider === provider && link.status !== 'revoked')}
                  health={health}
                />
              ))}
            </ListCard>
          )}
        </QueryState>
      </Section>

      {imports.length > 0 && (
        <Section title={t('devices.pastImports')}>
          <ListCard>
            {imports.map((past) => (
              <PastImport key={past.id} {...past} />
            ))}
          </ListCard>
        </Section>
      )}
    </Screen>
  );
}
