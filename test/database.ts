import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { administer, databaseName, newDatabase } from '@/scripts/postgres';
import { newBucket } from '@/scripts/seaweed';

const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;

export const onPostgres = Boolean(TEST_DATABASE_URL);
export const hasS3 = Boolean(process.env.TEST_S3);

/** Settings for a bucket of the test's own, or none where no S3 store is running. */
export const emptyBucket = async () => (hasS3 ? newBucket(JSON.parse(process.env.TEST_S3)) : {});

/**
 * Settings for an empty data folder and, on PostgreSQL, an empty database. Both go when the test ends.
 * With `prepared`, the database may already have its tables and catalogues, which saves most tests half their time.
 */
export async function emptyStorage({ prepared = false } = {}) {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'coaching-test-'));
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true, force: true }));
  if (!onPostgres) return { DATA_DIR };

  const DATABASE_URL = await newDatabase(TEST_DATABASE_URL, prepared ? process.env.TEST_TEMPLATE : undefined);
  onTestFinished(() =>
    administer(TEST_DATABASE_URL, `drop database ${databaseName(DATABASE_URL)} with (force)`),
  );
  return { DATA_DIR, DATABASE_URL };
}
