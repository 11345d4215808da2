import type { ColumnDefinitionBuilder, Kysely } from 'kysely';

type Kind = 'text' | 'integer' | 'bigint' | 'double precision';
type Constraint = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;
export type Column = [Kind, Constraint];

const required: Constraint = (column) => column.notNull();
const optional: Constraint = (column) => column;

export const text: Column = ['text', required];
export const maybeText: Column = ['text', optional];
export const integer: Column = ['integer', required];
export const maybeInteger: Column = ['integer', optional];
export const bigint: Column = ['bigint', required];
export const maybeBigint: Column = ['bigint', optional];
export const real: Column = ['double precision', required];
export const maybeReal: Column = ['double precision', optional];
export const counter: Column = ['bigint', (column) => column.notNull().defaultTo(0)];
export const primaryKey: Column = ['text', (column) => column.notNull().primaryKey()];
export const uniqueText: Column = ['text', (column) => column.notNull().unique()];

/** The row goes when its parent does. */
export const childOf = (parent: string): Column => [
  'text',
  (column) => column.notNull().references(`${parent}.id`).onDelete('cascade'),
];

export const linkTo = (parent: string): Column => [
  'text',
  (column) => column.references(`${parent}.id`).onDelete('set null'),
];

interface Keys {
  primary?: string[];
  unique?: string[];
  indexes?: string[][];
}

export async function createTable(
  db: Kysely<unknown>,
  name: string,
  columns: Record<string, Column>,
  { primary, unique, indexes = [] }: Keys = {},
): Promise<void> {
  let table = Object.entries(columns).reduce(
    (builder, [column, [kind, constrain]]) => builder.addColumn(column, kind, constrain),
    db.schema.createTable(name) as ReturnType<typeof db.schema.createTable<string>>,
  );
  if (primary) table = table.addPrimaryKeyConstraint(`${name}_key`, primary as never[]);
  if (unique) table = table.addUniqueConstraint(`${name}_unique`, unique as never[]);
  await table.execute();
  for (const index of indexes) {
    await db.schema
      .createIndex([name, ...index].join('_'))
      .on(name)
      .columns(index)
      .execute();
  }
}

/** A table of live records. References point at the ledger, where a deleted record still has a row. */
export function createRecordTable(
  db: Kysely<unknown>,
  name: string,
  columns: Record<string, Column>,
  references: string[] = [],
): Promise<void> {
  const id: Column = ['text', (column) => childOf('ledger')[1](column).primaryKey()];
  const byOwner = 'date' in columns ? ['userId', 'date', 'id'] : ['userId'];
  return createTable(
    db,
    name,
    { id, userId: childOf('account'), ...columns },
    { indexes: [byOwner, ...references.map((column) => [column])] },
  );
}
