import { refuse } from '@/domain/problem';
import { clipped } from '../entries';
import { unitNamed, type ColumnUnit } from './header';
import type { Table } from './table';

type Mark = '.' | ',';

const PLAIN = /^\d+(\.(\d{1,2}|\d{4,}))?$/;
const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
const GROUPED = /^([1-9]\d{0,2}(?:([.,' ])\d{3})(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
/** "1,200" is 1200 in London and 1.2 in Berlin. */
const EITHER = /^[1-9]\d{0,2}([.,])\d{3}$/;

/** The decimal mark that the table's other numbers use, if they agree on one. */
function decimalMarkOf({ sample, delimiter }: Table): Mark | undefined {
  const marks = new Set<string>();
  for (const { cells } of sample) {
    for (const cell of cells) {
      const mark = /^\d+([.,])\d+$/.exec(cell)?.[1];
      if (mark && !EITHER.test(cell)) marks.add(mark);
    }
  }
  if (marks.size === 0 && delimiter === ',') return '.';
  return marks.size === 1 ? ([...marks][0] as Mark) : undefined;
}

export function unreadable(
  code: 'unreadableNumber' | 'unclearNumber' | 'unreadableDate' | 'unreadableCell',
  field: string,
  cell: string,
): never {
  return refuse(code, field, { found: clipped(cell, 40) });
}

export interface Amount {
  value: number;
  /** Given when the cell names one, as in "102.9 kg". */
  unit?: ColumnUnit;
}

/** Null for an empty cell. `neverThousands` settles "88,125" for something that cannot be that large. */
export type ReadAmount = (cell: string, field: string, neverThousands?: boolean) => Amount | null;

export function amountReader(table: Table): ReadAmount {
  const decimalMark = decimalMarkOf(table);

  function numberIn(digits: string, neverThousands: boolean): number | 'unclear' {
    const mark = EITHER.exec(digits)?.[1];
    if (mark && !neverThousands && !decimalMark) return 'unclear';
    const isDecimal = mark ? neverThousands || mark === decimalMark : DECIMAL.test(digits);
    if (isDecimal) return Number(digits.replace(',', '.'));
    const [, whole, , fraction = '0'] = GROUPED.exec(digits) ?? [];
    return whole ? Number(`${whole.replace(/\D/g, '')}.${fraction}`) : NaN;
  }

  return (cell, field, neverThousands = false) => {
    if (cell === '') return null;
    if (PLAIN.test(cell)) return { value: Number(cell) };
    const tidy = cell.normalize('NFKC').replace(/’/g, "'").replace('−', '-');
    const [, sign, digits = '', word] = /^([+-]?)(.*?\d\.?) ?(\p{L}+\.?)?$/u.exec(tidy.slice(0, 60)) ?? [];
    const unit = word ? unitNamed(word) : undefined;
    const value = numberIn(digits, neverThousands);
    if (value === 'unclear') unreadable('unclearNumber', field, cell);
    if (!Number.isFinite(value) || (word && !unit) || tidy.length > 60)
      unreadable('unreadableNumber', field, cell);
    return { value: sign === '-' ? 0 - value : value, unit };
  };
}
