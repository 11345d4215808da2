import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Column } from '@/components/ui/stack';
import { Hint } from '@/components/ui/text';
import { openSettings } from '@/services/camera-access';

/** Where the app cannot open the settings, the link says how to reach them. */
export function CameraDenied(): ReactNode {
  const { t } = useTranslation();
  const [explained, setExplained] = useState(false);
  return (
    <Column gap="sm">
      <Notice tone="danger" title={t('photos.denied')} text={t('photos.deniedText')} />
      <Button
        variant="quiet"
        icon="settings-outline"
        title={t('photos.openSettings')}
        onPress={() => (openSettings ? void openSettings() : setExplained(true))}
      />
      {explained && <Hint role="status">{t('photos.siteSettings')}</Hint>}
    </Column>
  );
}
