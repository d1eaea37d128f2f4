import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { z } from 'zod';

const THAI_DIGIT_ZERO = 0x0e50;
const THAI_LANDLINE = /^[2-57]\d{7}$/;

export function convertThaiDigits(text: string): string {
  return text.replace(/[๐-๙]/g, digit => String(digit.charCodeAt(0) - THAI_DIGIT_ZERO));
}

/** A Thai mobile number however it is typed, normalised to `+66…`. */
export const phoneSchema = z
  .string()
  .max(40)
  .transform((text, { addIssue }) => {
    // libphonenumber reads neither Thai digits nor the 00 prefix.
    const digits = convertThaiDigits(text)
      .replace(/[\s\p{Cf}\p{Pd}().]/gu, '')
      .replace(/^00/, '+');
    const phone = parsePhoneNumberFromString(digits, { defaultCountry: 'TH', extract: false });
    if (phone?.country === 'TH' && phone.isValid()) return String(phone.number);

    if (phone && phone.countryCallingCode !== '66') addIssue('phone_not_thai');
    else if (phone && THAI_LANDLINE.test(phone.nationalNumber)) addIssue('phone_not_mobile');
    else addIssue('phone_invalid');
    return z.NEVER;
  });
