import { DateTime } from 'luxon';
import { refuse } from '@/domain/problem';
import { isoOf, momentReader } from '../table/dates';
import { cellOf, eachRow, omissionNoter, type TableFormat } from '../table/table';
import { addNote, setReader, workoutFinder } from './lifts';

const onTheClock = (iso: string): number => DateTime.fromISO(iso, { zone: 'utc' }).toSeconds();

export const hevy: TableFormat = {
  format: 'hevy',
  recognise(header) {
    const [started, exercise, reps] = ['starttime', 'exercisetitle', 'reps'].map((name) => header.find(name));
    const weight = header.find('weight');
    if (!started || !exercise || !reps || !weight) return undefined;
    const [title, ended, notes] = ['title', 'endtime', 'exercisenotes'].map((name) => header.find(name));
    const columns = {
      exercise,
      reps,
      weight,
      setType: header.find('settype'),
      distance: header.find('distance'),
      seconds: header.find('duration'),
    };
    return async (table, answers, findings) => {
      const readMoment = await momentReader(table, started, answers);
      const readSet = setReader(table, columns, answers);
      const workoutOf = workoutFinder(findings);
      const noteOmissions = omissionNoter(findings, {
        rpe: header.find('rpe'),
        supersets: header.find('supersetid'),
        workoutNotes: header.find('description'),
      });
      await eachRow(table, findings, (row) => {
        const start = isoOf(readMoment(cellOf(row, started)));
        function seconds(): number {
          const end = cellOf(row, ended);
          const length = end ? onTheClock(isoOf(readMoment(end))) - onTheClock(start) : 0;
          return length >= 0 ? length : refuse('endsBeforeStart', 'endedAt');
        }
        const set = readSet(row);
        const workout = workoutOf(row, { start, title: cellOf(row, title), seconds });
        workout.sets.push(set);
        noteOmissions(row);
        addNote(findings, workout, set.exercise, cellOf(row, notes));
      });
    };
  },
};
