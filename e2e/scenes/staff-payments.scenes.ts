import { createAcceptedJob, createSlipImage, signIn, TEST_PHONES, uploadSlip } from '../support';
import { createJobUnderReview, createRefundCase, REFUND_TRANSFER } from '../support/bookingScenes';
import { LAPTOP_VIEWPORT } from '../support/console';
import { createStateScenes, defineScenes, waitForText } from '../support/scenes';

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
    async 'slips-laptop'({ openApp, t }) {
      const page = await openSlip(openApp, t);
      await page.setViewportSize(LAPTOP_VIEWPORT);
      return page;
    },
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
    ...createStateScenes('slips', /^\/staff-api\/slips$/, async ({ openApp }) =>
      openApp(await signIn(TEST_PHONES.staff), { path: '/staff/slips' }),
    ),
    async 'refunds-empty'({ openApp, t }) {
      const page = await openApp(await signIn(TEST_PHONES.staff), {
        path: '/staff/refunds',
        responsePatches: [
          [/^\/staff-api\/refunds$/, { items: [], nextCursor: null }],
          [/queue-counts$/, { refunds: 0 }],
        ],
      });
      return waitForText(page, t('staffPayments.refunds.emptyTitle.open'));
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
