import type { Route } from '../types';

export type MedicationParams = {
  MedicationList: { elderId: string };
  MedicationForm: { elderId: string; medicationId?: string };
  DoseReminders: undefined;
  DoctorSummary: { elderId?: string } | undefined;
};

export const medicationRoutes: Route[] = [];
