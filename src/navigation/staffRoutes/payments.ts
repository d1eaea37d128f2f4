import { PaymentExportPage } from '../../screens/Staff/PaymentExport';
import { RefundsPage } from '../../screens/Staff/Refunds';
import { SlipsPage } from '../../screens/Staff/Slips';
import type { StaffRoute } from './types';

export type StaffPaymentParams = {
  Slips: { slipId?: string } | undefined;
  Refunds: { refundId?: string; state?: 'open' | 'settled' } | undefined;
  PaymentExport: undefined;
};

export const staffPaymentRoutes: StaffRoute[] = [
  { name: 'Slips', component: SlipsPage, path: 'slips' },
  { name: 'Refunds', component: RefundsPage, path: 'refunds' },
  { name: 'PaymentExport', component: PaymentExportPage, path: 'payments' },
];
