import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChooseOne } from '@/components/ui/choices';
import { FormProblem } from '@/components/ui/form-problem';
import { Select } from '@/components/ui/select';
import { TextField } from '@/components/ui/text-field';
import { useAccount, useMe } from '@/context/account';
import { SPECIALTIES, staffProfileSchema, type Me, type Specialty } from '@/domain/people/account';
import { useForm, type Form } from '@/hooks/use-form';
import { deviceTimeZone } from '@/services/device-zone';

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

export function StaffFields({ form }: { form: Form<Values> }): ReactNode {
  const { t } = useTranslation();
  const { role } = useMe();
  return (
    <>
      <TextField {...form.text('name')} label={t('fields.name')} autoComplete="name" />
      {role === 'coach' && (
        <>
          <Select
            {...form.field('specialty')}
            label={t('fields.specialty')}
            options={SPECIALTIES.map((value) => ({ value, title: t(`people.specialty.${value}`) }))}
          />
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
