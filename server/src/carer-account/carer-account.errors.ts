export const carerAccountErrors = {
  time_off_in_past: 422,
  time_off_order: 422,
  time_off_too_far: 422,
  time_off_overlap: 409,
  time_off_has_jobs: 409,
} as const;
