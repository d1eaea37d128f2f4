import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createAccount, signIn, TEST_PHONES } from './api';
import {
  answerOffer,
  createAcceptedJob,
  createConfirmedJob,
  createVerifiedCarer,
  submitBooking,
  type Job,
} from './booking';
import { addElder } from './family';
import type { OpenApp } from './fixtures';
import { uploadSlip } from './payment';

export interface SceneTools {
  openApp: OpenApp;
  t: TFunction;
}

/** Presses the button on the top screen or dialog, which is the last in the document. */
export function pressLastButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

export async function openAsRelative({ openApp }: SceneTools, path: string): Promise<Page> {
  return openApp(await signIn(TEST_PHONES.relative), { path });
}

/** Runs `scene` with the elder's login in place of the relative's. */
export function asElder(scene: (tools: SceneTools) => Promise<Page>) {
  return async ({ openApp, t }: SceneTools) => {
    const elder = await signIn(TEST_PHONES.elder);
    return scene({ t, openApp: (_account, options) => openApp(elder, options) });
  };
}

/** Creates an accepted booking whose relative, elder and carer all have long names. */
export async function createJobWithLongNames(): Promise<Job> {
  const relative = await createAccount('relative', 'พิมพ์ลภัสสรณ์ วงศ์ประเสริฐสุขสวัสดิ์');
  const elder = await addElder(relative, { name: 'ศรีสุดารัตน์ เทพหัสดิน ณ อยุธยา วัฒนกุลไพศาล' });
  const carer = await createVerifiedCarer({
    displayName: 'กัญญาณัฐฐ์พัชญ์สิตา ปิ่นสุวรรณรัตน์',
    kind: 'nursing_assistant',
  });
  const booking = await submitBooking(relative, elder.id, {
    carerId: carer.user.id,
    carerKind: 'nursing_assistant',
  });
  await answerOffer(carer, booking.id, 'accept');
  return { relative, carer, booking };
}

export async function createJobUnderReview() {
  const job = await createAcceptedJob();
  return { ...job, slipId: await uploadSlip(job.relative, job.booking.id) };
}

export async function createRefundCase(settlement?: object): Promise<Job & { refundId: string }> {
  const job = await createConfirmedJob();
  const { refund } = await job.relative.api.post(`/bookings/${job.booking.id}/cancel`);
  if (settlement) {
    const staff = await signIn(TEST_PHONES.staff);
    await staff.api.post(`/staff-api/refunds/${refund.id}/settle`, settlement);
  }
  return { ...job, refundId: refund.id };
}

export const REFUND_TRANSFER = {
  status: 'refunded',
  amount: 450,
  transferReference: '20270111KB4821',
};
