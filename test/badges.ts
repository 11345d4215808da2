import { evaluateBadges } from '@/domain/badges/evaluate';
import { replayRecords } from '@/domain/training/personal-records';
import { builtInBadges } from '@/server/catalogue/badges';
import { library } from '@/server/catalogue/templates/examples';
import { historyOf } from './records';

export function factsOf(records, today = '2030-01-01') {
  const history = historyOf(records);
  return { ...history, today, exercises: library, book: replayRecords(history.workoutLog, library) };
}

export const standings = (records, { today, badges = builtInBadges } = {}) =>
  evaluateBadges(badges, factsOf(records, today));

export const standingOf = (code, records, options) =>
  standings(records, options).find(({ badge }) => badge.code === code);

export const earnedOn = (code, records) => standingOf(code, records).award?.date;
