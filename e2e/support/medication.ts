import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { Medication, NewMedication } from '../../src/api/generated';
import { getThaiDate, type Account } from './api';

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

/** Returns the reminders that the app last handed to the fake notification service. */
export function listScheduledReminders(
  page: Page,
): Promise<{ id: string; title: string; body: string }[]> {
  return page.evaluate(() =>
    JSON.parse(localStorage.getItem('dev.scheduledNotifications') ?? '[]'),
  );
}
