import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { bookings } from '../src/bookings/bookings.tables.js';
import { runTransaction } from '../src/database/transaction.js';
import { openBalance, openDeposit } from '../src/payments/payment-lifecycle.service.js';
import {
  createFamily,
  createJpeg,
  createStaff,
  createVerifiedCarer,
  insertBooking,
} from './factories.js';

async function createPayableBooking(server, openPayment, { family, ...overrides }) {
  const { relative, elder } = family ?? (await createFamily(server));
  const carer = await createVerifiedCarer(server);
  const booking = await insertBooking(
    server,
    { relative, elder },
    { carerId: carer.id, ...overrides },
  );
  const payment = await runTransaction(server.context, transaction =>
    openPayment(transaction, booking),
  );
  return { relative, elder, carer, booking, payment };
}

/** A booking that a carer accepted at the clock's time, with its open deposit as `payment`. */
export function createDeposit(server, overrides = {}) {
  return createPayableBooking(server, openDeposit, { status: 'awaiting_deposit', ...overrides });
}

/** A job that was completed at the clock's time, with its open balance as `payment`. */
export function createBalance(server, overrides = {}) {
  return createPayableBooking(server, openBalance, {
    status: 'awaiting_balance',
    date: '2027-11-07',
    ...overrides,
  });
}

export async function uploadSlip(server, user, payment, { id = randomUUID(), image } = {}) {
  return server
    .request(user)
    .post(`/payments/${payment.id}/slips`)
    .field('id', id)
    .attach('file', image ?? (await createJpeg()), 'slip.jpg');
}

/** Uploads a slip as the relative, and returns its ID. */
export async function createPendingSlip(server, { relative, payment }, image?) {
  const id = randomUUID();
  const response = await uploadSlip(server, relative, payment, { id, image });
  if (!response.ok) throw new Error(`Slip upload failed with ${response.body.code}`);
  return id;
}

export function approveSlip(server, staff, slipId) {
  return server.request(staff).post(`/staff-api/slips/${slipId}/approve`);
}

export function rejectSlip(server, staff, slipId, rejection = { reason: 'unreadable' }) {
  return server.request(staff).post(`/staff-api/slips/${slipId}/reject`).send(rejection);
}

/** Returns the family's payment screen, with the last payment as `current`. */
export async function getPayments(server, { relative, booking }) {
  const { body } = await server.request(relative).get(`/bookings/${booking.id}/payments`);
  return { ...body, current: body.payments.at(-1) };
}

/** Reads the row directly, because a request would apply an expired deadline. */
export async function getBookingRow(server, { booking }) {
  const [row] = await server.database.select().from(bookings).where(eq(bookings.id, booking.id));
  return row;
}

/** A booking that the family cancelled after `staff` approved its deposit. */
export async function createRefundCase(server) {
  const deposit = await createDeposit(server);
  const staff = await createStaff(server);
  await approveSlip(server, staff, await createPendingSlip(server, deposit));
  await server.request(deposit.relative).post(`/bookings/${deposit.booking.id}/cancel`).send({});
  const { refund } = await getPayments(server, deposit);
  return { ...deposit, staff, refund };
}

export function settleRefund(server, { staff, refund }, settlement) {
  return server.request(staff).post(`/staff-api/refunds/${refund.id}/settle`).send(settlement);
}
