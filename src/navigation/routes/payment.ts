import { BookingPaymentScreen } from '../../screens/Payment/BookingPayment';
import { PaymentHistoryScreen } from '../../screens/Payment/PaymentHistory';
import { ReceiptScreen } from '../../screens/Payment/Receipt';
import { FAMILY_ROLES } from '../roles';
import type { Route } from '../types';

export type PaymentParams = {
  Payment: { bookingId: string };
  Receipt: { bookingId: string; paymentId: string };
  PaymentHistory: undefined;
};

export const paymentRoutes: Route[] = [
  {
    name: 'Payment',
    component: BookingPaymentScreen,
    roles: FAMILY_ROLES,
    path: 'bookings/:bookingId/payment',
  },
  {
    name: 'Receipt',
    component: ReceiptScreen,
    roles: FAMILY_ROLES,
    path: 'bookings/:bookingId/receipts/:paymentId',
  },
  {
    name: 'PaymentHistory',
    component: PaymentHistoryScreen,
    roles: FAMILY_ROLES,
    path: 'payments',
  },
];
