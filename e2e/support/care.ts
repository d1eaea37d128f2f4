import { expect, type Page } from '@playwright/test';

import type { Step } from '../../src/api/generated';
import { i18n } from '../../src/i18n';
import { listPushes, setClock, type Account } from './api';
import { createConfirmedJob, type Job } from './booking';

const english = i18n.getFixedT('en');

/** Moves the clock to the start of a confirmed job, and records `departed` and `arrived`. */
export async function arriveAtJob({ carer, booking }: Job): Promise<void> {
  await setClock(booking.startsAt);
  for (const step of ['departed', 'arrived']) {
    await carer.api.post(`/jobs/${booking.id}/steps`, { step });
  }
}

/** As `createConfirmedJob`, with the clock moved and the carer arrived. */
export async function createArrivedJob(
  ...args: Parameters<typeof createConfirmedJob>
): Promise<Job> {
  const job = await createConfirmedJob(...args);
  await arriveAtJob(job);
  return job;
}

export function expectPush(account: Account, title: string): Promise<void> {
  return expect
    .poll(async () => JSON.stringify(await listPushes(account.user.id)))
    .toContain(title);
}

/** Records `step` from the carer's job screen. */
export async function recordStepThroughScreens(page: Page, step: Step): Promise<void> {
  await page.getByRole('button', { name: `Next status: ${english(`codes.step.${step}`)}` }).click();
  await page.getByRole('button', { name: 'Update status' }).click();
  await expect(page.getByRole('button', { name: 'Update status' })).toBeHidden();
}

/** Sends a minimal report from the carer's job screen, and returns to that screen. */
export async function sendReportThroughScreens(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Write the visit report' }).click();
  await page.getByRole('radio', { name: 'Calm' }).click();
  await page.getByRole('button', { name: 'Send to the family' }).click();
  await expect(page.getByText('The family has your report')).toBeVisible();
}
