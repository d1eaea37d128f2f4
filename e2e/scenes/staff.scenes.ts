import { signIn, TEST_PHONES, type OpenApp } from '../support';
import { chooseCsvFile, openConsole } from '../support/console';
import { defineScenes } from '../support/scenes';

const CSV_HEADER = 'รหัส,ชื่อโรงพยาบาล,ชื่อภาษาอังกฤษ,จังหวัด';
const CSV_ROWS = [
  '90001,โรงพยาบาลเลิดสิน,Lerdsin Hospital,กรุงเทพฯ',
  '90002,โรงพยาบาลน่าน,Nan Hospital,น่าน',
  ',โรงพยาบาลตรัง,Trang Hospital,ตรัง',
  ',รพ.แพร่,,Phrae',
  ',โรงพยาบาลศิริราช,,TH-10',
];

/** Opens `page` with the first record of its list for `query` selected. */
async function openRecord(
  openApp: OpenApp,
  page: 'bookings' | 'carers' | 'hospitals',
  query: string,
  listQuery = '',
) {
  const { items } = await (await signIn(TEST_PHONES.staff)).api.get(`/staff-api/${page}?${query}`);
  const consolePage = await openConsole(
    openApp,
    `/${page}?${page.slice(0, -1)}Id=${items[0].id}${listQuery}`,
  );
  await consolePage.getByRole('heading', { level: 2 }).first().waitFor();
  await consolePage.waitForLoadState('networkidle');
  return consolePage;
}

defineScenes(
  'staff',
  {
    async attention({ openApp, t }) {
      const page = await openConsole(openApp, '/attention');
      await page.getByText(t('staff.attention.kinds.license')).waitFor();
      return page;
    },
    async bookings({ openApp }) {
      const page = await openConsole(openApp, '/bookings');
      await page
        .getByText(/^\w{3}-\w{3}$/)
        .first()
        .waitFor();
      return page;
    },
    booking: ({ openApp }) => openRecord(openApp, 'bookings', 'status=in_progress'),
    async 'booking-direct'({ openApp, t }) {
      const page = await openRecord(openApp, 'bookings', 'status=pending_match&search=0810000001');
      await page.getByRole('button', { name: t('staff.bookings.direct.open') }).click();
      await page
        .getByRole('dialog')
        .getByText(t('staff.bookings.direct.submit'), { exact: true })
        .first()
        .waitFor();
      return page;
    },
    async 'booking-end'({ openApp, t }) {
      const page = await openRecord(openApp, 'bookings', 'status=in_progress');
      await page.getByRole('button', { name: t('staff.bookings.end.submit'), exact: true }).click();
      await page.getByLabel(t('staff.bookings.end.balance')).fill('600');
      return page;
    },
    carer: ({ openApp }) => openRecord(openApp, 'carers', 'search=วรรณิศา'),
    async 'carer-checks'({ openApp, t }) {
      const page = await openRecord(openApp, 'carers', 'search=วรรณิศา', '&status=pending');
      await page.getByRole('button', { name: t('staff.carers.review') }).click();
      await page.getByRole('checkbox').first().click();
      return page;
    },
    async 'carer-form'({ openApp, t }) {
      const page = await openRecord(openApp, 'carers', 'search=ชลธิชา');
      await page.getByRole('button', { name: t('common.edit'), exact: true }).click();
      await page.getByLabel(t('staff.carers.name')).waitFor();
      return page;
    },
    hospital: ({ openApp }) => openRecord(openApp, 'hospitals', 'search=Lerdsin'),
    async import({ openApp, t }) {
      const page = await openConsole(openApp, '/hospitals/import');
      await page.getByText(t('staff.import.format')).waitFor();
      return page;
    },
    async 'import-preview'({ openApp, t }) {
      const page = await openConsole(openApp, '/hospitals/import');
      await chooseCsvFile(page, [CSV_HEADER, ...CSV_ROWS].join('\n'), t);
      await page.getByText(t('staff.import.changesTitle'), { exact: true }).waitFor();
      return page;
    },
    async 'import-problems'({ openApp, t }) {
      const page = await openConsole(openApp, '/hospitals/import');
      await chooseCsvFile(
        page,
        [CSV_HEADER, ...CSV_ROWS, ',โรงพยาบาลเบตง,,เบตง', '90003,,,ยะลา'].join('\n'),
        t,
      );
      await page.getByText(t('staff.import.problemsTitle')).waitFor();
      return page;
    },
    async audit({ openApp, t }) {
      const page = await openConsole(openApp, '/audit');
      await page.getByText(t('codes.role.staff'), { exact: true }).nth(1).waitFor();
      return page;
    },
  },
  ['th', 'en'],
);
