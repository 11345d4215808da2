import { shallowEqual } from 'react-redux';
import { useSubject, useSubjectState } from '@/context/subject';
import type { History, RecordType, Stored } from '@/domain/records/history';
import { unitsOf, type Units } from '@/domain/units/convert';
import { selectHistory, selectorOf } from '@/store/selectors';

/** The records on show, with unsent changes laid over them. It changes only when one of these types does. */
export function useHistory<T extends RecordType>(types: readonly T[]): Pick<History, T> {
  return useSubjectState((state) => selectHistory(state, types), shallowEqual);
}

export function useRecords<T extends RecordType>(type: T): History[T] {
  return useSubjectState(selectorOf(type));
}

/** Screens behind a role's navigator always have one. */
export function useProfile(): Stored<'profile'> {
  const [profile] = useRecords('profile');
  if (!profile) throw new Error('The profile was read before it had loaded.');
  return profile;
}

/** Tells a coach whose page this is. A member needs no telling. */
export function useMemberName(): string | undefined {
  const { name } = useProfile();
  return useSubject().isOwn ? undefined : name;
}

/** Options for `t` that pick a string's `_coach` form, where it would otherwise speak to the member. */
export function useVoice(): { context: 'coach' | undefined } {
  return { context: useSubject().isOwn ? undefined : 'coach' };
}

export function useUnits(): Units {
  return unitsOf(useProfile());
}
