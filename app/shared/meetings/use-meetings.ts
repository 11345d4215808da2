import type { UseQueryResult } from '@tanstack/react-query';
import { localDate } from '@/domain/calendar';
import type { Appointment, Clock } from '@/domain/meetings/meeting';
import type { Role } from '@/domain/people/account';
import { useProfile } from '@/hooks/use-history';
import { useNow } from '@/hooks/use-now';
import { useSend } from '@/hooks/use-send';
import { useList } from '@/hooks/use-server-data';
import type { Reminder } from '@/services/notifier-types';

/** To the minute, on the reader's own wall clock. */
export function useClock(): Clock {
  const now = useNow();
  const zone = useProfile().timeZone;
  return { now, zone, today: localDate(now, zone) };
}

export const useAppointments = (): UseQueryResult<Appointment[]> => useList('/appointments', { keep: true });

export const useSessionWrites = (): ReturnType<typeof useSend> =>
  useSend('sessions', 'slots', 'experts', 'appointments');

export const useClassWrites = (): ReturnType<typeof useSend> => useSend('classes', 'appointments');

/** The way to her list of sessions, or of classes. */
export function meetingsTab(role: Role, kind: Appointment['kind']): NonNullable<Reminder['opens']> {
  const params = { view: kind === 'session' ? 'sessions' : 'classes' };
  return { name: 'Tabs', params: { screen: role === 'coach' ? 'Schedule' : 'Coach', params }, pop: true };
}
