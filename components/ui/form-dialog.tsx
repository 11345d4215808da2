import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { Dialog } from './dialog';

interface Props {
  title: string;
  form: { submit(): void; busy: boolean; dirty: boolean };
  submitTitle?: string;
  onClose(): void;
  children: ReactNode;
}

export function FormDialog({ title, form, submitTitle, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button grow variant="secondary" title={t('common.cancel')} onPress={onClose} />
      <Button grow title={submitTitle ?? t('common.save')} busy={form.busy} onPress={form.submit} />
    </>
  );
  return (
    <Dialog title={title} onClose={onClose} holdsInput={form.dirty} footer={footer}>
      {children}
    </Dialog>
  );
}
