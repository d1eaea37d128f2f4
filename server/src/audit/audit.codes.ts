import { z } from 'zod';

export const auditActionSchema = z
  .enum([
    'health_profile_viewed',
    'slip_approved',
    'slip_rejected',
    'refund_settled',
    'balance_written_off',
    'payments_exported',
    'booking_directed',
    'booking_cancelled',
    'booking_ended',
    'incident_resolved',
    'carer_created',
    'carer_updated',
    'carer_checks_recorded',
    'carer_verified',
    'carer_rejected',
    'carer_suspended',
    'hospital_created',
    'hospital_updated',
    'hospital_activated',
    'hospital_deactivated',
    'hospitals_imported',
    'staff_created',
  ])
  .meta({ id: 'AuditAction' });

export type AuditAction = z.output<typeof auditActionSchema>;
