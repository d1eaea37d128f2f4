import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { Booking, CarerInput, NewBooking, NewElder } from '../../src/api/generated';
import { i18n } from '../../src/i18n';
import { createDateFormatter } from '../../src/utils/dateFormatter';
import {
  createAccount,
  createPhoneNumber,
  getThaiDate,
  setClock,
  signIn,
  TEST_PHONES,
  type Account,
} from './api';
import { pickTime } from './device';
import { addElder } from './family';
import { payBooking } from './payment';

const english = i18n.getFixedT('en');

export interface Job {
  relative: Account;
  carer: Account;
  booking: Booking;
}

/** Creates a verified carer without reviews, by default in Silom and shown as "Kanya S.". */
export async function createVerifiedCarer(overrides: Partial<CarerInput> = {}): Promise<Account> {
  const staff = await signIn(TEST_PHONES.staff);
  const input: CarerInput = {
    displayName: 'Kanya Srisuk',
    phone: createPhoneNumber(),
    kind: 'carer',
    yearsExperience: 6,
    specialties: ['diabetes'],
    traits: ['vaccinated'],
    languages: ['thai'],
    province: 'TH-10',
    pin: { lat: 13.73, lng: 100.53 },
    ...overrides,
  };
  const id = randomUUID();
  await staff.api.post('/staff-api/carers', { id, ...input });
  await staff.api.put(`/staff-api/carers/${id}/checks`, {
    isIdentityChecked: true,
    isBackgroundChecked: true,
    licenseNumber: input.kind === 'nurse' ? input.phone : null,
    licenseExpiresOn: input.kind === 'nurse' ? await getThaiDate(1000) : null,
  });
  await staff.api.post(`/staff-api/carers/${id}/verify`);
  const carer = await signIn(input.phone);
  carer.user = await carer.api.patch('/me', { language: 'en' });
  return carer;
}

/** Returns the fields that make `submitBooking` an escort to Lerdsin Hospital at 09:30. */
export async function buildEscort(): Promise<Partial<NewBooking>> {
  const { items } = await (await signIn(TEST_PHONES.relative)).api.get('/hospitals?search=Lerdsin');
  return {
    service: 'escort',
    slot: undefined,
    appointmentTime: '09:30',
    hospitalId: items[0].id,
    department: 'cardiology',
  };
}

/** Submits a booking, by default a full day of home care in three days, for 1,500 baht. */
export async function submitBooking(
  family: Account,
  elderId: string,
  overrides: Partial<NewBooking> = {},
): Promise<Booking> {
  const input = {
    elderId,
    service: 'home_care',
    date: await getThaiDate(3),
    slot: 'full_day',
    carerKind: 'carer',
    ...overrides,
  };
  const { prices } = await family.api.get('/booking-options');
  const { price } = prices.find(
    (option: NewBooking) =>
      option.carerKind === input.carerKind && option.slot === (input.slot ?? null),
  );
  return family.api.post('/bookings', { id: randomUUID(), expectedPrice: price, ...input });
}

export async function answerOffer(
  carer: Account,
  bookingId: string,
  answer: 'accept' | 'decline',
): Promise<void> {
  const { items } = await carer.api.get('/offers');
  const offer = items.find((item: { bookingId: string }) => item.bookingId === bookingId);
  await carer.api.post(`/offers/${offer.id}/${answer}`);
}

/** Creates a relative, an elder and a carer, and a booking that is offered to that carer. */
export async function createOfferedJob(
  overrides: Partial<NewBooking> = {},
  elderOverrides: Partial<NewElder> = {},
): Promise<Job> {
  const relative = await createAccount('relative');
  const elder = await addElder(relative, elderOverrides);
  const carer = await createVerifiedCarer({
    kind: overrides.carerKind ?? 'carer',
    province: elder.province,
    pin: elder.pin!,
  });
  const booking = await submitBooking(relative, elder.id, { carerId: carer.user.id, ...overrides });
  return { relative, carer, booking };
}

async function reloadJob(job: Job): Promise<Job> {
  return { ...job, booking: await job.relative.api.get(`/bookings/${job.booking.id}`) };
}

/** As `createOfferedJob`, with the deposit due. */
export async function createAcceptedJob(
  ...args: Parameters<typeof createOfferedJob>
): Promise<Job> {
  const job = await createOfferedJob(...args);
  await answerOffer(job.carer, job.booking.id, 'accept');
  return reloadJob(job);
}

/** As `createOfferedJob`, with the deposit approved. */
export async function createConfirmedJob(
  ...args: Parameters<typeof createOfferedJob>
): Promise<Job> {
  const job = await createAcceptedJob(...args);
  await payBooking(job.relative, job.booking.id);
  return reloadJob(job);
}

/** Moves the clock to the start of a confirmed job, then records every step and a report. */
export async function completeJob({ carer, booking }: Job): Promise<void> {
  await setClock(booking.startsAt);
  for (const { step } of booking.steps) {
    if (step === 'done') {
      await carer.api.put(`/jobs/${booking.id}/report`, { mood: 'calm' });
    }
    await carer.api.post(`/jobs/${booking.id}/steps`, { step });
  }
}

/** Taps `date`, which is in this month or the next, in the open calendar. */
export async function pickDate(page: Page, date: string, t = english): Promise<void> {
  const language = t('common.appName') === english('common.appName') ? 'en' : 'th';
  const format = createDateFormatter({ t, language, today: date, isDeviceInThaiTime: true });
  const nextMonthButton = page.getByRole('button', { name: t('common.calendar.nextMonth') });
  await nextMonthButton.waitFor();
  if (!(await page.getByText(format.formatMonth(date), { exact: true }).isVisible())) {
    await nextMonthButton.click();
  }
  await page.getByRole('radio', { name: format.formatFullDate(date), exact: true }).click();
}

/** From the wizard's first step, fills in an escort at 09:30 and stops at the requirements. */
export async function fillEscortSteps(
  page: Page,
  date: string,
  hospitalSearch = 'Lerdsin',
): Promise<void> {
  await page.getByRole('radio', { name: /^Hospital escort/ }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await pickDate(page, date);
  await page.getByRole('button', { name: /^Appointment time/ }).click();
  await pickTime(page, '09:30');
  await page.getByRole('button', { name: /^Hospital:/ }).click();
  await page.getByRole('textbox', { name: 'Hospital name' }).fill(hospitalSearch);
  await page.getByRole('radio', { name: hospitalSearch }).first().click();
  await page.getByRole('button', { name: /^Department/ }).click();
  await page.getByRole('radio', { name: 'Cardiology' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
}
