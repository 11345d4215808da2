import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import {
  FILE_FORMATS,
  OMISSIONS,
  type FileAnswers,
  type FileFormat,
  type FileReport,
} from '@/domain/imports/files';
import { refuse } from '@/domain/problem';
import { unitsOf } from '@/domain/units/convert';
import { describeProblem } from '@/locales/describe-problem';
import { inBatches } from '../db/batches';
import { announce } from '../events/announce';
import { readProfile } from '../records/read';
import { withRecords } from '../records/write';
import type { Services } from '../services';
import { carryOut } from './arrivals';
import type { Found } from './entries';
import { FileRun } from './file-run';
import { followUp } from './follow-up';
import { nameExercises } from './name-exercises';
import { runsOf } from './pace';
import { readFile } from './read-file';

// About 15 ms of work, counted in sets. Each batch is a transaction, so other requests get in between them.
const BATCH_WEIGHT = 1000;
const weightOf = ({ entry }: Found): number => 12 + (entry.type === 'workoutLog' ? entry.sets.length : 0);

/** Gives the id for Undo, or null if the file changed nothing. */
async function saveAll(
  { transact, now }: Services,
  run: FileRun,
  format: FileFormat,
  found: readonly Found[],
): Promise<string | null> {
  const { userId } = run.sender;
  const id = randomUUID();
  const importedAt = new Date(now()).toISOString();
  await transact(({ db }) =>
    db
      .insertInto('fileImport')
      .values({ id, userId, format, importedAt, added: 0, updated: 0, progress: 0 })
      .execute(),
  );
  let done = 0;
  const save = (batch: Found[]): Promise<number> =>
    transact((tx) =>
      withRecords(tx, userId, async (records) => {
        const { decisions, exercises } = await run.plan(tx.db, batch);
        const { added, updated } = run.counts;
        const stillWanted = await tx.db
          .updateTable('fileImport')
          .set({ added, updated, progress: (done += batch.length) / found.length })
          .where('id', '=', id)
          .returning('id')
          .executeTakeFirst();
        if (!stillWanted) refuse('notFound');
        await records.put(exercises);
        for (const traces of inBatches(await carryOut(tx.db, records, run.sender, decisions))) {
          const changes = traces.map((trace) => ({ ...trace, fileImportId: id, userId }));
          await tx.db.insertInto('importChange').values(changes).execute();
        }
        return added + updated;
      }),
    );

  let changed = 0;
  try {
    for (const batch of runsOf(found, BATCH_WEIGHT, weightOf)) changed = await save(batch);
  } finally {
    // Also after a refusal part of the way, since the batches before it stay.
    await transact(async (tx) => {
      if (changed > 0) await followUp(tx, userId, FILE_FORMATS[format]);
      else await tx.db.deleteFrom('fileImport').where('id', '=', id).execute();
      announce(tx, 'me/file-imports', [userId]);
    });
  }
  return changed > 0 ? id : null;
}

export async function importFile(
  services: Services,
  userId: string,
  bytes: Buffer,
  { preview, ...answers }: FileAnswers & { preview?: boolean },
): Promise<FileReport> {
  const { db } = services;
  const profile = (await readProfile(db, userId)) ?? refuse('notOnboarded');
  const { format, findings } = await readFile(bytes, answers, profile.timeZone);
  const exercises = await nameExercises(db, userId, findings.found);
  const run = new FileRun({ userId, profile, now: services.now(), format, findings, exercises });

  const importId = preview ? null : await saveAll(services, run, format, findings.found);
  for (const batch of preview ? runsOf(findings.found, BATCH_WEIGHT, weightOf) : []) {
    await run.plan(db, batch);
    await setImmediate();
  }

  const skipped = findings.skipped
    .sort((a, b) => a.line - b.line)
    .map(({ line, problem }) => ({ line, reason: describeProblem(problem, unitsOf(profile)) }));
  const { counts, from, to, ownExercises } = run;
  return {
    format,
    ...counts,
    skipped,
    skippedCount: findings.skippedCount,
    omitted: OMISSIONS.filter((kind) => findings.omitted.has(kind)),
    from,
    to,
    ownExercises,
    importId,
  };
}
