import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { i18n } from '../../src/i18n';
import { signIn, TEST_PHONES, type Account } from './api';

/** Returns a drawn slip with a bank reference that no other slip has. */
export async function createSlipImage(amount = 450): Promise<Buffer> {
  const response = await fetch(`${process.env.E2E_API_URL}/dev/slip?amount=${amount}`);
  return Buffer.from(await response.arrayBuffer());
}

export async function getCurrentPayment(family: Account, bookingId: string) {
  return (await family.api.get(`/bookings/${bookingId}/payments`)).payments.at(-1);
}

/** Uploads a slip for the booking's open payment, and returns the slip's ID. */
export async function uploadSlip(family: Account, bookingId: string, image?: Buffer) {
  const payment = await getCurrentPayment(family, bookingId);
  const bytes = new Uint8Array(image ?? (await createSlipImage(payment.amount)));
  const slipId = randomUUID();
  const form = new FormData();
  form.append('id', slipId);
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'slip.jpg');
  await family.api.post(`/payments/${payment.id}/slips`, form);
  return slipId;
}

/** Uploads a slip and has staff approve it, which confirms or closes the booking. */
export async function payBooking(family: Account, bookingId: string): Promise<void> {
  const slipId = await uploadSlip(family, bookingId);
  await (await signIn(TEST_PHONES.staff)).api.post(`/staff-api/slips/${slipId}/approve`);
}

/** From the payment screen, chooses `image` from the gallery and stops at its preview. */
export async function pickSlip(page: Page, image: Buffer, t = i18n.getFixedT('en')) {
  await page.getByRole('button', { name: t('payment.upload.open') }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('common.image.gallery') }).click();
  await (await fileChooser).setFiles({ name: 'slip.jpg', mimeType: 'image/jpeg', buffer: image });
  await page.getByRole('button', { name: t('payment.upload.send') }).waitFor();
}

/** From the payment screen in English, sends a new slip and waits until it is under review. */
export async function uploadSlipThroughScreens(page: Page, amount?: number): Promise<void> {
  await pickSlip(page, await createSlipImage(amount));
  await page.getByRole('button', { name: 'Send slip' }).click();
  await page.getByRole('heading', { name: 'We’re checking your slip' }).waitFor();
}
