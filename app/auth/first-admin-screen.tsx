import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { http } from '@/services/api';
import { session } from '@/store/session';
import { AuthFrame } from './auth-frame';
import { CredentialsForm } from './credentials-form';

export function FirstAdminScreen({ token, onDone }: { token: string; onDone(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <AuthFrame title={t('auth.firstAdminTitle')} text={t('auth.firstAdminText')}>
      <CredentialsForm
        isNew
        submitTitle={t('auth.becomeAdmin')}
        onSubmit={async (credentials) => {
          await session.signIn(await http('POST', '/auth/first-admin', { ...credentials, token }));
          onDone();
        }}
      />
      <Button variant="quiet" title={t('common.cancel')} onPress={onDone} />
    </AuthFrame>
  );
}
