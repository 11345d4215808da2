import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useAccount } from '@/context/account';
import { HEARTBEAT_MS, type Room } from '@/domain/meetings/room';
import type { CallState } from '@/services/call-service';
import { keepAwake } from '@/services/keep-awake';

/** She is in the room for as long as its screen is on show. */
export function useCall(roomId: string): { call: CallState; room: UseQueryResult<Room>; rejoin(): void } {
  const { api, calls, queries } = useAccount();
  const isFocused = useIsFocused();
  const call = useSyncExternalStore(calls.onState, calls.state);
  const room = useQuery({
    queryKey: ['rooms', roomId],
    queryFn: () => api.request<Room>('GET', `/rooms/${roomId}`),
    enabled: isFocused,
    // Nobody announces a place that has lapsed.
    refetchInterval: ({ state }) => !state.data?.isClosed && HEARTBEAT_MS,
    gcTime: 0,
  });
  const stays = isFocused && !room.data?.isClosed;

  useEffect(() => {
    if (!stays) return;
    const stopListening = calls.onState(({ status }) => {
      if (status !== 'connected' && status !== 'refused') return;
      // A first look that is still under way began before she was in, so it is dropped.
      const queryKey = ['rooms', roomId];
      void queries.cancelQueries({ queryKey }).then(() => queries.invalidateQueries({ queryKey }));
    });
    void calls.join(roomId);
    return () => {
      stopListening();
      void calls.leave();
    };
  }, [calls, queries, roomId, stays]);

  // A phone that locks would stop her heartbeat.
  useEffect(() => (stays ? keepAwake() : undefined), [stays]);

  return { call, room, rejoin: () => void calls.join(roomId) };
}
