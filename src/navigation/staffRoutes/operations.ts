import type { StaffRoute } from './types';

export type OperationsParams = {
  Attention: undefined;
  Bookings: undefined;
  Carers: undefined;
  Hospitals: undefined;
  AuditLog: undefined;
};

export const operationsRoutes: StaffRoute[] = [];
