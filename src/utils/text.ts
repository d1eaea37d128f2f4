const THAI_ZERO_CODE_POINT = 0x0e50;
const THAI_LEADING_VOWELS = /^[\u0E40-\u0E44]/;

/** Flags, or a base character with its combining marks, skin tones and joined emoji. */
const GRAPHEME =
  /[\u{1F1E6}-\u{1F1FF}]{2}|\r\n|[^](?:[\p{M}\u0E33\u{1F3FB}-\u{1F3FF}]|\u200D[^]?)*/gu;

/** Replaces Thai digits with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(/[\u0E50-\u0E59]/g, digit =>
    String(digit.charCodeAt(0) - THAI_ZERO_CODE_POINT),
  );
}

/** Counts user-perceived characters. Hermes has no Intl.Segmenter. */
export function countCharacters(text: string): number {
  return text.match(GRAPHEME)?.length ?? 0;
}

/** Returns the first letter of `name`, skipping a Thai vowel that is written before its consonant. */
export function getInitial(name: string): string {
  const [initial = ''] = name.trim().replace(THAI_LEADING_VOWELS, '');
  return initial.toUpperCase();
}

/** Formats whole baht: `1500` becomes "฿1,500". */
export function formatBaht(amount: number): string {
  const digits = String(Math.abs(amount)).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${amount < 0 ? '−' : ''}฿${digits}`;
}

/** Formats a Thai mobile number in national form: `+66812345678` becomes "081-234-5678". */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+66/, '0').replace(/^(\d{3})(\d{3})(\d{4})$/, '$1-$2-$3');
}

type OptionalText = string | false | null | undefined;

/** Joins the non-empty `parts` into one line of details: "Carer · 9 years". */
export function joinDetails(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Like `joinDetails`, but with one part on each line if `isMultiline`. */
export function formatDetails(parts: OptionalText[], isMultiline: boolean): string {
  return isMultiline ? parts.filter(Boolean).join('\n') : joinDetails(...parts);
}
