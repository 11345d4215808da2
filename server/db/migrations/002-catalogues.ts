import type { Kysely } from 'kysely';
import {
  createTable,
  integer,
  linkTo,
  maybeInteger,
  maybeText,
  primaryKey,
  text,
  uniqueText,
} from './tables';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'exercise', {
    id: primaryKey,
    slug: maybeText,
    title: text,
    kind: text,
    perSide: integer,
    pattern: text,
    muscleGroup: text,
    otherMuscles: text,
    equipment: text,
    level: text,
    joints: text,
    cues: text,
    aliases: text,
    easierId: maybeText,
    harderId: maybeText,
    videoUrl: maybeText,
    durationSec: maybeInteger,
    createdBy: linkTo('account'),
    retired: integer,
  });
  await createTable(
    db,
    'planTemplate',
    {
      id: primaryKey,
      // Cascades, since a template without a coach is a starter plan, which everyone sees.
      coachId: ['text', (coachId) => coachId.references('account.id').onDelete('cascade')],
      title: text,
      description: text,
      weeks: integer,
      workouts: text,
      level: text,
      focus: text,
      gentle: integer,
    },
    { indexes: [['coachId']] },
  );
  await createTable(db, 'badge', {
    id: primaryKey,
    code: uniqueText,
    title: text,
    tier: text,
    rule: text,
    builtIn: integer,
    retired: integer,
  });
}
