import { daysBetween, localDate, localTime, type IsoDate } from '@/domain/calendar';
import type { Appointment, Clock, Span } from '@/domain/meetings/meeting';
import type { Specialty } from '@/domain/people/account';
import { formatDate } from './dates';
import { t } from './i18n';

export function formatDay(date: IsoDate, today: IsoDate): string {
  const ahead = daysBetween(today, date);
  if (ahead === 0) return t('common.today');
  if (Math.abs(ahead) === 1) return t(ahead > 0 ? 'meetings.tomorrow' : 'meetings.yesterday');
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'medium' : 'withYear');
}

export const formatTimes = ({ start, end }: Span, zone: string): string =>
  t('meetings.times', { start: localTime(start, zone), end: localTime(end, zone) });

/** "Tomorrow, 14:00–14:30" for a span, or "Today, 09:12" for a moment. */
export function formatWhen(when: Span | number, { zone, today }: Omit<Clock, 'now'>): string {
  const isMoment = typeof when === 'number';
  return t('meetings.when', {
    day: formatDay(localDate(isMoment ? when : when.start, zone), today),
    time: isMoment ? localTime(when, zone) : formatTimes(when, zone),
  });
}

export const formatZone = (zone: string): string => t('meetings.zone', { zone: zone.replaceAll('_', ' ') });

export const specialtyOf = ({ specialty }: { specialty: Specialty | null }): string =>
  t(specialty ? `people.specialty.${specialty}` : 'people.role.coach');

export const titleOfMeeting = ({ kind, title }: Pick<Appointment, 'kind' | 'title'>): string =>
  kind === 'session' ? t('meetings.sessionWith', { name: title }) : title;
