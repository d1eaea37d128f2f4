import type { Page } from '@playwright/test';

import { createConfirmedJob, expect, getThaiDate, pickDate, test } from './support';
import { expectText, pressButton } from './support/screen';

test.describe('rescheduling', () => {
  async function requestNewDate(page: Page, date: string): Promise<void> {
    await pressButton(page, 'Change the time');
    await pickDate(page, date);
    await pressButton(page, 'Ask for this time');
    await expectText(page, 'Waiting for your carer to accept the new time');
  }

  test('moves the job once the carer accepts, and keeps the deposit', async ({ openApp }) => {
    const { carer, relative, booking } = await createConfirmedJob();
    const date = await getThaiDate(6);
    await requestNewDate(await openApp(relative, { path: `/bookings/${booking.id}` }), date);
    expect((await relative.api.get(`/bookings/${booking.id}`)).date).toBe(booking.date);
    const page = await openApp(carer);

    await pressButton(page, 'Accept new time');

    await expectText(page, 'The job has moved');
    expect(await relative.api.get(`/bookings/${booking.id}`)).toMatchObject({
      date,
      status: 'confirmed',
      price: booking.price,
    });
  });

  test('leaves the choice to the family when the carer declines', async ({ openApp }) => {
    const { carer, relative, booking } = await createConfirmedJob();
    const familyPage = await openApp(relative, { path: `/bookings/${booking.id}` });
    await requestNewDate(familyPage, await getThaiDate(6));

    await pressButton(await openApp(carer), 'I can’t make it');

    await expectText(familyPage, 'Your carer can’t make the new time');
    expect((await relative.api.get(`/bookings/${booking.id}`)).date).toBe(booking.date);
  });
});
