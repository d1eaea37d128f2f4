import { BookingDetailScreen } from '../../screens/Booking/BookingDetail';
import { BookingListScreen } from '../../screens/Booking/BookingList';
import { ChooseCarerScreen } from '../../screens/Booking/ChooseCarer';
import { NewBookingScreen } from '../../screens/Booking/NewBooking';
import type { BookingPrefill } from '../../screens/Booking/NewBooking/draft';
import { RescheduleScreen } from '../../screens/Booking/Reschedule';
import { ReviewScreen } from '../../screens/Booking/Review';
import { FAMILY_ROLES } from '../roles';
import type { Route } from '../types';

export type BookingParams = {
  NewBooking: BookingPrefill | undefined;
  BookingDetail: { bookingId: string };
  ChooseCarer: { bookingId: string };
  Reschedule: { bookingId: string };
  Review: { bookingId: string };
};

export const bookingRoutes: Route[] = [
  { tab: 'Bookings', component: BookingListScreen, roles: FAMILY_ROLES },
  { name: 'NewBooking', component: NewBookingScreen, roles: FAMILY_ROLES, path: 'book' },
  {
    name: 'BookingDetail',
    component: BookingDetailScreen,
    roles: FAMILY_ROLES,
    path: 'bookings/:bookingId',
  },
  { name: 'ChooseCarer', component: ChooseCarerScreen, roles: FAMILY_ROLES },
  { name: 'Reschedule', component: RescheduleScreen, roles: FAMILY_ROLES },
  {
    name: 'Review',
    component: ReviewScreen,
    roles: FAMILY_ROLES,
    path: 'bookings/:bookingId/review',
  },
];
