import { JobScreen } from '../../screens/Carer/Job';
import { JobsScreen } from '../../screens/Carer/Jobs';
import { CarerProfileScreen } from '../../screens/Carer/Profile';
import { ReportFormScreen } from '../../screens/Carer/ReportForm';
import { WeekScreen } from '../../screens/Carer/Week';
import { WorkMonthScreen } from '../../screens/Carer/WorkMonth';
import {
  CarerEmergencyCardScreen,
  FamilyEmergencyCardScreen,
} from '../../screens/Emergency/EmergencyCard';
import { VisitReportScreen } from '../../screens/Report/VisitReport';
import { WellbeingScreen } from '../../screens/Wellbeing/Overview';
import { FAMILY_ROLES } from '../roles';
import type { Route } from '../types';

export type CareParams = {
  Job: { bookingId: string };
  /** `month` is `YYYY-MM`. */
  WorkMonth: { month: string };
  VisitReport: { bookingId: string };
  Wellbeing: { elderId?: string } | undefined;
  EmergencyCard: { elderId?: string } | undefined;
};

const roles = ['carer'] as const;

export const careRoutes: Route[] = [
  { tab: 'Jobs', component: JobsScreen, roles },
  { tab: 'Week', component: WeekScreen, roles },
  { tab: 'Profile', component: CarerProfileScreen, roles },
  { name: 'Job', component: JobScreen, roles, path: 'jobs/:bookingId' },
  { name: 'WorkMonth', component: WorkMonthScreen, roles },
  { name: 'VisitReport', component: ReportFormScreen, roles, path: 'jobs/:bookingId/report' },
  { name: 'EmergencyCard', component: CarerEmergencyCardScreen, roles },
  {
    name: 'VisitReport',
    component: VisitReportScreen,
    roles: FAMILY_ROLES,
    path: 'bookings/:bookingId/report',
  },
  { name: 'Wellbeing', component: WellbeingScreen, roles: FAMILY_ROLES, path: 'wellbeing' },
  {
    name: 'EmergencyCard',
    component: FamilyEmergencyCardScreen,
    roles: FAMILY_ROLES,
    path: 'emergency',
  },
];
