import { HOUR_MS } from '@/domain/calendar';
import type { FileAnswers } from '@/domain/imports/files';
import { parse, refuse } from '@/domain/problem';
import {
  loggedSetSchema,
  MAX_LOGGED_SETS,
  MAX_NOTE_LENGTH,
  MAX_NOTES,
  type LoggedSet,
} from '@/domain/training/workout-log';
import { clipped, type Findings, type NamedSet, type WorkoutEntry } from '../entries';
import { toTheMinute } from '../table/dates';
import { plain, type Column } from '../table/header';
import { amountReader, unreadable } from '../table/numbers';
import { cellOf, type Row, type Table } from '../table/table';
import { answeredUnit, statedUnit, toKg, toMetres, valueIn } from '../table/units';

// What Strong and Hevy have in common: one row for each set, with its workout's details repeated.

/** Any longer, and its timer was left running. */
const LONGEST_WORKOUT_SEC = (6 * HOUR_MS) / 1000;

const SET_TYPES = new Map<string, LoggedSet['type']>([
  ['normal', 'work'],
  ['w', 'warmup'],
  ['warmup', 'warmup'],
  ['d', 'drop'],
  ['drop', 'drop'],
  ['dropset', 'drop'],
  ['f', 'failure'],
  ['failure', 'failure'],
]);

const setSchema = loggedSetSchema.omit({ exerciseId: true });

export interface SetColumns {
  exercise: Column;
  setType?: Column;
  weight?: Column;
  weightUnit?: Column;
  reps?: Column;
  distance?: Column;
  distanceUnit?: Column;
  seconds?: Column;
}

export const exerciseIn = (row: Row, columns: SetColumns): string =>
  clipped(cellOf(row, columns.exercise), 80) || refuse('required', 'exercise');

/** A sheet may have a column for each unit, such as weight_kg and weight_lbs, with one filled in each row. */
function whicheverFilled({ header }: Table, column: Column | undefined): (row: Row) => Column | undefined {
  const alike = header.columns.filter(({ name }) => name === column?.name);
  return (row) => (alike.length > 1 && alike.find((each) => /[1-9]/.test(cellOf(row, each)))) || column;
}

export function setReader(table: Table, columns: SetColumns, answers: FileAnswers): (row: Row) => NamedSet {
  const readAmount = amountReader(table);
  // Sets share one copy of each name, of which a long history has hundreds of thousands.
  const names = new Map<string, string>();
  const [weightIn, distanceIn] = [
    whicheverFilled(table, columns.weight),
    whicheverFilled(table, columns.distance),
  ];
  return (row) => {
    const [weightColumn, distanceColumn] = [weightIn(row), distanceIn(row)];
    const cell = (name: keyof SetColumns): string => cellOf(row, columns[name]);
    const label = cell('setType');
    const type = /^(\p{N}[\p{N}.,e+]*)?$/iu.test(label) ? 'work' : SET_TYPES.get(plain(label));

    const load = cellOf(row, weightColumn);
    // A leg press can take 1,000 lb, but nothing takes 3,000.
    const weight = readAmount(load, 'weightKg', !/^[12][.,]/.test(load));
    const weightUnit = () => statedUnit(weight, cell('weightUnit'), weightColumn) ?? answeredUnit(answers);
    const distance = readAmount(cellOf(row, distanceColumn), 'distanceM');
    // Where the file names no unit of distance, miles go with pounds.
    const distanceUnit = () =>
      statedUnit(distance, cell('distanceUnit'), distanceColumn) ?? (weightUnit() === 'lb' ? 'mi' : 'km');

    const distanceM = distance?.value ? toMetres(distance.value, distanceUnit()) : null;
    const durationSec = Math.round(valueIn(readAmount(cell('seconds'), 'durationSec'), 'sec') ?? 0) || null;
    const reps = valueIn(readAmount(cell('reps'), 'reps'), undefined);
    const name = exerciseIn(row, columns);
    if (!names.has(name)) names.set(name, name);
    const set: NamedSet = {
      exercise: names.get(name) ?? name,
      type: type ?? unreadable('unreadableCell', 'kind', label),
      weightKg: weight && weight.value && toKg(weight.value, weightUnit()),
      // A 0 beside a time or distance only fills the cell.
      reps: reps || (durationSec || distanceM ? null : reps),
      durationSec,
      distanceM,
    };
    // Checked here, so that a bad set costs its line and not its whole workout.
    parse(setSchema, set);
    return set;
  };
}

export interface WorkoutDetails {
  start: string;
  title: string;
  /** Asked only for a workout's first row. */
  seconds(): number;
}

/** Gives the workout that started when a row says, wherever in the file its other rows are. */
export function workoutFinder(findings: Findings): (row: Row, details: WorkoutDetails) => WorkoutEntry {
  const workouts = new Map<string, WorkoutEntry>();
  return ({ line }, { start, title, seconds: readSeconds }) => {
    const known = workouts.get(start);
    if (known && (known.sets.length >= MAX_LOGGED_SETS || known.notes.length >= MAX_NOTES))
      refuse('tooMany', 'sets', { max: known.sets.length });
    if (known) return known;
    const seconds = readSeconds();
    if (seconds > LONGEST_WORKOUT_SEC) findings.omitted.add('longTimers');
    const entry: WorkoutEntry = {
      type: 'workoutLog',
      start,
      seconds: seconds > LONGEST_WORKOUT_SEC ? 0 : seconds,
      title: clipped(title, 80),
      sets: [],
      notes: [],
    };
    workouts.set(start, entry);
    findings.found.push({ line, id: findings.nextId(toTheMinute(start)), entry });
    return entry;
  };
}

/** An exercise has one note in a workout. Files repeat it on every set, or give one for each. */
export function addNote(findings: Findings, { notes }: WorkoutEntry, exercise: string, cell: string): void {
  if (!cell) return;
  const text = cell.replace(/\r\n?/g, '\n');
  const note = notes.find((other) => other.exercise === exercise);
  if (note?.text.includes(text)) return;
  const whole = note ? `${note.text}\n${text}` : text;
  if (whole.length > MAX_NOTE_LENGTH) findings.omitted.add('longNotes');
  if (note) note.text = clipped(whole, MAX_NOTE_LENGTH);
  else notes.push({ exercise, text: clipped(whole, MAX_NOTE_LENGTH) });
}
