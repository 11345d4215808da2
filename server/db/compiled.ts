import type { Compilable, CompiledQuery, QueryResult } from 'kysely';
import { isPostgres } from './connect';
import type { Db } from './schema';

// A longer statement is a batch, which is rarely repeated and shares its cost among its rows.
const MOST_VALUES_KEPT = 32;

/** Stands for a value while a query is built. */
class Slot {
  constructor(readonly index: number) {}
}

/** Copies arrays and objects, with `replace` applied to the values in them. */
function mapValues(source: unknown, replace: (value: unknown) => unknown): unknown {
  if (Array.isArray(source)) return source.map((item) => mapValues(item, replace));
  if (typeof source !== 'object' || source === null) return replace(source);
  const copy: Record<string, unknown> = {};
  for (const [key, value] of Object.entries(source)) copy[key] = mapValues(value, replace);
  return copy;
}

/** Adds the values in `source` to `values`, in the order of `mapValues`, and gives a name for how they were laid out. */
function flatten(source: unknown, values: unknown[]): string {
  if (typeof source !== 'object' || source === null) {
    values.push(source);
    return '?';
  }
  let shape = Array.isArray(source) ? '[' : '{';
  for (const key of Object.keys(source))
    shape += key + flatten((source as Record<string, unknown>)[key], values);
  return `${shape})`;
}

/**
 * For the queries of every request or save, where building the SQL takes as long as running it. `build` is given
 * stand-ins, so it may only hand its arguments to the query, and never look at them.
 */
export function compiled<Args extends unknown[], Row>(
  build: (db: Db, ...args: Args) => Compilable<Row>,
): (db: Db, ...args: Args) => Promise<QueryResult<Row>> {
  const queries = new Map<string, CompiledQuery<Row>>();
  return (db, ...args) => {
    const values: unknown[] = [];
    const shape = String(isPostgres(db)) + flatten(args, values);
    if (values.length > MOST_VALUES_KEPT) return db.executeQuery(build(db, ...args));
    let known = queries.get(shape);
    if (!known) {
      let count = 0;
      known = build(db, ...(mapValues(args, () => new Slot(count++)) as Args)).compile();
      queries.set(shape, known);
    }
    const parameters = known.parameters.map((each) => (each instanceof Slot ? values[each.index] : each));
    return db.executeQuery({ query: known.query, queryId: known.queryId, sql: known.sql, parameters });
  };
}

/** For a query that finds one row at most. */
export function compiledFirst<Args extends unknown[], Row>(
  build: (db: Db, ...args: Args) => Compilable<Row>,
): (db: Db, ...args: Args) => Promise<Row | undefined> {
  const run = compiled(build);
  return async (db, ...args) => (await run(db, ...args)).rows[0];
}
