import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Column } from '@/components/ui/stack';
import type { Me, Tokens } from '@/domain/people/account';
import { problemIn, type Problem } from '@/domain/problem';
import { describeProblem } from '@/locales/describe-problem';
import { http } from '@/services/api';
import { openInApp } from '@/services/incoming-link';
import { session } from '@/store/session';
import { AuthFrame } from './auth-frame';
import type { MailedLink } from './mailed-link';

/** Gives true when the account is left without a password. */
async function redeem(token: string): Promise<boolean> {
  const current = session.get();
  const api = current.status === 'signedIn' ? current.account.api : undefined;
  // Sent with a live sign-in of her own, the link only confirms her address and leaves her password alone.
  const signedIn = await api?.request('GET', '/me').then(
    () => true,
    (error: unknown) => (problemIn(error).code === 'unauthorized' ? false : Promise.reject(error)),
  );
  const tokens = await (api && signedIn ? api.request : http)<Tokens>('POST', '/auth/magic', { token });
  await session.signIn(tokens);
  const headers = { Authorization: `Bearer ${tokens.accessToken}` };
  return http<Me>('GET', '/me', undefined, { headers }).then(
    (me) => !me.hasPassword,
    () => false,
  );
}

/** The token is spent only on a press, so that a mail scanner cannot use it up, and so that she can choose the app. */
export function LinkScreen({
  link,
  onDone,
}: {
  link: MailedLink;
  onDone(choosePassword?: boolean): void;
}): ReactNode {
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<Problem>();
  const expired = problem?.code === 'linkExpired';

  function proceed(): void {
    setBusy(true);
    redeem(link.token).then(
      (lacksPassword) => onDone(link.resetsPassword || lacksPassword),
      (error: unknown) => {
        setProblem(problemIn(error));
        setBusy(false);
      },
    );
  }

  return (
    <AuthFrame title={t('auth.openLinkTitle')} text={t('auth.openLinkText')}>
      {problem && <Notice tone="danger" text={describeProblem(problem)} />}
      <Column>
        {!expired && <Button title={t('common.continue')} busy={busy} onPress={proceed} />}
        {!expired && openInApp && (
          <Button
            variant="secondary"
            icon="phone-portrait-outline"
            title={t('auth.openInApp')}
            onPress={() => openInApp?.(link.path)}
          />
        )}
        <Button
          variant={expired ? 'primary' : 'quiet'}
          title={t(expired ? 'auth.backToApp' : 'common.cancel')}
          onPress={() => onDone()}
        />
      </Column>
    </AuthFrame>
  );
}
