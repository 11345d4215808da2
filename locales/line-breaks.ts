import { Info } from 'luxon';
import { units } from './en/units';

const NO_BREAK_SPACE = '\u00a0';
const MONTHS = (['long', 'short'] as const).flatMap((length) => Info.months(length, { locale: 'en-US' }));
const WORDS = [...Object.values(units.symbol), ...units.counted, ...MONTHS];
const PHRASE = new RegExp(`\\d (?:(?:${MONTHS.join('|')}) \\d{4}|${WORDS.join('|')})\\b`, 'g');

/** Stops a line from breaking between a number and its unit, or inside a date. */
export const keepTogether = (text: string): string =>
  text.replace(PHRASE, (phrase) => phrase.replaceAll(' ', NO_BREAK_SPACE));
