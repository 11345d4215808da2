import type { IsoDate } from '@/domain/calendar';
import type { FileAnswers } from '@/domain/imports/files';
import { refuse } from '@/domain/problem';
import { POUNDS_PER_STONE } from '@/domain/units/convert';
import { isoOf, momentReader, toTheMinute } from '../table/dates';
import { Header, type Column } from '../table/header';
import { amountReader, unreadable, type ReadAmount } from '../table/numbers';
import { cellOf, eachRow, type Row, type Table, type TableFormat } from '../table/table';
import { answeredUnit, statedUnit, toKg, valueIn } from '../table/units';

const DATES =
  'datetime dateandtime timeofmeasurement measurementtime measuredat timestamp date dateofmeasurement ' +
  'measurementdate weighindate datum fecha data dato дата 日期 日付 day tag';
const TIMES = 'time zeit uhrzeit heure hora ora tijd tid время 时间';
const WEIGHTS =
  'weight bodyweight myweight weightrecorded recordedweight bodymass gewicht korpergewicht poids peso vikt vekt ' +
  'vægt paino waga вес 体重 kg lb st';
/** With one of these, "weight" is what was lifted or eaten. */
const OTHER_LOGS =
  'reps repetitions wiederh wiederholungen rpe sets setorder settype exercise exercisename exercisetitle ' +
  'ubung ejercicio exercice workoutname food foodname';
const PEOPLE = 'user username member familymembers person';

const STONE =
  /^(\d{1,2}) ?(?:(?:stones?|st)\.?(?::? ?(\d{1,2}(?:[.,]\d+)?) ?(?:lbs?)?)?|[: ](\d{1,2}(?:[.,]\d+)?))$/i;

interface Columns {
  weight: Column;
  /** Given when `weight` holds stone. It holds the pounds over, or else the whole weight. */
  pounds?: Column;
  unit?: Column;
}

function weightColumns(header: Header): Columns | undefined {
  const weight = header.find(WEIGHTS);
  if (!weight) return undefined;
  const [stone, pounds] = ['st', 'lb'].map((wanted) =>
    header.columns.find(({ name, unit }) => unit === wanted && WEIGHTS.split(' ').includes(name)),
  );
  if (stone && pounds && weight.unit !== 'kg') return { weight: stone, pounds };
  return { weight, unit: header.find('unit units weightunit einheit') };
}

/** "91,2" with no quotation marks, in a row whose last cells are empty, still fits under the header. */
const isSplitAtComma = ({ cells }: Row, { header, delimiter }: Table, { index }: Column): boolean =>
  delimiter === ',' &&
  cells.length > header.width &&
  /^\d+,\d\d?( ?\p{L}+)?$/u.test(cells.slice(index, index + 2).join());

function weightIn(row: Row, columns: Columns, readAmount: ReadAmount, answers: FileAnswers): number {
  const cell = cellOf(row, columns.weight);
  const over = valueIn(readAmount(cellOf(row, columns.pounds), 'bodyWeight', true), 'lb');
  if (over !== null && over >= POUNDS_PER_STONE) return toKg(over, 'lb');
  const [, stone, named, bare] = STONE.exec(over ? `${cell} ${over}` : cell) ?? [];
  if (over && !stone) unreadable('unreadableNumber', 'bodyWeight', `${cell} ${over}`.trim());
  if (stone && (bare === undefined || columns.weight.unit === 'st')) {
    const pounds = Number((named ?? bare ?? '0').replace(',', '.'));
    if (pounds >= POUNDS_PER_STONE) unreadable('unreadableNumber', 'bodyWeight', cell);
    return toKg(Number(stone) * POUNDS_PER_STONE + pounds, 'lb');
  }
  const amount = readAmount(cell, 'bodyWeight', true);
  // Scales write 0 for "not measured".
  if (!amount?.value) refuse('notMeasured');
  const unit = statedUnit(amount, cellOf(row, columns.unit), columns.weight) ?? answeredUnit(answers);
  if (unit !== 'st') return toKg(amount.value, unit);
  // 14.2 stone may mean 14 st 2 lb.
  if (!Number.isInteger(amount.value)) refuse('unclearStone', 'bodyWeight', { found: cell });
  return toKg(amount.value * POUNDS_PER_STONE, 'lb');
}

const isHeader = ({ cells }: Row): boolean =>
  !cells.some((cell) => /\d/.test(cell)) && new Header(cells).find(DATES) !== undefined;

/** Some exports hold several tables, one under another. Only the first is of weights. */
function firstOf(whole: Table, onNext: (line: number) => void): Table {
  function scan(visit: (row: Row) => void): Promise<void> {
    let isOver = false;
    return whole.scan((row) => {
      if (isOver) return;
      isOver = isHeader(row);
      if (isOver) onNext(row.line);
      else visit(row);
    });
  }
  return { ...whole, scan };
}

export const weights: TableFormat = {
  format: 'weights',
  recognise(header) {
    const timed = header.find(TIMES);
    const dated = header.find(DATES) ?? timed;
    const columns = weightColumns(header);
    if (!dated || !columns || header.find(OTHER_LOGS)) return undefined;
    const named = header.find(PEOPLE);
    const { weight } = columns;

    return async (whole, answers, findings) => {
      let nextTableAt = 0;
      const table = firstOf(whole, (line) => (nextTableAt = line));
      const people = new Set<string>();
      const readMoment = await momentReader(table, dated, answers);
      const readAmount = amountReader(table);
      // Garmin puts a date on a row of its own, with that day's times under it.
      let heading: IsoDate | undefined;
      await eachRow(table, findings, (row) => {
        const person = cellOf(row, named).toLowerCase();
        if (person && people.add(person).size > 1) refuse('severalPeople', 'file');
        const cell = cellOf(row, dated);
        const isHeading = dated === timed && cell !== '' && !cellOf(row, weight) && !/^\d+:\d/.test(cell);
        if (isHeading) heading = undefined;
        const { date = cell ? heading : undefined, time } = readMoment(cell);
        if (isHeading) return void (heading = date);
        const clock = timed && timed !== dated ? readMoment(cellOf(row, timed)).time : undefined;
        const at = isoOf({ date, time: clock ?? time });
        const id = findings.nextId(toTheMinute(at));
        if (!columns.pounds && isSplitAtComma(row, table, weight)) refuse('extraCells');
        const weightKg = weightIn(row, columns, readAmount, answers);
        findings.found.push({ line: row.line, id, entry: { type: 'measurement', at, weightKg } });
      });
      if (nextTableAt) findings.attempt(nextTableAt, () => refuse('anotherTable'));
    };
  },
};
