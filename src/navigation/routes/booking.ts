import type { Route } from '../types';

export type BookingParams = {
  NewBooking: { elderId?: string } | undefined;
  BookingDetail: { bookingId: string };
  Review: { bookingId: string };
};

export const bookingRoutes: Route[] = [];
