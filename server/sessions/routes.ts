import { z } from 'zod';
import { id } from '@/domain/fields';
import { appointmentSchema, expertSchema, meetingChangeSchema } from '@/domain/meetings/meeting';
import { NOTICE_HOURS, sessionSchema, slotInputSchema, slotSchema } from '@/domain/meetings/session';
import { refuse } from '@/domain/problem';
import { listOf, pageOf, pageQuery } from '../http/paging';
import { route } from '../http/route';
import { pageByTime, whenQuery } from '../http/time-paging';
import { readAppointments } from './appointments';
import { bookSlot, cancelSession } from './bookings';
import { dismissChange, readMeetingChanges } from './changes';
import { findSession, selectSessions, toSession } from './queries';
import {
  openSlots,
  removeSlot,
  removeWeeklySlots,
  reopenSlot,
  selectOpenSlots,
  selectSlots,
  toSlot,
} from './slots';

const SOONEST_SLOT_FIRST = { table: 'slot', time: 'start', direction: 'asc' } as const;

export const sessionRoutes = [
  route('GET /slots', {
    summary: "The coach's own slots that have yet to start",
    access: 'coach',
    query: pageQuery,
    reply: listOf(slotSchema),
    handle({ services: { db, now }, caller, query }) {
      const own = selectSlots(db).where('slot.coachId', '=', caller.id).where('slot.start', '>', now());
      return pageByTime(own, SOONEST_SLOT_FIRST, query, toSlot);
    },
  }),

  route('POST /slots', {
    summary: "Open a slot, or the same one for several weeks, in the coach's time zone",
    access: 'coach',
    body: slotInputSchema,
    reply: listOf(slotSchema),
    handle: async ({ services, caller, body }) => ({
      items: await services.transact((tx) => openSlots(tx, caller.id, body)),
    }),
  }),

  route('DELETE /slots/:slotId', {
    summary: 'Remove a slot that is not booked',
    access: 'coach',
    query: z.object({
      weekly: z.stringbool().optional().describe('Also removes its unbooked repeats in later weeks.'),
    }),
    handle: ({ services, caller, params, query }) =>
      services.transact((tx) =>
        (query.weekly ? removeWeeklySlots : removeSlot)(tx, caller.id, params.slotId),
      ),
  }),

  route('POST /slots/:slotId/reopen', {
    summary: 'Offer again a slot that a late cancellation blocked',
    access: 'coach',
    handle: ({ services, caller, params }) =>
      services.transact((tx) => reopenSlot(tx, caller.id, params.slotId)),
  }),

  route('GET /experts', {
    summary: "The member's coach, and every other expert who has an open slot",
    access: 'member',
    query: pageQuery,
    reply: listOf(expertSchema),
    async handle({ services: { db, now }, caller, query }) {
      const ownCoach = db.selectFrom('account').select('coachId').where('id', '=', caller.id);
      const available = selectOpenSlots(db, now()).clearSelect().select('slot.coachId');
      const experts = db
        .selectFrom('account')
        .innerJoin('profile', 'profile.id', 'account.id')
        .select(['account.id', 'profile.name', 'account.specialty'])
        .where((eb) => eb.or([eb('account.id', 'in', ownCoach), eb('account.id', 'in', available)]));
      return pageOf(await experts.orderBy('profile.name').orderBy('account.id').execute(), query);
    },
  }),

  route('GET /experts/:expertId/slots', {
    summary: "An expert's open slots",
    access: 'member',
    query: pageQuery,
    reply: listOf(slotSchema),
    handle({ services: { db, now }, params, query }) {
      const open = selectOpenSlots(db, now()).where('slot.coachId', '=', params.expertId);
      return pageByTime(open, SOONEST_SLOT_FIRST, query, toSlot);
    },
  }),

  route('POST /sessions', {
    summary: 'Book a slot. Of several members who try at once, one gets it',
    access: 'member',
    body: z.object({ slotId: id }),
    reply: sessionSchema,
    handle: ({ services, caller, body }) =>
      services.transact(async (tx) => {
        const session = await findSession(tx.db, caller.id, await bookSlot(tx, caller.id, body.slotId));
        return toSession(session ?? refuse('notFound'), tx.now);
      }),
  }),

  route('GET /sessions', {
    summary: "The caller's sessions: upcoming ones soonest first, or past ones latest first",
    access: 'signedIn',
    query: whenQuery,
    reply: listOf(sessionSchema),
    handle({ services, caller, query }) {
      const [now, isPast] = [services.now(), query.when === 'past'];
      return pageByTime(
        selectSessions(services.db, caller.id).where('session.end', isPast ? '<=' : '>', now),
        { table: 'session', time: 'start', direction: isPast ? 'desc' : 'asc' },
        query,
        (row) => toSession(row, now),
      );
    },
  }),

  route('POST /sessions/:sessionId/cancel', {
    summary: `Cancel a session. More than ${NOTICE_HOURS} hours ahead, that frees its slot`,
    access: 'signedIn',
    handle: ({ services, caller, params }) =>
      services.transact((tx) => cancelSession(tx, caller.id, params.sessionId)),
  }),

  route('GET /appointments', {
    summary: 'The sessions and classes that the caller is due at, soonest first',
    access: 'signedIn',
    query: pageQuery,
    reply: listOf(appointmentSchema),
    handle: async ({ services, caller, query }) =>
      pageOf(await readAppointments(services.db, caller.id, services.now()), query),
  }),

  route('GET /meeting-changes', {
    summary: "The caller's sessions and classes that someone else has cancelled or moved, soonest first",
    access: 'signedIn',
    query: pageQuery,
    reply: listOf(meetingChangeSchema),
    handle: async ({ services, caller, query }) =>
      pageOf(await readMeetingChanges(services.db, caller.id, services.now()), query),
  }),

  route('DELETE /meeting-changes/:meetingId', {
    summary: 'Stop telling the caller of a change',
    access: 'signedIn',
    handle: ({ services, caller, params }) =>
      services.transact((tx) => dismissChange(tx, caller.id, params.meetingId)),
  }),
];
