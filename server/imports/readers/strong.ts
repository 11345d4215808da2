import { sum } from '@/domain/collections';
import { isoOf, momentReader } from '../table/dates';
import { Header, plain, type Column } from '../table/header';
import { unreadable } from '../table/numbers';
import { cellOf, eachRow, omissionNoter, type TableFormat } from '../table/table';
import { addNote, exerciseIn, setReader, workoutFinder } from './lifts';

/** Strong translates its headers, and keeps them in this order. */
const ENGLISH = new Header(
  'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE'.split(
    ',',
  ),
);

const LENGTH_PART = /(\d+)\s*([\p{L}.]+)\s*/gu;
const SECONDS_IN: [RegExp, number][] = [
  [/^(h|std|t\b|ч|小时|小時|時間|시간)/i, 3600],
  [/^(m|м|分|분)/i, 60],
  [/^(s|с|秒|초)/i, 1],
];

/** Reads "1h 7m", "35min", "1小时13分钟" or "1:07:00". Anything else is NaN. */
function secondsIn(length: string): number {
  const [, hours, minutes, seconds] = /^(\d+):(\d\d):(\d\d)$/.exec(length) ?? [];
  if (hours) return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
  if (length.length > 40 || length.replace(LENGTH_PART, '') !== '') return NaN;
  const parts = [...length.matchAll(LENGTH_PART)];
  return sum(
    parts.map(
      ([, count, word = '']) => Number(count) * (SECONDS_IN.find(([unit]) => unit.test(word))?.[1] ?? NaN),
    ),
  );
}

function durationIn(cell: string, column: Column | undefined): number {
  const each = column?.unit === 'sec' ? 1 : column?.unit === 'min' ? 60 : NaN;
  const bare = cell.replace(/[.,]0{1,2}$/, '').replace(/[\s.,'’](?=\d{3})/g, '');
  const seconds = /^\d+$/.test(bare) ? Number(bare) * each : secondsIn(cell);
  return Number.isNaN(seconds) ? unreadable('unreadableCell', 'duration', cell) : seconds;
}

function columnsOf(header: Header) {
  const date = header.find('date datum');
  const exercise = header.find('exercisename namederubung');
  const setType = header.find('setorder reihenfolgefestlegen');
  if (!date || !exercise || !setType) return undefined;
  return {
    date,
    exercise,
    setType,
    title: header.find('workoutname'),
    duration: header.find('duration workoutduration dauer'),
    weight: header.find('weight gewicht kg lb'),
    weightUnit: header.find('weightunit'),
    reps: header.find('reps wiederh'),
    distance: header.find('distance entfernung km mi'),
    distanceUnit: header.find('distanceunit'),
    seconds: header.find('sec sekunden'),
    notes: header.find('notes notizen'),
    omitted: { rpe: header.find('rpe'), workoutNotes: header.find('workoutnotes workoutnotizen') },
  };
}

function translatedColumns({ columns }: Header, [date = '', , duration = '']: readonly string[]) {
  // A scale's export may have as many columns, with a time of day in the third.
  const isLength = secondsIn(duration) > 0 && (!duration.includes(':') || columns.at(-1)?.name === 'rpe');
  const fits = columns.length === ENGLISH.columns.length && /^\d/.test(date) && isLength;
  // A row of data has the same shape, but a header has no digits.
  if (!fits || columns.some(({ name }) => /\d/.test(name))) return undefined;
  // RPE is the same in every language, so it shows whether the order is the usual one.
  if (columns.slice(0, -1).some(({ name }) => name === 'rpe')) return undefined;
  const usual = columnsOf(ENGLISH);
  const withUnit = (column?: Column) => column && { ...column, unit: columns[column.index]?.unit };
  return usual && { ...usual, weight: withUnit(usual.weight), distance: withUnit(usual.distance) };
}

export const strong: TableFormat = {
  format: 'strong',
  recognise(header, firstRow) {
    const columns = columnsOf(header) ?? translatedColumns(header, firstRow);
    if (!columns?.weight || !columns.reps) return undefined;
    return async (table, answers, findings) => {
      const readMoment = await momentReader(table, columns.date, answers);
      const readSet = setReader(table, columns, answers);
      const workoutOf = workoutFinder(findings);
      const noteOmissions = omissionNoter(findings, columns.omitted);
      await eachRow(table, findings, (row) => {
        const label = cellOf(row, columns.setType);
        const aside = label.length > 3 ? plain(label) : '';
        if (aside === 'resttimer') return;
        const start = isoOf(readMoment(cellOf(row, columns.date)));
        const set = aside === 'note' ? undefined : readSet(row);
        const exercise = exerciseIn(row, columns);
        const workout = workoutOf(row, {
          start,
          title: cellOf(row, columns.title),
          seconds: () => durationIn(cellOf(row, columns.duration), columns.duration),
        });
        if (set) workout.sets.push(set);
        noteOmissions(row);
        addNote(findings, workout, exercise, cellOf(row, columns.notes));
      });
    };
  },
};
