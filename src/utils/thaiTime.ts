export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const BUDDHIST_ERA_OFFSET = 543;

/** Asia/Bangkok is UTC+7 all year. Hermes' Intl is unreliable for time zones. */
const THAI_OFFSET_MS = 7 * HOUR_MS;

/** A `YYYY-MM-DD` date, an ISO instant, epoch milliseconds or a Date. */
export type DateInput = string | number | Date;

/** Returns a Date whose UTC fields are the Thai wall-clock fields of `input`. */
export function toThaiWallClock(input: DateInput): Date {
  return new Date(new Date(input).getTime() + THAI_OFFSET_MS);
}

/** Returns the `YYYY-MM-DD` date in Thailand. */
export function toThaiDate(input: DateInput): string {
  return toThaiWallClock(input).toISOString().slice(0, 10);
}

/** Returns the `HH:mm` time in Thailand. */
export function toThaiTime(input: DateInput): string {
  return toThaiWallClock(input).toISOString().slice(11, 16);
}

export function addDays(date: string, dayCount: number): string {
  return toThaiDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Adds `monthCount` to a `YYYY-MM` month. */
export function addMonths(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return firstDay.toISOString().slice(0, 7);
}

/** Returns the number of completed years from `birthDate` to `today`, both `YYYY-MM-DD`. */
export function calculateAge(birthDate: string, today: string): number {
  const yearCount = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? yearCount - 1 : yearCount;
}

export function isDeviceInThaiTime(now: Date): boolean {
  return -now.getTimezoneOffset() * MINUTE_MS === THAI_OFFSET_MS;
}
