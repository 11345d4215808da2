import { finished } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import { parse, type Options } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import { MAX_FILE_LINES, type FileAnswers, type FileFormat, type Omission } from '@/domain/imports/files';
import { refuse } from '@/domain/problem';
import type { Findings } from '../entries';
import { piecesOf } from '../pace';
import { Header, type Column } from './header';

export interface Row {
  line: number;
  cells: string[];
}

export interface Table {
  header: Header;
  delimiter: string;
  /** The first rows, which show how the file writes its numbers and dates. */
  sample: Row[];
  /** Visits every row under the header that holds anything. */
  scan(visit: (row: Row) => void): Promise<void>;
}

export interface TableFormat {
  format: FileFormat;
  /** Gives the reader for a table with this header, or undefined if it is not of this format. */
  recognise(
    header: Header,
    firstRow: readonly string[],
  ): ((table: Table, answers: FileAnswers, findings: Findings) => Promise<void>) | undefined;
}

const DELIMITERS = [',', ';', '\t', '|'];
const HEAD_LENGTH = 16_384;
const MOST_ROWS_ABOVE_HEADER = 30;
const ROWS_SAMPLED = 500;
const MOST_ROW_LENGTH = 20_000;

const OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: MOST_ROW_LENGTH,
};

/** The header is the first row that some format knows, split at some separator. That settles the separator too. */
export function findHeader(text: string, formats: readonly TableFormat[]) {
  for (const delimiter of DELIMITERS) {
    const options = { ...OPTIONS, delimiter, skip_records_with_error: true, to: MOST_ROWS_ABOVE_HEADER };
    const head = parseAtOnce(text.slice(0, HEAD_LENGTH), options).map((row) =>
      row.map((cell) => cell.trim()),
    );
    for (const [position, titles] of head.entries()) {
      const header = new Header(titles);
      const firstRow = head.slice(position + 1).find((row) => row.some(Boolean)) ?? [];
      for (const { format, recognise } of formats) {
        const read = recognise(header, firstRow);
        if (read) return { format, read, header, titles, delimiter, position };
      }
    }
  }
  return undefined;
}

const breaksIn = (cell: string): number => cell.match(/\r\n?|\n/g)?.length ?? 0;

type Start = NonNullable<ReturnType<typeof findHeader>>;

/** Rows are handed over as they are parsed and never kept, since they take many times the room of their text. */
async function scan(
  text: string,
  { titles, delimiter, position }: Start,
  visit: (row: Row) => void,
  most = Infinity,
): Promise<void> {
  let [line, seen, visited, sinceRow] = [1, 0, 0, 0];
  const records: string[][] = [];
  const parser = parse({ ...OPTIONS, delimiter }).on('data', (record: string[]) => records.push(record));
  const parsed = finished(parser).then(
    () => true,
    () => false,
  );
  function drain(): void {
    for (const record of records.splice(0)) {
      sinceRow = 0;
      const cells = record.map((cell) => cell.trim());
      // Exports that were joined end to end repeat the header.
      const isRow = seen++ > position && cells.some(Boolean) && cells.some((cell, at) => cell !== titles[at]);
      if (isRow) {
        visited++;
        visit({ line, cells });
      }
      line += 1 + breaksIn(record.join());
    }
    if (line > MAX_FILE_LINES) refuse('fileTooLong', 'file', { max: MAX_FILE_LINES });
  }

  for (const piece of piecesOf(text)) {
    if (!parser.writable) break;
    // The parser's own limit counts what is in the cells, and so misses a row of millions of empty ones.
    if (sinceRow > 2 * MOST_ROW_LENGTH) refuse('rowTooLong', 'file', { line });
    sinceRow += piece.length;
    parser.write(piece);
    await setImmediate();
    drain();
    if (visited >= most) return;
  }
  parser.end();
  const isWhole = await parsed;
  drain();
  if (!isWhole) refuse('unclosedQuote', 'file', { line });
}

export async function openTable(text: string, start: Start): Promise<Table> {
  const sample: Row[] = [];
  await scan(text, start, (row) => sample.push(row), ROWS_SAMPLED);
  return {
    header: start.header,
    delimiter: start.delimiter,
    sample,
    scan: (visit) => scan(text, start, visit),
  };
}

// What apps and people put where there is no value.
const NOTHING = /^(-+|[–—]|n\/?a|null|nan|none)$/i;

/** Empty when the column is missing or the cell holds no value. */
export function cellOf({ cells }: Row, column: Column | undefined): string {
  const cell = (column && cells[column.index]) ?? '';
  return cell.length <= 4 && NOTHING.test(cell) ? '' : cell;
}

/** Notes which of these columns, that are not imported, hold anything in a row. */
export function omissionNoter(
  findings: Findings,
  columns: Partial<Record<Omission, Column>>,
): (row: Row) => void {
  const entries = Object.entries(columns) as [Omission, Column | undefined][];
  return (row) => {
    for (const [kind, column] of entries) if (cellOf(row, column)) findings.omitted.add(kind);
  };
}

/** Reads each row in turn. One that cannot be read is skipped, and reported by its line. */
export function eachRow(
  { header, scan }: Table,
  findings: Findings,
  read: (row: Row) => void,
): Promise<void> {
  const width = header.columns.length;
  return scan((row) =>
    findings.attempt(row.line, () => {
      // An unquoted separator, such as a decimal comma, has pushed its cells out of their columns.
      if (row.cells.findLastIndex(Boolean) >= width) refuse('extraCells');
      read(row);
    }),
  );
}
