export const authErrors = {
  phone_invalid: 400,
  phone_not_mobile: 400,
  phone_not_thai: 400,
  code_incorrect: 400,
  code_expired: 400,
  code_resend_too_soon: 429,
  phone_locked: 429,
  sms_unavailable: 503,
} as const;
