import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import {
  createConfirmedJob,
  createVerifiedCarer,
  signIn,
  TEST_PHONES,
  type OpenApp,
} from '../support';
import { getButton, LAPTOP_VIEWPORT, openConsole } from '../support/console';
import { createStateScenes, defineScenes, waitForText } from '../support/scenes';

const EMPTY_PAGE = { items: [], nextCursor: null };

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

async function openDialog(page: Page, buttonName: string | RegExp): Promise<Page> {
  await getButton(page, buttonName).click();
  await page.getByRole('dialog').waitFor();
  return page;
}

async function openOverdueBooking(openApp: OpenApp): Promise<Page> {
  const { items } = await (
    await signIn(TEST_PHONES.staff)
  ).api.get('/staff-api/attention?limit=50');
  const { booking } = items.find(item => item.kind === 'overdue_balance');
  return openConsole(openApp, `/bookings?bookingId=${booking.id}`);
}

async function saveStaleCarer({ openApp, t }): Promise<Page> {
  const carerId = (await createVerifiedCarer()).user.id;
  const page = await openDialog(
    await openConsole(openApp, `/carers?carerId=${carerId}`),
    t('common.edit'),
  );
  await page.getByLabel(t('staff.carers.yearsExperience')).fill('12');
  const staff = await signIn(TEST_PHONES.staff);
  await staff.api.put(`/staff-api/carers/${carerId}/checks`, {
    isIdentityChecked: true,
    isBackgroundChecked: true,
    licenseNumber: '5511209999',
    licenseExpiresOn: '2032-03-15',
  });
  await getButton(page, t('common.save')).click();
  return waitForText(page, t('staff.conflict.title'));
}

defineScenes(
  'staff',
  {
    async attention({ openApp, t }) {
      const page = await openConsole(openApp, '/attention');
      await page.getByText(t('staff.attention.kinds.license')).waitFor();
      return page;
    },
    ...createStateScenes('attention', /^\/staff-api\/attention$/, ({ openApp }) =>
      openConsole(openApp, '/attention'),
    ),
    async 'attention-empty'({ openApp, t }) {
      const page = await openApp(await signIn(TEST_PHONES.staff), {
        path: '/staff/attention',
        responsePatches: [
          [/^\/staff-api\/attention$/, EMPTY_PAGE],
          [/queue-counts$/, { attention: 0 }],
        ],
      });
      return waitForText(page, t('staff.attention.emptyTitle'));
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
    ...createStateScenes('bookings', /^\/staff-api\/bookings/, ({ openApp }) =>
      openConsole(openApp, '/bookings'),
    ),
    'bookings-empty': async ({ openApp, t }) =>
      waitForText(
        await openConsole(openApp, '/bookings?search=zzz'),
        t('staff.bookings.emptyTitle'),
      ),
    'booking-missing': async ({ openApp, t }) =>
      waitForText(
        await openConsole(openApp, `/bookings?bookingId=${randomUUID()}`),
        t('common.errors.not_found'),
      ),
    'booking-overdue': async ({ openApp, t }) =>
      waitForText(await openOverdueBooking(openApp), t('staff.bookings.overdueMessage')),
    'booking-write-off': async ({ openApp, t }) =>
      openDialog(await openOverdueBooking(openApp), t('staff.bookings.writeOff.submit')),
    'booking-cancel': async ({ openApp, t }) =>
      openDialog(
        await openRecord(openApp, 'bookings', 'status=confirmed'),
        t('staff.bookings.cancel.submit'),
      ),
    async 'booking-incident'({ openApp, t }) {
      const { carer, booking } = await createConfirmedJob();
      await carer.api.post(`/jobs/${booking.id}/incidents`, {
        id: randomUUID(),
        kind: 'fall',
        note: 'ลื่นในห้องน้ำ รู้สึกตัวดี',
      });
      return waitForText(
        await openConsole(openApp, `/bookings?bookingId=${booking.id}`),
        t('staff.bookings.incident.title'),
      );
    },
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
    async 'carer-laptop'({ openApp }) {
      const page = await openRecord(openApp, 'carers', 'search=ชลธิชา', '&search=ชล');
      await page.setViewportSize(LAPTOP_VIEWPORT);
      return page;
    },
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
    async 'carer-form-errors'({ openApp, t }) {
      const page = await openDialog(await openConsole(openApp, '/carers'), t('staff.carers.add'));
      await getButton(page, t('common.save')).click();
      await page.getByRole('alert').first().waitFor();
      return page;
    },
    'carer-conflict': saveStaleCarer,
    async 'carer-conflict-loaded'({ openApp, t }) {
      const page = await saveStaleCarer({ openApp, t });
      await getButton(page, t('staff.conflict.load')).click();
      return waitForText(page, t('staff.conflict.loadedTitle'));
    },
    'carer-suspend': async ({ openApp, t }) =>
      openDialog(
        await openRecord(openApp, 'carers', 'search=ชลธิชา'),
        t('staff.carers.suspend.submit'),
      ),
    async 'carers-status-filter'({ openApp, t }) {
      const page = await openConsole(openApp, '/carers');
      return openDialog(page, `${t('staff.status')}: ${t('staff.allStatuses')}`);
    },
    'carers-empty': async ({ openApp, t }) =>
      waitForText(await openConsole(openApp, '/carers?search=zzz'), t('staff.carers.emptyTitle')),
    'hospital-form': async ({ openApp, t }) =>
      openDialog(await openRecord(openApp, 'hospitals', 'search=Lerdsin'), t('common.edit')),
    'hospital-deactivate': async ({ openApp, t }) =>
      openDialog(
        await openRecord(openApp, 'hospitals', 'search=Lerdsin'),
        t('staff.hospitals.deactivate.submit'),
      ),
    async 'hospitals-keyboard'({ openApp }) {
      const page = await openRecord(openApp, 'hospitals', 'limit=1');
      await page.keyboard.press('ArrowDown');
      await page.waitForLoadState('networkidle');
      return page;
    },
    'hospitals-empty': async ({ openApp, t }) =>
      waitForText(
        await openConsole(openApp, '/hospitals?search=zzz'),
        t('staff.hospitals.emptyTitle'),
      ),
    'audit-empty': async ({ openApp, t }) =>
      waitForText(await openConsole(openApp, '/audit?actor=zzz'), t('staff.audit.emptyTitle')),
    'audit-calendar': async ({ openApp, t }) =>
      openDialog(await openConsole(openApp, '/audit'), new RegExp(`^${t('staff.audit.fromDate')}`)),
    hospital: ({ openApp }) => openRecord(openApp, 'hospitals', 'search=Lerdsin'),
    async audit({ openApp, t }) {
      const page = await openConsole(openApp, '/audit');
      await page.getByText(t('codes.role.staff'), { exact: true }).nth(1).waitFor();
      return page;
    },
  },
  ['th', 'en'],
);
