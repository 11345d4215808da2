import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { FormDialog } from '@/components/ui/form-dialog';
import { Notice } from '@/components/ui/notice';
import { Column } from '@/components/ui/stack';
import { useAccount } from '@/context/account';
import { staffEditSchema, type Person, type StaffRole } from '@/domain/people/account';
import { useAction } from '@/hooks/use-action';
import { useForm } from '@/hooks/use-form';
import { StaffFields } from '../../account/staff-form';
import { InviteDialog } from './invite-dialog';
import { nameOf, PEOPLE_KEY } from './use-people';

function EditDialog({ person, onClose }: { person: Person; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { api, queries } = useAccount();
  const { id, role, name, specialty, acceptingMembers } = person;
  const form = useForm({
    initialValues: { name: name ?? '', specialty, acceptingMembers },
    schema: staffEditSchema,
    async onSubmit(body) {
      await api.request('PUT', `/admin/staff/${id}`, body);
      await queries.invalidateQueries({ queryKey: PEOPLE_KEY });
      onClose();
    },
  });
  return (
    <FormDialog title={t('admin.edit')} form={form} onClose={onClose}>
      <StaffFields form={form} role={role} />
    </FormDialog>
  );
}

interface Props {
  person: Person;
  role: StaffRole;
  people: Person[];
}

export function StaffTools({ person, role, people }: Props): ReactNode {
  const { t } = useTranslation();
  const { api, queries, userId } = useAccount();
  const { run, busy } = useAction();
  const [dialog, setDialog] = useState<'edit' | 'invite' | 'deactivate'>();
  const close = (): void => setDialog(undefined);

  async function setActive(active: boolean): Promise<void> {
    await api.request('PUT', `/admin/staff/${person.id}/active`, { active }).finally(close);
    await queries.invalidateQueries({ queryKey: PEOPLE_KEY });
  }

  if (!person.active) {
    return (
      <Column>
        <Notice text={t('admin.deactivatedText')} />
        <Button
          variant="secondary"
          busy={busy}
          title={t('admin.reactivate')}
          onPress={() => run(() => setActive(true))}
        />
      </Column>
    );
  }

  const count = people.filter(({ coachId }) => coachId === person.id).length;
  const isCovered = people.some(({ id, acceptingMembers }) => acceptingMembers && id !== person.id);
  const consequences = [
    t(`admin.deactivateText.${role}`),
    count > 0 && t(isCovered ? 'admin.membersMove' : 'admin.membersWait', { count }),
  ];
  return (
    <Column>
      {person.name !== null && (
        <Button
          variant="secondary"
          icon="create-outline"
          title={t('admin.edit')}
          onPress={() => setDialog('edit')}
        />
      )}
      {!person.hasSignedIn && (
        <>
          <Notice text={t('admin.notJoined')} />
          <Button variant="secondary" title={t('admin.inviteAgain')} onPress={() => setDialog('invite')} />
        </>
      )}
      {person.id !== userId && (
        <Button variant="danger" title={t('admin.deactivate')} onPress={() => setDialog('deactivate')} />
      )}
      {dialog === 'edit' && <EditDialog person={person} onClose={close} />}
      {dialog === 'invite' && (
        <InviteDialog invitee={{ email: person.email, role, specialty: person.specialty }} onClose={close} />
      )}
      {dialog === 'deactivate' && (
        <ConfirmDialog
          destructive
          title={t('admin.deactivateTitle', { name: nameOf(person) })}
          text={consequences.filter(Boolean).join(' ')}
          confirmTitle={t('admin.deactivate')}
          busy={busy}
          onConfirm={() => run(() => setActive(false))}
          onCancel={close}
        />
      )}
    </Column>
  );
}
