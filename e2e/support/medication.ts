import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { Medication, NewMedication } from '../../src/api/generated';
import { toThaiDate, toThaiTime } from '../../src/utils/thaiTime';
import { getServerNow, getThaiDate, type Account } from './api';
import { createFamily } from './family';

/** Adds a daily medicine. Its first dose is the next one after the server's current time. */
export async function addMedication(
  account: Account,
  elderId: string,
  overrides: Partial<NewMedication> = {},
): Promise<Medication> {
  return account.api.post(`/elders/${elderId}/medications`, {
    id: randomUUID(),
    name: 'Metformin 500 mg',
    dose: '1 tablet',
    mealTiming: 'after_food',
    notes: '',
    times: ['08:00'],
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    startDate: await getThaiDate(),
    endDate: null,
    ...overrides,
  });
}

export function confirmDose(
  account: Account,
  elderId: string,
  medicationId: string,
  scheduledAt: string,
) {
  const body = { doses: [{ medicationId, scheduledAt }], outcome: 'taken' };
  return account.api.post(`/elders/${elderId}/doses/confirm`, body);
}

/** Creates an elder with a dose later today that can already be confirmed. */
export async function createOpenDose(role: 'relative' | 'elder', names = ['Metformin 500 mg']) {
  const { account, elder } = await createFamily(role);
  const now = await getServerNow();
  const soon = now.getTime() + 30 * 60_000;
  const time = toThaiDate(soon) === toThaiDate(now) ? toThaiTime(soon) : '23:58';
  const medications = [];
  for (const name of names) {
    medications.push(await addMedication(account, elder.id, { name, times: [time] }));
  }
  const medicationId = medications[0]!.id;
  const scheduledAt = `${toThaiDate(now)}T${time}:00+07:00`;
  const confirm = () => confirmDose(account, elder.id, medicationId, scheduledAt);
  return { account, elder, medicationId, scheduledAt, confirm };
}

/** Returns the reminders that the app last handed to the fake notification service. */
export function listScheduledReminders(
  page: Page,
): Promise<{ id: string; title: string; body: string }[]> {
  return page.evaluate(() =>
    JSON.parse(localStorage.getItem('dev.scheduledNotifications') ?? '[]'),
  );
}
