import { z } from 'zod';

function defineInteger(defaultValue: number, maximum = 1_000_000): z.ZodType<number> {
  return z.coerce.number().int().positive().max(maximum).default(defaultValue);
}

function defineDecimal(defaultValue: number): z.ZodType<number> {
  return z.coerce.number().positive().default(defaultValue);
}

/** Product durations, limits and rates. `depositPercent` is set by `DEPOSIT_PERCENT`, and so on. */
export const rulesSchema = z.object({
  signInCodeLifetimeMinutes: defineInteger(5),
  signInResendSeconds: defineInteger(60),
  signInMaxAttempts: defineInteger(5),
  signInLockMinutes: defineInteger(15),
  sessionLifetimeDays: defineInteger(365),
  staffSessionLifetimeHours: defineInteger(12),

  linkCodeLifetimeMinutes: defineInteger(10),
  linkMaxAttempts: defineInteger(5),
  linkLockMinutes: defineInteger(15),
  linkCodeRetentionDays: defineInteger(30),
  maxEldersPerAccount: defineInteger(20),
  maxFamilySize: defineInteger(30, 100),

  minLeadHours: defineInteger(24),
  maxLeadDays: defineInteger(60),
  escortLeadHours: defineInteger(2),
  escortDurationHours: defineInteger(8),

  carerRateBaht: defineInteger(600),
  nursingAssistantRateBaht: defineInteger(800),
  nurseRateBaht: defineInteger(1200),
  escortTravelFeeBaht: defineInteger(300),
  fullDayBlockCount: defineDecimal(2.5),
  escortBlockCount: defineDecimal(2),
  depositPercent: defineInteger(30, 99),

  defaultRadiusKm: defineInteger(30),
  maxRadiusKm: defineInteger(50),
  carerCountLimit: defineInteger(50),
  offerIntervalMinutes: defineInteger(60),
  offerRetryMinutes: defineInteger(1),
  noMatchNoticeHours: defineInteger(12),
  unmatchedCutoffHours: defineInteger(4),
  licenseWarningDays: defineInteger(30),
  attentionLeadHours: defineInteger(24),

  depositDueHours: defineInteger(24),
  depositCutoffHours: defineInteger(2),
  depositReminderHours: defineInteger(2),
  slipRejectionGraceHours: defineInteger(2),
  slipReviewCutoffHours: defineInteger(2),
  balanceDueHours: defineInteger(48),
  balanceReminderDays: defineInteger(7),

  departureWindowHours: defineInteger(3),
  lateArrivalMinutes: defineInteger(30),
  offlineProfileHours: defineInteger(2),
  reviewMaxCharacters: defineInteger(500),

  doseEarlyHours: defineInteger(2),
  doseMissedHours: defineInteger(2),
  doseUndoMinutes: defineInteger(10),
  doseAlertMaxDelayHours: defineInteger(4),
  doctorSummaryDays: defineInteger(30),
  maxCurrentMedications: defineInteger(50),

  wellbeingReportCount: defineInteger(20, 100),
  wellbeingWeekCount: defineInteger(6, 26),
  timeOffMaxLeadDays: defineInteger(365),

  assistantMaxCharacters: defineInteger(1000),

  // A mobile carrier puts many phones behind one address, so limits by address are high.
  signInRequestsPerAddressHourly: defineInteger(2000),
  signInCodesPerPhoneHourly: defineInteger(20),
  linkRequestsPerUserHourly: defineInteger(120),
  exportsPerUserHourly: defineInteger(10),
  uploadsPerUserHourly: defineInteger(120),
  assistantMessagesPerUserHourly: defineInteger(300),
});

export type Rules = z.output<typeof rulesSchema>;
