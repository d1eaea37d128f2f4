// Dates are `YYYY-MM-DD` and times are `HH:mm`, both in Asia/Bangkok: UTC+7, no daylight saving.

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
const THAI_OFFSET_HOURS = 7;

export function addSeconds(instant: Date, seconds: number): Date {
  return new Date(instant.getTime() + seconds * 1000);
}

export function addMinutes(instant: Date, minutes: number): Date {
  return new Date(instant.getTime() + minutes * MINUTE_MS);
}

export function addHours(instant: Date, hours: number): Date {
  return new Date(instant.getTime() + hours * HOUR_MS);
}

export function addDays(instant: Date, days: number): Date {
  return new Date(instant.getTime() + days * DAY_MS);
}

export function getThaiDate(instant: Date): string {
  return addHours(instant, THAI_OFFSET_HOURS).toISOString().slice(0, 10);
}

export function getThaiTime(instant: Date): string {
  return addHours(instant, THAI_OFFSET_HOURS).toISOString().slice(11, 16);
}

export function getInstant(date: string, time = '00:00'): Date {
  return new Date(`${date}T${time}+07:00`);
}

export function shiftDate(date: string, days: number): string {
  return getThaiDate(addDays(getInstant(date), days));
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}
