import { CompiledQuery } from 'kysely';
import type { Db } from './schema';

type Work<T> = (db: Db) => Promise<T>;

interface Waiting {
  work: Work<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

// Beyond this, the first in a group would wait too long for the last.
const LONGEST_GROUP_MS = 15;

const BEGIN_PIECE = CompiledQuery.raw('savepoint piece');
const UNDO_PIECE = CompiledQuery.raw('rollback to piece');
const END_PIECE = CompiledQuery.raw('release piece');

/**
 * SQLite has one writer, and most of a small transaction's time is its flush to disk. Work that arrives together
 * therefore shares one commit. Each piece has a savepoint, so it fails alone, and none is answered before the flush.
 */
export function groupCommits(db: Db): <T>(work: Work<T>) => Promise<T> {
  const queue: Waiting[] = [];

  async function commitGroup(): Promise<void> {
    const answers: (() => void)[] = [];
    let taken = 1;
    try {
      await db.transaction().execute(async (trx) => {
        const deadline = performance.now() + LONGEST_GROUP_MS;
        for (const [index, { work, resolve, reject }] of queue.entries()) {
          taken = index + 1;
          await trx.executeQuery(BEGIN_PIECE);
          try {
            const result = await work(trx);
            answers.push(() => resolve(result));
          } catch (error) {
            await trx.executeQuery(UNDO_PIECE);
            answers.push(() => reject(error));
          }
          await trx.executeQuery(END_PIECE);
          if (performance.now() > deadline) break;
        }
      });
      for (const answer of answers) answer();
    } catch (error) {
      for (const { reject } of queue.slice(0, taken)) reject(error);
    }
    queue.splice(0, taken);
    if (queue.length > 0) setImmediate(() => void commitGroup());
  }

  return <T>(work: Work<T>) =>
    new Promise<T>((resolve, reject) => {
      if (queue.push({ work, resolve: resolve as Waiting['resolve'], reject }) === 1)
        setImmediate(() => void commitGroup());
    });
}
