import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FormStatus } from '@/hooks/use-form';
import { Notice } from './notice';

/** A failure that belongs to no one field. */
export function FormProblem({
  form,
}: {
  form: { failure: FormStatus | undefined; submit(): void };
}): ReactNode {
  const { t } = useTranslation();
  if (!form.failure) return null;
  const retry = form.failure.canRetry ? { title: t('common.retry'), onPress: form.submit } : undefined;
  return <Notice tone="danger" text={form.failure.text} action={retry} />;
}
