import { parse } from 'promptparse';
import { describe, expect, it } from 'vitest';
import { createFamily, createRelative, createStaff, linkUser } from '../../testing/factories.js';
import {
  approveSlip,
  createBalance,
  createDeposit,
  createPendingSlip,
  getBookingRow,
  getPayments,
} from '../../testing/payment-factories.js';
import { useTestServer } from '../../testing/test-server.js';

const server = useTestServer();

const cancelPayment = (user, payment) =>
  server.request(user).post(`/payments/${payment.id}/cancel`);

describe("a booking's payments", () => {
  it('asks for the deposit with a QR payload of the same amount', async () => {
    const { current, balance } = await getPayments(server, await createDeposit(server));

    expect(current).toMatchObject({ part: 'deposit', amount: 450, status: 'awaiting' });
    expect(parse(current.qrPayload, true).getTagValue('54')).toBe('450.00');
    expect(balance).toBe(1050);
  });

  it('asks for the adjusted balance 48 hours after completion', async () => {
    const { current } = await getPayments(
      server,
      await createBalance(server, { adjustment: -300 }),
    );

    expect(current).toMatchObject({ amount: 750, dueAt: '2027-11-10T02:00:00.000Z' });
  });

  it('closes a booking whose adjustment leaves no balance', async () => {
    const balance = await createBalance(server, { adjustment: -1050 });

    expect(await getBookingRow(server, balance)).toMatchObject({ status: 'closed' });
  });

  it('replaces the QR payload with a receipt number after approval', async () => {
    const deposit = await createDeposit(server, { reference: 'K7M-4Q2' });
    await approveSlip(server, await createStaff(server), await createPendingSlip(server, deposit));

    const { current } = await getPayments(server, deposit);

    expect(current).toMatchObject({
      qrPayload: null,
      receiptNumber: 'K7M-4Q2-D',
      canUploadSlip: false,
      canCancel: false,
    });
  });

  it('is forbidden to another family and to the carer', async () => {
    const { booking, carer } = await createDeposit(server);

    for (const user of [await createRelative(server), carer]) {
      await server.request(user).get(`/bookings/${booking.id}/payments`).expect(403);
    }
  });
});

describe('cancelling a payment', () => {
  it('opens a new payment with the same amount and deadline, and keeps the booking', async () => {
    const deposit = await createDeposit(server);
    await createPendingSlip(server, deposit);
    server.clock.advance({ hours: 1 });

    const { body } = await cancelPayment(deposit.relative, deposit.payment);

    expect(body.booking.status).toBe('awaiting_deposit');
    expect(body.payments).toMatchObject([
      { id: deposit.payment.id, status: 'cancelled', slips: [{ status: 'cancelled' }] },
      { status: 'awaiting', amount: 450, dueAt: deposit.payment.dueAt.toISOString(), slips: [] },
    ]);
  });

  it('opens one new payment when two relatives cancel at once', async () => {
    const deposit = await createDeposit(server);
    const brother = await createRelative(server);
    await linkUser(server, deposit.elder, brother);

    await Promise.all(
      [deposit.relative, brother].map(user => cancelPayment(user, deposit.payment)),
    );

    const { payments } = await getPayments(server, deposit);
    expect(payments.map(payment => payment.status)).toEqual(['cancelled', 'awaiting']);
  });

  it('is refused after approval', async () => {
    const deposit = await createDeposit(server);
    await approveSlip(server, await createStaff(server), await createPendingSlip(server, deposit));

    const response = await cancelPayment(deposit.relative, deposit.payment);

    expect([response.status, response.body.code]).toEqual([409, 'payment_already_approved']);
  });

  it('is refused past the deposit deadline, where it would cancel the booking', async () => {
    const deposit = await createDeposit(server);
    await createPendingSlip(server, deposit);
    server.clock.advance({ hours: 25 });

    const response = await cancelPayment(deposit.relative, deposit.payment);

    expect([response.status, response.body.code]).toEqual([409, 'payment_deadline_passed']);
  });

  it('is forbidden to another family', async () => {
    const { payment } = await createDeposit(server);

    const response = await cancelPayment(await createRelative(server), payment);

    expect(response.status).toBe(403);
  });
});

describe('payment history', () => {
  it("pages through the family's payments, newest first", async () => {
    const family = await createFamily(server);
    const expectedIds = [];
    for (const date of ['2027-11-11', '2027-11-12', '2027-11-13']) {
      expectedIds.unshift((await createDeposit(server, { family, date })).payment.id);
      server.clock.advance({ minutes: 1 });
    }
    const listPayments = query => server.request(family.relative).get('/payments').query(query);

    const firstPage = (await listPayments({ limit: 2 })).body;
    const lastPage = (await listPayments({ limit: 2, cursor: firstPage.nextCursor })).body;

    expect([...firstPage.items, ...lastPage.items].map(item => item.id)).toEqual(expectedIds);
    expect(lastPage.nextCursor).toBeNull();
  });

  it("omits another family's payments", async () => {
    await createDeposit(server);
    const { relative } = await createFamily(server);

    const { body } = await server.request(relative).get('/payments');

    expect(body.items).toEqual([]);
  });
});
