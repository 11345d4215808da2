import type { Generated, Kysely } from 'kysely';
import type { Badge } from '@/domain/badges/badge';
import type { MediaPurpose } from '@/domain/media';
import type { Role, Specialty } from '@/domain/people/account';
import type { RecordType, RecordValues } from '@/domain/records/history';
import type { PushToken } from '@/domain/reminders/prefs';
import type { Verdict } from '@/domain/sync';
import type { Exercise } from '@/domain/training/exercise';
import type { Template } from '@/domain/training/template';
import type { MessageRow } from '../chat/tables';
import type { CommunityTables } from './community-tables';
import type { MeetingTables } from './meeting-tables';
import type { BadgeTables } from '../badges/tables';
import type { ImportTables } from '../imports/tables';

/** SQLite binds no booleans. */
export type Flag = 0 | 1;

/** A value as it lies in a table: booleans as flags, and lists and objects as JSON text. */
export type Columns<Value> = {
  [Field in keyof Value]: Value[Field] extends infer Kept
    ? Kept extends boolean
      ? Flag
      : Kept extends object
        ? string
        : Kept
    : never;
};

/** Times in these tables are epoch milliseconds. */
interface AccountTable {
  id: string;
  email: string;
  role: Role;
  passwordHash: string | null;
  emailConfirmedAt: number | null;
  coachId: string | null;
  specialty: Specialty | null;
  acceptingMembers: Generated<Flag>;
  /** Set while an admin has shut this expert or admin out. */
  deactivatedAt: number | null;
  /** Set from when she asks for deletion until the purge. */
  deletedAt: number | null;
  /** Counts changes to the account's records. Updating it is also the lock on them. */
  cursor: Generated<number>;
  /** The cursor as it stood when her badges and goals were last worked out. */
  derivedUpTo: Generated<number>;
  /** The sum of `bytes` over her ledger. */
  recordBytes: Generated<number>;
  createdAt: number;
}

/** One row for every record that exists or ever did. Live values are in the table named after the type. */
interface LedgerTable {
  id: string;
  userId: string;
  type: RecordType;
  seq: number;
  editedAt: number;
  /** About how much room the record takes. */
  bytes: Generated<number>;
}

interface JobTable {
  key: string;
  kind: string;
  payload: string;
  runAt: number;
  leasedUntil: Generated<number>;
  attempts: Generated<number>;
  /** Bumped when the job is asked for again, so that a run in progress does not swallow the request. */
  version: Generated<number>;
}

/** One row for every file in the media store. */
interface MediaTable {
  id: string;
  uploadedBy: string | null;
  purpose: MediaPurpose;
  /** Moves only forwards. Only its uploader sees a pending file, and nobody sees a discarded one. */
  status: 'pending' | 'attached' | 'discarded';
  contentType: string;
  bytes: number;
  durationSec: number | null;
  /** Signs its links. Kept here so that every server accepts them, also after a restart. */
  linkSecret: string;
  createdAt: number;
}

export type LinkPurpose = 'confirm' | 'signIn' | 'reset' | 'invite' | 'firstAdmin';

type RecordTables = { [T in RecordType]: Columns<RecordValues[T]> & { id: string; userId: string } };

export interface Tables extends RecordTables, ImportTables, BadgeTables, MeetingTables, CommunityTables {
  service: { id: 1; epoch: string; catalogueHash: string; isDemo: Flag };
  account: AccountTable;
  /** The hash of each deleted account's id, by which her other devices learn to wipe their copy. */
  deletedAccount: { idDigest: string };
  signIn: { id: string; userId: string; byLink: Flag; createdAt: number };
  token: {
    hash: string;
    signInId: string;
    kind: 'access' | 'refresh';
    generation: number;
    expiresAt: number;
  };
  link: { hash: string; userId: string | null; purpose: LinkPurpose; expiresAt: number };
  pushToken: PushToken & { userId: string; signInId: string };
  message: MessageRow;
  /** With no coach, it holds a member's own side of a chat with one who has deleted her account. */
  thread: { id: string; memberId: string; coachId: string | null };
  ledger: LedgerTable;
  receipt: { userId: string; writeId: string; status: Verdict['status']; problem: string | null };
  job: JobTable;
  media: MediaTable;
  exercise: Columns<Omit<Exercise, 'isOwn'>>;
  planTemplate: Columns<Template>;
  badge: Columns<Badge>;
}

export type Db = Kysely<Tables>;
