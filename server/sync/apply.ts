import type { Insertable } from 'kysely';
import { ProblemError, type Problem } from '@/domain/problem';
import type { RecordType } from '@/domain/records/history';
import { isRecordType } from '@/domain/records/registry';
import type { Row, Verdict, Write } from '@/domain/sync';
import type { WorkoutLog } from '@/domain/training/workout-log';
import { unitsOf } from '@/domain/units/convert';
import { compiled } from '../db/compiled';
import type { Tables } from '../db/schema';
import { toApiError } from '../http/errors';
import { displaceImports } from '../imports/overlaps';
import { keepBasisAfter } from '../nutrition/basis';
import { deriveAfter } from '../records/derive';
import { readProfile, readRow } from '../records/read';
import { withRecords, type Change } from '../records/write';
import type { Tx } from '../services';
import { judge, type Owner } from './judge';

const FEW_WRITES = 10;

type Receipt = Insertable<Tables['receipt']>;

const receiptsOf = compiled((db, userId: string, writeIds: string[]) =>
  db.selectFrom('receipt').selectAll().where('userId', '=', userId).where('writeId', 'in', writeIds),
);

const saveReceipts = compiled((db, receipts: Receipt[]) => db.insertInto('receipt').values(receipts));

/** Applies writes in order. Each leaves a receipt in the same transaction, so sending it again changes nothing. */
export function applyWrites(tx: Tx, userId: string, writes: readonly Write[]): Promise<Verdict[]> {
  return withRecords(tx, userId, async (records) => {
    const owner: Required<Owner> = {
      userId,
      profile: await readProfile(tx.db, userId),
      known: {},
      isBulk: writes.length > FEW_WRITES,
    };
    const writeIds = writes.map(({ writeId }) => writeId);
    const { rows: earlier } = await receiptsOf(tx.db, userId, writeIds);
    const receipts = new Map<string, Receipt>(earlier.map((receipt) => [receipt.writeId, receipt]));
    const changed: RecordType[] = [];
    const verdicts: Verdict[] = [];
    const workouts = new Map<string, WorkoutLog | null>();

    async function weigh(write: Write, row: Row | undefined): Promise<Change | undefined> {
      // Deleting stays possible, as it is how she makes room.
      if (write.value !== null || !row) records.requireRoom();
      return judge(tx, owner, write, row);
    }

    for (const write of writes) {
      const { writeId, type, id } = write;
      let row = isRecordType(type) ? await readRow(tx.db, userId, type, id) : undefined;
      let receipt = receipts.get(writeId);
      if (!receipt) {
        const outcome = await weigh(write, row).catch((error: unknown) => {
          if (error instanceof ProblemError) return error;
          throw error;
        });
        if (outcome instanceof ProblemError) {
          receipt = { userId, writeId, status: 'rejected', problem: JSON.stringify(outcome.problem) };
        } else {
          receipt = { userId, writeId, status: outcome ? 'applied' : 'superseded', problem: null };
          if (outcome) {
            [row] = await records.put([outcome]);
            delete owner.known[outcome.type];
            changed.push(outcome.type);
            if (outcome.type === 'workoutLog') workouts.set(id, outcome.value);
            if (outcome.type === 'profile') owner.profile = outcome.value ?? undefined;
          }
        }
        receipts.set(writeId, receipt);
      }
      const error = receipt.problem
        ? toApiError(JSON.parse(receipt.problem) as Problem, unitsOf(owner.profile))
        : undefined;
      verdicts.push({ writeId, status: receipt.status, row, error });
    }

    await displaceImports(
      tx.db,
      records,
      [...workouts.values()].filter((log) => log !== null),
    );
    const fresh = [...receipts.values()].slice(earlier.length);
    if (fresh.length > 0) await saveReceipts(tx.db, fresh);
    await deriveAfter(tx, userId, changed);
    await keepBasisAfter(tx, userId, changed);
    return verdicts;
  });
}
