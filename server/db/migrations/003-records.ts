import type { Kysely } from 'kysely';
import * as column from './tables';

const {
  bigint,
  childOf,
  createRecordTable,
  createTable,
  integer,
  linkTo,
  maybeInteger,
  maybeReal,
  maybeText,
  real,
  text,
} = column;

export async function up(db: Kysely<unknown>): Promise<void> {
  await createTable(
    db,
    'ledger',
    { id: column.primaryKey, userId: childOf('account'), type: text, seq: bigint, editedAt: bigint },
    { indexes: [['userId', 'seq']] },
  );
  await createTable(
    db,
    'receipt',
    { userId: childOf('account'), writeId: text, status: text, problem: maybeText },
    { primary: ['userId', 'writeId'] },
  );
  await createRecordTable(db, 'profile', {
    name: text,
    birthYear: maybeInteger,
    sex: text,
    heightCm: maybeReal,
    units: text,
    bodyUnit: maybeText,
    loadUnit: maybeText,
    timeZone: text,
    weekStart: integer,
    baseline: maybeText,
  });
  await createRecordTable(db, 'intake', {
    experience: text,
    weekdays: text,
    minutes: integer,
    preferredTime: maybeText,
    equipment: text,
    weightsKg: text,
    soreJoints: text,
    healthFlags: text,
    menopauseStage: maybeText,
  });
  await createRecordTable(db, 'measurement', {
    date: text,
    kind: text,
    valueMetric: real,
    source: text,
    takenAt: text,
  });
  await createRecordTable(db, 'stepCount', { date: text, source: text, steps: integer });
  await createRecordTable(db, 'mealEntry', {
    date: text,
    slot: text,
    name: text,
    portion: text,
    kcal: real,
    proteinG: maybeReal,
    carbsG: maybeReal,
    fatG: maybeReal,
    source: text,
    externalId: maybeText,
  });
  await createRecordTable(db, 'habit', { name: text, targetPerDay: integer, unit: text, active: integer });
  await createRecordTable(
    db,
    'habitLog',
    { habitId: childOf('ledger'), date: text, count: integer, target: integer },
    ['habitId'],
  );
  await createRecordTable(db, 'plan', {
    title: text,
    description: text,
    coachId: linkTo('account'),
    startDate: text,
    weeks: integer,
    templateId: maybeText,
    archivedOn: maybeText,
    earlierDays: text,
  });
  await createRecordTable(
    db,
    'planWorkout',
    { planId: childOf('ledger'), dayIndex: integer, title: text, items: text, easier: integer },
    ['planId'],
  );
  await createRecordTable(
    db,
    'planPause',
    { planId: childOf('ledger'), startDate: text, resumeDate: maybeText },
    ['planId'],
  );
  await createRecordTable(
    db,
    'workoutChange',
    { planWorkoutId: childOf('ledger'), movedToDay: maybeInteger, skipReason: maybeText, swaps: text },
    ['planWorkoutId'],
  );
  await createRecordTable(
    db,
    'workoutLog',
    {
      planWorkoutId: linkTo('ledger'),
      date: text,
      startedAt: text,
      endedAt: text,
      source: text,
      title: text,
      sets: text,
      prescribed: text,
      easier: integer,
      effort: maybeInteger,
      painIn: text,
      notes: text,
      caloriesKcal: maybeReal,
      externalId: maybeText,
    },
    ['planWorkoutId'],
  );
  await createRecordTable(
    db,
    'workoutComment',
    { workoutLogId: childOf('ledger'), body: text, authorName: text, date: text },
    ['workoutLogId'],
  );
  await createRecordTable(
    db,
    'goal',
    {
      type: text,
      title: text,
      target: real,
      unit: text,
      startValue: real,
      startDate: text,
      deadline: maybeText,
      status: text,
      repeats: integer,
      maintains: integer,
      girth: maybeText,
      earlierTargets: text,
      celebratedOn: maybeText,
      habitId: linkTo('ledger'),
      startMeasurementId: linkTo('ledger'),
    },
    ['habitId', 'startMeasurementId'],
  );
  await createRecordTable(db, 'goalEntry', { goalId: childOf('ledger'), date: text, value: real }, [
    'goalId',
  ]);
  await createRecordTable(
    db,
    'userBadge',
    { badgeId: childOf('badge'), earnedAt: text, date: text, evidenceId: text },
    ['badgeId'],
  );
}
