import { expect, test } from 'vitest';
import { RECORD_TYPES, RECORDS } from '@/domain/records/registry';
import { putSamples } from '@/test/samples';
import { startServer } from '@/test/server';

test('each record type’s table has a column for each field, and no other', async () => {
  const tables = await (await startServer()).db.introspection.getTables();
  for (const type of RECORD_TYPES) {
    const { shape } = RECORDS[type].schema;
    const columns = tables.find(({ name }) => name === type).columns;
    const nullable = (name) => shape[name]?.safeParse(null).success ?? false;
    expect(Object.fromEntries(columns.map(({ name, isNullable }) => [name, isNullable])), type).toEqual(
      Object.fromEntries(['id', 'userId', ...Object.keys(shape)].map((name) => [name, nullable(name)])),
    );
  }
});

test('a record of each type reads back as it was written', async () => {
  const server = await startServer();
  const ann = await server.account('member');
  const rows = await putSamples(server, ann);
  expect(await ann.list('records')).toEqual(Object.values(rows));
});

test('a type comes after those that it refers to', () => {
  for (const [index, type] of RECORD_TYPES.entries()) {
    const targets = Object.values(RECORDS[type].references ?? {});
    expect(RECORD_TYPES.slice(0, index), type).toEqual(expect.arrayContaining(targets));
  }
});
