import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { Dialog } from './dialog';
import { Text } from './text';

interface Props {
  title: string;
  text: string;
  confirmTitle: string;
  cancelTitle?: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmDialog({
  title,
  text,
  confirmTitle,
  cancelTitle,
  destructive,
  busy,
  onConfirm,
  onCancel,
}: Props): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button grow variant="secondary" title={cancelTitle ?? t('common.cancel')} onPress={onCancel} />
      <Button
        grow
        variant={destructive ? 'danger' : 'primary'}
        title={confirmTitle}
        busy={busy}
        onPress={onConfirm}
      />
    </>
  );
  return (
    <Dialog title={title} onClose={onCancel} footer={footer}>
      <Text color="secondary">{text}</Text>
    </Dialog>
  );
}
