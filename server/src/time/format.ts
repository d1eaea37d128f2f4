import type { Language } from '../codes/people.codes.js';
import { getThaiTime } from './thai-time.js';

const DATE_OPTIONS = { day: 'numeric', month: 'short', timeZone: 'Asia/Bangkok' } as const;
const DATE_FORMATS = {
  th: new Intl.DateTimeFormat('th-TH', DATE_OPTIONS),
  en: new Intl.DateTimeFormat('en-GB', DATE_OPTIONS),
};

/** Formats as `14 Jan` or `14 ม.ค.`, for text that the server writes. */
export function formatDate(instant: Date, language: Language): string {
  return DATE_FORMATS[language].format(instant);
}

/** Formats as `14 Jan, 08:00` or `14 ม.ค. 08:00 น.`. */
export function formatDateTime(instant: Date, language: Language): string {
  const date = formatDate(instant, language);
  const time = getThaiTime(instant);
  return language === 'th' ? `${date} ${time} น.` : `${date}, ${time}`;
}

/** Formats as `฿1,050`. */
export function formatBaht(amount: number): string {
  return `฿${amount.toLocaleString('en-US')}`;
}
