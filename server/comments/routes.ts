import { todayFor } from '@/domain/people/profile';
import { refuse } from '@/domain/problem';
import { commentInputSchema } from '@/domain/training/workout-comment';
import { route } from '../http/route';
import { readProfile, readRow } from '../records/read';
import { withRecords } from '../records/write';

export const commentRoutes = [
  route('PUT /members/:id/workouts/:workoutLogId/comment', {
    summary: "Leave, change or remove the coach's comment on a workout",
    access: 'ownCoach',
    body: commentInputSchema,
    handle: ({ services, caller, params: { id: memberId, workoutLogId }, body: { body } }) =>
      services.transact((tx) =>
        withRecords(tx, memberId, async (records) => {
          if (!(await readRow(tx.db, memberId, 'workoutLog', workoutLogId))?.value) refuse('notFound');
          const authorName = (await readProfile(tx.db, caller.id))?.name ?? refuse('required', 'name');
          const date = todayFor(await readProfile(tx.db, memberId), tx.now);
          const value = body ? { workoutLogId, body, authorName, date } : null;
          await records.put([{ type: 'workoutComment', id: `${workoutLogId}:comment`, value }]);
        }),
      ),
  }),
];
