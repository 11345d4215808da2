import compression from 'compression';
import cookieParser from 'cookie-parser';
import type { Express, RequestHandler } from 'express';
import { parse, refuse } from '@/domain/problem';
import { authorize } from '../access';
import { authenticate } from '../auth/sign-ins';
import { authenticateDevice } from '../devices/links';
import type { Services } from '../services';
import { answerErrors } from './errors';
import { readJson } from './read-json';
import type { Method, Route } from './route';
import { securityHeaders } from './security-headers';
import { webApp } from './web-app';

// A smaller reply fits a connection's first round trip as it is.
const SMALLEST_COMPRESSED = '8kb';

function handlerFor(route: Route, services: Services): RequestHandler<Record<string, string>> {
  const { limit } = services;
  return async (request, response) => {
    const token = /^Bearer (.+)$/i.exec(request.get('Authorization') ?? '')?.[1];
    let caller = token ? await authenticate(services, token) : undefined;
    if (token && route.access === 'memberOrDevice') caller ??= await authenticateDevice(services.db, token);
    await (caller ? limit('signedIn', caller.id) : limit('anonymous', request.ip));

    const params = { ...request.params };
    // No id that we make has any other character, and PostgreSQL fails on a NUL.
    if (Object.values(params).some((value) => !/^[\w:.-]+$/.test(value))) refuse('notFound');
    if (caller && params.id === 'me') params.id = caller.id;
    await authorize(services.db, route.access, caller, params.id);

    // Read only now, so that a caller who is refused cannot make us parse a large body.
    const body = route.body && parse(route.body, await readJson(request, response));
    const query = route.query && parse(route.query, request.query);
    response.set('Cache-Control', 'no-store');
    const reply = await route.handle({ services, caller, params, body, query, request, response, limit });
    if (route.reply) response.json(reply);
    else if (!response.headersSent) response.status(204).end();
  };
}

export function setUpApp(
  app: Express,
  services: Services,
  routes: readonly Route[],
  webFolder: string,
): void {
  // Behind a proxy that is not trusted, every visitor has its address and shares one rate limit.
  app.set('trust proxy', services.settings.TRUST_PROXY);
  app.use(securityHeaders(services.publicUrl), compression({ threshold: SMALLEST_COMPRESSED }));
  app.use('/auth', cookieParser());
  for (const route of routes) {
    app[route.method.toLowerCase() as Lowercase<Method>](route.path, handlerFor(route, services));
  }
  app.use(webApp(webFolder));
  app.use(() => refuse('notFound'));
  app.use(answerErrors(services.reportError));
}
