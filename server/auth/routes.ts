import { z } from 'zod';
import { MINUTE_MS } from '@/domain/calendar';
import * as account from '@/domain/people/account';
import { parse, refuse } from '@/domain/problem';
import { route } from '../http/route';
import { enqueue } from '../jobs/queue';
import { createAccount, hasAdmin, lockPeopleAndTellAdmins } from '../people/accounts';
import type { Services } from '../services';
import { confirmAddress, mailLinkJob, spendLink } from './links';
import { clearCookies, deliver, tokenInCookies, wantsCookie } from './refresh-cookie';
import { refresh, revoke, signIn } from './sign-ins';

const { tokensSchema } = account;
const RESET_WINDOW_MS = 15 * MINUTE_MS;

export const authRoutes = [
  route('POST /auth/signup', {
    summary: 'Create a member account, and mail a link that confirms its address',
    access: 'anyone',
    body: account.signUpSchema,
    reply: tokensSchema,
    async handle(call) {
      const { services, body, request, limit } = call;
      await limit('signUp', request.ip);
      const passwordHash = await services.passwords.hash(body.password);
      const tokens = await services.transact(async (tx) => {
        const userId = await createAccount(tx, { email: body.email, role: 'member', passwordHash });
        await enqueue(tx, mailLinkJob, { email: body.email, purpose: 'confirm' });
        return signIn(tx, userId);
      });
      return deliver(call, tokens);
    },
  }),

  route('POST /auth/login', {
    summary: 'Sign in with a password',
    access: 'anyone',
    body: account.logInSchema,
    reply: tokensSchema,
    async handle(call) {
      const { services, body, request, limit } = call;
      await limit('password', `${body.email} ${request.ip}`);
      await limit('loginFrom', request.ip);
      await limit('loginTo', body.email);
      const known = services.db.selectFrom('account').select('passwordHash').where('email', '=', body.email);
      const { passwordHash = null } = (await known.executeTakeFirst()) ?? {};
      if (!(await services.passwords.verify(body.password, passwordHash))) refuse('wrongCredentials');
      const tokens = await services.transact(async (tx) => {
        // The password may have changed while it was being checked. The update locks out a change until we commit.
        const unchanged = await tx.db
          .updateTable('account')
          .set({ passwordHash })
          .where('email', '=', body.email)
          .where('passwordHash', '=', passwordHash)
          .returning('id')
          .executeTakeFirst();
        return signIn(tx, unchanged?.id ?? refuse('wrongCredentials'));
      });
      return deliver(call, tokens);
    },
  }),

  route('POST /auth/magic', {
    summary:
      'With `email`, mail a sign-in link (202, whether or not the address is known). With `token`, redeem one',
    access: 'anyone',
    body: account.linkRequestSchema.extend({ token: account.token }).partial(),
    reply: tokensSchema.partial(),
    async handle(call) {
      const { services, body, caller, request, response, limit } = call;
      const { token } = body;
      if (token === undefined) {
        const { email, resetPassword } = parse(account.linkRequestSchema, body);
        await limit('mail', email);
        await services.transact((tx) =>
          enqueue(tx, mailLinkJob, { email, purpose: resetPassword ? 'reset' : 'signIn' }),
        );
        response.status(202);
        return {};
      }
      // Taken for a stranger, the owner of a lapsed token would lose her password. She can refresh and try again.
      if (!caller && request.get('Authorization')) refuse('unauthorized');
      const tokens = await services.transact(async (tx) => {
        await lockPeopleAndTellAdmins(tx);
        const userId = (await spendLink(tx, token)).userId ?? refuse('linkExpired');
        await confirmAddress(tx, userId, caller);
        return signIn(tx, userId, { byLink: true });
      });
      return deliver(call, tokens);
    },
  }),

  route('POST /auth/refresh', {
    summary: 'Swap a refresh token for new tokens',
    access: 'anyone',
    body: z.object({ refreshToken: account.token.optional() }),
    reply: tokensSchema,
    async handle(call) {
      const { services, body, request } = call;
      const token = wantsCookie(request) ? tokenInCookies(call) : body.refreshToken;
      if (!token) refuse('unauthorized');
      return deliver(call, await services.transact((tx) => refresh(tx, token)));
    },
  }),

  route('POST /auth/logout', {
    summary: 'End this sign-in',
    access: 'signedIn',
    async handle(call) {
      await call.services.transact((tx) => revoke(tx, 'id', call.caller.signInId));
      clearCookies(call);
    },
  }),

  route('POST /auth/first-admin', {
    summary: 'Become the first admin, with the token that the server printed',
    access: 'anyone',
    body: account.firstAdminSchema,
    reply: tokensSchema,
    async handle(call) {
      const { services, body, request, limit } = call;
      await limit('signUp', request.ip);
      const passwordHash = await services.passwords.hash(body.password);
      const tokens = await services.transact(async (tx) => {
        await lockPeopleAndTellAdmins(tx);
        if ((await spendLink(tx, body.token)).userId !== null || (await hasAdmin(tx.db)))
          refuse('linkExpired');
        const admin = { email: body.email, role: 'admin' as const, passwordHash, emailConfirmedAt: tx.now };
        return signIn(tx, await createAccount(tx, admin));
      });
      return deliver(call, tokens);
    },
  }),

  route('PUT /me/password', {
    summary:
      'Set the password and end every other sign-in. The old one is not needed just after opening a link',
    access: 'signedIn',
    body: account.passwordChangeSchema,
    reply: tokensSchema,
    async handle(call) {
      const { services, body, caller, limit } = call;
      await limit('password', caller.id);
      const signInOf = async (db: Services['db']) =>
        (await db
          .selectFrom('signIn')
          .innerJoin('account', 'account.id', 'signIn.userId')
          .select(['account.passwordHash', 'signIn.byLink', 'signIn.createdAt'])
          .where('signIn.id', '=', caller.signInId)
          .executeTakeFirst()) ?? refuse('unauthorized');

      const current = await signInOf(services.db);
      const justOpenedLink = current.byLink && services.now() - current.createdAt < RESET_WINDOW_MS;
      if (current.passwordHash && !justOpenedLink) {
        const typed = body.currentPassword ?? refuse('required', 'currentPassword');
        if (!(await services.passwords.verify(typed, current.passwordHash)))
          refuse('wrongPassword', 'currentPassword');
      }
      const passwordHash = await services.passwords.hash(body.password);
      const tokens = await services.transact(async (tx) => {
        await lockPeopleAndTellAdmins(tx);
        // The sign-in may have been revoked while the password was being hashed.
        await signInOf(tx.db);
        await tx.db.updateTable('account').set({ passwordHash }).where('id', '=', caller.id).execute();
        await revoke(tx, 'userId', caller.id);
        return signIn(tx, caller.id);
      });
      return deliver(call, tokens);
    },
  }),
];
