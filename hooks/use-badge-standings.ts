import { useBadges } from '@/context/catalogues';
import { MEASURES } from '@/domain/badges/badge';
import { BADGE_EVIDENCE, evaluateBadges, type BadgeStanding } from '@/domain/badges/evaluate';
import { useHistory } from './use-history';
import { useRecordBook } from './use-record-book';

/** Worked out from the logs on the device, so a badge shows at once, offline too. In order of family, then of size. */
export function useBadgeStandings(): BadgeStanding[] {
  const ordered = [...useBadges()].sort(
    (a, b) =>
      MEASURES.indexOf(a.rule.measure) - MEASURES.indexOf(b.rule.measure) || a.rule.atLeast - b.rule.atLeast,
  );
  return evaluateBadges(ordered, useHistory(BADGE_EVIDENCE), useRecordBook());
}
