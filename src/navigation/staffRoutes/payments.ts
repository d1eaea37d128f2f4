import type { StaffRoute } from './types';

export type StaffPaymentParams = {
  Slips: undefined;
  Refunds: undefined;
  PaymentExport: undefined;
};

export const staffPaymentRoutes: StaffRoute[] = [];
