import { join } from 'node:path';
import express, { Router } from 'express';

/** Serves the exported web app under `/app`. Any path that is not a file is one of its screens. */
export function webApp(folder: string): Router {
  const router = Router();
  router.get('/', (_request, response) => response.redirect('/app/'));
  // These have a content hash in their names.
  for (const hashed of ['_expo', 'assets']) {
    const files = express.static(join(folder, hashed), { immutable: true, maxAge: '1y', fallthrough: false });
    router.use(`/app/${hashed}`, files);
  }
  // So that the bare address opens offline too.
  router.get('/app/sw.js', (_request, response) =>
    response.set('Service-Worker-Allowed', '/').sendFile('sw.js', { root: folder }),
  );
  router.use('/app', express.static(folder, { index: false, redirect: false }));
  router.get('/app{/*screen}', (_request, response) => response.sendFile('index.html', { root: folder }));
  return router;
}
