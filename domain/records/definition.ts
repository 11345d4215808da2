import type { z } from 'zod';
import type { IsoDate } from '../calendar';
import { refuse } from '../problem';

/** What a rule may know about a write. The app and the server each build one. */
export interface WriteContext {
  today: IsoDate;
  timeZone: string;
  heightCm: number | null;
  editedAt: number;
}

export interface RecordDefinition<Input, Value, Related = never> {
  /** What a writer may send. Fields that we add to the public ones have defaults. */
  schema: z.ZodObject & z.ZodType<Input>;
  /** Who may write it through sync. The rest are written by the server, for a coach or from the logs. */
  writer: 'owner' | 'server';
  /** Every record belongs to one person. This says whether her current coach may read it too. */
  sharedWithCoach: boolean;
  /** Exists for as long as the account does: sync can edit it, but neither make nor delete it. */
  permanent?: boolean;
  /** Fields that hold the id of another of the owner's records, and that record's type. */
  references?: Record<string, string>;
  exerciseIds?(value: Value): string[];
  /**
   * For one-of-a-kind records: the id is these parts joined by colons, so that two devices make the same one.
   * A part names a field or `userId`; any other part stands for itself.
   */
  key?: readonly string[];
  /** Groups rows for storage on the device. Without it they group by month. */
  shard?(value: Value): string;
  /** The owner's other records that `settle` needs to see. A function is given the stored value, or else the raw input. */
  reads?: readonly string[] | ((subject: unknown) => readonly string[]);
  /** Applies the rules that a schema cannot, and gives the value to store. */
  settle(input: Input, context: WriteContext & { id: string; current?: Value; related: Related }): Value;
}

export function defineRecord<Input, Value = Input, Related = unknown>(
  definition: RecordDefinition<Input, Value, Related>,
): RecordDefinition<Input, Value, Related> {
  return definition;
}

/** A log that is already stored keeps its date, even if its owner has since flown west. */
export function refuseFuture(
  date: IsoDate,
  { today, current }: { today: IsoDate; current?: { date: IsoDate } },
  field = 'date',
): void {
  if (date > today && date !== current?.date) refuse('futureDate', field);
}

export type WithId<Value> = Value & { id: string };
