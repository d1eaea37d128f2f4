import type { Route } from '../types';

export type CareParams = {
  Job: { bookingId: string };
  VisitReport: { bookingId: string };
  Wellbeing: { elderId?: string } | undefined;
  EmergencyCard: { elderId?: string } | undefined;
};

export const careRoutes: Route[] = [];
