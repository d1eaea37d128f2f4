import { DoctorSummaryScreen } from '../../screens/Medication/DoctorSummary';
import { DoseCalendarScreen } from '../../screens/Medication/DoseCalendar';
import { DoseRemindersScreen } from '../../screens/Medication/DoseReminders';
import { MedicationFormScreen } from '../../screens/Medication/MedicationForm';
import { MedicationListScreen } from '../../screens/Medication/MedicationList';
import { FAMILY_ROLES, PHONE_ROLES } from '../roles';
import type { Route } from '../types';

export type MedicationParams = {
  MedicationList: { elderId: string };
  MedicationForm: { elderId: string; medicationId?: string };
  DoseReminders: undefined;
  DoctorSummary: { elderId?: string } | undefined;
};

export const medicationRoutes: Route[] = [
  { tab: 'Medicines', component: DoseCalendarScreen, roles: FAMILY_ROLES },
  {
    name: 'MedicationList',
    component: MedicationListScreen,
    roles: FAMILY_ROLES,
    path: 'elders/:elderId/medicines',
  },
  {
    name: 'MedicationForm',
    component: MedicationFormScreen,
    roles: FAMILY_ROLES,
    path: 'elders/:elderId/medicine/:medicationId?',
  },
  {
    name: 'DoseReminders',
    component: DoseRemindersScreen,
    roles: FAMILY_ROLES,
    path: 'dose-reminders',
  },
  {
    name: 'DoctorSummary',
    component: DoctorSummaryScreen,
    roles: PHONE_ROLES,
    path: 'elders/:elderId/doctor-summary',
  },
];
