import type { Kysely } from 'kysely';
import { createRecordTable, integer, maybeInteger, maybeReal, real, text } from './tables';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable('mealEntry').addColumn('provider', 'text').execute();
  const macros = { proteinG: maybeReal, carbsG: maybeReal, fatG: maybeReal };
  await createRecordTable(db, 'savedFood', { name: text, portion: text, kcal: real, ...macros });
  await createRecordTable(db, 'nutritionAnswers', { date: text, activity: text, cautions: text });
  await createRecordTable(db, 'targetBasis', {
    date: text,
    sex: text,
    birthYear: maybeInteger,
    heightCm: maybeReal,
    hasLossGoal: integer,
    isPregnant: integer,
  });
  await createRecordTable(db, 'coachTarget', { date: text, kcal: maybeInteger, ...macros, authorName: text });
  await createRecordTable(db, 'mealTip', { date: text, body: text, authorName: text });
}
