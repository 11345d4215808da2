import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { FormProblem } from '@/components/ui/form-problem';
import { Screen } from '@/components/ui/screen';
import { Hint } from '@/components/ui/text';
import { PasswordField } from '@/components/ui/text-field';
import { useAccount, useMe } from '@/context/account';
import { useToast } from '@/context/toast';
import { MIN_PASSWORD_LENGTH, passwordChangeSchema } from '@/domain/people/account';
import { useForm } from '@/hooks/use-form';
import { useServiceInfo } from '@/hooks/use-server-data';

interface Props {
  title: string;
  /** A link has just proved who she is, so the old password is not asked for. */
  afterLink?: boolean;
  onDone(): void;
}

export function PasswordForm({ title, afterLink, onDone }: Props): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { api, queries } = useAccount();
  const { hasPassword } = useMe();
  const needsCurrent = hasPassword && !afterLink;
  // With neither mail nor a password, she would have no way back in.
  const mayWait = useServiceInfo()?.sendsMail || hasPassword;
  const linkText = t(mayWait ? 'account.passwordAfterLink' : 'account.passwordNeeded');
  const form = useForm({
    initialValues: { password: '', ...(needsCurrent && { currentPassword: '' }) },
    schema: passwordChangeSchema,
    async onSubmit(body) {
      await api.replaceTokens((request) => request('PUT', '/me/password', body));
      void queries.invalidateQueries({ queryKey: ['me'] });
      toast({ text: t('account.passwordSaved') });
      onDone();
    },
  });

  const footer = (
    <>
      {afterLink && mayWait && (
        <Button grow variant="secondary" title={t('common.notNow')} onPress={onDone} />
      )}
      <Button grow title={t('account.savePassword')} busy={form.busy} onPress={form.submit} />
    </>
  );
  return (
    <Screen title={title} width="narrowColumn" footer={footer}>
      <Hint>{afterLink ? linkText : t('account.passwordSignsOut')}</Hint>
      {needsCurrent && (
        <PasswordField {...form.text('currentPassword')} label={t('fields.currentPassword')} />
      )}
      <PasswordField
        {...form.text('password')}
        isNew
        label={t('account.newPassword')}
        hint={t('auth.passwordHint', { min: MIN_PASSWORD_LENGTH })}
      />
      <FormProblem form={form} />
    </Screen>
  );
}

export function PasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PasswordForm
      title={t(useMe().hasPassword ? 'account.changePassword' : 'account.choosePassword')}
      onDone={() => navigation.goBack()}
    />
  );
}
