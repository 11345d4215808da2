import { Info } from 'luxon';
import { units } from './en/units';

const NO_BREAK_SPACE = '\u00a0';
const MONTHS = (['long', 'short'] as const).flatMap((length) => Info.months(length, { locale: 'en-US' }));
const WORDS = [...Object.values(units.symbol), ...units.counted, ...MONTHS];
const GAP = new RegExp(`(\\d) (?=(?:${WORDS.join('|')})\\b)`, 'g');

/** Stops a line from breaking between a number and its unit, or a day and its month. */
export const keepTogether = (text: string): string => text.replace(GAP, `$1${NO_BREAK_SPACE}`);
