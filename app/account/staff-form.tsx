import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChooseOne } from '@/components/ui/choices';
import { FormProblem } from '@/components/ui/form-problem';
import { TextField } from '@/components/ui/text-field';
import { useAccount, useMe } from '@/context/account';
import { staffProfileSchema, type Me, type Role, type Specialty } from '@/domain/people/account';
import { useForm, type Form } from '@/hooks/use-form';
import { deviceTimeZone } from '@/services/device-zone';
import { SpecialtyField } from './specialty-field';

interface Values {
  name: string;
  specialty: Specialty | null;
  acceptingMembers: boolean;
}

export function useStaffForm(onSaved?: () => void): Form<Values> {
  const { api, store, queries } = useAccount();
  const { name, specialty, acceptingMembers } = useMe();
  return useForm({
    initialValues: { name: name ?? '', specialty, acceptingMembers },
    schema: staffProfileSchema,
    prepare: (input) => ({ ...input, timeZone: deviceTimeZone() }),
    async onSubmit(body) {
      const me = await api.request<Me>('PUT', '/me/staff-profile', body);
      await store.sync();
      queries.setQueryData(['me'], me);
      onSaved?.();
    },
  });
}

/** `role` is for an admin who edits someone else. */
export function StaffFields({ form, role }: { form: Form<Values>; role?: Role }): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  return (
    <>
      <TextField {...form.text('name')} label={t('fields.name')} autoComplete="name" />
      {(role ?? me.role) === 'coach' && (
        <>
          <SpecialtyField {...form.field('specialty')} />
          <ChooseOne
            {...form.field('acceptingMembers')}
            look="pills"
            label={t('people.takesMembers')}
            options={[true, false].map((value) => ({
              value,
              title: t(value ? 'common.yes' : 'people.notNow'),
            }))}
          />
        </>
      )}
      <FormProblem form={form} />
    </>
  );
}
