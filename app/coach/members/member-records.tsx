import { useQuery } from '@tanstack/react-query';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { Screen } from '@/components/ui/screen';
import { ErrorState, QueryState } from '@/components/ui/states';
import { useAccount, useAccountState } from '@/context/account';
import { SubjectProvider } from '@/context/subject';
import type { Row } from '@/domain/sync';
import { createReduxStore, updated } from '@/store/state';
import { memberKey } from '@/store/stay-fresh';

interface Props {
  memberId: string;
  children: ReactNode;
}

function MemberStore({ memberId, rows, children }: Props & { rows: Row[] }): ReactNode {
  const [redux] = useState(() => {
    const store = createReduxStore();
    store.dispatch(updated({ rows }));
    return store;
  });
  useLayoutEffect(() => void redux.dispatch(updated({ rows })), [redux, rows]);
  return (
    <SubjectProvider isOwn={false} userId={memberId} redux={redux}>
      {children}
    </SubjectProvider>
  );
}

/** Puts a member's records on show, read-only, so that her coach sees them through the member's own components. */
export function MemberRecords({ memberId, children }: Props): ReactNode {
  const { api, queries } = useAccount();
  const epoch = useAccountState(({ position }) => position.epoch);
  const queryKey = [...memberKey(memberId), 'records', epoch];
  // Held in memory only: a member's health data is not left on her coach's device.
  const query = useQuery({
    queryKey,
    async queryFn() {
      const held = queries.getQueryData<Row[]>(queryKey) ?? [];
      return held.concat(await api.list<Row>(`/members/${memberId}/records`, held.at(-1)?.seq.toString()));
    },
    structuralSharing: false,
  });

  if (query.data?.some(({ type }) => type === 'profile')) {
    return (
      <MemberStore key={`${memberId} ${epoch}`} memberId={memberId} rows={query.data}>
        {children}
      </MemberStore>
    );
  }
  return (
    <Screen centered>
      <QueryState query={query}>{() => <ErrorState problem={{ code: 'notFound' }} />}</QueryState>
    </Screen>
  );
}
