import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { createElement, useEffect, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Provider } from 'react-redux';
import { Screen } from '@/components/ui/screen';
import { ErrorState, LoadingState } from '@/components/ui/states';
import { AccountContext, MeContext, useAccount, useAccountState } from '@/context/account';
import { BadgesContext, ExercisesContext } from '@/context/catalogues';
import { SubjectProvider } from '@/context/subject';
import type { Badge } from '@/domain/badges/badge';
import { byId } from '@/domain/collections';
import type { Me } from '@/domain/people/account';
import { problemIn } from '@/domain/problem';
import type { Exercise } from '@/domain/training/exercise';
import { useRecords } from '@/hooks/use-history';
import { useList } from '@/hooks/use-server-data';
import type { Account } from '@/store/account';
import { stayFresh } from '@/store/stay-fresh';
import { PasswordForm } from './account/password-screen';
import { SignOutButton } from './account/sign-out-button';
import { AdminNavigator } from './admin/admin-navigator';
import { StaffSetupScreen } from './auth/staff-setup-screen';
import { CoachNavigator } from './coach/coach-navigator';
import { MemberNavigator } from './member/member-navigator';
import { OnboardingNavigator } from './member/onboarding/onboarding-navigator';

// Modules run when first named, so a member never runs the staff's.
function navigatorFor({ role, onboarded }: Me): ComponentType {
  if (role === 'member') return onboarded ? MemberNavigator : OnboardingNavigator;
  if (!onboarded) return StaffSetupScreen;
  return role === 'coach' ? CoachNavigator : AdminNavigator;
}

interface Props {
  /** Given after a mailed link, when she should be offered a new password first. */
  onPasswordChosen?(): void;
}

const waiting = (
  <Screen centered>
    <LoadingState />
  </Screen>
);

function RoleGuard({ onPasswordChosen }: Props): ReactNode {
  const { t } = useTranslation();
  const { api, store, queries } = useAccount();
  const me = useQuery({
    queryKey: ['me'],
    queryFn: () => api.request<Me>('GET', '/me'),
    meta: { keep: true },
  });
  const exercises = useList<Exercise>('/exercises', { keep: true });
  const badges = useList<Badge>('/badges', { keep: true });
  const exerciseList = exercises.data;
  const exerciseLookup = exerciseList && byId(exerciseList);
  const complete = useAccountState(({ position }) => position.complete);
  const syncProblem = useAccountState((state) => state.syncProblem);
  const hasProfile = useRecords('profile').length > 0;

  if (!me.data || !exerciseLookup || !badges.data || !complete || (me.data.onboarded && !hasProfile)) {
    const failed = [me, exercises, badges].find(({ error, isFetching }) => error && !isFetching);
    const problem = failed ? problemIn(failed.error) : syncProblem;
    if (!problem) return waiting;
    return (
      <Screen centered width="narrowColumn">
        <ErrorState
          problem={problem}
          onRetry={() => void Promise.all([store.sync(), queries.invalidateQueries()])}
        />
        <SignOutButton variant="quiet" />
      </Screen>
    );
  }

  return (
    <MeContext value={me.data}>
      <ExercisesContext value={exerciseLookup}>
        <BadgesContext value={badges.data}>
          {onPasswordChosen ? (
            <PasswordForm afterLink title={t('account.choosePassword')} onDone={onPasswordChosen} />
          ) : (
            createElement(navigatorFor(me.data))
          )}
        </BadgesContext>
      </ExercisesContext>
    </MeContext>
  );
}

export function SignedIn({ account, ...rest }: Props & { account: Account }): ReactNode {
  useEffect(() => stayFresh(account), [account]);
  const { redux } = account.store;
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queries}>
        <Provider store={redux}>
          <SubjectProvider isOwn userId={account.userId} redux={redux}>
            <RoleGuard {...rest} />
          </SubjectProvider>
        </Provider>
      </QueryClientProvider>
    </AccountContext>
  );
}
