import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { useMe } from '@/context/account';
import { SignOutButton } from '../account/sign-out-button';
import { StaffFields, useStaffForm } from '../account/staff-form';
import { AuthFrame } from './auth-frame';

export function StaffSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const { role } = useMe();
  const form = useStaffForm();
  return (
    <AuthFrame title={t('auth.staffTitle')} text={t(role === 'coach' ? 'auth.coachText' : 'auth.adminText')}>
      <StaffFields form={form} />
      <Button title={t('common.continue')} busy={form.busy} onPress={form.submit} />
      <SignOutButton variant="quiet" />
    </AuthFrame>
  );
}
