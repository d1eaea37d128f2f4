import type { Route } from '../types';

export type PaymentParams = {
  Payment: { bookingId: string };
  PaymentHistory: { bookingId?: string; elderId?: string } | undefined;
};

export const paymentRoutes: Route[] = [];
