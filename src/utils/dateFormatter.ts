import type { TFunction } from 'i18next';

import {
  BUDDHIST_ERA_OFFSET,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  addDays,
  toThaiDate,
  toThaiTime,
  toThaiWallClock,
} from './thaiTime';
import type { DateInput } from './thaiTime';

export interface DateFormatter {
  /** The current `YYYY-MM-DD` date in Thailand. */
  today: string;
  monthNames: string[];
  /** Starts with Sunday. */
  weekdayNames: string[];
  shortWeekdayNames: string[];
  narrowWeekdayNames: string[];
  /** "15 May 2023" */
  formatDate: (date: DateInput) => string;
  /** "Monday 15 May 2023" */
  formatFullDate: (date: DateInput) => string;
  /** "15 May", with the year if it is not the current one. */
  formatShortDate: (date: DateInput) => string;
  /** "Mon 15 May": the weekday, then `formatShortDate`. */
  formatDay: (date: DateInput) => string;
  /** "Today", "Tomorrow", "Yesterday", otherwise as `formatDay`. */
  formatRelativeDay: (date: DateInput) => string;
  /** "May 2023". Also accepts `YYYY-MM`. */
  formatMonth: (date: DateInput) => string;
  /** "08:00", labelled as Thai time on a device in another zone. Also accepts `HH:mm`. */
  formatTime: (time: DateInput) => string;
  /** "08:00–12:00", labelled as `formatTime`. */
  formatTimeRange: (start: DateInput, end: DateInput) => string;
  /** "Tomorrow 08:00" */
  formatDateTime: (instant: DateInput) => string;
  /** "23 h 41 min": the two largest units. */
  formatDuration: (durationMs: number) => string;
  /** "5 min ago" */
  formatElapsed: (elapsedMs: number) => string;
}

interface DateFormatterOptions {
  t: TFunction;
  language: string;
  today: string;
  isDeviceInThaiTime: boolean;
}

function toClockTime(time: DateInput): string {
  return typeof time === 'string' && /^\d\d:\d\d$/.test(time) ? time : toThaiTime(time);
}

export function createDateFormatter({
  t,
  language,
  today,
  isDeviceInThaiTime,
}: DateFormatterOptions): DateFormatter {
  const monthNames = t('common.time.months').split(' ');
  const shortMonthNames = t('common.time.shortMonths').split(' ');
  const weekdayNames = t('common.time.weekdays').split(' ');
  const shortWeekdayNames = t('common.time.shortWeekdays').split(' ');
  const yearOffset = language === 'th' ? BUDDHIST_ERA_OFFSET : 0;

  function getFields(date: DateInput): Record<'weekday' | 'day' | 'month' | 'year', number> {
    const wallClock = toThaiWallClock(date);
    return {
      weekday: wallClock.getUTCDay(),
      day: wallClock.getUTCDate(),
      month: wallClock.getUTCMonth(),
      year: wallClock.getUTCFullYear() + yearOffset,
    };
  }

  function formatShortDate(date: DateInput): string {
    const { day, month, year } = getFields(date);
    const text = `${day} ${shortMonthNames[month]}`;
    return year === getFields(today).year ? text : `${text} ${year}`;
  }

  function formatDay(date: DateInput): string {
    return `${shortWeekdayNames[getFields(date).weekday]} ${formatShortDate(date)}`;
  }

  function formatRelativeDay(date: DateInput): string {
    const labels = {
      [addDays(today, -1)]: t('common.time.yesterday'),
      [today]: t('common.time.today'),
      [addDays(today, 1)]: t('common.time.tomorrow'),
    };
    return labels[toThaiDate(date)] ?? formatDay(date);
  }

  function labelTime(time: string): string {
    return t(isDeviceInThaiTime ? 'common.time.clock' : 'common.time.thaiTime', { time });
  }

  /** Returns the largest non-zero unit of the duration, then the next unit unless it is zero. */
  function getDurationParts(durationMs: number): string[] {
    const days = Math.floor(durationMs / DAY_MS);
    const hours = Math.floor((durationMs % DAY_MS) / HOUR_MS);
    const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
    const seconds = Math.floor((durationMs % MINUTE_MS) / 1000);
    const units = [
      { value: days, text: t('common.time.days', { count: days }) },
      { value: hours, text: t('common.time.hours', { hours }) },
      { value: minutes, text: t('common.time.minutes', { minutes }) },
      { value: seconds, text: t('common.time.seconds', { seconds }) },
    ];
    const index = units.findIndex(unit => unit.value > 0);
    if (index === -1) {
      return [t('common.time.seconds', { seconds: 0 })];
    }
    return units
      .slice(index, index + 2)
      .filter(unit => unit.value > 0)
      .map(unit => unit.text);
  }

  return {
    today,
    monthNames,
    weekdayNames,
    shortWeekdayNames,
    narrowWeekdayNames: t('common.time.narrowWeekdays').split(' '),
    formatShortDate,
    formatDay,
    formatRelativeDay,
    formatDate: date => {
      const { day, month, year } = getFields(date);
      return `${day} ${shortMonthNames[month]} ${year}`;
    },
    formatFullDate: date => {
      const { weekday, day, month, year } = getFields(date);
      return `${weekdayNames[weekday]} ${day} ${monthNames[month]} ${year}`;
    },
    formatMonth: date => {
      const { month, year } = getFields(date);
      return `${monthNames[month]} ${year}`;
    },
    formatTime: time => labelTime(toClockTime(time)),
    formatTimeRange: (start, end) => labelTime(`${toClockTime(start)}–${toClockTime(end)}`),
    formatDateTime: instant => `${formatRelativeDay(instant)} ${labelTime(toThaiTime(instant))}`,
    formatDuration: durationMs => getDurationParts(durationMs).join(' '),
    formatElapsed: elapsedMs =>
      elapsedMs < MINUTE_MS
        ? t('common.time.justNow')
        : t('common.time.ago', { duration: getDurationParts(elapsedMs)[0] }),
  };
}
