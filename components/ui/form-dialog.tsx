import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { Dialog } from './dialog';
import { LeaveDialog } from './leave-dialog';

interface Props {
  title: string;
  form: { submit(): void; busy: boolean; dirty: boolean };
  submitTitle?: string;
  onClose(): void;
  children: ReactNode;
}

export function FormDialog({ title, form, submitTitle, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const [leaving, setLeaving] = useState(false);
  // Escape and Android's Back are also pressed to put away a keyboard or a list. Only Cancel is sure.
  const askToClose = form.dirty ? () => setLeaving(true) : onClose;
  const footer = (
    <>
      <Button grow variant="secondary" title={t('common.cancel')} onPress={onClose} />
      <Button grow title={submitTitle ?? t('common.save')} busy={form.busy} onPress={form.submit} />
    </>
  );
  return (
    <Dialog title={title} onClose={askToClose} holdsInput={form.dirty} footer={footer}>
      {children}
      {leaving && <LeaveDialog onLeave={onClose} onStay={() => setLeaving(false)} />}
    </Dialog>
  );
}
