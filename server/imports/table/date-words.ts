import { Info } from 'luxon';
import { plain } from './header';

const LANGUAGES = 'en de fr es it pt nl sv da nb pl ru tr'.split(' ');

/** What each word means in a date: a month's number, or 0 for a word that adds nothing, such as a weekday. */
function listWords(): Map<string, number> {
  const words = new Map<string, number>(
    'at of the de del um om a as kl uhr r г'.split(' ').map((word) => [word, 0]),
  );
  for (const locale of LANGUAGES) {
    for (const name of [...Info.weekdays('long', { locale }), ...Info.weekdays('short', { locale })])
      words.set(plain(name), 0);
  }
  // Months come second, as "mar" is March in English and Tuesday in French. English has the last word.
  for (const locale of [...LANGUAGES].reverse()) {
    for (const length of ['long', 'short'] as const) {
      for (const names of [Info.months(length, { locale }), Info.monthsFormat(length, { locale })])
        names.forEach((name, index) => words.set(plain(name), index + 1));
    }
  }
  return words.set('sept', 9).set('mrz', 3);
}

let words: Map<string, number> | undefined;

export const meaningOf = (word: string): number | undefined => (words ??= listWords()).get(word);
