import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useAccount } from '@/context/account';
import { useAction } from '@/hooks/use-action';
import { session } from '@/store/session';

// A last try at sending must not keep her waiting on a bad connection.
const LAST_TRY_MS = 2000;

export function SignOutButton({ variant = 'secondary' }: { variant?: 'secondary' | 'quiet' }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { run, busy } = useAction();
  const [atRisk, setAtRisk] = useState(0);

  async function signOutIfSafe(): Promise<void> {
    await Promise.race([account.store.sync(), new Promise((resolve) => setTimeout(resolve, LAST_TRY_MS))]);
    const { outbox, drafts } = account.store.redux.getState();
    const count =
      outbox.length +
      Object.values({ ...drafts, onboarding: undefined, seenReminders: undefined }).filter(Boolean).length;
    if (count > 0) setAtRisk(count);
    else await session.signOut(account);
  }

  return (
    <>
      <Button variant={variant} title={t('account.signOut')} busy={busy} onPress={() => run(signOutIfSafe)} />
      {atRisk > 0 && (
        <ConfirmDialog
          destructive
          title={t('account.unsentTitle')}
          text={t('account.unsentText', { count: atRisk })}
          confirmTitle={t('account.signOutAnyway')}
          cancelTitle={t('account.staySignedIn')}
          busy={busy}
          onConfirm={() => run(() => session.signOut(account))}
          onCancel={() => setAtRisk(0)}
        />
      )}
    </>
  );
}
