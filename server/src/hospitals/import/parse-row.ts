import { convertThaiDigits } from '../../auth/phone.js';
import type { Province } from '../../codes/province.codes.js';
import { thaiPinSchema } from '../../elders/elders.schemas.js';
import { hospitalCodeSchema, hospitalNameSchema } from '../hospitals.schemas.js';
import { findProvince } from '../province-names.js';
import type { ImportedHospital, ImportField, ImportProblem } from './import.schemas.js';
import type { Table, TableRow } from './read-table.js';

const MAX_VALUE_LENGTH = 80;
// What remains of Thai text that was saved or decoded in the wrong encoding.
const GARBLED_TEXT = /[\p{Cc}\p{Co}\uFFFD]|\?\?|à¸|เน€|(เธ.){3}/u;
// A spreadsheet can write the code 1234 as `'01234`, `1234.0` or `1,234`.
const NUMBER_FORMATTING = /^'|[.,]0{1,2}$|(?<=^\d{1,2})[,. ](?=\d{3}(\D|$))/g;

export interface HospitalLine {
  line: number;
  hospital: ImportedHospital;
}

class CellError extends Error {
  constructor(
    readonly code: ImportProblem['code'],
    readonly value = '',
  ) {
    super(code);
  }
}

function parseName(text: string): string {
  if (!text) throw new CellError('name_missing');
  if (GARBLED_TEXT.test(text)) throw new CellError('name_garbled', text);
  if (!hospitalNameSchema.safeParse(text).success) throw new CellError('name_too_long', text);
  return text;
}

function parseCode(text: string): string {
  const result = hospitalCodeSchema.safeParse(
    text.normalize('NFKC').replace(NUMBER_FORMATTING, ''),
  );
  if (!result.success) throw new CellError('code_invalid', text);
  return result.data;
}

function parseProvince(texts: string[]): Province {
  const provinces = texts.map(text => {
    const province = findProvince(text);
    if (!province) throw new CellError('province_unknown', text);
    return province;
  });
  if (!provinces[0]) throw new CellError('province_missing');
  if (new Set(provinces).size > 1) throw new CellError('province_conflict', texts.join(', '));
  return provinces[0];
}

function parseDecimal(text: string): number {
  return Number(convertThaiDigits(text.normalize('NFKC')).replace(',', '.'));
}

function parseLocation(latText: string, lngText: string): Pick<ImportedHospital, 'lat' | 'lng'> {
  if (!latText && !lngText) return { lat: null, lng: null };
  const pin = thaiPinSchema.safeParse({ lat: parseDecimal(latText), lng: parseDecimal(lngText) });
  if (!pin.success) throw new CellError('location_invalid', `${latText}, ${lngText}`);
  return pin.data;
}

function parseHospital(cells: string[], columnFields: Table['columnFields']): ImportedHospital {
  const extraCell = cells.slice(columnFields.length).find(Boolean);
  if (extraCell) throw new CellError('extra_cells', extraCell);

  const listCells = (field: ImportField): string[] =>
    cells.filter((cell, index) => cell && columnFields[index] === field);
  const getCell = (field: ImportField): string => listCells(field)[0] ?? '';
  return {
    nameTh: parseName(getCell('nameTh')),
    nameEn: getCell('nameEn') ? parseName(getCell('nameEn')) : null,
    province: parseProvince(listCells('province')),
    code: getCell('code') ? parseCode(getCell('code')) : null,
    ...parseLocation(getCell('lat'), getCell('lng')),
  };
}

/** Returns the row's hospital, or its first problem. */
export function parseRow(
  { line, cells }: TableRow,
  columnFields: Table['columnFields'],
): HospitalLine | ImportProblem {
  try {
    return { line, hospital: parseHospital(cells, columnFields) };
  } catch (error) {
    if (!(error instanceof CellError)) throw error;
    return {
      line,
      code: error.code,
      value: error.value.replace(/\p{Cc}/gu, '').slice(0, MAX_VALUE_LENGTH),
    };
  }
}
