import type { IsoDate } from '@/domain/calendar';
import type { DateOrder, FileAnswers } from '@/domain/imports/files';
import { refuse } from '@/domain/problem';
import { meaningOf } from './date-words';
import { plainWords, type Column } from './header';
import { unreadable } from './numbers';
import { cellOf, type Row, type Table } from './table';

const CLOCK =
  /(?:T|\b)(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,]\d+)?)?\s?(?:([ap])\.? ?m\b\.?)?\s?(?:(?:UTC|GMT)?([+-]\d\d):?(\d\d)?|(Z|UTC|GMT))?/i;
const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const LONGEST = 80;
const SERIAL_OF_1970 = 25_569;

const two = (value: number | string): string => String(value).padStart(2, '0');

function dateOf(year: string, month: number | string, day: string): IsoDate | undefined {
  if (!/^((19|20)?\d\d)$/.test(year)) return undefined;
  const date = `${year.padStart(4, '20')}-${two(month)}-${two(day)}`;
  const ms = Date.parse(date);
  return !Number.isNaN(ms) && new Date(ms).toISOString().startsWith(date) ? date : undefined;
}

/** What a date means in each order. Most spellings mean the same in both. */
type Readings = Record<DateOrder, IsoDate | undefined>;
const either = (date?: IsoDate): Readings => ({ dmy: date, mdy: date });

function readingsOf(text: string): Readings {
  const spaced = text
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
    .replace(/(\d+)[月월]/, (_, month: string) => ` ${MONTHS[Number(month) - 1]} `)
    .replace(/(?<=\d)(st|nd|rd|th)\b|[年日년일]/gi, ' ');
  const words = plainWords(spaced.replace(/\d+/g, ' $& '));
  const numbers = words.filter((word) => /^\d+$/.test(word));
  const meanings = words.filter((word) => !numbers.includes(word)).map(meaningOf);
  const [month, ...otherMonths] = meanings.filter(Boolean);
  if (meanings.includes(undefined) || otherMonths.length > 0 || numbers.length !== (month ? 2 : 3))
    return either();
  const [a = '', b = '', c = ''] = numbers;
  if (month) return either(a.length === 4 ? dateOf(a, month, b) : dateOf(b, month, a));
  if (a.length === 4) return either(dateOf(a, b, c));
  // "26-09-03" could start with its year, too.
  if (c.length === 2 && text.includes('-')) return either();
  return { dmy: dateOf(c, b, a), mdy: dateOf(c, a, b) };
}

function timeOf([
  ,
  hour = '',
  minute = '',
  second = '00',
  half,
  zoneHours,
  zoneMinutes = '00',
  utc,
]: string[]): string | undefined {
  if (Number(hour) > (half ? 12 : 23) || minute > '59' || second > '59') return undefined;
  const hours = half ? (Number(hour) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : hour;
  return `${two(hours)}:${minute}:${second}${zoneHours ? `${zoneHours}:${zoneMinutes}` : utc ? 'Z' : ''}`;
}

/** A spreadsheet that has lost a cell's format shows its date as days since 1899, with the time as a fraction. */
function spelledOut(cell: string): string {
  if (!/^[34]\d{4}([.,]\d+)?$/.test(cell)) return cell;
  const seconds = Math.round((Number(cell.replace(',', '.')) - SERIAL_OF_1970) * 86_400);
  return new Date(seconds * 1000).toISOString().slice(0, cell.length > 5 ? 19 : 10);
}

function split(cell: string): { clock: string[] | null; rest: string } {
  const text = spelledOut(cell.slice(0, LONGEST).normalize('NFKC'));
  return { clock: CLOCK.exec(text), rest: text.replace(CLOCK, ' ').trim() };
}

/** The order that the file's own dates show, such as by a 17th. Undefined if they show neither, or both. */
async function orderShown(table: Table, column: Column): Promise<DateOrder | undefined> {
  const shown = new Set<DateOrder>();
  let [matters, last] = [false, ''];
  function inspect(row: Row): void {
    const cell = cellOf(row, column);
    if (cell === last || /^\d{4}/.test(cell)) return;
    last = cell;
    const { dmy, mdy } = readingsOf(split(cell).rest);
    matters ||= dmy !== mdy;
    if (!dmy !== !mdy) shown.add(dmy ? 'dmy' : 'mdy');
  }
  table.sample.forEach(inspect);
  // Most files spell their dates so that order never comes into it, and are spared this pass.
  if (matters) await table.scan(inspect);
  return shown.size === 1 ? [...shown][0] : undefined;
}

/** Either part may be missing. A time keeps its offset, if it has one. */
export interface Moment {
  date?: IsoDate;
  time?: string;
}

export async function momentReader(
  table: Table,
  column: Column,
  answers: FileAnswers,
): Promise<(cell: string) => Moment> {
  const order = (await orderShown(table, column)) ?? answers.dateOrder;
  const choose = (readings: Readings): IsoDate | undefined =>
    order || readings.dmy === readings.mdy ? readings[order ?? 'dmy'] : refuse('needsDateOrder', 'file');
  // Rows come in runs of the same start or end.
  const recent = new Map<string, Moment>();
  function read(cell: string): Moment {
    const { clock, rest } = split(cell);
    const fail = (): never => unreadable('unreadableDate', 'date', cell);
    return {
      date: rest ? (choose(readingsOf(rest)) ?? fail()) : undefined,
      time: clock ? (timeOf(clock) ?? fail()) : undefined,
    };
  }
  return (cell) => {
    const moment = recent.get(cell) ?? read(cell);
    if (recent.size > 8) recent.clear();
    recent.set(cell, moment);
    return moment;
  };
}

/** ISO 8601. A date alone is taken at noon, which no clock change moves to another day. */
export const isoOf = ({ date, time = '12:00:00' }: Moment): string =>
  `${date ?? refuse('required', 'date')}T${time}`;

/** For ids. Saving a file from a spreadsheet drops its seconds, and must not make its rows look new. */
export const toTheMinute = (iso: string): string => iso.slice(0, 16);
