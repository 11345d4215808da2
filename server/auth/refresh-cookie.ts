import type { Request, Response } from 'express';
import { REFRESH_COOKIE_PATH, refreshCookieNames, type Tokens } from '@/domain/people/account';
import type { Services } from '../services';
import { REFRESH_LIFE_MS } from './sign-ins';

interface Exchange {
  services: Services;
  request: Request;
  response: Response;
}

const namesFor = ({ publicUrl }: Services) => refreshCookieNames(new URL(publicUrl).port);

export const wantsCookie = (request: Request): boolean => request.get('X-Refresh-Token') === 'cookie';

/** A browser asks for its refresh token in cookies, so that no script can read the whole of it. */
export function deliver({ services, request, response }: Exchange, tokens: Required<Tokens>): Tokens {
  if (!wantsCookie(request)) return tokens;
  const { refreshToken, ...rest } = tokens;
  const { hidden, erasable } = namesFor(services);
  const middle = Math.ceil(refreshToken.length / 2);
  const options = {
    sameSite: 'strict',
    secure: services.publicUrl.startsWith('https:'),
    path: REFRESH_COOKIE_PATH,
    maxAge: REFRESH_LIFE_MS,
  } as const;
  response.cookie(hidden, refreshToken.slice(0, middle), { ...options, httpOnly: true });
  response.cookie(erasable, refreshToken.slice(middle), options);
  return rest;
}

export function tokenInCookies({ services, request }: Exchange): string {
  const halves: unknown[] = Object.values(namesFor(services)).map((name) => request.cookies[name]);
  return halves.filter((half) => typeof half === 'string').join('');
}

export function clearCookies({ services, response }: Exchange): void {
  for (const name of Object.values(namesFor(services)))
    response.clearCookie(name, { path: REFRESH_COOKIE_PATH });
}
