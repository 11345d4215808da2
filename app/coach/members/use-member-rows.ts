import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount, useAccountState } from '@/context/account';
import type { RecordType } from '@/domain/records/history';
import { RECORD_TYPES } from '@/domain/records/registry';
import type { Row } from '@/domain/sync';
import { memberKey } from '@/store/stay-fresh';

// Most of her records are these, and none of them bears on her plans or workouts.
const DAILY_LOGS: RecordType[] = ['mealEntry', 'habitLog', 'measurement', 'stepCount'];

const PARTS = { main: RECORD_TYPES.filter((type) => !DAILY_LOGS.includes(type)), daily: DAILY_LOGS };

// A coach goes through many members in a day, each with years of history.
const KEPT_MS = 10 * 60_000;

/** Held in memory only: a member's health data is not left on her coach's device. */
export function useMemberRows(
  memberId: string,
  part: keyof typeof PARTS,
  enabled = true,
): UseQueryResult<Row[]> {
  const { api, queries } = useAccount();
  const epoch = useAccountState(({ position }) => position.epoch);
  const queryKey = [...memberKey(memberId), 'records', part, epoch];
  return useQuery({
    queryKey,
    async queryFn() {
      const held = queries.getQueryData<Row[]>(queryKey) ?? [];
      const path = `/members/${memberId}/records?types=${PARTS[part].join()}`;
      const changes = await api.list<Row>(path, held.at(-1)?.seq.toString());
      return changes.length > 0 ? held.concat(changes) : held;
    },
    enabled,
    gcTime: KEPT_MS,
    structuralSharing: false,
  });
}
