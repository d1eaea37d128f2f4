import { expect, it } from 'vitest';
import {
  buildEscort,
  createJobAtStep,
  createPendingBooking,
} from '../../testing/booking-factories.js';
import { getVisitReport, submitReport } from '../../testing/care-factories.js';
import { setThaiTime } from '../../testing/clock.js';
import { listNotificationTypes } from '../../testing/factories.js';
import { useTestServer } from '../../testing/test-server.js';

const server = useTestServer();

const DISTANT_DATE = '2028-02-10';

/** The clock is then at 07:30 on 11 November 2027. */
async function createReportedEscort(date, time = '09:30') {
  const job = await createJobAtStep(server, 'arrived', await buildEscort(server));
  await submitReport(server, job, { nextAppointment: { date, time, department: null } });
  return job;
}

const getFollowUp = async job => (await getVisitReport(server, job)).body.followUp;

const sendReminderRequest = ({ relative, booking }, method) =>
  server.request(relative)[method](`/bookings/${booking.id}/report/reminder`);

async function countReminders({ relative }) {
  const types = await listNotificationTypes(server, relative);
  return types.filter(type => type === 'appointment_bookable').length;
}

it.each([
  ['2027-11-12', '09:00', 'too_soon'],
  ['2027-11-12', '09:30', 'bookable'],
  ['2028-01-10', '09:30', 'bookable'],
  ['2028-01-10', '10:00', 'too_far'],
])('calls an appointment on %s at %s %s', async (date, time, expectedStatus) => {
  const job = await createReportedEscort(date, time);

  expect((await getFollowUp(job)).status).toBe(expectedStatus);
});

it('points to the escort that is booked for that day', async () => {
  const date = '2027-12-01';
  const job = await createReportedEscort(date);
  const { booking } = await createPendingBooking(server, {
    family: job,
    service: 'escort',
    date,
    appointmentTime: '09:30',
    hospitalId: job.booking.hospital.id,
    department: 'eye',
  });

  expect(await getFollowUp(job)).toMatchObject({ status: 'booked', bookingId: booking.id });
});

it('sends the reminder once, on the morning when booking is open', async () => {
  const job = await createReportedEscort(DISTANT_DATE);
  await sendReminderRequest(job, 'put');
  expect(await getFollowUp(job)).toMatchObject({
    status: 'reminder_set',
    reminderDate: '2027-12-13',
  });

  setThaiTime(server, '2027-12-13', '08:59');
  await server.runDueJobs();
  const earlyCount = await countReminders(job);
  setThaiTime(server, '2027-12-13', '09:00');
  await Promise.all([server.runDueJobs(), server.runDueJobs()]);

  expect([earlyCount, await countReminders(job)]).toEqual([0, 1]);
  expect((await getFollowUp(job)).status).toBe('bookable');
});

it('sends no reminder after it is cancelled', async () => {
  const job = await createReportedEscort(DISTANT_DATE);
  await sendReminderRequest(job, 'put');
  await sendReminderRequest(job, 'delete');

  setThaiTime(server, '2027-12-14', '09:00');
  await server.runDueJobs();

  expect(await countReminders(job)).toBe(0);
});

it('clears the reminder when the carer corrects the date', async () => {
  const job = await createReportedEscort(DISTANT_DATE);
  await sendReminderRequest(job, 'put');

  await submitReport(server, job, {
    nextAppointment: { date: '2028-03-10', time: null, department: null },
  });

  expect((await getFollowUp(job)).status).toBe('too_far');
});

it('refuses a reminder for an appointment that can be booked now', async () => {
  const job = await createReportedEscort('2027-12-01');

  expect((await sendReminderRequest(job, 'put')).body.code).toBe('reminder_not_needed');
});
