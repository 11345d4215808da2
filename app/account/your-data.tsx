import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ChooseMany } from '@/components/ui/choices';
import { Dialog } from '@/components/ui/dialog';
import { FormProblem } from '@/components/ui/form-problem';
import { Section } from '@/components/ui/section';
import { Hint, Text } from '@/components/ui/text';
import { useAccount, useMe } from '@/context/account';
import { useToast } from '@/context/toast';
import { exportFileName } from '@/domain/people/export';
import { useAction } from '@/hooks/use-action';
import { useForm } from '@/hooks/use-form';
import { useToday } from '@/hooks/use-today';
import { saveExport } from '@/services/data-export';
import { session } from '@/store/session';

const confirmedSchema = z.object({ understood: z.array(z.boolean()).min(1) });

function DeleteAccountDialog({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const account = useAccount();
  const { role, email } = useMe();
  const form = useForm({
    initialValues: { understood: [] as boolean[] },
    schema: confirmedSchema,
    onSubmit: () => session.deleteAccount(account).then(() => toast({ text: t('account.deleted') })),
  });
  const footer = (
    <>
      <Button grow variant="secondary" title={t('account.keepAccount')} onPress={onClose} />
      <Button grow variant="danger" title={t('common.delete')} busy={form.busy} onPress={form.submit} />
    </>
  );
  return (
    <Dialog title={t('account.deleteTitle')} footer={footer} onClose={onClose}>
      <Text>{t(`account.deleteText.${role}`, { email })}</Text>
      <Hint>{t('account.exportFirst')}</Hint>
      <ChooseMany
        {...form.field('understood')}
        hideLabel
        error={form.field('understood').error && t('account.tickToDelete')}
        label={t('account.deleteAccount')}
        options={[{ value: true, title: t('account.understood') }]}
      />
      <FormProblem form={form} />
    </Dialog>
  );
}

export function YourData(): ReactNode {
  const { t } = useTranslation();
  const { api, store } = useAccount();
  const today = useToday();
  const { run, busy } = useAction();
  const [deleting, setDeleting] = useState(false);
  // The server makes the zip, so whatever is waiting on this device goes there first.
  const download = (): Promise<void> => store.sync().then(() => saveExport(api, exportFileName(today)));
  return (
    <Section title={t('account.yourData')}>
      <Card>
        <Hint>{t('account.exportText')}</Hint>
        <Button
          variant="secondary"
          icon="download-outline"
          title={t('account.export')}
          busy={busy}
          onPress={() => run(download)}
        />
        <Button variant="danger" title={t('account.deleteAccount')} onPress={() => setDeleting(true)} />
      </Card>
      {deleting && <DeleteAccountDialog onClose={() => setDeleting(false)} />}
    </Section>
  );
}
