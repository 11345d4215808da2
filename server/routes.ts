import { z } from 'zod';
import { serviceInfoSchema } from '@/domain/people/account';
import { authRoutes } from './auth/routes';
import { badgeRoutes } from './badges/routes';
import { catalogueRoutes } from './catalogue/routes';
import { chatRoutes } from './chat/routes';
import { classRoutes } from './classes/routes';
import { commentRoutes } from './comments/routes';
import { moderationRoutes } from './communities/moderation-routes';
import { postRoutes } from './communities/post-routes';
import { communityRoutes } from './communities/routes';
import { demoSignIns } from './demo/people';
import { deviceRoutes } from './devices/routes';
import { exerciseRoutes } from './exercises/routes';
import { describeApi } from './http/openapi';
import { route, type Route } from './http/route';
import { importRoutes } from './imports/routes';
import { mediaRoutes } from './media/routes';
import { nutritionRoutes } from './nutrition/routes';
import { peopleRoutes } from './people/routes';
import { planEditRoutes } from './plans/edit-routes';
import { planRoutes } from './plans/routes';
import { privacyRoutes } from './privacy/routes';
import { recordRoutes } from './records/routes';
import { reminderRoutes } from './reminders/routes';
import { roomRoutes } from './rooms/routes';
import { sessionRoutes } from './sessions/routes';
import { syncRoutes } from './sync/routes';
import { templateRoutes } from './templates/routes';

let document: object | undefined;

const serviceRoutes = [
  route('GET /health', {
    summary: 'Answers 200 once the server and its database are ready',
    access: 'anyone',
    reply: z.object({ status: z.literal('ok') }),
    async handle({ services }) {
      await services.db.selectFrom('service').select('id').execute();
      return { status: 'ok' as const };
    },
  }),

  route('GET /service', {
    summary: 'What the sign-in screen needs to know about this server',
    access: 'anyone',
    reply: serviceInfoSchema,
    handle: async ({ services }) => ({
      sendsMail: services.settings.SMTP_URL !== undefined,
      demo: services.isDemo ? demoSignIns : null,
    }),
  }),

  route('GET /openapi.json', {
    summary: 'This document',
    access: 'anyone',
    reply: z.object({}) as z.ZodType<object>,
    handle: async () => (document ??= describeApi(ROUTES)),
  }),
];

export const ROUTES: readonly Route[] = [
  ...serviceRoutes,
  ...authRoutes,
  ...peopleRoutes,
  ...syncRoutes,
  ...recordRoutes,
  ...templateRoutes,
  ...planEditRoutes,
  ...planRoutes,
  ...chatRoutes,
  ...commentRoutes,
  ...nutritionRoutes,
  ...reminderRoutes,
  ...privacyRoutes,
  ...sessionRoutes,
  ...classRoutes,
  ...roomRoutes,
  ...communityRoutes,
  ...postRoutes,
  ...moderationRoutes,
  ...catalogueRoutes,
  ...badgeRoutes,
  ...exerciseRoutes,
  ...importRoutes,
  ...deviceRoutes,
  ...mediaRoutes,
];
