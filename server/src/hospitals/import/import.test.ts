import { describe, expect, it, vi } from 'vitest';
import { createHospital, createStaff } from '../../../testing/factories.js';
import { useTestServer } from '../../../testing/test-server.js';
import { hospitals } from '../hospitals.tables.js';
import { MAX_IMPORT_BYTES } from './import.schemas.js';
import { readTable } from './read-table.js';

const server = useTestServer();

const HEADER = 'code,name_th,name_en,province_code,lat,lng';
const ROW = '01234,โรงพยาบาลลำปาง,Lampang Hospital,TH-52,18.29,99.5';
const CLEAN_FILE = `${HEADER}\n${ROW}\n`;
const LAMPANG = {
  code: '01234',
  nameTh: 'โรงพยาบาลลำปาง',
  nameEn: 'Lampang Hospital',
  province: 'TH-52',
  lat: 18.29,
  lng: 99.5,
};

const THAI_BLOCK_OFFSET = 0x0e00 - 0xa0;

function encodeWindows874(text) {
  const codePoints = [...text].map(character => character.codePointAt(0));
  return Buffer.from(codePoints.map(code => (code < 0x80 ? code : code - THAI_BLOCK_OFFSET)));
}

async function uploadFile(action, content, encoding = 'utf-8') {
  return server
    .request(await createStaff(server))
    .post(`/staff-api/hospitals/${action}`)
    .field('encoding', encoding)
    .attach('file', Buffer.from(content), 'hospitals.csv');
}

const importFile = (content, encoding?) => uploadFile('import', content, encoding);
const previewFile = (content, encoding?) => uploadFile('import-preview', content, encoding);
const listHospitals = () => server.database.select().from(hospitals);

describe('file forms', () => {
  it.each(
    Object.entries({
      commas: CLEAN_FILE,
      semicolons: CLEAN_FILE.replaceAll(',', ';'),
      tabs: CLEAN_FILE.replaceAll(',', '\t'),
      'tabs around an empty cell': `note\t${HEADER}\n\t${ROW}`.replaceAll(',', '\t'),
      'decimal commas': CLEAN_FILE.replaceAll(',', ';').replaceAll('.', ','),
      'a BOM and CRLF': `\uFEFF${CLEAN_FILE.replaceAll('\n', '\r\n')}`,
      'title and empty rows': `Partner list "2570,,\n\n${HEADER}\n,,,,,\n${ROW}\n\n`,
      'a million empty rows below the data': CLEAN_FILE + ',,,,,\n'.repeat(1_000_000),
      'a repeated header and row': CLEAN_FILE + CLEAN_FILE,
      'a total row': `${CLEAN_FILE}Total,,,,18.29,99.5`,
      'a Thai total row': `${CLEAN_FILE},รวมทั้งสิ้น 1 แห่ง,,,,`,
      'full-width digits': CLEAN_FILE.replace('01234', '０１２３４').replace('18.29', '１８．２９'),
      'extra columns': `No.,${HEADER},note\n1,${ROW},"a, b"`,
      'upper-case headers': `${HEADER.toUpperCase()}\n${ROW}`,
      'Thai headers': `รหัส,ชื่อโรงพยาบาล,ชื่อภาษาอังกฤษ,จังหวัด,ละติจูด,ลองจิจูด\n${ROW}`,
      'a Thai province name': CLEAN_FILE.replace('TH-52', 'จ.ลำปาง'),
      'an English province name': CLEAN_FILE.replace('TH-52', 'lampang'),
      'a province number': CLEAN_FILE.replace('TH-52', '52'),
      'a province code and name': `${HEADER},จังหวัด\n${ROW},ลำปาง`,
      'a code without its leading zero': CLEAN_FILE.replace('01234', '1234'),
      'a code formatted as a number': CLEAN_FILE.replace('01234', '"1,234.00"'),
      'spaces around cells': CLEAN_FILE.replaceAll(',', ' , '),
    }),
  )('reads a file with %s', async (_form, content) => {
    await importFile(content);

    expect(await listHospitals()).toMatchObject([LAMPANG]);
  });

  it('reads NULL as an empty cell', async () => {
    await importFile(`${HEADER}\nNULL,โรงพยาบาลลำปาง,NULL,TH-52,NULL,NULL`);

    expect(await listHospitals()).toMatchObject([{ code: null, nameEn: null, lat: null }]);
  });

  it('reads Windows-874 when it is chosen', async () => {
    await importFile(encodeWindows874(CLEAN_FILE), 'windows-874');

    expect(await listHospitals()).toMatchObject([LAMPANG]);
  });

  it('imports nothing from a UTF-8 file read as Windows-874', async () => {
    await importFile(CLEAN_FILE, 'windows-874');

    expect(await listHospitals()).toEqual([]);
  });

  it.each([
    ['import_encoding_invalid', encodeWindows874(CLEAN_FILE)],
    ['import_not_csv', 'PK\x03\x04workbook'],
    ['import_header_missing', ROW],
    ['import_columns_ambiguous', `${HEADER},ชื่อโรงพยาบาล\n${ROW},อื่น`],
    ['import_quote_invalid', `${HEADER}\n"${ROW}`],
    ['import_file_empty', HEADER],
    ['import_too_many_lines', HEADER + '\nx'.repeat(100_000)],
    ['import_line_too_long', `${HEADER}\n${'x,'.repeat(20_000)}`],
    ['file_too_large', 'x'.repeat(MAX_IMPORT_BYTES + 1)],
  ])('refuses a file with %s', async (expectedCode, content) => {
    const response = await importFile(content);

    expect(response.body.code).toBe(expectedCode);
  });
});

describe('invalid rows', () => {
  it.each([
    ['name_missing', '2,,Nan,TH-55,,'],
    ['name_garbled', '2,????????,Nan,TH-55,,'],
    ['name_too_long', `2,${'น'.repeat(251)},Nan,TH-55,,`],
    ['province_missing', '2,น่าน,Nan,,,'],
    ['province_missing', ',Total Care Clinic,,,,'],
    ['province_unknown', '2,น่าน,Nan,Atlantis,,'],
    ['code_invalid', '1.2E+04,น่าน,Nan,TH-55,,'],
    ['location_invalid', '2,น่าน,Nan,TH-55,100.8,18.8'],
    ['location_invalid', '2,น่าน,Nan,TH-55,18.8,'],
    ['extra_cells', '2,น่าน,Nan, North,TH-55,18.8,100.8'],
    ['duplicate_row', '01234,น่าน,Nan,TH-55,,'],
  ])('lists %s by line', async (code, row) => {
    const response = await previewFile(`Title\r\n\r\n${CLEAN_FILE}\r\n${row}`);

    expect(response.body.problems).toMatchObject([{ line: 6, code }]);
  });

  it('applies no row when one is invalid', async () => {
    const response = await importFile(`${CLEAN_FILE}2,น่าน,Nan,Atlantis,,`);

    expect(response.body.message).toContain('Line 3: unknown province (Atlantis)');
    expect(await listHospitals()).toEqual([]);
  });

  it('refuses a name that matches two hospitals', async () => {
    await createHospital(server, { ...LAMPANG, code: '00001' });
    await createHospital(server, { ...LAMPANG, code: '00002' });

    const response = await previewFile('name,province\nโรงพยาบาลลำปาง,ลำปาง');

    expect(response.body.problems).toMatchObject([{ code: 'match_ambiguous' }]);
  });
});

describe('matching', () => {
  it('previews a change without applying it', async () => {
    await createHospital(server, { ...LAMPANG, nameEn: 'Old name' });

    const response = await previewFile(CLEAN_FILE);

    expect(response.body).toMatchObject({
      updatedCount: 1,
      changes: [{ changedFields: ['nameEn'] }],
    });
    expect(await listHospitals()).toMatchObject([{ nameEn: 'Old name' }]);
  });

  it('changes nothing on a second import', async () => {
    const content = `${CLEAN_FILE},โรงพยาบาลน่าน,,น่าน,,`;
    await importFile(content);

    const response = await importFile(content);

    expect(response.body).toMatchObject({ createdCount: 0, updatedCount: 0, unchangedCount: 2 });
  });

  it('renames the hospital that has the code', async () => {
    const { id } = await createHospital(server, { code: '01234' });

    await importFile(CLEAN_FILE);

    expect(await listHospitals()).toMatchObject([{ id, ...LAMPANG }]);
  });

  it('increments the version of a hospital that it changes', async () => {
    await createHospital(server, { ...LAMPANG, nameEn: 'Old name' });

    await importFile(CLEAN_FILE);

    expect(await listHospitals()).toMatchObject([{ version: 2 }]);
  });

  it('gives the code to a hospital with the same name and province', async () => {
    const { id } = await createHospital(server, { nameTh: 'รพ. ลำปาง', province: 'TH-52' });

    await importFile(CLEAN_FILE);

    expect(await listHospitals()).toMatchObject([{ id, ...LAMPANG }]);
  });

  it('keeps two hospitals with one name and different codes apart', async () => {
    await createHospital(server, { ...LAMPANG, code: '99999' });

    await importFile(CLEAN_FILE);

    expect(await listHospitals()).toHaveLength(2);
  });

  it('keeps the stored values that the file lacks', async () => {
    await createHospital(server, { ...LAMPANG, active: false });

    await importFile('ชื่อโรงพยาบาล;จังหวัด\nโรงพยาบาลลำปาง;ลำปาง');

    expect(await listHospitals()).toMatchObject([{ ...LAMPANG, active: false }]);
  });

  it('creates each hospital once when two imports run together', async () => {
    const content = 'name,province\nโรงพยาบาลลำปาง,ลำปาง';

    await Promise.all([importFile(content), importFile(content)]);

    expect(await listHospitals()).toHaveLength(1);
  });
});

describe('large files', () => {
  function buildFile(rowCount) {
    const rows = Array.from({ length: rowCount }, (_, index) => `H${index},รพ. ${index},,TH-52,,`);
    return Buffer.from([HEADER, ...rows].join('\n'));
  }

  it('yields to the event loop while it parses', async () => {
    const callback = vi.fn();
    setImmediate(callback);

    await readTable(buildFile(20_000), 'utf-8');

    expect(callback).toHaveBeenCalled();
  });

  it('matches stored hospitals beyond the first batch', async () => {
    await importFile(buildFile(2500));

    const response = await previewFile(buildFile(2501));

    expect(response.body).toMatchObject({ createdCount: 1, unchangedCount: 2500 });
  });
});
