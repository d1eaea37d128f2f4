import { SEED_BOOKING_IDS } from '../../server/dev/seed/test-logins';
import {
  payBooking,
  createAcceptedJob,
  createConfirmedJob,
  createOfferedJob,
  createSlipImage,
  linkRelative,
  pickSlip,
  signIn,
  TEST_PHONES,
  createAccount,
} from '../support';
import {
  asElder,
  createJobUnderReview,
  createJobWithLongNames,
  createRefundCase,
  openAsRelative,
  pressLastButton,
  REFUND_TRANSFER,
} from '../support/bookingScenes';
import { createStateScenes, defineScenes, waitForText } from '../support/scenes';

const PAYMENTS_PATH = /^\/bookings\/[^/]+\/payments$/;

async function openPayment(openApp, { relative, booking }, expectedText) {
  const page = await openApp(relative, { path: `/bookings/${booking.id}/payment` });
  await page.getByText(expectedText).first().waitFor();
  return page;
}

async function openDuePayment(openApp, t) {
  return openPayment(openApp, await createAcceptedJob(), t('payment.qr.save'));
}

/** Opens the seeded relative's newest balance that has `status`. */
async function openSeededBalance(openApp, status, expectedText) {
  const relative = await signIn(TEST_PHONES.relative);
  const { items } = await relative.api.get('/payments');
  const { booking } = items.find(item => item.part === 'balance' && item.status === status);
  return openPayment(openApp, { relative, booking }, expectedText);
}

async function openSeededDeposit(tools) {
  return openAsRelative(tools, `/bookings/${SEED_BOOKING_IDS.awaitingDeposit}/payment`);
}

async function openSlipSources(tools) {
  const page = await openSeededDeposit(tools);
  await pressLastButton(page, tools.t('payment.upload.open'));
  return waitForText(page, tools.t('common.image.gallery'));
}

async function openCamera(tools) {
  const page = await openSlipSources(tools);
  await pressLastButton(page, tools.t('common.image.camera'));
  await page
    .getByRole('button', { name: tools.t('common.image.shutter'), disabled: false })
    .waitFor();
  return page;
}

async function takePhoto(tools) {
  const page = await openCamera(tools);
  await pressLastButton(page, tools.t('common.image.shutter'));
  return waitForText(page, tools.t('common.image.retake'));
}

async function openReceipt({ openApp, t }, job) {
  const page = await openPayment(openApp, job, t('payment.paid.depositTitle'));
  await pressLastButton(page, t('codes.paymentPart.deposit'));
  return waitForText(page, t('payment.receipt.share'));
}

async function openHistory(tools) {
  return openAsRelative(tools, '/payments');
}

defineScenes('payment', {
  deposit: ({ openApp, t }) => openDuePayment(openApp, t),
  'deposit-elder': asElder(async tools =>
    waitForText(await openSeededDeposit(tools), tools.t('payment.qr.save')),
  ),
  ...createStateScenes('deposit', PAYMENTS_PATH, openSeededDeposit),
  async 'deposit-paused'({ openApp, t }) {
    const job = await createAcceptedJob();
    await job.carer.api.post(`/jobs/${job.booking.id}/withdraw`, { reason: 'Fever' });
    return openPayment(openApp, job, t('payment.deadline.pausedTitle'));
  },
  async 'nothing-due'({ openApp, t }) {
    return openPayment(openApp, await createOfferedJob(), t('payment.nothingDue.title'));
  },
  'slip-source': openSlipSources,
  camera: openCamera,
  'camera-photo': takePhoto,
  'camera-photo-elder': asElder(takePhoto),
  async 'camera-denied'({ openApp, t }) {
    const storage = { 'dev.permission.camera': 'blocked' };
    const page = await openSlipSources({
      t,
      openApp: (account, options) => openApp(account, { ...options, storage }),
    });
    await pressLastButton(page, t('common.image.camera'));
    return waitForText(page, t('common.image.cameraDenied'));
  },
  async 'slip-replace'({ openApp, t }) {
    const page = await openPayment(
      openApp,
      await createJobUnderReview(),
      t('payment.review.title'),
    );
    await pressLastButton(page, t('payment.upload.replace'));
    return waitForText(page, t('payment.upload.replacesOwnSlip'));
  },
  async 'slip-image'({ openApp, t }) {
    const page = await openPayment(
      openApp,
      await createJobUnderReview(),
      t('payment.review.title'),
    );
    await pressLastButton(page, t('codes.slipStatus.pending'));
    await page.getByRole('img', { name: t('payment.slips.image') }).waitFor();
    return page;
  },
  async 'slip-sending'({ openApp, t }) {
    const page = await openDuePayment(openApp, t);
    await page.route('**/slips', () => undefined);
    await pickSlip(page, await createSlipImage(), t);
    await page.getByRole('button', { name: t('payment.upload.send') }).click();
    await page.getByRole('progressbar', { name: t('payment.upload.send') }).waitFor();
    return page;
  },
  async 'slip-preview'({ openApp, t }) {
    const page = await openDuePayment(openApp, t);
    await pickSlip(page, await createSlipImage(), t);
    return page;
  },
  async 'slip-failed'({ openApp, t }) {
    const page = await openDuePayment(openApp, t);
    await page.route('**/slips', route => route.abort());
    await pickSlip(page, await createSlipImage(), t);
    await page.getByRole('button', { name: t('payment.upload.send') }).click();
    await page.getByText(t('common.errors.network')).waitFor();
    return page;
  },
  async 'under-review'({ openApp, t }) {
    return openPayment(openApp, await createJobUnderReview(), t('payment.review.title'));
  },
  async 'under-review-relative'({ openApp, t }) {
    const { relative, booking } = await createJobUnderReview();
    const brother = await linkRelative(relative, booking.elder.id);
    return openPayment(openApp, { relative: brother, booking }, t('payment.review.deposit'));
  },
  async 'cancel-payment'({ openApp, t }) {
    const page = await openPayment(
      openApp,
      await createJobUnderReview(),
      t('payment.review.title'),
    );
    await page.getByRole('button', { name: t('payment.cancelPayment.open') }).click();
    await page.getByText(t('payment.cancelPayment.title')).waitFor();
    return page;
  },
  async rejected({ openApp, t }) {
    const job = await createJobUnderReview();
    const staff = await signIn(TEST_PHONES.staff);
    await staff.api.post(`/staff-api/slips/${job.slipId}/reject`, { reason: 'unreadable' });
    return openPayment(openApp, job, t('payment.rejected.advice.unreadable'));
  },
  async approved({ openApp, t }) {
    return openPayment(openApp, await createConfirmedJob(), t('payment.paid.depositTitle'));
  },
  balance: ({ openApp, t }) => openSeededBalance(openApp, 'awaiting', t('payment.qr.save')),
  async 'balance-overdue'({ openApp, t }) {
    const staff = await signIn(TEST_PHONES.staff);
    const { items } = await staff.api.get('/staff-api/bookings?status=awaiting_balance');
    const { id } = items.find(item => item.openPayment?.isOverdue);
    const { family } = await staff.api.get(`/staff-api/bookings/${id}`);
    const relative = await signIn(family[0].phone);
    return openPayment(openApp, { relative, booking: { id } }, t('payment.deadline.overdue'));
  },
  'paid-in-full': ({ openApp, t }) =>
    openSeededBalance(openApp, 'approved', t('payment.paid.balanceTitle')),
  async cancelled({ openApp, t }) {
    const job = await createAcceptedJob();
    await job.relative.api.post(`/bookings/${job.booking.id}/cancel`);
    return openPayment(openApp, job, t('payment.cancelled.nothingOwed'));
  },
  async 'refund-open'({ openApp, t }) {
    return openPayment(openApp, await createRefundCase(), t('payment.refund.open'));
  },
  async 'refund-sent'({ openApp, t }) {
    return openPayment(
      openApp,
      await createRefundCase(REFUND_TRANSFER),
      t('payment.refund.refunded'),
    );
  },
  async 'refund-declined'({ openApp, t }) {
    const job = await createRefundCase({ status: 'declined', note: 'ไม่พบยอดโอนในบัญชี' });
    return openPayment(openApp, job, t('payment.refund.declined'));
  },
  receipt: async tools => openReceipt(tools, await createConfirmedJob()),
  async 'receipt-long-names'(tools) {
    const job = await createJobWithLongNames();
    await payBooking(job.relative, job.booking.id);
    return openReceipt(tools, job);
  },
  async 'receipt-missing'(tools) {
    const path = `/bookings/${SEED_BOOKING_IDS.awaitingDeposit}/receipts/unknown`;
    return waitForText(await openAsRelative(tools, path), tools.t('payment.receipt.missingTitle'));
  },
  history: async tools =>
    waitForText(await openHistory(tools), tools.t('codes.paymentStatus.approved')),
  'history-elder': asElder(async tools =>
    waitForText(await openHistory(tools), tools.t('codes.paymentStatus.approved')),
  ),
  ...createStateScenes('history', /^\/payments$/, openHistory),
  async 'history-empty'({ openApp, t }) {
    const page = await openApp(await createAccount('relative'), { path: '/payments' });
    await page.getByText(t('payment.history.emptyTitle')).waitFor();
    return page;
  },
});
