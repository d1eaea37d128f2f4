export const reportErrors = {
  report_required: 409,
  report_before_arrival: 409,
  report_consent_required: 409,
  reading_impossible: 422,
  reading_unusual: 422,
  appointment_not_in_future: 422,
  reminder_not_needed: 409,
} as const;
