import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { FormProblem } from '@/components/ui/form-problem';
import { Notice } from '@/components/ui/notice';
import { EmailField } from '@/components/ui/text-field';
import type { ScreenProps } from '@/constants/routes';
import { linkRequestSchema } from '@/domain/people/account';
import { useForm } from '@/hooks/use-form';
import { useServiceInfo } from '@/hooks/use-server-data';
import { http } from '@/services/api';
import { AuthFrame } from './auth-frame';

export function AskForLinkScreen({ route }: ScreenProps<'AskForLink'>): ReactNode {
  const { t } = useTranslation();
  const resetPassword = route.params.reason === 'password';
  const sendsMail = useServiceInfo()?.sendsMail;
  const [askedFor, setAskedFor] = useState<string>();
  const form = useForm({
    initialValues: { email: '', resetPassword },
    schema: linkRequestSchema,
    async onSubmit(body) {
      await http('POST', '/auth/magic', body);
      setAskedFor(body.email);
    },
  });

  return (
    <AuthFrame
      title={t(resetPassword ? 'auth.resetTitle' : 'auth.linkTitle')}
      text={t(resetPassword ? 'auth.resetText' : 'auth.linkText')}
    >
      <EmailField {...form.text('email')} enterKeyHint="send" />
      <FormProblem form={form} />
      {askedFor ? (
        <Notice
          tone={sendsMail ? 'success' : 'accent'}
          text={t(sendsMail ? 'auth.linkSent' : 'auth.linkInOutbox', { email: askedFor })}
        />
      ) : null}
      <Button
        title={t(askedFor ? 'auth.askAgain' : 'auth.askForLink')}
        busy={form.busy}
        onPress={form.submit}
      />
    </AuthFrame>
  );
}
