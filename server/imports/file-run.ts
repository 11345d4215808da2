import { randomUUID } from 'node:crypto';
import type { FileFormat } from '@/domain/imports/files';
import type { Profile } from '@/domain/people/profile';
import { admit } from '@/domain/records/admit';
import type { History } from '@/domain/records/history';
import type { Db } from '../db/schema';
import type { Change } from '../records/write';
import { decide, isSettled, type Arrival, type Decision } from './arrivals';
import type { Findings, Found } from './entries';
import { digestOf, readKeys, type Sender } from './keys';
import type { Named } from './name-exercises';
import { toRecord } from './to-record';

interface Options {
  userId: string;
  profile: Profile;
  now: number;
  format: FileFormat;
  findings: Findings;
  exercises: ReadonlyMap<string, Named>;
}

/** Takes one file's entries a batch at a time, and keeps count. A preview and an import both go through it. */
export class FileRun {
  readonly sender: Sender;
  readonly counts = { added: 0, updated: 0, ignored: 0, sets: 0 };
  from: string | null = null;
  to: string | null = null;
  readonly ownExercises: string[] = [];
  private readonly unmade: Map<string, Named>;

  constructor(private readonly options: Options) {
    this.sender = { userId: options.userId, provider: 'file', origin: options.format };
    const fresh = [...options.exercises.values()].filter(({ newTitle }) => newTitle);
    this.unmade = new Map(fresh.map((named) => [named.id, named]));
  }

  /** What a batch would do, and the exercises of her own that it needs first. */
  async plan(db: Db, batch: readonly Found[]): Promise<{ decisions: Decision[]; exercises: Change[] }> {
    const { format, findings } = this.options;
    const keys = await readKeys(
      db,
      this.sender,
      batch.map(({ id }) => `${format}:${id}`),
    );
    const arrivals: Arrival[] = [];
    for (const { line, id, entry } of batch) {
      const externalId = `${format}:${id}`;
      const [key, digest] = [keys.get(externalId), digestOf(entry)];
      findings.attempt(line, () => {
        const value = this.admitted(entry, externalId);
        this.note(value);
        if (isSettled(key, digest) || (key && key.type !== entry.type)) this.counts.ignored++;
        else arrivals.push({ externalId, digest, key, type: entry.type, value } as Arrival);
      });
    }
    const decisions = await decide(db, this.sender, arrivals);
    for (const { status } of decisions) this.counts[status]++;
    return { decisions, exercises: decisions.flatMap((decision) => this.exercisesFor(decision)) };
  }

  private admitted(entry: Found['entry'], externalId: string): Arrival['value'] {
    const { userId, profile, now } = this.options;
    const input = { ...toRecord(entry, externalId, this.options), provider: this.sender.origin };
    // None of these types reads her other records.
    const write = { userId, id: randomUUID(), input, editedAt: now, now, profile, related: {} as History };
    return admit(entry.type, { ...write, current: undefined }) as Arrival['value'];
  }

  private note(value: Arrival['value']): void {
    if (!this.from || value.date < this.from) this.from = value.date;
    if (!this.to || value.date > this.to) this.to = value.date;
    if ('sets' in value) this.counts.sets += value.sets.length;
  }

  private exercisesFor({ status, arrival }: Decision): Change[] {
    if (status === 'ignored' || arrival.type !== 'workoutLog') return [];
    return [...arrival.value.sets, ...arrival.value.notes].flatMap(({ exerciseId: id }): Change[] => {
      const { kind, newTitle: title } = this.unmade.get(id) ?? {};
      if (!kind || !title) return [];
      this.unmade.delete(id);
      this.ownExercises.push(title);
      return [{ type: 'ownExercise', id, value: { title, kind, mergedInto: null } }];
    });
  }
}
