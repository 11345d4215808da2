import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { onTestFinished } from 'vitest';

const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;

export const onPostgres = Boolean(TEST_DATABASE_URL);

async function administer(statement) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Settings for an empty data folder and, on PostgreSQL, an empty database. Both go when the test ends. */
export async function emptyStorage() {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'coaching-test-'));
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true, force: true }));
  if (!onPostgres) return { DATA_DIR };

  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  onTestFinished(() => administer(`drop database ${name} with (force)`));
  return { DATA_DIR, DATABASE_URL: Object.assign(new URL(TEST_DATABASE_URL), { pathname: name }).href };
}
