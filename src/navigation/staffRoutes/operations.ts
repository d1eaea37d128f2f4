import type { BookingStatus, CarerStatus, ListAuditEntriesApiArg } from '../../api/generated';
import { AttentionPage } from '../../screens/Staff/Attention';
import { AuditLogPage } from '../../screens/Staff/AuditLog';
import { BookingsPage } from '../../screens/Staff/Bookings';
import { CarersPage } from '../../screens/Staff/Carers';
import { HospitalImportPage } from '../../screens/Staff/HospitalImport';
import { HospitalsPage } from '../../screens/Staff/Hospitals';
import type { StaffRoute } from './types';

export type AuditLogParams = Omit<ListAuditEntriesApiArg, 'cursor' | 'limit'>;

export type OperationsParams = {
  Attention: undefined;
  Bookings: { bookingId?: string; search?: string; status?: BookingStatus } | undefined;
  Carers: { carerId?: string; search?: string; status?: CarerStatus } | undefined;
  Hospitals: { hospitalId?: string; search?: string; status?: 'active' | 'inactive' } | undefined;
  HospitalImport: undefined;
  AuditLog: AuditLogParams | undefined;
};

export const operationsRoutes: StaffRoute[] = [
  { name: 'Attention', component: AttentionPage, path: 'attention' },
  { name: 'Bookings', component: BookingsPage, path: 'bookings' },
  { name: 'Carers', component: CarersPage, path: 'carers' },
  { name: 'Hospitals', component: HospitalsPage, path: 'hospitals' },
  { name: 'HospitalImport', component: HospitalImportPage, path: 'hospitals/import' },
  { name: 'AuditLog', component: AuditLogPage, path: 'audit' },
];
