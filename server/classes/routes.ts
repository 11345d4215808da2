import { z } from 'zod';
import { id } from '@/domain/fields';
import { classInputSchema, liveClassSchema, type LiveClass } from '@/domain/meetings/live-class';
import { parse, refuse } from '@/domain/problem';
import { listOf } from '../http/paging';
import { route } from '../http/route';
import { pageByTime, whenQuery } from '../http/time-paging';
import type { Db } from '../db/schema';
import { cancelClass, saveClass, setReplay } from './hosting';
import { registeredFor, selectClasses, toLiveClass } from './queries';
import { setRegistered } from './registrations';

async function readClass(db: Db, readerId: string, classId: string, now: number): Promise<LiveClass> {
  const row = await selectClasses(db, readerId).where('liveClass.id', '=', classId).executeTakeFirst();
  return toLiveClass(row ?? refuse('notFound'), now);
}

export const classRoutes = [
  route('GET /classes', {
    summary: 'Upcoming classes soonest first, or past ones latest first. A coach gets her own',
    access: 'signedIn',
    query: whenQuery,
    reply: listOf(liveClassSchema),
    handle({ services: { db, now: readClock }, caller, query }) {
      const [now, isPast] = [readClock(), query.when === 'past'];
      const classes = selectClasses(db, caller.id)
        .where('liveClass.end', isPast ? '<=' : '>', now)
        .$if(caller.role === 'coach', (all) => all.where('hostId', '=', caller.id))
        .where((eb) => {
          const goesAhead = eb('status', '!=', 'cancelled');
          // Until its time, those who registered see that a class is off.
          return isPast ? goesAhead : goesAhead.or('liveClass.id', 'in', registeredFor(db, caller.id));
        });
      const order = { table: 'liveClass', time: 'start', direction: isPast ? 'desc' : 'asc' } as const;
      return pageByTime(classes, order, query, (row) => toLiveClass(row, now));
    },
  }),

  route('GET /classes/:classId', {
    summary: 'One class',
    access: 'signedIn',
    reply: liveClassSchema,
    handle: ({ services, caller, params }) =>
      readClass(services.db, caller.id, params.classId, services.now()),
  }),

  route('PUT /classes/:classId', {
    summary: "Make a class in the host's time zone, or change it until it starts",
    access: 'coach',
    body: classInputSchema,
    reply: liveClassSchema,
    handle: ({ services, caller, params, body }) =>
      services.transact(async (tx) => {
        await saveClass(tx, caller.id, parse(id, params.classId), body);
        return readClass(tx.db, caller.id, params.classId, tx.now);
      }),
  }),

  route('POST /classes/:classId/cancel', {
    summary: 'Call a class off',
    access: 'coach',
    handle: ({ services, caller, params }) =>
      services.transact((tx) => cancelClass(tx, caller.id, params.classId)),
  }),

  route('PUT /classes/:classId/replay', {
    summary: 'Give a class that has ended an uploaded replay, or with null remove it',
    access: 'coach',
    body: z.object({ key: id.nullable() }),
    handle: ({ services, caller, params, body }) =>
      services.transact((tx) => setReplay(tx, caller.id, params.classId, body.key)),
  }),

  route('PUT /classes/:classId/registration', {
    summary: 'Register for a class, or withdraw',
    access: 'member',
    body: z.object({ registered: z.boolean() }),
    handle: ({ services, caller, params, body }) =>
      services.transact((tx) => setRegistered(tx, caller.id, params.classId, body.registered)),
  }),
];
