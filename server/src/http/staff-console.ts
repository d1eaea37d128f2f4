import { existsSync } from 'node:fs';
import { join } from 'node:path';
import express, { Router } from 'express';
import { StartupError } from '../config/settings.js';

/** Serves the console's web export at `/staff`, with its `index.html` for every page's URL. */
export function createConsoleRouter(directory: string): Router {
  if (!existsSync(join(directory, 'index.html'))) {
    throw new StartupError(`${directory} has no index.html. Run npm --prefix server run build.`);
  }
  const router = Router();
  router.get('/', (_request, response) => response.redirect('/staff'));
  router.use(
    '/staff',
    express.static(directory, {
      index: false,
      redirect: false,
      setHeaders: response => response.setHeader('Cache-Control', 'public, max-age=604800'),
    }),
  );
  router.get('/staff{/*page}', (_request, response) => {
    response.sendFile('index.html', { root: directory });
  });
  return router;
}
