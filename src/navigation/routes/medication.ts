import type { Route } from '../types';

export type MedicationParams = {
  DoctorSummary: { elderId?: string } | undefined;
};

export const medicationRoutes: Route[] = [];
