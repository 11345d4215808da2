import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Button } from '@/components/ui/button';
import { FormProblem } from '@/components/ui/form-problem';
import { EmailField, PasswordField } from '@/components/ui/text-field';
import { logInSchema, MIN_PASSWORD_LENGTH, signUpSchema } from '@/domain/people/account';
import { useForm } from '@/hooks/use-form';

interface Props {
  isNew?: boolean;
  submitTitle: string;
  onSubmit(credentials: { email: string; password: string }): Promise<void>;
}

export function CredentialsForm({ isNew, submitTitle, onSubmit }: Props): ReactNode {
  const { t } = useTranslation();
  const password = useRef<TextInput>(null);
  const form = useForm({
    initialValues: { email: '', password: '' },
    schema: isNew ? signUpSchema : logInSchema,
    onSubmit,
  });
  return (
    <>
      <EmailField
        {...form.text('email')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => password.current?.focus()}
      />
      <PasswordField
        {...form.text('password')}
        ref={password}
        isNew={isNew}
        label={t('fields.password')}
        hint={isNew ? t('auth.passwordHint', { min: MIN_PASSWORD_LENGTH }) : undefined}
        enterKeyHint="go"
      />
      <FormProblem form={form} />
      <Button title={submitTitle} busy={form.busy} onPress={form.submit} />
    </>
  );
}
