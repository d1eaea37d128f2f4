import { Router } from 'express';

import { createAccountHandlers, createAccountTables } from './account';
import { createNotificationHandlers, createNotificationTables } from './notifications';
import { createBookingHandlers, createBookingTables } from './booking';
import { createCareHandlers, createCareTables } from './care';
import { createFamilyHandlers, createFamilyTables } from './family';
import { createMedicationHandlers, createMedicationTables } from './medication';
import { createStaffHandlers, createStaffTables } from './staff';

export function createTables() {
  return {
    ...createAccountTables(),
    ...createNotificationTables(),
    ...createFamilyTables(),
    ...createBookingTables(),
    ...createMedicationTables(),
    ...createCareTables(),
    ...createStaffTables(),
  };
}

export type Tables = ReturnType<typeof createTables>;

export function createHandlers(tables: Tables): Router {
  const router = Router();
  router.use(createAccountHandlers(tables));
  router.use(createNotificationHandlers(tables));
  router.use(createFamilyHandlers(tables));
  router.use(createBookingHandlers(tables));
  router.use(createMedicationHandlers(tables));
  router.use(createStaffHandlers(tables));
  router.use(createCareHandlers(tables));
  return router;
}
