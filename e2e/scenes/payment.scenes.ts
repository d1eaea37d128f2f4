import {
  answerOffer,
  createAcceptedJob,
  createConfirmedJob,
  createOfferedJob,
  createSlipImage,
  linkRelative,
  pickSlip,
  signIn,
  TEST_PHONES,
  uploadSlip,
  createAccount,
  createFamily,
  createVerifiedCarer,
  submitBooking,
  type Job,
} from '../support';
import { defineScenes } from '../support/scenes';

async function openPayment(openApp, { relative, booking }, expectedText) {
  const page = await openApp(relative, { path: `/bookings/${booking.id}/payment` });
  await page.getByText(expectedText).first().waitFor();
  return page;
}

async function openDuePayment(openApp, t) {
  return openPayment(openApp, await createAcceptedJob(), t('payment.qr.save'));
}

async function createJobUnderReview() {
  const job = await createAcceptedJob();
  return { ...job, slipId: await uploadSlip(job.relative, job.booking.id) };
}

async function createRefundCase(settlement?: object): Promise<Job & { refundId: string }> {
  const job = await createConfirmedJob();
  const { refund } = await job.relative.api.post(`/bookings/${job.booking.id}/cancel`);
  if (settlement) {
    const staff = await signIn(TEST_PHONES.staff);
    await staff.api.post(`/staff-api/refunds/${refund.id}/settle`, settlement);
  }
  return { ...job, refundId: refund.id };
}

/** Opens the seeded relative's newest balance that has `status`. */
async function openSeededBalance(openApp, status, expectedText) {
  const relative = await signIn(TEST_PHONES.relative);
  const { items } = await relative.api.get('/payments');
  const { booking } = items.find(item => item.part === 'balance' && item.status === status);
  return openPayment(openApp, { relative, booking }, expectedText);
}

const REFUND_TRANSFER = { status: 'refunded', amount: 450, transferReference: '20270111KB4821' };

defineScenes('payment', {
  deposit: ({ openApp, t }) => openDuePayment(openApp, t),
  async 'deposit-elder'({ openApp, t }) {
    const { account, elder } = await createFamily('elder');
    const carer = await createVerifiedCarer();
    const booking = await submitBooking(account, elder.id, { carerId: carer.user.id });
    await answerOffer(carer, booking.id, 'accept');
    return openPayment(openApp, { relative: account, booking }, t('payment.qr.save'));
  },
  async 'deposit-offline'({ openApp, t }) {
    const page = await openDuePayment(openApp, t);
    await page.context().setOffline(true);
    await page.getByText(t('common.needsConnection')).waitFor();
    return page;
  },
  async 'deposit-paused'({ openApp, t }) {
    const job = await createAcceptedJob();
    await job.carer.api.post(`/jobs/${job.booking.id}/withdraw`, { reason: 'Fever' });
    return openPayment(openApp, job, t('payment.deadline.pausedTitle'));
  },
  async 'nothing-due'({ openApp, t }) {
    return openPayment(openApp, await createOfferedJob(), t('payment.nothingDue.title'));
  },
  async 'slip-source'({ openApp, t }) {
    const page = await openDuePayment(openApp, t);
    await page.getByRole('button', { name: t('payment.upload.open') }).click();
    await page.getByText(t('common.image.gallery')).waitFor();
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
  async receipt({ openApp, t }) {
    const page = await openPayment(
      openApp,
      await createConfirmedJob(),
      t('payment.paid.depositTitle'),
    );
    await page.getByRole('button', { name: t('codes.paymentPart.deposit') }).click();
    await page.getByText(t('payment.receipt.share')).waitFor();
    return page;
  },
  async history({ openApp, t }) {
    const page = await openApp(await signIn(TEST_PHONES.relative), { path: '/payments' });
    await page.getByText(t('codes.paymentStatus.approved')).first().waitFor();
    return page;
  },
  async 'history-empty'({ openApp, t }) {
    const page = await openApp(await createAccount('relative'), { path: '/payments' });
    await page.getByText(t('payment.history.emptyTitle')).waitFor();
    return page;
  },
});

async function openConsole(openApp, path, expectedText) {
  const page = await openApp(await signIn(TEST_PHONES.staff), { path: `/staff/${path}` });
  await page.getByText(expectedText).first().waitFor();
  return page;
}

async function openSlip(openApp, t, slipId = '') {
  const page = await openConsole(openApp, `slips?slipId=${slipId}`, t('staffPayments.decoded'));
  const name = t('staffPayments.slips.approve');
  await page.getByRole('button', { name, exact: true, disabled: false }).waitFor();
  return page;
}

defineScenes(
  'staff-payments',
  {
    slips: ({ openApp, t }) => openSlip(openApp, t),
    async 'slip-reused'({ openApp, t }) {
      const image = await createSlipImage();
      const [firstJob, secondJob] = [await createAcceptedJob(), await createAcceptedJob()];
      await uploadSlip(firstJob.relative, firstJob.booking.id, image);
      const slipId = await uploadSlip(secondJob.relative, secondJob.booking.id, image);
      const page = await openSlip(openApp, t, slipId);
      await page.getByRole('button', { name: t('staffPayments.zoomIn') }).click();
      return page;
    },
    async 'slip-rejection'({ openApp, t }) {
      const page = await openSlip(openApp, t);
      await page.keyboard.press('r');
      await page.getByRole('radio', { name: t('codes.slipRejectReason.wrong_amount') }).click();
      return page;
    },
    async 'slip-replaced'({ openApp, t }) {
      const { relative, booking, slipId } = await createJobUnderReview();
      const page = await openSlip(openApp, t, slipId);
      await uploadSlip(relative, booking.id);
      await page.getByText(t('staffPayments.slips.closed.replaced')).waitFor();
      return page;
    },
    async 'slips-empty'({ openApp, t }) {
      const page = await openConsole(openApp, 'payments', t('staffPayments.export.download'));
      await page.route(/\/staff-api\/slips(\?.*)?$/, async route =>
        route.fulfill({ response: await route.fetch(), json: { items: [], nextCursor: null } }),
      );
      await page.goto('/staff/slips');
      await page.getByText(t('staffPayments.slips.emptyTitle')).waitFor();
      return page;
    },
    async refunds({ openApp, t }) {
      const page = await openConsole(openApp, 'refunds', t('staffPayments.refunds.payer'));
      await page.getByRole('img', { name: t('payment.slips.image') }).waitFor();
      return page;
    },
    async 'refund-form'({ openApp, t }) {
      const page = await openConsole(openApp, 'refunds', t('staffPayments.refunds.payer'));
      const name = t('staffPayments.refunds.actions.refunded');
      await page.getByRole('button', { name, exact: true }).click();
      await page.getByText(t('staffPayments.refunds.consequence')).waitFor();
      return page;
    },
    async 'refund-settled'({ openApp, t }) {
      await createRefundCase(REFUND_TRANSFER);
      const page = await openConsole(
        openApp,
        'refunds?state=settled',
        REFUND_TRANSFER.transferReference,
      );
      await page.getByRole('img', { name: t('payment.slips.image') }).waitFor();
      return page;
    },
    export: ({ openApp, t }) =>
      openConsole(openApp, 'payments', t('staffPayments.export.download')),
  },
  ['th', 'en'],
);
