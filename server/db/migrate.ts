import { Migrator, type Migration } from 'kysely';
import * as accounts from './migrations/001-accounts';
import * as catalogues from './migrations/002-catalogues';
import * as records from './migrations/003-records';
import * as media from './migrations/004-media';
import * as photos from './migrations/005-photos';
import * as badges from './migrations/006-badges';
import * as meals from './migrations/007-meals';
import * as chat from './migrations/009-chat';
import * as meetings from './migrations/010-meetings';
import * as communities from './migrations/011-communities';
import type { Db } from './schema';

/** In order. A migration that has been released is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-catalogues': catalogues,
  '003-records': records,
  '004-media': media,
  '005-photos': photos,
  '006-badges': badges,
  '007-meals': meals,
  '009-chat': chat,
  '010-meetings': meetings,
  '011-communities': communities,
};

export async function migrate(db: Db): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
