import { sql } from 'kysely';
import { fromKeys } from '@/domain/collections';

// Both databases limit a statement's parameters; this many of our widest rows stay well under it.
const ROWS_PER_STATEMENT = 500;

export function* inBatches<T>(rows: readonly T[]): Generator<T[]> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    yield rows.slice(start, start + ROWS_PER_STATEMENT);
  }
}

/** For `doUpdateSet`: overwrites these columns with the row that was being inserted. */
export function fromInserted(columns: readonly string[]): object {
  return fromKeys(columns, (name) => sql.ref(`excluded.${name}`));
}
