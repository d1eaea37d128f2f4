import type { CarerStatus } from '../codes/carer.codes.js';
import { shiftDate } from '../time/thai-time.js';
import type { CarerRow } from './carers.tables.js';
import type { StaffCarer } from './staff-carers.schemas.js';

export type CarerAction = StaffCarer['actions'][number];

export const ACTIONS_BY_STATUS: Record<CarerStatus, CarerAction[]> = {
  pending: ['verify', 'reject'],
  verified: ['suspend'],
  rejected: ['verify'],
  suspended: ['verify'],
};

export function getLicenseState(
  carer: CarerRow,
  today: string,
  warningDays: number,
): StaffCarer['licenseState'] {
  if (carer.kind !== 'nurse') return null;
  if (!carer.licenseNumber || !carer.licenseExpiresOn) return 'missing';
  if (carer.licenseExpiresOn < today) return 'expired';
  return carer.licenseExpiresOn <= shiftDate(today, warningDays) ? 'expiring' : 'valid';
}

/** Returns the `CarerChecks` fields that a verified carer must have and `carer` lacks. */
export function listMissingChecks(carer: CarerRow): string[] {
  const isNurse = carer.kind === 'nurse';
  const isMissingByField = {
    isIdentityChecked: !carer.identityCheckedAt,
    isBackgroundChecked: !carer.backgroundCheckedAt,
    licenseNumber: isNurse && !carer.licenseNumber,
    licenseExpiresOn: isNurse && !carer.licenseExpiresOn,
  };
  return Object.entries(isMissingByField)
    .filter(([, isMissing]) => isMissing)
    .map(([field]) => field);
}
