import { useDeferredValue } from 'react';
import { useBadges, useExercises } from '@/context/catalogues';
import { BADGE_EVIDENCE, evaluateBadges, type BadgeStanding, type Memory } from '@/domain/badges/evaluate';
import { useHistory } from './use-history';
import { useRecordBook } from './use-record-book';
import { useToday } from './use-today';

const TYPES = [...BADGE_EVIDENCE, 'userBadge'] as const;
// Shared, so that every screen reuses one reading of each measure.
const memory: Memory = new Map();

/** Worked out from the logs on the device, so a badge shows at once, offline too. */
export function useBadgeStandings(): BadgeStanding[] {
  const badges = useBadges();
  const history = useHistory(TYPES);
  const exercises = useExercises();
  const book = useRecordBook();
  const today = useToday();
  // The press that saved a log is painted first.
  const facts = useDeferredValue({ ...history, exercises, book, today });
  return evaluateBadges(badges, facts, memory);
}
