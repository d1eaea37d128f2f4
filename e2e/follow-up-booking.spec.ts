import {
  advanceClock,
  buildEscort,
  completeJob,
  createArrivedJob,
  createConfirmedJob,
  expect,
  expectPush,
  getThaiDate,
  pickDate,
  test,
  type Job,
} from './support';
import { expectText, pressButton } from './support/screen';

/** Creates an escort whose report names an appointment `dayCount` days later. */
async function createReportedEscort(dayCount: number): Promise<Job> {
  const job = await createArrivedJob(await buildEscort());
  const nextAppointment = { date: await getThaiDate(dayCount), time: '10:30', department: 'eye' };
  await job.carer.api.put(`/jobs/${job.booking.id}/report`, { mood: 'calm', nextAppointment });
  return job;
}

test.describe('the next booking', () => {
  test('"Book again" lists the same carer first, marked as visited', async ({ openApp }) => {
    const job = await createConfirmedJob();
    await completeJob(job);
    const page = await openApp(job.relative, { path: `/bookings/${job.booking.id}/report` });

    await pressButton(page, 'Book again');
    await pickDate(page, await getThaiDate(5));
    await pressButton(page, 'Continue');
    await pressButton(page, 'Show carers');

    await expect(page.getByRole('button', { name: /years?/ }).first()).toContainText(
      'Visited before',
    );
  });

  test('"Book an escort" is prefilled from the next appointment', async ({ openApp }) => {
    const { relative, booking } = await createReportedEscort(14);
    const page = await openApp(relative, { path: `/bookings/${booking.id}/report` });

    await pressButton(page, 'Book an escort');

    await expect(page.getByRole('button', { name: /^Appointment time.*10:30/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Hospital:.*Lerdsin/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Department.*Eye/ })).toBeVisible();
  });

  test('an appointment over 60 days away gets a reminder', async ({ openApp }) => {
    const { relative, booking } = await createReportedEscort(62);
    const page = await openApp(relative, { path: `/bookings/${booking.id}/report` });
    await pressButton(page, 'Remind me to book');
    await expectText(page, 'We’ll remind the family');

    await advanceClock({ days: 4 });

    await expectPush(relative, 'Time to book the next escort');
    await expect(page.getByRole('button', { name: 'Book an escort' })).toBeVisible();
  });
});
