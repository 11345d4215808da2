import type { UseQueryResult } from '@tanstack/react-query';
import type { Person, Specialty } from '@/domain/people/account';
import { useList } from '@/hooks/use-server-data';
import { t } from '@/locales/i18n';

export const PEOPLE_KEY = ['admin', 'people'];

export const usePeople = (): UseQueryResult<Person[]> => useList('/admin/people', { keep: true });

/** Until she has set up her account, a person is known only by her address. */
export const nameOf = ({ name, email }: Person): string => name ?? email;

/** By name, with deactivated accounts last. */
export const inOrder = (people: readonly Person[]): Person[] =>
  [...people].sort((a, b) => Number(b.active) - Number(a.active) || nameOf(a).localeCompare(nameOf(b)));

export const coachLine = (specialty: Specialty | null, count: number): string =>
  t('admin.coachWith', {
    count,
    title: t(specialty ? `people.specialty.${specialty}` : 'people.role.coach'),
  });
