import type { Pin } from '../api/generated';
import { normalizeDigits } from './text';

const DECIMAL = String.raw`(-?\d{1,3}\.\d+)`;
const DEGREES = String.raw`(\d{1,3})°\s*(\d{1,2})['′’]\s*([\d.]+)["″”]`;
const DEGREES_PATTERN = new RegExp(String.raw`${DEGREES}\s*N[\s,+]*${DEGREES}\s*E`, 'i');

/** In order of precision: a Google Maps link holds the place after `!3d` and the view after `@`. */
const DECIMAL_PATTERNS = [
  String.raw`.*!3d${DECIMAL}!4d${DECIMAL}`,
  String.raw`[?&](?:q|query|ll|coordinate|destination)=${DECIMAL},[\s+]*${DECIMAL}`,
  String.raw`(?:^|[^\d.-])${DECIMAL}(?:°?\s*N)?[\s,;+]+${DECIMAL}`,
].map(source => new RegExp(source, 'i'));

function convertDegrees([degrees = 0, minutes = 0, seconds = 0]: number[]): number {
  return degrees + minutes / 60 + seconds / 3600;
}

/** Reads decimal degrees, degrees with minutes and seconds, or a map link that contains either. */
export function parseCoordinates(pastedText: string): Pin | null {
  const text = normalizeDigits(pastedText).replace(/%2C/gi, ',').replace(/%20/g, ' ');
  const degrees = DEGREES_PATTERN.exec(text)?.slice(1).map(Number);
  if (degrees) {
    return { lat: convertDegrees(degrees.slice(0, 3)), lng: convertDegrees(degrees.slice(3)) };
  }
  const match = DECIMAL_PATTERNS.map(pattern => pattern.exec(text)).find(Boolean);
  return match ? { lat: Number(match[1]), lng: Number(match[2]) } : null;
}

/** Six decimals are about 10 cm. */
export function formatCoordinates({ lat, lng }: Pin): string {
  return [lat, lng].map(value => value.toFixed(6).replace(/0{1,5}$/, '')).join(', ');
}
