import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { randomUUID } from 'node:crypto';

import { SEED_BOOKING_IDS } from '../../server/dev/seed/test-logins';
import type { BookingSummary } from '../../src/api/generated';
import {
  createAccount,
  createConfirmedJob,
  createFamily,
  getThaiDate,
  pickDate,
  pickTime,
  signIn,
  submitBooking,
  TEST_PHONES,
  type Account,
  type OpenApp,
} from '../support';
import { defineScenes } from '../support/scenes';

interface Tools {
  openApp: OpenApp;
  t: TFunction;
}

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

async function waitForText(page: Page, text: string): Promise<Page> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
  return page;
}

async function openBooking(
  { openApp, t }: Tools,
  bookingId: string,
  account?: Account,
): Promise<Page> {
  const page = await openApp(account ?? (await signIn(TEST_PHONES.relative)), {
    path: `/bookings/${bookingId}`,
  });
  return waitForText(page, t('booking.facts.reference'));
}

async function openSchedule(
  { openApp, t }: Tools,
  service: 'home_care' | 'escort',
  dayCount: number,
  phone = TEST_PHONES.relative,
): Promise<Page> {
  const page = await openApp(await signIn(phone), { path: `/book?service=${service}` });
  await pickDate(page, await getThaiDate(dayCount), t);
  return page;
}

async function openRequirements(tools: Tools, phone?: string): Promise<Page> {
  const page = await openSchedule(tools, 'home_care', 12, phone);
  await page.getByRole('radio', { name: tools.t('codes.slot.full_day') }).click();
  await pressButton(page, tools.t('common.continue'));
  return waitForText(page, tools.t('booking.wizard.requirements.traits'));
}

async function openCarers(tools: Tools, phone?: string): Promise<Page> {
  const page = await openRequirements(tools, phone);
  await pressButton(page, tools.t('booking.rematch.showCarers'));
  return waitForText(page, tools.t('booking.wizard.carers.continueBestMatch'));
}

async function requestReschedule() {
  const job = await createConfirmedJob();
  const id = randomUUID();
  await job.relative.api.post(`/bookings/${job.booking.id}/reschedules`, {
    id,
    date: await getThaiDate(5),
    slot: 'full_day',
  });
  return { ...job, rescheduleId: id };
}

defineScenes('booking-wizard', {
  async service({ openApp }) {
    const page = await openApp(await signIn(TEST_PHONES.relative), { path: '/book' });
    return waitForText(page, '฿600');
  },
  async 'no-elder'({ openApp, t }) {
    const page = await openApp(await createAccount('relative'), { path: '/book' });
    return waitForText(page, t('booking.wizard.noElderTitle'));
  },
  async schedule(tools) {
    const page = await openSchedule(tools, 'home_care', 12);
    await page.getByRole('radio', { name: tools.t('codes.slot.full_day') }).click();
    return waitForText(page, tools.t('codes.slot.full_day'));
  },
  async escort(tools) {
    const page = await openSchedule(tools, 'escort', 12);
    await pressButton(page, tools.t('booking.wizard.schedule.appointmentTime'));
    await pickTime(page, '09:30');
    return waitForText(page, '07:30');
  },
  async 'escort-too-soon'(tools) {
    const page = await openSchedule(tools, 'escort', 1);
    await pressButton(page, tools.t('booking.wizard.schedule.appointmentTime'));
    await pickTime(page, '00:30');
    return waitForText(page, tools.t('booking.errors.booking_too_soon', { minLeadHours: 24 }));
  },
  async hospitals(tools) {
    const page = await openSchedule(tools, 'escort', 12);
    await pressButton(page, `${tools.t('booking.facts.hospital')}:`);
    return waitForText(page, tools.t('codes.province.TH-10'));
  },
  requirements: openRequirements,
  carers: openCarers,
  'carers-elder': tools => openCarers(tools, TEST_PHONES.elder),
  async 'carer-profile'(tools) {
    const page = await openCarers(tools);
    await page.getByText(tools.t('booking.wizard.carers.bestMatch'), { exact: true }).click();
    return waitForText(page, tools.t('booking.carer.verified'));
  },
  async 'no-match'(tools) {
    const { t } = tools;
    const page = await openRequirements(tools);
    await page.getByRole('checkbox', { name: t('codes.spokenLanguage.malay') }).click();
    await page.getByRole('checkbox', { name: t('codes.spokenLanguage.thai'), exact: true }).click();
    await page.getByRole('checkbox', { name: t('codes.trait.own_vehicle') }).click();
    await pressButton(page, t('booking.rematch.showCarers'));
    return waitForText(page, t('booking.wizard.carers.emptyTitle'));
  },
  async summary(tools) {
    const page = await openCarers(tools);
    await pressButton(page, tools.t('booking.wizard.carers.continueBestMatch'));
    return waitForText(page, tools.t('booking.wizard.summary.health'));
  },
});

defineScenes('booking', {
  async upcoming({ openApp, t }) {
    const page = await openApp(await signIn(TEST_PHONES.relative), { path: '/bookings' });
    return waitForText(page, t('codes.bookingStatus.confirmed'));
  },
  async past({ openApp, t }) {
    const page = await openApp(await signIn(TEST_PHONES.elder), { path: '/bookings' });
    await page.getByRole('radio', { name: t('booking.list.past') }).click();
    return waitForText(page, t('codes.bookingStatus.closed'));
  },
  async empty({ openApp, t }) {
    const page = await openApp(await createAccount('relative'), { path: '/bookings' });
    return waitForText(page, t('booking.list.empty.upcoming.title'));
  },
  ...Object.fromEntries(
    Object.entries(SEED_BOOKING_IDS).map(([name, id]) => [
      name,
      (tools: Tools) => openBooking(tools, id),
    ]),
  ),
  'live-elder': async tools =>
    openBooking(tools, SEED_BOOKING_IDS.live, await signIn(TEST_PHONES.elder)),
  async searching(tools) {
    const { account, elder } = await createFamily();
    const booking = await submitBooking(account, elder.id, {
      languages: ['malay'],
      traits: ['overnight', 'own_vehicle'],
    });
    return openBooking(tools, booking.id, account);
  },
  async withdrawn(tools) {
    const { relative, carer, booking } = await createConfirmedJob();
    await carer.api.post(`/jobs/${booking.id}/withdraw`, { reason: 'Fever' });
    return openBooking(tools, booking.id, relative);
  },
  async late(tools) {
    const staff = await signIn(TEST_PHONES.staff);
    const { items } = await staff.api.get('/staff-api/bookings?status=in_progress&limit=100');
    const { id } = items.find((booking: BookingSummary) => booking.isLate);
    const { family } = await staff.api.get(`/staff-api/bookings/${id}`);
    return openBooking(tools, id, await signIn(family[0].phone));
  },
  async 'cancel-dialog'(tools) {
    const page = await openBooking(tools, SEED_BOOKING_IDS.confirmed);
    await pressButton(page, tools.t('booking.cancel.action'));
    return waitForText(page, tools.t('booking.cancel.final'));
  },
  async reschedule(tools) {
    const page = await openBooking(tools, SEED_BOOKING_IDS.confirmed);
    await pressButton(page, tools.t('booking.reschedule.action'));
    await pickDate(page, await getThaiDate(12), tools.t);
    return page;
  },
  async 'reschedule-pending'(tools) {
    const { relative, booking } = await requestReschedule();
    return openBooking(tools, booking.id, relative);
  },
  async 'reschedule-declined'(tools) {
    const { relative, carer, booking, rescheduleId } = await requestReschedule();
    await carer.api.post(`/jobs/${booking.id}/reschedules/${rescheduleId}/decline`);
    return openBooking(tools, booking.id, relative);
  },
  async review(tools) {
    const page = await openBooking(tools, SEED_BOOKING_IDS.awaitingBalance);
    await pressButton(page, tools.t('booking.review.action'));
    await page.getByRole('radio', { name: tools.t('common.stars', { count: 5 }) }).click();
    await page.getByRole('checkbox', { name: tools.t('codes.reviewTag.gentle') }).click();
    return page;
  },
});
