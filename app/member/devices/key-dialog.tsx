import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { CopyButton } from '@/components/ui/copy-button';
import { Dialog } from '@/components/ui/dialog';
import { Column } from '@/components/ui/stack';
import { Hint, Text } from '@/components/ui/text';
import type { NewDeviceLink } from '@/domain/imports/providers';
import { serverUrl } from '@/services/server-url';

export function KeyDialog({ link, onClose }: { link: NewDeviceLink; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const facts = [
    ['address', `${serverUrl}/imports`],
    ['provider', link.provider],
    ['key', link.key],
  ] as const;

  return (
    <Dialog
      holdsInput
      title={t('devices.key.title')}
      onClose={onClose}
      footer={<Button grow title={t('common.done')} onPress={onClose} />}
    >
      <Text color="secondary">{t('devices.key.text')}</Text>
      {facts.map(([name, value]) => (
        <Column key={name} gap="none">
          <Hint>{t(`devices.key.${name}`)}</Hint>
          <Text selectable bold variant="small">
            {value}
          </Text>
        </Column>
      ))}
      <CopyButton title={t('devices.key.copy')} text={link.key} />
    </Dialog>
  );
}
