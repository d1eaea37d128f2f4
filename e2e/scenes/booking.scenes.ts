import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { SEED_BOOKING_IDS } from '../../server/dev/seed/test-logins';
import type { Booking, BookingSummary } from '../../src/api/generated';
import {
  createAcceptedJob,
  createAccount,
  createConfirmedJob,
  createFamily,
  getThaiDate,
  pickDate,
  pickTime,
  signIn,
  submitBooking,
  TEST_PHONES,
  uploadSlip,
  type Account,
} from '../support';
import {
  asElder,
  createJobWithLongNames,
  openAsRelative,
  pressLastButton,
  type SceneTools,
} from '../support/bookingScenes';
import { createStateScenes, defineScenes, waitForText } from '../support/scenes';

const BOOKING_PATH = /^\/bookings\/[^/]+$/;

async function openBooking(
  { openApp, t }: SceneTools,
  bookingId: string,
  account?: Account,
): Promise<Page> {
  const page = await openApp(account ?? (await signIn(TEST_PHONES.relative)), {
    path: `/bookings/${bookingId}`,
  });
  return waitForText(page, t('booking.facts.reference'));
}

/** Shows a state that would otherwise move the clock or change a seeded record. */
async function openPatchedBooking(
  tools: SceneTools,
  bookingId: string,
  getOverrides: (booking: Booking) => object,
): Promise<Page> {
  const relative = await signIn(TEST_PHONES.relative);
  const path = `/bookings/${bookingId}`;
  const overrides = getOverrides(await relative.api.get(path));
  return tools.openApp(relative, { path, responsePatches: [[BOOKING_PATH, overrides]] });
}

async function openUpcoming(tools: SceneTools): Promise<Page> {
  const page = await openAsRelative(tools, '/bookings');
  return waitForText(page, tools.t('codes.bookingStatus.confirmed'));
}

async function openPast(tools: SceneTools): Promise<Page> {
  const page = await openAsRelative(tools, '/bookings');
  await page.getByRole('radio', { name: tools.t('booking.list.past') }).click();
  return waitForText(page, tools.t('codes.bookingStatus.closed'));
}

async function openChooseAgain(tools: SceneTools): Promise<Page> {
  const page = await openBooking(tools, SEED_BOOKING_IDS.declined);
  await pressLastButton(page, tools.t('booking.detail.chooseCarer'));
  return waitForText(page, tools.t('booking.wizard.carers.continueBestMatch'));
}

async function openCancelDialog(tools: SceneTools): Promise<Page> {
  const page = await openBooking(tools, SEED_BOOKING_IDS.confirmed);
  await pressLastButton(page, tools.t('booking.cancel.action'));
  return waitForText(page, tools.t('booking.cancel.final'));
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

async function openReview(tools: SceneTools, bookingId: string, expectedText: string) {
  return waitForText(await openAsRelative(tools, `/bookings/${bookingId}/review`), expectedText);
}

defineScenes('booking-list', {
  upcoming: openUpcoming,
  'upcoming-elder': asElder(openUpcoming),
  ...createStateScenes('upcoming', /^\/bookings$/, tools => openAsRelative(tools, '/bookings')),
  past: openPast,
  async 'long-names'({ openApp }) {
    const { relative } = await createJobWithLongNames();
    return openApp(relative, { path: '/bookings' });
  },
  async empty({ openApp, t }) {
    const page = await openApp(await createAccount('relative'), { path: '/bookings' });
    return waitForText(page, t('booking.list.empty.upcoming.title'));
  },
});

defineScenes('booking', {
  ...Object.fromEntries(
    Object.entries(SEED_BOOKING_IDS).map(([name, id]) => [
      name,
      (tools: SceneTools) => openBooking(tools, id),
    ]),
  ),
  'live-elder': asElder(tools => openBooking(tools, SEED_BOOKING_IDS.live)),
  'deposit-elder': asElder(tools => openBooking(tools, SEED_BOOKING_IDS.awaitingDeposit)),
  ...createStateScenes('live', BOOKING_PATH, tools =>
    openAsRelative(tools, `/bookings/${SEED_BOOKING_IDS.live}`),
  ),
  async 'no-access'(tools) {
    const page = await openAsRelative(tools, `/bookings/${randomUUID()}`);
    return waitForText(page, tools.t('common.errors.forbidden'));
  },
  async 'long-names'(tools) {
    const { relative, booking } = await createJobWithLongNames();
    return openBooking(tools, booking.id, relative);
  },
  async searching(tools) {
    const { account, elder } = await createFamily();
    const booking = await submitBooking(account, elder.id, {
      languages: ['malay'],
      traits: ['overnight', 'own_vehicle'],
    });
    return openBooking(tools, booking.id, account);
  },
  async delayed(tools) {
    const page = await openPatchedBooking(tools, SEED_BOOKING_IDS.offered, ({ matching }) => ({
      matching: { ...matching, isDelayed: true },
    }));
    return waitForText(page, tools.t('booking.detail.delayedTitle'));
  },
  async withdrawn(tools) {
    const { relative, carer, booking } = await createConfirmedJob();
    await carer.api.post(`/jobs/${booking.id}/withdraw`, { reason: 'Fever' });
    return openBooking(tools, booking.id, relative);
  },
  async 'slip-under-review'(tools) {
    const { relative, booking } = await createAcceptedJob();
    await uploadSlip(relative, booking.id);
    return openBooking(tools, booking.id, relative);
  },
  async 'slip-rejected'(tools) {
    const { relative, booking } = await createAcceptedJob();
    const slipId = await uploadSlip(relative, booking.id);
    const staff = await signIn(TEST_PHONES.staff);
    await staff.api.post(`/staff-api/slips/${slipId}/reject`, { reason: 'unreadable' });
    return openBooking(tools, booking.id, relative);
  },
  async late(tools) {
    const staff = await signIn(TEST_PHONES.staff);
    const { items } = await staff.api.get('/staff-api/bookings?status=in_progress&limit=100');
    const { id } = items.find((booking: BookingSummary) => booking.isLate);
    const { family } = await staff.api.get(`/staff-api/bookings/${id}`);
    return openBooking(tools, id, await signIn(family[0].phone));
  },
  async 'step-not-needed'(tools) {
    const page = await openPatchedBooking(tools, SEED_BOOKING_IDS.live, booking => {
      const outcomes = { medicine: 'not_needed', returning: 'done' };
      const steps = booking.steps.map(step =>
        outcomes[step.step]
          ? { ...step, outcome: outcomes[step.step], at: booking.currentStepAt }
          : step,
      );
      return { steps, currentStep: 'returning' };
    });
    const step = tools.t('booking.timeline.topics.medicine');
    return waitForText(page, tools.t('booking.timeline.notNeeded', { step }));
  },
  async 'hospital-inactive'(tools) {
    const page = await openPatchedBooking(tools, SEED_BOOKING_IDS.offered, ({ hospital }) => ({
      hospital: { ...hospital, active: false },
    }));
    return waitForText(page, tools.t('booking.detail.hospitalInactiveTitle'));
  },
  async 'ended-by-staff'(tools) {
    const page = await openPatchedBooking(tools, SEED_BOOKING_IDS.awaitingBalance, booking => ({
      endReason: 'ผู้ดูแลไม่สบายและต้องกลับก่อนเวลา',
      adjustment: -200,
      balance: booking.balance - 200,
      openPayment: { ...booking.openPayment, amount: booking.balance - 200 },
    }));
    return waitForText(page, tools.t('booking.detail.endedByStaff'));
  },

  'choose-again': openChooseAgain,
  async 'choose-again-filters'(tools) {
    const page = await openChooseAgain(tools);
    await pressLastButton(page, tools.t('booking.wizard.carers.filters'));
    return waitForText(page, tools.t('booking.wizard.requirements.traits'));
  },
  async 'book-again'(tools) {
    const page = await openBooking(tools, SEED_BOOKING_IDS.closed);
    await pressLastButton(page, tools.t('booking.bookAgain'));
    await pickDate(page, await getThaiDate(12), tools.t);
    await pressLastButton(page, tools.t('booking.wizard.schedule.appointmentTime'));
    await pickTime(page, '09:30');
    await pressLastButton(page, tools.t('common.continue'));
    await pressLastButton(page, tools.t('booking.rematch.showCarers'));
    return waitForText(page, tools.t('booking.wizard.carers.continueBestMatch'));
  },
  'cancel-dialog': openCancelDialog,
  'cancel-dialog-elder': asElder(openCancelDialog),

  async reschedule(tools) {
    const page = await openBooking(tools, SEED_BOOKING_IDS.confirmed);
    await pressLastButton(page, tools.t('booking.reschedule.action'));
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
    const { t } = tools;
    const page = await openReview(
      tools,
      SEED_BOOKING_IDS.awaitingBalance,
      t('booking.review.tags'),
    );
    await page.getByRole('radio', { name: t('common.stars', { count: 5 }) }).click();
    await page.getByRole('checkbox', { name: t('codes.reviewTag.gentle') }).click();
    return page;
  },
  'review-exists': tools =>
    openReview(tools, SEED_BOOKING_IDS.closed, tools.t('booking.review.exists')),
  'review-too-early': tools =>
    openReview(tools, SEED_BOOKING_IDS.confirmed, tools.t('booking.errors.review_not_allowed')),
});
