import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useAccount } from '@/context/account';
import { useToast } from '@/context/toast';
import { MINUTE_MS } from '@/domain/calendar';
import type { FileFormat } from '@/domain/imports/files';
import { useAction } from '@/hooks/use-action';
import { FILE_IMPORTS_PATH } from '@/services/file-import';

interface Props {
  importId: string;
  format: FileFormat;
  /** For a row in a list. */
  compact?: boolean;
  onUndone?(): void;
}

export function UndoImportButton({ importId, format, compact, onUndone }: Props): ReactNode {
  const { t } = useTranslation();
  const { api, store, queries } = useAccount();
  const toast = useToast();
  const { run, busy } = useAction();
  const [confirming, setConfirming] = useState(false);

  async function undo(): Promise<void> {
    setConfirming(false);
    await api.request('DELETE', `${FILE_IMPORTS_PATH}/${importId}`, undefined, { timeout: 2 * MINUTE_MS });
    await Promise.all([store.sync(), queries.invalidateQueries({ queryKey: ['me', 'file-imports'] })]);
    toast({ text: t('devices.undone') });
    onUndone?.();
  }

  return (
    <>
      <Button
        compact={compact}
        grow={!compact}
        variant={compact ? 'quiet' : 'secondary'}
        title={t('common.undo')}
        label={t('devices.undoNamed', { title: t(`devices.format.${format}`) })}
        busy={busy}
        onPress={() => setConfirming(true)}
      />
      {confirming && (
        <ConfirmDialog
          destructive
          title={t('devices.undoTitle')}
          text={t('devices.undoText')}
          confirmTitle={t('common.undo')}
          onConfirm={() => run(undo)}
          onCancel={() => setConfirming(false)}
        />
      )}
    </>
  );
}
