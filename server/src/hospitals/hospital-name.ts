import type { Province } from '../codes/province.codes.js';
import { normalizeSearchText } from '../database/text-search.js';

/** Equal for two spellings of one Thai name in one province, such as "รพ. เลิดสิน" and its full form. */
export function getHospitalNameKey(hospital: { nameTh: string; province: Province }): string {
  const name = normalizeSearchText(hospital.nameTh).replace(/^(โรงพยาบาล|รพ)/, '');
  return `${hospital.province}:${name}`;
}
