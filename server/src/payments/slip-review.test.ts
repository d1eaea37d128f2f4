import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createStaff, listNotificationTypes } from '../../testing/factories.js';
import {
  approveSlip,
  createBalance,
  createDeposit,
  createPendingSlip,
  getBookingRow,
  getPayments,
  rejectSlip,
} from '../../testing/payment-factories.js';
import { useTestServer } from '../../testing/test-server.js';
import { auditLog } from '../audit/audit.tables.js';

const server = useTestServer();

async function arrangeReview(createPayment = createDeposit, overrides = {}) {
  const payable = await createPayment(server, overrides);
  const slipId = await createPendingSlip(server, payable);
  return { ...payable, slipId, staff: await createStaff(server) };
}

describe('the slip queue', () => {
  it('pages through deposits by job start, then balances', async () => {
    const balance = await arrangeReview(createBalance);
    const laterDeposit = await arrangeReview(createDeposit, { date: '2027-11-20' });
    const soonerDeposit = await arrangeReview(createDeposit, { date: '2027-11-10' });
    const slipIds = [];

    let cursor;
    do {
      const { body } = await server
        .request(balance.staff)
        .get('/staff-api/slips')
        .query({ limit: 1, cursor });
      slipIds.push(...body.items.map(item => item.id));
      cursor = body.nextCursor;
    } while (cursor);

    expect(slipIds).toEqual([soonerDeposit.slipId, laterDeposit.slipId, balance.slipId]);
  });

  it('follows a job to its new start', async () => {
    const moved = await arrangeReview(createDeposit, { status: 'pending_match', carerId: null });
    const other = await arrangeReview(createDeposit, { date: '2027-11-15' });
    await server
      .request(moved.relative)
      .post(`/bookings/${moved.booking.id}/reschedules`)
      .send({ id: randomUUID(), date: '2027-11-20', slot: 'full_day' })
      .expect(200);

    const { body } = await server.request(moved.staff).get('/staff-api/slips');

    expect(body.items.map(item => item.id)).toEqual([other.slipId, moved.slipId]);
  });

  it('drops a decided slip', async () => {
    const { staff, slipId } = await arrangeReview();
    await rejectSlip(server, staff, slipId);

    const { body } = await server.request(staff).get('/staff-api/slips');

    expect(body.items).toEqual([]);
  });
});

describe('approving a slip', () => {
  it('confirms the booking and tells the family and the carer', async () => {
    const review = await arrangeReview();

    await approveSlip(server, review.staff, review.slipId);

    expect(await getBookingRow(server, review)).toMatchObject({ status: 'confirmed' });
    expect(await listNotificationTypes(server, review.relative)).toEqual(['slip_approved']);
    expect(await listNotificationTypes(server, review.carer)).toEqual(['job_confirmed']);
  });

  it('closes the booking when the slip is for the balance', async () => {
    const review = await arrangeReview(createBalance);

    await approveSlip(server, review.staff, review.slipId);

    expect(await getBookingRow(server, review)).toMatchObject({ status: 'closed' });
  });

  it('leaves a booking that lost its carer waiting for a match', async () => {
    const review = await arrangeReview(createDeposit, { status: 'pending_match', carerId: null });

    await approveSlip(server, review.staff, review.slipId);

    expect(await getPayments(server, review)).toMatchObject({
      booking: { status: 'pending_match' },
      current: { status: 'approved' },
    });
  });

  it('is audited once when the request is retried', async () => {
    const { staff, slipId, booking } = await arrangeReview();
    await approveSlip(server, staff, slipId);

    await approveSlip(server, staff, slipId).expect(204);

    expect(await server.database.select().from(auditLog)).toMatchObject([
      { action: 'slip_approved', actorId: staff.id, bookingId: booking.id },
    ]);
  });

  it('is refused for a replaced slip, and the new slip stays pending', async () => {
    const review = await arrangeReview();
    const replacementId = await createPendingSlip(server, review);

    const response = await approveSlip(server, review.staff, review.slipId);

    expect([response.status, response.body.code]).toEqual([409, 'slip_replaced']);
    expect((await getPayments(server, review)).current.slips[0]).toMatchObject({
      id: replacementId,
      status: 'pending',
    });
  });

  it('is refused after the family cancels the payment', async () => {
    const { relative, payment, staff, slipId } = await arrangeReview();
    await server.request(relative).post(`/payments/${payment.id}/cancel`);

    const response = await approveSlip(server, staff, slipId);

    expect([response.status, response.body.code]).toEqual([409, 'slip_withdrawn']);
  });

  it('is forbidden to the family', async () => {
    const { relative, slipId } = await arrangeReview();

    const response = await approveSlip(server, relative, slipId);

    expect(response.status).toBe(403);
  });
});

describe('rejecting a slip', () => {
  it('shows the family the reason and the note, and allows a new slip', async () => {
    const review = await arrangeReview();

    await rejectSlip(server, review.staff, review.slipId, {
      reason: 'wrong_amount',
      note: 'โอนมา 400 บาท',
    });

    expect((await getPayments(server, review)).current).toMatchObject({
      status: 'rejected',
      canUploadSlip: true,
      slips: [{ rejectReason: 'wrong_amount', rejectNote: 'โอนมา 400 บาท' }],
    });
    expect(await listNotificationTypes(server, review.relative)).toEqual(['slip_rejected']);
  });

  it('requires a reason', async () => {
    const { staff, slipId } = await arrangeReview();

    const response = await rejectSlip(server, staff, slipId, {});

    expect(response.body.fields).toEqual({ reason: 'required' });
  });
});

describe('two staff members', () => {
  it('cannot both decide one slip', async () => {
    const { staff, slipId } = await arrangeReview();
    const colleague = await createStaff(server);

    const responses = await Promise.all([
      approveSlip(server, staff, slipId),
      rejectSlip(server, colleague, slipId),
    ]);

    expect(responses.map(response => response.status).sort()).toEqual([204, 409]);
  });

  it('see who decided first', async () => {
    const { staff, slipId } = await arrangeReview();
    await approveSlip(server, await createStaff(server, { displayName: 'Orathai' }), slipId);

    const { body } = await server.request(staff).get(`/staff-api/slips/${slipId}`);

    expect(body).toMatchObject({ slip: { status: 'approved' }, deciderName: 'Orathai' });
  });
});
