import type { BookingStatus, PaymentStatus, RefundStatus } from '../../src/api/generated';
import { en } from '../../src/i18n/en';
import { createPhoneNumber, getSmsCode, getThaiDate, pickDate, requestCode } from '../support';
import type { Household } from './household';
import type { EnglishTour } from './tour';

type BookingName = keyof Household['bookings'];

async function visitAccountScreens(tour: EnglishTour): Promise<void> {
  await tour.openPath('/notifications', en.notifications.markAllRead);
  await tour.openPath('/settings/notifications', en.settings.notifications.urgentNote);
  await tour.openPath('/settings/delete-account', en.privacy.deleteAccount.heading);
  await tour.openPath('/privacy', en.privacy.export.label);
  await tour.pressButton(en.privacy.notice.title, en.privacy.notice.version);
}

async function visitWizardSteps(tour: EnglishTour): Promise<void> {
  const { wizard } = en.booking;
  await tour.openPath('/book', wizard.service.payLater);
  await tour.pressButton('Continue', wizard.schedule.title.home_care);
  await pickDate(tour.page, await getThaiDate(12));
  await tour.page.getByRole('radio', { name: 'Full day' }).click();
  await tour.pressButton('Continue', wizard.requirements.traits);
  await tour.pressButton('Show carers', wizard.carers.continueBestMatch);
  await tour.pressButton(wizard.carers.continueBestMatch, wizard.summary.health);
}

async function visitBookingScreens(tour: EnglishTour, { bookings, receiptId }: Household) {
  const closedPath = `/bookings/${bookings.closed.id}`;
  await tour.restartAt('/bookings', 'In progress');
  await tour.openPath(`/bookings/${bookings.offered.id}`, en.booking.detail.whatsNext);
  await tour.pressButton(en.booking.detail.changeCarer, '1 carer is free');
  await tour.openPath(`/bookings/${bookings.confirmed.id}`, en.booking.facts.reference);
  await tour.pressButton(en.booking.reschedule.action, en.booking.reschedule.title);
  await tour.openPath(`${closedPath}/review`, en.booking.review.tags);
  await tour.openPath(`${closedPath}/report`, 'Calm');
  await tour.openPath(`${closedPath}/payment`, en.payment.paid.balanceTitle);
  await tour.openPath(`${closedPath}/receipts/${receiptId}`, en.payment.receipt.number);
  await tour.openPath('/payments', 'Paid');
}

export async function visitFamilyScreens(tour: EnglishTour, household: Household): Promise<void> {
  const elderPath = `/elders/${household.elderId}`;
  await tour.openTab('Medicines', ...Object.values(en.medication.status));
  await tour.openTab('Home', 'Arrived at home');
  // A relative has a tab for the assistant, and an elder has a tile.
  await tour.page.getByLabel('Assistant', { exact: true }).click();
  await tour.checkScreen(en.assistant.welcomeTitle);
  await tour.pressButton(en.assistant.starters.nextJob, en.assistant.disclaimer);
  await tour.openPath(`${elderPath}/medicines`, 'Metformin');
  await tour.pressButton('Metformin', en.medication.form.editNote);
  await tour.openPath(`${elderPath}/doctor-summary`, en.medication.summary.share);
  await tour.openPath('/dose-reminders', en.medication.reminders.intro);
  await tour.openPath('/wellbeing', en.report.wellbeing.adherence);
  await tour.openPath('/emergency', en.emergency.address);
  await tour.openPath('/elder', 'Penicillin');
  await tour.pressButton('Edit: Health profile', en.family.form.allergyHint);
  await tour.openPath('/add-elder', en.family.fields.birthDate);
  await tour.openPath('/family', en.family.members.intro);
  await tour.openPath('/family/code', 'QR');
  await tour.openPath('/link', en.family.scan.keyboard);
  await tour.openPath('/settings/linked-accounts', 'Ploy');
  await tour.openPath(`/privacy/views/${household.elderId}`, en.privacy.views.intro);
  await visitWizardSteps(tour);
  await visitBookingScreens(tour, household);
  await visitAccountScreens(tour);
}

export async function visitCarerScreens(tour: EnglishTour, { bookings }: Household): Promise<void> {
  const jobPath = `/jobs/${bookings.live.id}`;
  await tour.openTab('Jobs', en.carer.jobs.offers);
  await tour.openTab('Week', en.carer.timeOff.add);
  await tour.openTab('Profile', en.carer.profile.months);
  await tour.pressButton('฿', 'Visit complete');
  await tour.openPath(`${jobPath}/report`, en.report.form.mood);
  await tour.openPath(jobPath, 'Penicillin');
  await tour.pressButton(en.emergency.title, en.emergency.address);
  await tour.openPath(jobPath, 'Penicillin');
  await tour.pressButton(en.medication.summary.title, en.medication.summary.source);
  await tour.openPath(`/jobs/${bookings.closed.id}`, en.carer.job.completedMessage);
  await visitAccountScreens(tour);
}

/** Signs out, and signs in with a new number as far as the registration screen. */
export async function visitSignInScreens(tour: EnglishTour): Promise<void> {
  const phone = createPhoneNumber();
  await tour.openPath('/settings', 'Text size');
  await tour.pressButton('Sign out', en.settings.signOut.message);
  await tour.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await tour.checkScreen(en.auth.welcome.tagline);
  await tour.pressButton(en.auth.welcome.start, en.auth.phone.title);
  await requestCode(tour.page, phone);
  await tour.checkScreen(en.auth.code.title);
  await tour.page.getByLabel(en.auth.code.label).fill(await getSmsCode(phone));
  await tour.checkScreen(en.auth.registration.title);
}

/** The server leaves these two statuses in the transaction that enters them. */
type TransientStatus = 'matched' | 'completed';

async function visitTransientStatus(tour: EnglishTour, bookingId: string, status: TransientStatus) {
  const path = `/bookings/${bookingId}`;
  await tour.page.route(`${process.env.E2E_API_URL}${path}`, async route => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), status } });
  });
  await tour.restartAt(path, en.codes.bookingStatus[status]);
}

export async function visitBookingStatuses(tour: EnglishTour, { bookings }: Household) {
  const labels = en.codes.bookingStatus;
  const screenByStatus: Record<Exclude<BookingStatus, TransientStatus>, [BookingName, string]> = {
    pending_match: ['offered', labels.pending_match],
    awaiting_deposit: ['awaitingDeposit', labels.awaiting_deposit],
    confirmed: ['confirmed', labels.confirmed],
    in_progress: ['live', en.booking.live],
    awaiting_balance: ['awaitingBalance', labels.awaiting_balance],
    closed: ['closed', labels.closed],
    cancelled: ['cancelled', en.booking.detail.cancelled],
  };
  for (const [bookingName, expectedText] of Object.values(screenByStatus)) {
    const { id, reference } = bookings[bookingName];
    await tour.openPath(`/bookings/${id}`, reference, expectedText);
  }
  await visitTransientStatus(tour, bookings.awaitingDeposit.id, 'matched');
  await visitTransientStatus(tour, bookings.awaitingBalance.id, 'completed');
}

export async function visitPaymentStatuses(tour: EnglishTour, { bookings }: Household) {
  const screenByStatus: Record<PaymentStatus | RefundStatus, [BookingName, string]> = {
    awaiting: ['awaitingDeposit', en.payment.qr.save],
    slip_uploaded: ['underReview', en.payment.review.deposit],
    approved: ['confirmed', en.payment.paid.depositTitle],
    rejected: ['slipRejected', en.codes.slipRejectReason.wrong_amount],
    cancelled: ['cancelled', en.payment.cancelled.nothingOwed],
    open: ['refundOpen', en.payment.refund.open],
    refunded: ['refunded', en.payment.refund.refunded],
    declined: ['refundDeclined', en.payment.refund.declined],
  };
  for (const [bookingName, expectedText] of Object.values(screenByStatus)) {
    await tour.openPath(`/bookings/${bookings[bookingName].id}/payment`, expectedText);
  }
}
