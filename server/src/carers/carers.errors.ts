export const carerErrors = {
  carer_phone_in_use: 409,
  carer_radius_too_large: 400,
  carer_checks_incomplete: 409,
  carer_license_expired: 409,
  carer_status_changed: 409,
  carer_edit_conflict: 409,
} as const;
