import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { http } from '@/services/api';
import { session } from '@/store/session';
import { AuthFrame } from './auth-frame';
import { CredentialsForm } from './credentials-form';

export function SignUpScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <AuthFrame title={t('auth.signUpTitle')} text={t('auth.signUpText')}>
      <CredentialsForm
        isNew
        submitTitle={t('auth.signUp')}
        onSubmit={async (body) => session.signIn(await http('POST', '/auth/signup', body))}
      />
      <Button
        variant="quiet"
        title={t('auth.haveAccount')}
        onPress={() => navigation.dispatch(StackActions.replace('SignIn'))}
      />
    </AuthFrame>
  );
}
