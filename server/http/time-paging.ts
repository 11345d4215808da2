import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { refuse } from '@/domain/problem';
import { pageQuery, toPage, type Page, type PageQuery } from './paging';

export const whenQuery = pageQuery.extend({
  when: z.enum(['upcoming', 'past']).default('upcoming').describe('A past one has reached its end time.'),
});

interface Order<Time> {
  table: string;
  time: Time;
  direction: 'asc' | 'desc';
}

/** Pages by a time and then the id, so that rows added or removed meanwhile shift nothing. */
export async function pageByTime<
  DB,
  TB extends keyof DB,
  Time extends string,
  Row extends { id: string } & Record<Time, number>,
  Item,
>(
  rows: SelectQueryBuilder<DB, TB, Row>,
  { table, time, direction }: Order<Time>,
  { after, limit }: PageQuery,
  toItem: (row: Row) => Item,
): Promise<Page<Item>> {
  const [timeColumn, idColumn] = [sql.ref(`${table}.${time}`), sql.ref(`${table}.id`)];
  let query = rows.orderBy(timeColumn, direction).orderBy(idColumn, direction);
  if (after) {
    const [, at, id] = /^(\d{1,15}):([\w-]+)$/.exec(after) ?? refuse('invalid', 'after');
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    query = query.where(sql<boolean>`(${timeColumn}, ${idColumn}) ${beyond} (${Number(at)}, ${id})`);
  }
  const found: Row[] = await query.limit(limit + 1).execute();
  const page = toPage(found, limit, (row) => `${row[time]}:${row.id}`);
  return { ...page, items: page.items.map(toItem) };
}
