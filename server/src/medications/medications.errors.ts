export const medicationErrors = {
  dose_times_duplicated: 400,
  end_date_before_start: 400,
  end_date_in_past: 400,
  medication_changed: 409,
  medication_consent_required: 409,
  medication_limit_reached: 409,
  dose_not_scheduled: 409,
  dose_too_early: 409,
  dose_carer_present: 409,
  dose_outside_visit: 409,
  dose_undo_unavailable: 409,
  doses_unresolved: 409,
} as const;
