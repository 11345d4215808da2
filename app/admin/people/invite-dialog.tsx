import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChooseOne } from '@/components/ui/choices';
import { FormDialog } from '@/components/ui/form-dialog';
import { FormProblem } from '@/components/ui/form-problem';
import { Notice } from '@/components/ui/notice';
import { EmailField } from '@/components/ui/text-field';
import { useAccount } from '@/context/account';
import { useToast } from '@/context/toast';
import { inviteSchema, STAFF_ROLES, type Specialty, type StaffRole } from '@/domain/people/account';
import { useForm } from '@/hooks/use-form';
import { useServiceInfo } from '@/hooks/use-server-data';
import { SpecialtyField } from '../../account/specialty-field';
import { PEOPLE_KEY } from './use-people';

interface Props {
  invitee?: { email: string; role: StaffRole; specialty: Specialty | null };
  onClose(): void;
}

export function InviteDialog({
  invitee = { email: '', role: 'coach', specialty: null },
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { api, queries } = useAccount();
  const sendsMail = useServiceInfo()?.sendsMail;
  const form = useForm({
    initialValues: invitee,
    schema: inviteSchema,
    async onSubmit(body) {
      await api.request('POST', '/admin/invites', body);
      await queries.invalidateQueries({ queryKey: PEOPLE_KEY });
      toast({ text: t(sendsMail ? 'admin.inviteSent' : 'admin.inviteInOutbox', { email: body.email }) });
      onClose();
    },
  });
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
