import { randomInt } from 'node:crypto';

import { holdRequests } from '../support';
import { chooseCsvFile, getButton, openConsole } from '../support/console';
import { defineScenes, waitForText } from '../support/scenes';

const CSV_HEADER = 'รหัส,ชื่อโรงพยาบาล,ชื่อภาษาอังกฤษ,จังหวัด';
const CSV_ROWS = [
  '90001,โรงพยาบาลเลิดสิน,Lerdsin Hospital,กรุงเทพฯ',
  '90002,โรงพยาบาลน่าน,Nan Hospital,น่าน',
  ',โรงพยาบาลตรัง,Trang Hospital,ตรัง',
  ',รพ.แพร่,,Phrae',
  ',โรงพยาบาลศิริราช,,TH-10',
];

const CLEAN_FILE = [CSV_HEADER, ...CSV_ROWS].join('\n');
const WINDOWS_874_BYTES = Buffer.from([0xaa, 0xd7, 0xe8, 0xcd]);

async function previewFile({ openApp, t }, content, expectedKey) {
  const page = await openConsole(openApp, '/hospitals/import');
  await chooseCsvFile(page, content, t);
  return waitForText(page, t(expectedKey));
}

defineScenes(
  'staff-import',
  {
    start: async ({ openApp, t }) =>
      waitForText(await openConsole(openApp, '/hospitals/import'), t('staff.import.format')),
    async loading({ openApp, t }) {
      const page = await openConsole(openApp, '/hospitals/import');
      await holdRequests(page, /import-preview$/);
      await chooseCsvFile(page, CLEAN_FILE, t);
      return waitForText(page, 'hospitals.csv');
    },
    preview: tools => previewFile(tools, CLEAN_FILE, 'staff.import.counts.createdCount'),
    problems: tools =>
      previewFile(
        tools,
        `${CLEAN_FILE}\n,โรงพยาบาลเบตง,,เบตง\n90003,,,ยะลา`,
        'staff.import.problemsTitle',
      ),
    unchanged: tools =>
      previewFile(tools, `${CSV_HEADER}\n,โรงพยาบาลศิริราช,,TH-10`, 'staff.import.upToDate'),
    encoding: tools => previewFile(tools, WINDOWS_874_BYTES, 'staff.import.notUtf8Title'),
    'no-header': tools =>
      previewFile(tools, CSV_ROWS.join('\n'), 'staff.errors.import_header_missing'),
    'too-large': tools => previewFile(tools, Buffer.alloc(11_000_000), 'staff.import.tooLarge'),
    async done({ openApp, t }) {
      const content = `${CSV_HEADER}\n${randomInt(10_000, 90_000)},โรงพยาบาลระนอง,Ranong Hospital,ระนอง`;
      const page = await previewFile({ openApp, t }, content, 'staff.import.counts.createdCount');
      await getButton(page, t('staff.import.apply')).click();
      return waitForText(page, t('staff.hospitals.choose'));
    },
  },
  ['th', 'en'],
);
