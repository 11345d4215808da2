import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/stack';
import { http } from '@/services/api';
import { session } from '@/store/session';
import { AuthFrame } from './auth-frame';
import { CredentialsForm } from './credentials-form';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <AuthFrame title={t('auth.signInTitle')} text={t('auth.signInText')}>
      <CredentialsForm
        submitTitle={t('auth.signIn')}
        onSubmit={async (body) => session.signIn(await http('POST', '/auth/login', body))}
      />
      <Column gap="none">
        <Button
          variant="quiet"
          title={t('auth.mailMeLink')}
          onPress={() => navigation.navigate('AskForLink', { reason: 'sign-in' })}
        />
        <Button
          variant="quiet"
          title={t('auth.forgot')}
          onPress={() => navigation.navigate('AskForLink', { reason: 'password' })}
        />
      </Column>
    </AuthFrame>
  );
}
