import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useUnits } from '@/hooks/use-history';
import { formatLoad } from '@/locales/amounts';

export function SurprisingLoadDialog({
  weightKg,
  ...answers
}: {
  weightKg: number;
  onConfirm(): void;
  onCancel(): void;
}): ReactNode {
  const { t } = useTranslation();
  const load = formatLoad(weightKg, useUnits());
  return (
    <ConfirmDialog
      {...answers}
      title={t('common.isThatRight')}
      text={t('player.surprisingLoad', { load })}
      confirmTitle={t('player.yesLogIt')}
      cancelTitle={t('player.changeIt')}
    />
  );
}
