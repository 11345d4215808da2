import type { ComponentProps, ReactNode } from 'react';
import { useAction } from '@/hooks/use-action';
import { ConfirmDialog } from './confirm-dialog';

interface Props extends Omit<ComponentProps<typeof ConfirmDialog>, 'busy' | 'onConfirm' | 'onCancel'> {
  task(): Promise<unknown>;
  onClose(): void;
}

/** Asks, runs the task and closes. A failure shows as a toast. */
export function ConfirmAction({ task, onClose, ...dialog }: Props): ReactNode {
  const { run, busy } = useAction();
  return (
    <ConfirmDialog
      {...dialog}
      busy={busy}
      onConfirm={() => run(() => task().finally(onClose))}
      onCancel={onClose}
    />
  );
}
