import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { Main } from '@/components/ui/main';
import { Screen } from '@/components/ui/screen';
import { ErrorState } from '@/components/ui/states';
import { useSession } from '@/hooks/use-session';
import { forgetLink, openingUrl, watchLinks } from '@/services/incoming-link';
import { session } from '@/store/session';
import { AuthNavigator } from './auth/auth-navigator';
import { FirstAdminScreen } from './auth/first-admin-screen';
import { LinkScreen } from './auth/link-screen';
import { readMailedLink } from './auth/mailed-link';
import { SignedInLoader } from './signed-in-loader';

const signedOutQueries = new QueryClient();

/** Chooses what is on show: a mailed link, the way in, or the signed-in user's app. */
export function Gate(): ReactNode {
  const current = useSession();
  const [link, setLink] = useState(() => readMailedLink(openingUrl()));
  const [choosingPassword, setChoosingPassword] = useState(false);

  useEffect(() => watchLinks((url) => setLink(readMailedLink(url))), []);

  function closeLink(choosePassword = false): void {
    forgetLink();
    setChoosingPassword(choosePassword);
    setLink(null);
  }

  if (link) {
    return (
      <Main>
        {link.kind === 'first-admin' ? (
          <FirstAdminScreen token={link.token} onDone={closeLink} />
        ) : (
          <LinkScreen key={link.token} link={link} onDone={closeLink} />
        )}
      </Main>
    );
  }
  if (current.status === 'signedIn') {
    const onPasswordChosen = choosingPassword ? () => setChoosingPassword(false) : undefined;
    return (
      <SignedInLoader
        key={current.account.userId}
        account={current.account}
        onPasswordChosen={onPasswordChosen}
      />
    );
  }
  if (current.status === 'unreadable') {
    return (
      <Screen centered>
        <ErrorState problem={current.problem} onRetry={() => void session.restore()} />
      </Screen>
    );
  }
  return (
    <QueryClientProvider client={signedOutQueries}>
      <AuthNavigator />
    </QueryClientProvider>
  );
}
