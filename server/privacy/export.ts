import { stringify } from 'csv-stringify/sync';
import { byId } from '@/domain/collections';
import { withOwnExercises } from '@/domain/imports/own-exercise';
import { RECORD_TYPES } from '@/domain/records/registry';
import { readExercises } from '../catalogue/queries';
import { readMe } from '../people/accounts';
import { readAll } from '../records/read';
import type { Services } from '../services';
import { EXPORTED_TABLES } from './owned-tables';
import type { ZipEntry } from './zip';

const json = (value: unknown): string => JSON.stringify(value, null, 2);

/** Text that a spreadsheet would run as a formula gets a leading apostrophe. A negative number does not. */
const csv = (rows: object[]): string =>
  stringify(rows, {
    header: true,
    bom: true,
    escape_formulas: true,
    cast: { boolean: String, number: (value) => ({ value: String(value), escape_formulas: false }) },
  });

function filesFor(name: string, rows: object[]): ZipEntry[] {
  const files = [{ name: `json/${name}.json`, content: json(rows) }];
  return rows.length === 0 ? files : [...files, { name: `csv/${name}.csv`, content: csv(rows) }];
}

/** Outside records, instants are stored as epoch milliseconds. */
const withInstants = (row: object): object =>
  Object.fromEntries(
    Object.entries(row).map(([column, value]) => [
      column,
      typeof value === 'number' && /At$|^(start|end)$/.test(column) ? new Date(value).toISOString() : value,
    ]),
  );

/** A row for each set, with its exercise by name, since a workout's own row holds them only as JSON. */
async function setRows({ db }: Services, userId: string): Promise<object[]> {
  const exercises = withOwnExercises(byId(await readExercises(db)), await readAll(db, userId, 'ownExercise'));
  return (await readAll(db, userId, 'workoutLog')).flatMap(({ id, date, sets }) =>
    sets.map((set) => ({ date, workoutLogId: id, exercise: exercises.get(set.exerciseId)?.title, ...set })),
  );
}

async function* mediaFiles({ db, media }: Services, userId: string): AsyncGenerator<ZipEntry> {
  const uploads = await db
    .selectFrom('media')
    .select(['id', 'purpose'])
    .where((eb) => eb.and({ uploadedBy: userId, status: 'attached', contentType: 'image/jpeg' }))
    .orderBy('createdAt')
    .execute();
  for (const { id, purpose } of uploads) {
    const content = await media.read(id);
    if (content) yield { name: `photos/${purpose}/${id}.jpg`, content };
  }
}

/** Everything that she owns, read one table or photo at a time. */
export async function* exportOf(services: Services, userId: string): AsyncGenerator<ZipEntry> {
  const { db } = services;
  yield { name: 'json/account.json', content: json(await readMe(db, userId)) };
  for (const type of RECORD_TYPES) yield* filesFor(type, await readAll(db, userId, type));
  yield* filesFor('workoutSet', await setRows(services, userId));
  for (const [table, read] of Object.entries(EXPORTED_TABLES)) {
    const rows: object[] = await read(db, userId).execute();
    yield* filesFor(table, rows.map(withInstants));
  }
  yield* mediaFiles(services, userId);
}
