import { describe, expect, it } from 'vitest';
import { createStaff, listNotificationTypes } from '../../testing/factories.js';
import {
  approveSlip,
  createDeposit,
  createPendingSlip,
  createRefundCase,
  getBookingRow,
  getPayments,
  rejectSlip,
  settleRefund,
} from '../../testing/payment-factories.js';
import { useTestServer } from '../../testing/test-server.js';
import { refunds } from './payments.tables.js';

const TRANSFER = { status: 'refunded', amount: 450, transferReference: '0042' };
const server = useTestServer();

const cancelBooking = ({ relative, booking }) =>
  server.request(relative).post(`/bookings/${booking.id}/cancel`).send({});

const listRefundCases = async (staff, query) =>
  (await server.request(staff).get('/staff-api/refunds').query(query)).body;

describe('cancelling a booking', () => {
  it('opens a refund case for a pending slip, and empties the slip queue', async () => {
    const deposit = await createDeposit(server);
    const slipId = await createPendingSlip(server, deposit);
    const staff = await createStaff(server);

    await cancelBooking(deposit);

    expect((await listRefundCases(staff, {})).items).toMatchObject([
      { status: 'open', slip: { id: slipId }, payerPhone: deposit.relative.phone },
    ]);
    expect((await server.request(staff).get('/staff-api/slips')).body.items).toEqual([]);
  });

  it('opens no refund case for a rejected slip', async () => {
    const deposit = await createDeposit(server);
    await rejectSlip(server, await createStaff(server), await createPendingSlip(server, deposit));

    await cancelBooking(deposit);

    expect(await getPayments(server, deposit)).toMatchObject({
      booking: { status: 'cancelled' },
      refund: null,
    });
  });

  it('opens exactly one refund case when staff approve the slip at the same time', async () => {
    const staff = await createStaff(server);
    const roundCount = 8;

    for (let round = 0; round < roundCount; round++) {
      const deposit = await createDeposit(server);
      const slipId = await createPendingSlip(server, deposit);
      await Promise.all([approveSlip(server, staff, slipId), cancelBooking(deposit)]);
      expect(await getBookingRow(server, deposit)).toMatchObject({ status: 'cancelled' });
    }

    expect(await server.database.$count(refunds)).toBe(roundCount);
  });
});

describe('settling a refund', () => {
  it('shows the family the amount and the transfer reference', async () => {
    const refundCase = await createRefundCase(server);

    await settleRefund(server, refundCase, { ...TRANSFER, amount: 300 });

    expect((await getPayments(server, refundCase)).refund).toMatchObject({
      ...TRANSFER,
      amount: 300,
    });
    expect(await listNotificationTypes(server, refundCase.relative)).toContain('refund_sent');
  });

  it('shows the family why it was declined', async () => {
    const refundCase = await createRefundCase(server);

    await settleRefund(server, refundCase, { status: 'declined', note: 'No transfer arrived' });

    expect((await getPayments(server, refundCase)).refund).toMatchObject({
      status: 'declined',
      amount: 0,
      note: 'No transfer arrived',
    });
  });

  it('records who settled it', async () => {
    const refundCase = await createRefundCase(server);
    const { staff, refund } = refundCase;

    await settleRefund(server, refundCase, TRANSFER);

    const { body } = await server.request(staff).get(`/staff-api/refunds/${refund.id}`);
    expect(body).toMatchObject({ status: 'refunded', settlerName: staff.displayName });
  });

  it('requires a note to decline', async () => {
    const refundCase = await createRefundCase(server);

    const response = await settleRefund(server, refundCase, { status: 'declined', note: ' ' });

    expect(response.body.fields).toEqual({ note: 'required' });
  });

  it('refuses more than the approved deposit', async () => {
    const refundCase = await createRefundCase(server);

    const response = await settleRefund(server, refundCase, { ...TRANSFER, amount: 451 });

    expect(response.body).toMatchObject({
      code: 'refund_amount_too_large',
      details: { maxAmount: 450 },
    });
  });

  it('succeeds for one of two staff members', async () => {
    const refundCase = await createRefundCase(server);
    const colleague = await createStaff(server);

    const responses = await Promise.all([
      settleRefund(server, refundCase, TRANSFER),
      settleRefund(server, { ...refundCase, staff: colleague }, TRANSFER),
    ]);

    expect(responses.map(response => response.status).sort()).toEqual([204, 409]);
  });

  it('tells the family once when the request is retried', async () => {
    const refundCase = await createRefundCase(server);
    await settleRefund(server, refundCase, TRANSFER);

    await settleRefund(server, refundCase, TRANSFER).expect(204);

    const types = await listNotificationTypes(server, refundCase.relative);
    expect(types.filter(type => type === 'refund_sent')).toHaveLength(1);
  });

  it('moves the case to the settled list, newest first', async () => {
    const refundCases = [await createRefundCase(server), await createRefundCase(server)];
    for (const refundCase of refundCases) {
      server.clock.advance({ minutes: 1 });
      await settleRefund(server, refundCase, TRANSFER);
    }
    const { staff } = refundCases[0];

    const firstPage = await listRefundCases(staff, { state: 'settled', limit: 1 });
    const lastPage = await listRefundCases(staff, {
      state: 'settled',
      cursor: firstPage.nextCursor,
    });

    expect([...lastPage.items, ...firstPage.items].map(item => item.id)).toEqual(
      refundCases.map(refundCase => refundCase.refund.id),
    );
    expect((await listRefundCases(staff, { state: 'open' })).items).toEqual([]);
  });
});
