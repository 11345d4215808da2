import { useLayoutEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { Screen } from '@/components/ui/screen';
import { ErrorState, QueryState } from '@/components/ui/states';
import { useAccountState } from '@/context/account';
import { SubjectProvider } from '@/context/subject';
import type { Row } from '@/domain/sync';
import { createReduxStore, START, updated } from '@/store/state';
import { useMemberRows } from './use-member-rows';

interface StoreProps {
  memberId: string;
  main: Row[];
  daily: Row[] | undefined;
  children(hasDailyLogs: boolean): ReactNode;
}

function MemberStore({ memberId, main, daily, children }: StoreProps): ReactNode {
  const [redux] = useState(() => {
    const store = createReduxStore();
    store.dispatch(updated({ rows: main }));
    return store;
  });
  // Read from the store, so that nothing is drawn between the logs arriving and their being in it.
  const hasDailyLogs = useSyncExternalStore(redux.subscribe, () => redux.getState().position.complete);
  useLayoutEffect(() => void redux.dispatch(updated({ rows: main })), [redux, main]);
  useLayoutEffect(() => {
    if (daily) redux.dispatch(updated({ rows: daily, position: { ...START, complete: true } }));
  }, [redux, daily]);
  return (
    <SubjectProvider isOwn={false} userId={memberId} redux={redux}>
      {children(hasDailyLogs)}
    </SubjectProvider>
  );
}

interface Props {
  memberId: string;
  /** `untilDailyLogs` is there to be shown in place of anything that reads her meals, habits, measurements or steps. */
  children(untilDailyLogs: ReactNode | undefined): ReactNode;
}

/**
 * Puts a member's records on show, read-only, so that her coach sees them through the member's own components.
 * Her daily logs follow the rest, so that her training does not wait for them.
 */
export function MemberRecords({ memberId, children }: Props): ReactNode {
  const epoch = useAccountState(({ position }) => position.epoch);
  const main = useMemberRows(memberId, 'main');
  const daily = useMemberRows(memberId, 'daily', main.data !== undefined);
  if (!main.data?.some(({ type }) => type === 'profile')) {
    return (
      <Screen centered>
        <QueryState query={main}>{() => <ErrorState problem={{ code: 'notFound' }} />}</QueryState>
      </Screen>
    );
  }
  return (
    <MemberStore key={`${memberId} ${epoch}`} memberId={memberId} main={main.data} daily={daily.data}>
      {(hasDailyLogs) =>
        children(hasDailyLogs ? undefined : <QueryState query={daily}>{() => null}</QueryState>)
      }
    </MemberStore>
  );
}
