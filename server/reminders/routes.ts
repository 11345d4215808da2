import { pushTokenSchema } from '@/domain/reminders/prefs';
import { fromInserted } from '../db/batches';
import { route } from '../http/route';

export const reminderRoutes = [
  route('PUT /me/push-token', {
    summary: "Keep this device's push token until it signs out. Nothing is sent to it yet",
    access: 'signedIn',
    body: pushTokenSchema,
    handle: ({ services, caller: { id: userId, signInId }, body }) =>
      services.transact(async ({ db }) => {
        await db.deleteFrom('pushToken').where('signInId', '=', signInId).execute();
        // A phone that changes hands keeps its token.
        await db
          .insertInto('pushToken')
          .values({ ...body, userId, signInId })
          .onConflict((conflict) =>
            conflict.column('token').doUpdateSet(fromInserted(['platform', 'userId', 'signInId'])),
          )
          .execute();
      }),
  }),
];
