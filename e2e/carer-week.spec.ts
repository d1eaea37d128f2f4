import { randomUUID } from 'node:crypto';

import {
  completeJob,
  createAcceptedJob,
  createConfirmedJob,
  createFamily,
  createVerifiedCarer,
  expect,
  getThaiDate,
  pickDate,
  submitBooking,
  test,
} from './support';
import { expectText, pressButton } from './support/screen';

test.describe("the carer's week", () => {
  test('shows accepted jobs, and warns before time off that overlaps one', async ({ openApp }) => {
    const { carer, booking } = await createAcceptedJob();
    const page = await openApp(carer, { path: '/week' });
    await expectText(page, 'Home care · Malee Wongsa');

    await pressButton(page, 'Add time off');
    await pressButton(page, /^Last day/);
    await pickDate(page, booking.date);
    await pressButton(page, 'Save');
    await pressButton(page, 'Add it and keep the jobs');

    await expectText(page, 'You still have 1 accepted job');
  });

  test('keeps the carer out of matching on a weekday off', async ({ openApp }) => {
    const carer = await createVerifiedCarer();
    const { account, elder } = await createFamily();
    const date = await getThaiDate(3);
    const weekday = new Date(date).toLocaleDateString('en', { weekday: 'long', timeZone: 'UTC' });
    const page = await openApp(carer, { path: '/week' });

    await pressButton(page, 'Working days');
    await page.getByRole('checkbox', { name: weekday }).click();
    await pressButton(page, 'Save');

    await expectText(page, 'Day off');
    await expect(submitBooking(account, elder.id, { carerId: carer.user.id })).rejects.toThrow(
      'carer_unavailable',
    );
  });

  test('the profile has completed jobs by month, and reviews', async ({ openApp }) => {
    const job = await createConfirmedJob();
    await completeJob(job);
    const review = { id: randomUUID(), stars: 5, text: 'Very patient' };
    await job.relative.api.post(`/bookings/${job.booking.id}/review`, review);
    const page = await openApp(job.carer, { path: '/profile' });

    await expectText(page, 'Very patient');
    await pressButton(page, /1 job.*฿1,500/);

    await expectText(page, '08:00–20:00');
  });
});
