import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './confirm-dialog';

export function LeaveDialog({ onLeave, onStay }: { onLeave(): void; onStay(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      destructive
      title={t('common.leaveTitle')}
      text={t('common.leaveText')}
      confirmTitle={t('common.leave')}
      cancelTitle={t('common.stay')}
      onConfirm={onLeave}
      onCancel={onStay}
    />
  );
}
