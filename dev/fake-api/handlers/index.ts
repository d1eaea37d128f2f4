import { Router } from 'express';

import { createAccountHandlers, createAccountTables } from './account';

export function createTables() {
  return {
    ...createAccountTables(),
  };
}

export type Tables = ReturnType<typeof createTables>;

export function createHandlers(tables: Tables): Router {
  const router = Router();
  router.use(createAccountHandlers(tables));
  return router;
}
