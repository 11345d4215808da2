import { z } from 'zod';
import { id } from '@/domain/fields';
import {
  invitationSchema,
  inviteSchema,
  meSchema,
  personSchema,
  staffEditSchema,
  staffProfileSchema,
} from '@/domain/people/account';
import { onboardingSchema } from '@/domain/people/onboarding';
import { refuse } from '@/domain/problem';
import { listOf, pageQuery, toPage } from '../http/paging';
import { route } from '../http/route';
import { lockPeopleAndTellAdmins, readMe, selectPeople, toPerson } from './accounts';
import { setCoach } from './coaching';
import { invite } from './invite';
import { onboard } from './onboard';
import { deactivate, editStaff, reactivate } from './team';

export const peopleRoutes = [
  route('GET /me', {
    summary: "The caller's profile and account",
    access: 'signedIn',
    reply: meSchema,
    handle: ({ services, caller }) => readMe(services.db, caller.id),
  }),

  route('POST /me/onboarding', {
    summary: 'Make the profile, the first weigh-in and the weight goal, and assign a coach',
    access: 'member',
    body: onboardingSchema,
    reply: meSchema,
    async handle({ services, caller, body }) {
      await services.transact((tx) => onboard(tx, caller.id, body));
      return readMe(services.db, caller.id);
    },
  }),

  route('PUT /me/staff-profile', {
    summary: "Set an expert's or admin's name and specialty, and whether she takes new members",
    access: 'staff',
    body: staffProfileSchema,
    reply: meSchema,
    async handle({ services, caller, body }) {
      await services.transact((tx) => editStaff(tx, caller.id, body));
      return readMe(services.db, caller.id);
    },
  }),

  route('GET /admin/people', {
    summary: 'Every account, without any health data',
    access: 'admin',
    query: pageQuery,
    reply: listOf(personSchema),
    async handle({ services, query: { after = '', limit } }) {
      const people = selectPeople(services.db).where('account.id', '>', after).orderBy('account.id');
      return toPage((await people.limit(limit + 1).execute()).map(toPerson), limit, (person) => person.id);
    },
  }),

  route('POST /admin/invites', {
    summary: 'Make a coach or admin account, mail its sign-in link, and give one to pass on by hand',
    access: 'admin',
    body: inviteSchema,
    reply: invitationSchema,
    async handle({ services, body, limit }) {
      await limit('mail', body.email);
      return services.transact((tx) => invite(tx, services.publicUrl, body));
    },
  }),

  route('PUT /admin/staff/:staffId', {
    summary: "Change an expert's or admin's name and specialty, and whether she takes new members",
    access: 'admin',
    body: staffEditSchema,
    handle: ({ services, params, body }) => services.transact((tx) => editStaff(tx, params.staffId, body)),
  }),

  route('PUT /admin/staff/:staffId/active', {
    summary: "Deactivate an expert or another admin, or reactivate her. A coach's members get a new one",
    access: 'admin',
    body: z.object({ active: z.boolean() }),
    handle: ({ services, caller, params: { staffId }, body }) =>
      services.transact((tx) => (body.active ? reactivate(tx, staffId) : deactivate(tx, staffId, caller.id))),
  }),

  route('PUT /admin/members/:memberId/coach', {
    summary: "Give a member another coach. The former one's access ends at once",
    access: 'admin',
    body: z.object({ coachId: id }),
    handle: ({ services, params, body }) =>
      services.transact(async (tx) => {
        await lockPeopleAndTellAdmins(tx);
        const coach = tx.db
          .selectFrom('account')
          .select('id')
          .where('id', '=', body.coachId)
          .where('role', '=', 'coach')
          .where('deactivatedAt', 'is', null);
        if (!(await coach.executeTakeFirst())) refuse('notFound', 'coachId');
        await setCoach(tx, params.memberId, body.coachId);
      }),
  }),
];
