import { normalizeSearchText } from '../../database/text-search.js';
import { importFieldSchema, type ImportField } from './import.schemas.js';

/** Headers are compared without case, spaces, underscores or punctuation. */
// prettier-ignore
const HEADERS: Record<ImportField, string[]> = {
  code: ['code', 'hospital code', 'hcode', 'hospcode', 'รหัส', 'รหัสโรงพยาบาล', 'รหัส รพ.', 'รหัสสถานพยาบาล', 'รหัสหน่วยบริการ', 'รหัส 5 หลัก'],
  nameTh: [
    'name_th', 'Thai name', 'name (Thai)', 'name', 'hospital', 'hospital name', 'hospital name (Thai)', 'hospital_name_th',
    'ชื่อ', 'ชื่อไทย', 'ชื่อภาษาไทย', 'โรงพยาบาล', 'ชื่อโรงพยาบาล', 'ชื่อโรงพยาบาล (ไทย)', 'ชื่อโรงพยาบาล (ภาษาไทย)', 'ชื่อ รพ.', 'ชื่อสถานพยาบาล', 'ชื่อหน่วยบริการ',
  ],
  nameEn: [
    'name_en', 'English name', 'name (English)', 'hospital name (English)', 'hospital_name_en',
    'ชื่ออังกฤษ', 'ชื่อภาษาอังกฤษ', 'ชื่อโรงพยาบาล (อังกฤษ)', 'ชื่อโรงพยาบาล (ภาษาอังกฤษ)',
  ],
  province: ['province', 'province_code', 'province_name', 'province_th', 'province_en', 'จังหวัด', 'ชื่อจังหวัด', 'รหัสจังหวัด'],
  lat: ['lat', 'latitude', 'ละติจูด'],
  lng: ['lng', 'lon', 'long', 'longitude', 'ลองจิจูด'],
};

const FIELDS_BY_HEADER = new Map(
  importFieldSchema.options.flatMap(field =>
    HEADERS[field].map(header => [normalizeSearchText(header), field] as const),
  ),
);

/** Returns the field of a column, or undefined for a column that the import ignores. */
export function findColumnField(header: string): ImportField | undefined {
  return FIELDS_BY_HEADER.get(normalizeSearchText(header.replace(/[*:]/g, '')));
}
