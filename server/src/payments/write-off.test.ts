import { parse } from 'csv-parse/sync';
import { beforeEach, expect, it } from 'vitest';
import { getBooking } from '../../testing/booking-factories.js';
import { setThaiTime } from '../../testing/clock.js';
import { createStaff, listNotificationTypes } from '../../testing/factories.js';
import { createBalance, createPendingSlip } from '../../testing/payment-factories.js';
import { useTestServer } from '../../testing/test-server.js';
import { auditLog } from '../audit/audit.tables.js';

const REASON = 'No answer for two months';
const server = useTestServer();
let job, staff;

beforeEach(async () => {
  job = await createBalance(server, { price: 1500, deposit: 450, adjustment: 100 });
  setThaiTime(server, '2027-11-11', '09:00');
  staff = await createStaff(server);
});

const getPath = () => `/staff-api/bookings/${job.booking.id}`;
const writeOff = () =>
  server.request(staff).post(`${getPath()}/write-off`).send({ reason: REASON });
const getStaffBooking = async () => (await server.request(staff).get(getPath())).body;

it('offers a write-off for an overdue balance', async () => {
  expect((await getStaffBooking()).actions.canWriteOff).toBe(true);
});

it('closes the booking with price plus adjustment equal to the deposit', async () => {
  await writeOff().expect(204);

  expect(await getBooking(server, job)).toMatchObject({
    status: 'closed',
    price: 1500,
    adjustment: -1050,
    deposit: 450,
    balance: 0,
  });
});

it('lets the family delete the profile', async () => {
  await writeOff();

  const response = await server.request(job.relative).delete(`/elders/${job.elder.id}`);

  expect(response.status).toBe(204);
});

it('shows the reason to staff only', async () => {
  await writeOff();

  expect((await getStaffBooking()).history.at(-1)).toMatchObject({
    by: { id: staff.id },
    note: REASON,
  });
  expect(JSON.stringify(await getBooking(server, job))).not.toContain(REASON);
});

it('audits the amount and notifies the family once for a retried request', async () => {
  await writeOff();

  await writeOff().expect(204);

  expect(await server.database.select().from(auditLog)).toMatchObject([
    { action: 'balance_written_off', actorId: staff.id, details: { amount: 1150 } },
  ]);
  expect(await listNotificationTypes(server, job.relative)).toEqual(['balance_written_off']);
});

it('exports the balance as cancelled, with nothing received', async () => {
  await writeOff();

  const { text } = await server
    .request(staff)
    .get('/staff-api/payments/export')
    .query({ from: '2027-11-01', to: '2027-11-30' });

  expect(parse(text, { bom: true, columns: true })).toMatchObject([
    { Status: 'Cancelled', 'Amount (THB)': '1150', 'Received (THB)': '0' },
    { Status: 'Paid', 'Amount (THB)': '0', 'Received (THB)': '0' },
  ]);
});

it('refuses a balance that is not yet due', async () => {
  setThaiTime(server, '2027-11-10', '08:59');

  expect((await writeOff()).body.code).toBe('balance_not_overdue');
});

it('refuses a balance whose slip awaits review', async () => {
  await createPendingSlip(server, job);

  expect((await writeOff()).body.code).toBe('balance_not_overdue');
});
