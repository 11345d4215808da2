import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ChooseOne } from '@/components/ui/choices';
import { CopyButton } from '@/components/ui/copy-button';
import { Dialog } from '@/components/ui/dialog';
import { FormDialog } from '@/components/ui/form-dialog';
import { FormProblem } from '@/components/ui/form-problem';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { EmailField } from '@/components/ui/text-field';
import { useAccount } from '@/context/account';
import { inviteSchema, STAFF_ROLES, type Invitation, type Invitee } from '@/domain/people/account';
import { useForm } from '@/hooks/use-form';
import { useServiceInfo } from '@/hooks/use-server-data';
import { SpecialtyField } from '../../account/specialty-field';
import { PEOPLE_KEY } from './use-people';

interface Props {
  invitee?: Invitee;
  onClose(): void;
}

export function InviteDialog({
  invitee = { email: '', role: 'coach', specialty: null },
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { api, queries } = useAccount();
  const sendsMail = useServiceInfo()?.sendsMail;
  const [made, setMade] = useState<Invitation & { email: string }>();
  const form = useForm({
    initialValues: invitee,
    schema: inviteSchema,
    async onSubmit(body) {
      const { link } = await api.request<Invitation>('POST', '/admin/invites', body);
      await queries.invalidateQueries({ queryKey: PEOPLE_KEY });
      setMade({ link, email: body.email });
    },
  });

  if (made) {
    return (
      <Dialog
        holdsInput
        title={t(sendsMail ? 'admin.inviteSent' : 'admin.passOn')}
        onClose={onClose}
        footer={<Button grow title={t('common.done')} onPress={onClose} />}
      >
        <Text color="secondary">{t(sendsMail ? 'admin.inviteSentText' : 'admin.passOnText', made)}</Text>
        <Text selectable bold variant="small">
          {made.link}
        </Text>
        <CopyButton title={t('admin.copyLink')} text={made.link} />
        <Notice icon="key-outline" text={t('admin.linkRules')} />
      </Dialog>
    );
  }
  return (
    <FormDialog title={t('admin.inviteTitle')} form={form} submitTitle={t('admin.invite')} onClose={onClose}>
      <EmailField {...form.text('email')} autoFocus autoComplete="off" />
      <ChooseOne
        {...form.field('role')}
        look="pills"
        label={t('fields.role')}
        options={STAFF_ROLES.map((value) => ({ value, title: t(`people.role.${value}`) }))}
      />
      {form.values.role === 'coach' && <SpecialtyField {...form.field('specialty')} />}
      {sendsMail === false && <Notice tone="accent" text={t('admin.noMail')} />}
      <FormProblem form={form} />
    </FormDialog>
  );
}
