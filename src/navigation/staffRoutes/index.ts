import { operationsRoutes } from './operations';
import { staffPaymentRoutes } from './payments';

/** The first route is the page that opens after sign-in. */
export const staffRoutes = [...operationsRoutes, ...staffPaymentRoutes];
